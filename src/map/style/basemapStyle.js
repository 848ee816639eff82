import { MAP_FONTS } from '../basemapFormat';
import { createFeatureCollection } from '../geojson';
import { REGION_BOUNDS } from '../region';
import { interpolateByZoom, matchClass } from './expressions';
import { MAP_COLORS } from './mapColors';

/** From this zoom a street's name is beside its center line, where a track cannot cover it. */
export const CURBSIDE_NAME_ZOOM = 17;

const EDGE_STEP_COUNT = 12;
const EDGE_STEP_DEGREES = 0.0025;

/** From the narrowest to the widest, with `[zoom, width]` stops. */
// prettier-ignore
const ROAD_GROUPS = [
  { id: 'service', classes: ['service'], widths: [[15, 0.8], [16, 2.5], [19, 20]] },
  { id: 'minor', classes: ['minor', 'ramp'], widths: [[12, 0.3], [14, 2], [16, 9], [19, 64]] },
  { id: 'secondary', classes: ['secondary', 'tertiary'], widths: [[11, 0.5], [14, 3.5], [16, 13], [19, 92]] },
  { id: 'primary', classes: ['primary'], widths: [[9, 0.5], [14, 4.5], [16, 15], [19, 104]] },
  { id: 'motorway', classes: ['motorway'], widths: [[8, 1], [14, 4.5], [16, 14], [19, 96]] },
];

function createTileLayer(id, type, sourceLayer, properties) {
  return { id, type, source: 'basemap', 'source-layer': sourceLayer, ...properties };
}

function createAreaLayers(colors) {
  return [
    createTileLayer('parks', 'fill', 'parks', { paint: { 'fill-color': colors.park } }),
    createTileLayer('water', 'fill', 'water', { paint: { 'fill-color': colors.water } }),
    createTileLayer('boundaries', 'line', 'boundaries', {
      maxzoom: 15,
      paint: { 'line-color': colors.boundary, 'line-width': 0.8, 'line-dasharray': [4, 3] },
    }),
    createTileLayer('paths', 'line', 'roads', {
      minzoom: 16,
      filter: matchClass('path'),
      paint: {
        'line-color': colors.distantRoad,
        'line-width': interpolateByZoom(
          [
            [16, 1],
            [19, 6],
          ],
          2,
        ),
      },
    }),
  ];
}

function createRoadLayer({ id, classes, widths }, { suffix, minzoom, color, extraWidth }) {
  const stops = widths.map(([zoom, width]) => [zoom, width + extraWidth]);
  return createTileLayer(`${id}-${suffix}`, 'line', 'roads', {
    minzoom,
    filter: matchClass(...classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': interpolateByZoom(stops, 1.8) },
  });
}

function createRoadLayers(colors) {
  const casing = { suffix: 'casing', minzoom: 14, color: colors.roadCasing, extraWidth: 1.5 };
  const color = interpolateByZoom([
    [11, colors.distantRoad],
    [15, colors.road],
  ]);
  const surface = { suffix: 'roads', minzoom: 0, color, extraWidth: 0 };
  return [casing, surface].flatMap((part) =>
    ROAD_GROUPS.map((group) => createRoadLayer(group, part)),
  );
}

function createBuildingLayer(colors) {
  return createTileLayer('buildings', 'fill', 'buildings', {
    paint: {
      'fill-color': colors.building,
      'fill-outline-color': colors.buildingOutline,
      'fill-opacity': interpolateByZoom([
        [15, 0],
        [15.6, 1],
      ]),
    },
  });
}

function createNameLayers(colors) {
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
    createStreetLayer('major-street-names', 13.8, ['motorway', 'primary', 'secondary', 'tertiary']),
    createPlaceLayer('neighborhood-names', 12.5, 15, ['village', 'neighborhood']),
    createPlaceLayer('town-names', 10.5, 13, ['city', 'town']),
  ];
}

function createRing([west, south, east, north], insetDegrees) {
  const [left, right] = [west + insetDegrees, east - insetDegrees];
  const [bottom, top] = [south + insetDegrees, north - insetDegrees];
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
    [left, bottom],
  ];
}

/** Stacked translucent frames, which fade the tiles out instead of ending them at a hard edge. */
function createEdgeFrames() {
  const frames = Array.from({ length: EDGE_STEP_COUNT }, (_, index) => ({
    type: 'Feature',
    properties: { opacity: 1 / (index + 1) },
    geometry: {
      type: 'Polygon',
      coordinates: [
        createRing(REGION_BOUNDS, -0.05),
        createRing(REGION_BOUNDS, index * EDGE_STEP_DEGREES).reverse(),
      ],
    },
  }));
  return createFeatureCollection(frames);
}

/** `urls` is `{ tilesUrl, glyphsUrl }`, or null for a blank background. */
export function createBasemapStyle(scheme, urls) {
  const colors = MAP_COLORS[scheme];
  const background = { id: 'land', type: 'background', paint: { 'background-color': colors.land } };
  if (!urls) return { version: 8, name: scheme, sources: {}, layers: [background] };

  return {
    version: 8,
    name: scheme,
    glyphs: urls.glyphsUrl,
    sources: {
      basemap: { type: 'vector', url: urls.tilesUrl },
      edge: { type: 'geojson', data: createEdgeFrames() },
    },
    layers: [
      background,
      ...createAreaLayers(colors),
      ...createRoadLayers(colors),
      createBuildingLayer(colors),
      {
        id: 'edge',
        type: 'fill',
        source: 'edge',
        maxzoom: 13,
        paint: {
          'fill-color': colors.land,
          'fill-opacity': ['get', 'opacity'],
          'fill-antialias': false,
        },
      },
      ...createNameLayers(colors),
    ],
  };
}
