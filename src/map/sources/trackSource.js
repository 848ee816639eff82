import { computeDistanceMeters } from '../../domain/distance';
import { createFeatureCollection, createLineFeature, toPoint } from '../geojson';
import { deriveByZoom } from '../style/expressions';
import { MAP_COLORS } from '../style/mapColors';

/**
 * Left to right for a train in direction 0. In this order each line leaves shared track on its
 * own side, except Silver, which joins Orange from the north and leaves it to the south.
 */
const LANE_ORDER = ['ORANGE', 'SILVER', 'BLUE', 'YELLOW', 'GREEN'];

/** The part of a segment, at the end with fewer lines, over which a line changes lanes. */
const TRANSITION_FRACTION = 0.35;
// 0 centers a lane change on its segment, and 1 puts it at the end with fewer lines.
const TRANSITION_BIAS = 0.9;
const TRANSITION_STEP_COUNT = 16;

const LANE_WIDTHS = [
  [8, 1.6],
  [10, 2.4],
  [13, 3.8],
  [16, 5],
  [19, 8],
];

/** Returns the offset of `lineId` from the middle of `lineIds`, in lane widths. */
function computeLane(lineIds, lineId) {
  const orderedIds = [...lineIds].sort((a, b) => LANE_ORDER.indexOf(a) - LANE_ORDER.indexOf(b));
  return orderedIds.indexOf(lineId) - (lineIds.length - 1) / 2;
}

/** Returns the lines that run beside `lineId` through the station, itself included. */
function findParallelLineIds(segments, stationId, lineId) {
  return segments
    .filter((segment) => segment.fromStationId === stationId || segment.toStationId === stationId)
    .map((segment) => segment.lineIds)
    .filter((lineIds) => lineIds.includes(lineId))
    .reduce((widest, lineIds) => (lineIds.length > widest.length ? lineIds : widest));
}

/** Cuts a polyline at each of the ascending `fractions` of its length. */
function splitPolyline(coordinates, fractions) {
  const distances = [0];
  for (let index = 1; index < coordinates.length; index++) {
    const [from, to] = [toPoint(coordinates[index - 1]), toPoint(coordinates[index])];
    distances.push(distances[index - 1] + computeDistanceMeters(from, to));
  }

  const pieces = [[coordinates[0]]];
  const cutDistances = fractions.map((fraction) => fraction * distances.at(-1));
  for (let index = 1; index < coordinates.length; index++) {
    const [from, to] = [coordinates[index - 1], coordinates[index]];
    while (cutDistances[0] < distances[index]) {
      const stepMeters = distances[index] - distances[index - 1];
      const ratio = (cutDistances.shift() - distances[index - 1]) / stepMeters;
      const cut = from.map((value, axis) => value + (to[axis] - value) * ratio);
      pieces.at(-1).push(cut);
      pieces.push([cut]);
    }
    pieces.at(-1).push(to);
  }
  return pieces;
}

/** `line-offset` is constant along a feature, so a lane change is a series of short features. */
function createLineFeatures(segments, segment, line) {
  const fromLineIds = findParallelLineIds(segments, segment.fromStationId, line.id);
  const toLineIds = findParallelLineIds(segments, segment.toStationId, line.id);
  const fromLane = computeLane(fromLineIds, line.id);
  const toLane = computeLane(toLineIds, line.id);
  const properties = { lineId: line.id, color: line.colorHex, lane: fromLane };
  if (fromLane === toLane) return [createLineFeature(segment.coordinates, properties)];

  // Branches share their first stretch of track, so a line keeps its lane until they have parted.
  const side = Math.sign(fromLineIds.length - toLineIds.length);
  const startFraction = ((1 + side * TRANSITION_BIAS) * (1 - TRANSITION_FRACTION)) / 2;
  const fractions = Array.from(
    { length: TRANSITION_STEP_COUNT },
    (_, index) => startFraction + (TRANSITION_FRACTION * index) / TRANSITION_STEP_COUNT,
  );
  return splitPolyline(segment.coordinates, fractions).map((coordinates, index) => {
    const lane = fromLane + ((toLane - fromLane) * index) / TRANSITION_STEP_COUNT;
    return createLineFeature(coordinates, { ...properties, lane });
  });
}

function createTrackLayer(id, color, widthRatio) {
  return {
    id,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': deriveByZoom(LANE_WIDTHS, (width) => width * widthRatio),
      'line-offset': deriveByZoom(LANE_WIDTHS, (width) => ['*', ['get', 'lane'], width]),
    },
  };
}

export function createTrackSource({ geometry: { segments }, networkIndex, scheme }) {
  const features = segments.flatMap((segment) =>
    segment.lineIds.flatMap((lineId) =>
      createLineFeatures(segments, segment, networkIndex.linesById.get(lineId)),
    ),
  );
  return {
    id: 'tracks',
    data: createFeatureCollection(features),
    layers: [
      createTrackLayer('track-casings', MAP_COLORS[scheme].halo, 1.5),
      createTrackLayer('track-lines', ['get', 'color'], 0.92),
    ],
  };
}
