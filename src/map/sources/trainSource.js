import { LINE_LETTER_COLORS } from '../../config/theme';
import { selectTextColor } from '../../domain/contrast';
import { MARKER_PIXEL_RATIO } from '../basemapFormat';
import { createFeatureCollection, createPointFeature } from '../geojson';
import { deriveByZoom } from '../style/expressions';
import { MAP_COLORS } from '../style/mapColors';

export const TRAIN_LAYER_ID = 'trains';

/** In points. Trains keep right on the track, and labels keep clear of the track. */
export const TRAIN_OFFSET = 5;

const TRAIN_MIN_ZOOM = 12;
const TRAIN_SCALES = [
  [TRAIN_MIN_ZOOM, 0.75],
  [13, 1],
  [17, 1.35],
];

function createTrainLayer(id, image, paint) {
  return {
    id,
    type: 'symbol',
    minzoom: TRAIN_MIN_ZOOM,
    layout: {
      'icon-image': image,
      'icon-rotate': ['get', 'bearing'],
      'icon-size': deriveByZoom(TRAIN_SCALES, (scale) => scale / MARKER_PIXEL_RATIO),
      'icon-offset': [TRAIN_OFFSET * MARKER_PIXEL_RATIO, 0],
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
    paint,
  };
}

export function createTrainLayers(scheme) {
  return [
    createTrainLayer(TRAIN_LAYER_ID, 'train', {
      'icon-color': ['get', 'color'],
      'icon-halo-color': MAP_COLORS[scheme].halo,
      'icon-halo-width': deriveByZoom(TRAIN_SCALES, (scale) => scale * 1.4),
    }),
    createTrainLayer('train-arrows', 'train-arrow', { 'icon-color': ['get', 'arrowColor'] }),
  ];
}

/** `layers` is from `createTrainLayers`, and stays the same object while the trains move. */
export function createTrainSource({ trains, networkIndex, layers }) {
  const arrowColors = new Map(
    networkIndex.lines.map((line) => [line.id, selectTextColor(line.colorHex, LINE_LETTER_COLORS)]),
  );
  const features = trains.map((train) =>
    createPointFeature(train, {
      kind: 'train',
      id: train.tripKey,
      bearing: train.bearingDegrees,
      color: networkIndex.linesById.get(train.lineId).colorHex,
      arrowColor: arrowColors.get(train.lineId),
    }),
  );
  return { id: 'trains', data: createFeatureCollection(features), layers };
}
