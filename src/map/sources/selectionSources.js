import { MARKER_PIXEL_RATIO } from '../basemapFormat';
import { ENTRANCE_MIN_ZOOM } from '../camera';
import {
  createFeatureCollection,
  createLineFeature,
  createPointFeature,
  toCoordinates,
} from '../geojson';
import { interpolateByZoom, matchKind } from '../style/expressions';
import { MAP_COLORS } from '../style/mapColors';
import { getEntranceImage } from './entranceSource';

/** A halo around `point`, the selected station or entrance, and a dotted line from it to `pin`. */
export function createHighlightSource({ point, pin, scheme }) {
  const { accent } = MAP_COLORS[scheme];
  const features = [];
  if (point) features.push(createPointFeature(point, { kind: 'halo' }));
  if (point && pin) {
    features.push(createLineFeature([point, pin].map(toCoordinates), { kind: 'connector' }));
  }
  return {
    id: 'highlight',
    data: createFeatureCollection(features),
    layers: [
      {
        id: 'pin-connector',
        type: 'line',
        filter: matchKind('connector'),
        layout: { 'line-cap': 'round' },
        paint: { 'line-color': accent, 'line-width': 3.5, 'line-dasharray': [0, 2] },
      },
      {
        id: 'selection-halo',
        type: 'circle',
        filter: matchKind('halo'),
        paint: {
          'circle-color': accent,
          'circle-opacity': 0.2,
          'circle-radius': interpolateByZoom([
            [9, 12],
            [16, 20],
            [18, 24],
          ]),
          'circle-stroke-color': accent,
          'circle-stroke-opacity': 0.55,
          'circle-stroke-width': 1.5,
        },
      },
    ],
  };
}

/** The pin, and its best exit at the zooms where the entrance markers are hidden. */
export function createPinSource({ pin, entrance, scheme }) {
  const features = [];
  if (pin) features.push(createPointFeature(pin, { kind: 'pin' }));
  if (pin && entrance) {
    const image = getEntranceImage(entrance, scheme, true);
    features.push(createPointFeature(entrance, { kind: 'bestExit', image }));
  }
  const iconLayout = { 'icon-size': 1 / MARKER_PIXEL_RATIO, 'icon-allow-overlap': true };
  return {
    id: 'pin',
    data: createFeatureCollection(features),
    layers: [
      {
        id: 'best-exit',
        type: 'symbol',
        maxzoom: ENTRANCE_MIN_ZOOM,
        filter: matchKind('bestExit'),
        layout: { ...iconLayout, 'icon-image': ['get', 'image'] },
      },
      {
        id: 'pin',
        type: 'symbol',
        filter: matchKind('pin'),
        layout: {
          ...iconLayout,
          'icon-image': `${scheme}-pin`,
          'icon-anchor': 'bottom',
          // The image has a margin for its shadow below the tip.
          'icon-offset': [0, 3 * MARKER_PIXEL_RATIO],
        },
      },
    ],
  };
}
