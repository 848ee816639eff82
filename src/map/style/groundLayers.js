import { createTileLayer, interpolateByZoom, matchClass } from './expressions';

/** From the narrowest to the widest, with `[zoom, width]` stops. */
// prettier-ignore
const ROAD_GROUPS = [
  { id: 'service', classes: ['service'], widths: [[15, 0.8], [16, 2.5], [19, 20]] },
  { id: 'minor', classes: ['minor', 'ramp'], widths: [[12, 0.3], [14, 2], [16, 9], [19, 64]] },
  { id: 'secondary', classes: ['secondary', 'tertiary'], widths: [[11, 0.5], [14, 3.5], [16, 13], [19, 92]] },
  { id: 'primary', classes: ['primary'], widths: [[9, 0.5], [14, 4.5], [16, 15], [19, 104]] },
  { id: 'motorway', classes: ['motorway'], widths: [[8, 1], [14, 4.5], [16, 14], [19, 96]] },
];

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

export function createGroundLayers(colors) {
  return [...createAreaLayers(colors), ...createRoadLayers(colors), createBuildingLayer(colors)];
}
