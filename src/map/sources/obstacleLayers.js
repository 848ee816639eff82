import { SECTOR_RADIUS_PIXELS } from '../basemapFormat';
import { deriveByZoom, matchKind } from '../style/expressions';
import { CURBSIDE_NAME_ZOOM } from '../style/nameLayers';
import { scaleRadius, STATION_RADII } from './stationSource';

/** Labels avoid only symbols, so invisible symbols stand in for the tracks and the circles. */
function createObstacleLayer(id, filter, layout) {
  return {
    id,
    type: 'symbol',
    maxzoom: CURBSIDE_NAME_ZOOM,
    filter,
    layout: {
      'icon-image': 'sector-1',
      'icon-allow-overlap': true,
      // The default padding crowds out labels. The Android bridge accepts only an array here.
      'icon-padding': [0],
      ...layout,
    },
    // MapLibre Native does not place a layer whose opacity is 0.
    paint: { 'icon-opacity': 0.01 },
  };
}

export const OBSTACLE_LAYERS = [
  createObstacleLayer('track-obstacles', matchKind('track'), {
    'symbol-placement': 'line',
    'symbol-spacing': 6,
    // MapLibre widens the spacing to the image's size times `text-size`, also without text.
    'text-size': 1,
    'icon-rotation-alignment': 'viewport',
    'icon-size': deriveByZoom(STATION_RADII, (radius) => (0.35 * radius) / SECTOR_RADIUS_PIXELS),
  }),
  createObstacleLayer('station-obstacles', ['has', 'scale'], {
    'icon-size': scaleRadius(0.6 / SECTOR_RADIUS_PIXELS),
  }),
];
