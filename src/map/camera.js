import { isApproximate } from '../domain/distance';
import { toCoordinates } from './geojson';
import { projectToWorld, WORLD_SIZE } from './mercator';

export const CAMERA_MIN_ZOOM = 8;
export const CAMERA_MAX_ZOOM = 19;
export const ENTRANCE_MIN_ZOOM = 16;

const ENTRANCE_ZOOM = 18;
const NEIGHBORHOOD_ZOOM = 13.5;
const CITY_ZOOM = 10.2;
const WALK_MAX_ZOOM = 16.05;

// iOS converts a zoom to an altitude and back, which could leave exactly 16 just below it.
const STATION_ZOOMS = { min: ENTRANCE_MIN_ZOOM + 0.05, max: 17.2 };

/** The space in points that markers and their labels need at the edge of the view. */
const MARGINS = { system: 26, station: 56 };

/**
 * A camera is `{ center, zoom, padding }`. `viewport` is `{ width, height, padding }`, in which
 * `padding` is the part of the map that controls and the card cover.
 */
function centerOn(point, zoom, viewport) {
  return { center: toCoordinates(point), zoom, padding: viewport.padding };
}

function framePoints(points, viewport, margin, zooms) {
  const lons = points.map((point) => point.lon);
  const lats = points.map((point) => point.lat);
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [left, top] = projectToWorld([west, north]);
  const [right, bottom] = projectToWorld([east, south]);

  const { width, height, padding } = viewport;
  const freeWidth = Math.max(margin, width - padding.left - padding.right - 2 * margin);
  const freeHeight = Math.max(margin, height - padding.top - padding.bottom - 2 * margin);
  const scale = Math.min(freeWidth / (right - left), freeHeight / (bottom - top));
  const zoom = Math.min(zooms.max, Math.max(zooms.min, Math.log2(scale / WORLD_SIZE)));
  return centerOn({ lon: (west + east) / 2, lat: (south + north) / 2 }, zoom, viewport);
}

export function frameSystem(networkIndex, viewport) {
  const zooms = { min: CAMERA_MIN_ZOOM, max: CAMERA_MAX_ZOOM };
  return framePoints(networkIndex.stations, viewport, MARGINS.system, zooms);
}

/** Centers on the median station, at a zoom where the markers are large enough to tap. */
export function frameCity({ stations }, viewport) {
  const computeMedian = (key) =>
    stations.map((station) => station[key]).sort((a, b) => a - b)[Math.floor(stations.length / 2)];
  return centerOn({ lat: computeMedian('lat'), lon: computeMedian('lon') }, CITY_ZOOM, viewport);
}

/** Never zooms out so far that the entrances disappear. */
export function frameStation(station, networkIndex, viewport) {
  const entrances = networkIndex.entrancesByStationId.get(station.id);
  return framePoints([station, ...entrances], viewport, MARGINS.station, STATION_ZOOMS);
}

export function frameEntrance(entrance, viewport) {
  return centerOn(entrance, ENTRANCE_ZOOM, viewport);
}

export function frameWalk({ station, entrance, pin }, viewport) {
  const zooms = { min: CAMERA_MIN_ZOOM, max: WALK_MAX_ZOOM };
  return framePoints([station, entrance, pin], viewport, MARGINS.station, zooms);
}

export function frameNeighborhood(position, viewport) {
  return centerOn(position, NEIGHBORHOOD_ZOOM, viewport);
}

/** Close enough to show the entrances around the rider, if the position is precise enough. */
export function frameRider(position, viewport) {
  return centerOn(
    position,
    isApproximate(position) ? NEIGHBORHOOD_ZOOM : STATION_ZOOMS.min,
    viewport,
  );
}

/** Keeps `currentZoom`, unless the stations are too close together there to tell apart. */
export function frameMarker(point, currentZoom, viewport) {
  return centerOn(point, Math.max(currentZoom, NEIGHBORHOOD_ZOOM), viewport);
}
