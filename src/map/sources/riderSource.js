import { CAMERA_MAX_ZOOM, CAMERA_MIN_ZOOM } from '../camera';
import { createFeatureCollection, createPointFeature } from '../geojson';
import { computeMetersPerPoint } from '../mercator';
import { interpolateByZoom } from '../style/expressions';
import { MAP_COLORS } from '../style/mapColors';

function createAccuracyRadius(position) {
  if (!position) return 0;
  const stops = [CAMERA_MIN_ZOOM, CAMERA_MAX_ZOOM].map((zoom) => [
    zoom,
    position.accuracyMeters / computeMetersPerPoint(position.lat, zoom),
  ]);
  return interpolateByZoom(stops, 2);
}

export function createRiderSource({ position, scheme }) {
  const { accent, onHeader } = MAP_COLORS[scheme];
  const createTintLayer = (id, opacity, radius) => ({
    id,
    type: 'circle',
    paint: { 'circle-color': accent, 'circle-opacity': opacity, 'circle-radius': radius },
  });
  return {
    id: 'rider',
    data: createFeatureCollection(position ? [createPointFeature(position, {})] : []),
    layers: [
      createTintLayer('rider-accuracy', 0.1, createAccuracyRadius(position)),
      createTintLayer('rider-halo', 0.22, 15),
      {
        id: 'rider',
        type: 'circle',
        paint: {
          'circle-color': accent,
          'circle-radius': 6.5,
          'circle-stroke-color': onHeader,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}
