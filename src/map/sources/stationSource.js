import { getLines } from '../../domain/networkIndex';
import { MAX_SECTOR_COUNT, SECTOR_RADIUS_PIXELS } from '../basemapFormat';
import { createFeatureCollection, createPointFeature } from '../geojson';
import { deriveByZoom, matchKind, selectByFlag } from '../style/expressions';
import { MAP_COLORS } from '../style/mapColors';

export const STATION_LAYER_ID = 'station-markers';

export const STATION_RADII = [
  [8, 1.9],
  [10, 3.4],
  [12, 5.6],
  [14, 7.5],
  [16, 9],
  [19, 12],
];

const TRANSFER_SCALE = 1.3;
const SCALE_PER_EXTRA_LINE = 0.1;

function countNeighbors({ segments }, stationId) {
  return segments.filter(
    (segment) => segment.fromStationId === stationId || segment.toStationId === stationId,
  ).length;
}

/**
 * Returns each station with `isTerminal`, `isTransfer` (lines cross, join or part there) and
 * the `scale` of its marker.
 */
export function classifyStations(networkIndex, geometry) {
  return networkIndex.stations.map((station) => {
    const neighborCount = countNeighbors(geometry, station.id);
    const isTransfer = neighborCount > 2;
    const lineScale = 1 + SCALE_PER_EXTRA_LINE * (station.lineIds.length - 1);
    const scale = isTransfer ? TRANSFER_SCALE : lineScale;
    return { ...station, isTerminal: neighborCount === 1, isTransfer, scale };
  });
}

function createStationFeatures(station, networkIndex) {
  const { id, isTransfer, scale } = station;
  const lines = getLines(networkIndex, station.lineIds).slice(0, MAX_SECTOR_COUNT);
  const sectors = lines.map((line, index) =>
    createPointFeature(station, {
      kind: 'sector',
      image: `sector-${lines.length}`,
      color: line.colorHex,
      rotation: (360 * index) / lines.length,
      scale,
    }),
  );
  const color = lines[0].colorHex;
  return [
    createPointFeature(station, { kind: 'station', id, isTransfer, scale, color }),
    ...sectors,
  ];
}

export function scaleRadius(ratio) {
  return deriveByZoom(STATION_RADII, (radius) => ['*', ['get', 'scale'], radius * ratio]);
}

/** A marker is a ring with one sector for each line. A transfer station has a second, dark ring. */
function createStationLayers(colors) {
  return [
    {
      id: STATION_LAYER_ID,
      type: 'circle',
      filter: matchKind('station'),
      paint: {
        'circle-color': colors.halo,
        'circle-radius': scaleRadius(1.18),
        'circle-stroke-color': colors.text,
        'circle-stroke-width': deriveByZoom(STATION_RADII, (radius) =>
          selectByFlag('isTransfer', radius * 0.28, 0),
        ),
      },
    },
    {
      // Colors the marker until the sector images have loaded.
      id: 'station-discs',
      type: 'circle',
      filter: matchKind('station'),
      paint: { 'circle-color': ['get', 'color'], 'circle-radius': scaleRadius(0.92) },
    },
    {
      id: 'station-sectors',
      type: 'symbol',
      filter: matchKind('sector'),
      layout: {
        'icon-image': ['get', 'image'],
        'icon-rotate': ['get', 'rotation'],
        'icon-size': scaleRadius(1 / SECTOR_RADIUS_PIXELS),
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
      paint: { 'icon-color': ['get', 'color'] },
    },
    {
      id: 'station-centers',
      type: 'circle',
      filter: matchKind('station'),
      paint: { 'circle-color': colors.onHeader, 'circle-radius': scaleRadius(0.5) },
    },
  ];
}

/** `stations` is from `classifyStations`. */
export function createStationSource({ stations, networkIndex, scheme }) {
  const features = stations.flatMap((station) => createStationFeatures(station, networkIndex));
  return {
    id: 'stations',
    data: createFeatureCollection(features),
    layers: createStationLayers(MAP_COLORS[scheme]),
  };
}
