import { MAP_FONTS } from '../basemapFormat';
import { ENTRANCE_MIN_ZOOM } from '../camera';
import { createFeatureCollection, createLineFeature, createPointFeature } from '../geojson';
import { removeMissingGlyphs } from '../glyphRanges';
import { deriveByZoom, interpolateByZoom, matchKind } from '../style/expressions';
import { MAP_COLORS } from '../style/mapColors';
import { OBSTACLE_LAYERS } from './obstacleLayers';
import { STATION_RADII } from './stationSource';

const ALL_STATIONS_MIN_ZOOM = 10;
const MAJOR_STATIONS_OVERLAP_ZOOM = 12;
const DIAGONAL_ANCHORS = ['bottom-left', 'top-left', 'bottom-right', 'top-right'];

const TEXT_LAYOUT = {
  'text-field': ['get', 'label'],
  'text-font': [MAP_FONTS.semibold],
  'text-letter-spacing': 0.04,
  'text-line-height': 1.1,
  'text-justify': 'auto',
};

function createStationLayout(anchors, textSizes) {
  return {
    ...TEXT_LAYOUT,
    'text-size': interpolateByZoom(textSizes),
    'text-max-width': 7,
    'text-padding': 1,
    'text-variable-anchor': anchors,
    'text-radial-offset': deriveByZoom(STATION_RADII, (radius) => [
      '+',
      0.4,
      ['*', ['get', 'scale'], radius / 11],
    ]),
  };
}

const MAJOR_STATION_LAYOUT = {
  ...createStationLayout(
    ['bottom', 'top', 'left', 'right', ...DIAGONAL_ANCHORS],
    [
      [9, 10],
      [14, 14],
      [17, 16],
    ],
  ),
  'symbol-sort-key': ['get', 'rank'],
};

/** MapLibre places the last layer first, so the order is one of rising priority. */
function createLabelLayers(colors) {
  const paint = {
    'text-color': colors.text,
    'text-halo-color': colors.halo,
    'text-halo-width': 1.5,
  };
  return [
    {
      id: 'station-labels',
      type: 'symbol',
      minzoom: ALL_STATIONS_MIN_ZOOM,
      filter: matchKind('station'),
      layout: createStationLayout(
        ['left', 'right', 'bottom', 'top', ...DIAGONAL_ANCHORS],
        [
          [ALL_STATIONS_MIN_ZOOM, 10],
          [14, 13],
          [17, 16],
        ],
      ),
      paint,
    },
    {
      id: 'distant-major-station-labels',
      type: 'symbol',
      maxzoom: MAJOR_STATIONS_OVERLAP_ZOOM,
      filter: matchKind('majorStation'),
      layout: MAJOR_STATION_LAYOUT,
      paint,
    },
    {
      id: 'major-station-labels',
      type: 'symbol',
      minzoom: MAJOR_STATIONS_OVERLAP_ZOOM,
      filter: matchKind('majorStation'),
      layout: {
        ...MAJOR_STATION_LAYOUT,
        'text-variable-anchor': [...DIAGONAL_ANCHORS, 'left', 'right', 'bottom', 'top'],
        'text-allow-overlap': true,
      },
      paint,
    },
    {
      id: 'entrance-labels',
      type: 'symbol',
      minzoom: ENTRANCE_MIN_ZOOM,
      filter: matchKind('entrance'),
      layout: {
        ...TEXT_LAYOUT,
        'text-size': interpolateByZoom([
          [ENTRANCE_MIN_ZOOM, 12],
          [18, 14.5],
        ]),
        'text-max-width': 8,
        'text-variable-anchor': ['top', 'left', 'right', 'bottom', ...DIAGONAL_ANCHORS],
        'text-radial-offset': 1.85,
        'text-padding': 1,
        // With variable anchors, a label overlaps only after every anchor has collided.
        'text-allow-overlap': true,
      },
      paint,
    },
  ];
}

function createStationFeature(station) {
  const isMajor = station.isTransfer || station.isTerminal;
  return createPointFeature(station, {
    kind: isMajor ? 'majorStation' : 'station',
    id: station.id,
    label: removeMissingGlyphs(station.shortName),
    scale: station.scale,
    rank: -station.lineIds.length,
  });
}

/** All text is on this one source: a source waits for its glyphs, and markers must not. */
export function createLabelSource({ stations, geometry, networkIndex, scheme }) {
  const trackFeatures = geometry.segments.map((segment) =>
    createLineFeature(segment.coordinates, { kind: 'track' }),
  );
  const entranceFeatures = networkIndex.entrances.map((entrance) =>
    createPointFeature(entrance, {
      kind: 'entrance',
      id: entrance.id,
      label: removeMissingGlyphs(entrance.shortName),
    }),
  );
  return {
    id: 'labels',
    requiresGlyphs: true,
    data: createFeatureCollection([
      ...stations.map(createStationFeature),
      ...entranceFeatures,
      ...trackFeatures,
    ]),
    layers: [...createLabelLayers(MAP_COLORS[scheme]), ...OBSTACLE_LAYERS],
  };
}
