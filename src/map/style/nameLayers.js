import { MAP_FONTS } from '../basemapFormat';
import { createTileLayer, interpolateByZoom, matchClass } from './expressions';

/** From this zoom a street's name is beside its center line, where a track cannot cover it. */
export const CURBSIDE_NAME_ZOOM = 17;

export function createNameLayers(colors) {
  const text = { 'text-field': ['get', 'name'], 'text-font': [MAP_FONTS.medium] };
  const paint = { 'text-color': colors.basemapText, 'text-halo-width': 1.2 };
  const createStreetLayer = (id, minzoom, classes) =>
    createTileLayer(id, 'symbol', 'roads', {
      minzoom,
      filter: matchClass(...classes),
      layout: {
        ...text,
        'symbol-placement': 'line',
        'symbol-spacing': 220,
        'text-size': interpolateByZoom([
          [14, 10],
          [18, 13.5],
        ]),
        'text-letter-spacing': 0.06,
        'text-max-angle': 30,
        'text-offset': [
          'step',
          ['zoom'],
          ['literal', [0, 0]],
          CURBSIDE_NAME_ZOOM,
          ['literal', [0, -1.5]],
        ],
      },
      paint: { ...paint, 'text-halo-color': colors.road },
    });
  const createPlaceLayer = (id, minzoom, maxzoom, classes) =>
    createTileLayer(id, 'symbol', 'places', {
      minzoom,
      maxzoom,
      filter: matchClass(...classes),
      layout: {
        ...text,
        'text-size': 9.5,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.16,
        'text-max-width': 8,
        'text-padding': 18,
      },
      paint: { ...paint, 'text-halo-color': colors.land },
    });
  return [
    createStreetLayer('minor-street-names', 15, ['minor', 'service']),
    createStreetLayer('major-street-names', 14, ['motorway', 'primary', 'secondary', 'tertiary']),
    createPlaceLayer('neighborhood-names', 12.5, 15, ['village', 'neighborhood']),
    createPlaceLayer('town-names', 10.5, 13, ['city', 'town']),
  ];
}
