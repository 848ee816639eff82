import { createFeatureCollection } from '../geojson';
import { REGION_BOUNDS } from '../region';
import { createGroundLayers } from './groundLayers';
import { MAP_COLORS } from './mapColors';
import { createNameLayers } from './nameLayers';

const EDGE_STEP_COUNT = 12;
const EDGE_STEP_DEGREES = 0.0025;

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

function createEdgeLayer(colors) {
  return {
    id: 'edge',
    type: 'fill',
    source: 'edge',
    maxzoom: 13,
    paint: {
      'fill-color': colors.land,
      'fill-opacity': ['get', 'opacity'],
      'fill-antialias': false,
    },
  };
}

/** Without `tilesUrl` the style is a blank background, and without `glyphsUrl` it has no names. */
export function createBasemapStyle(scheme, { tilesUrl, glyphsUrl }) {
  const colors = MAP_COLORS[scheme];
  const background = { id: 'land', type: 'background', paint: { 'background-color': colors.land } };
  const style = { version: 8, name: scheme, sources: {}, layers: [background] };

  if (glyphsUrl) style.glyphs = glyphsUrl;
  if (tilesUrl) {
    style.sources.basemap = { type: 'vector', url: tilesUrl };
    style.sources.edge = { type: 'geojson', data: createEdgeFrames() };
    style.layers.push(...createGroundLayers(colors), createEdgeLayer(colors));
  }
  if (tilesUrl && glyphsUrl) style.layers.push(...createNameLayers(colors));
  return style;
}
