import { MARKER_LETTERS, MARKER_PIXEL_RATIO } from '../basemapFormat';
import { ENTRANCE_MIN_ZOOM } from '../camera';
import { createFeatureCollection, createPointFeature } from '../geojson';
import { interpolateByZoom, selectByFlag } from '../style/expressions';

export const ENTRANCE_LAYER_ID = 'entrance-markers';

const ENTRANCE_LAYERS = [
  {
    id: ENTRANCE_LAYER_ID,
    type: 'symbol',
    minzoom: ENTRANCE_MIN_ZOOM,
    layout: {
      'icon-image': ['get', 'image'],
      'icon-size': interpolateByZoom([
        [ENTRANCE_MIN_ZOOM, 0.95 / MARKER_PIXEL_RATIO],
        [18, 1.2 / MARKER_PIXEL_RATIO],
      ]),
      'icon-allow-overlap': true,
      'symbol-sort-key': selectByFlag('isSelected', 1, 0),
    },
  },
];

function selectSymbol({ isElevator, signLetter }) {
  if (isElevator) return 'elevator';
  return MARKER_LETTERS.includes(signLetter) ? signLetter.toLowerCase() : 'exit';
}

export function getEntranceImage(entrance, scheme, isSelected) {
  return `${scheme}-entrance-${selectSymbol(entrance)}${isSelected ? '-selected' : ''}`;
}

/** Letters are part of the images, so that the markers need no glyphs. */
export function createEntranceSource({ networkIndex, selectedEntranceId, scheme }) {
  const features = networkIndex.entrances.map((entrance) => {
    const isSelected = entrance.id === selectedEntranceId;
    const image = getEntranceImage(entrance, scheme, isSelected);
    return createPointFeature(entrance, { kind: 'entrance', id: entrance.id, image, isSelected });
  });
  return { id: 'entrances', data: createFeatureCollection(features), layers: ENTRANCE_LAYERS };
}
