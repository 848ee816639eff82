import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { hasGlyphs } from '../../src/map/glyphRanges';
import { computeMetersPerPoint } from '../../src/map/mercator';
import { REGION_BOUNDS } from '../../src/map/region';

const ROAD_MIN_ZOOMS = {
  motorway: 8,
  primary: 9,
  secondary: 11,
  tertiary: 12,
  ramp: 12,
  minor: 13,
  service: 15,
  path: 15,
};
const PLACE_MIN_ZOOMS = { city: 10, town: 10, village: 12, neighborhood: 12 };
const NAME_MIN_ZOOM = 13;
const COARSE_PARK_MAX_ZOOM = 13;
const BUILDING_MIN_ZOOM = 15;
const MIN_AREA_SQUARE_POINTS = 12;

function isAreaVisible(areaSquareMeters, zoom) {
  const [, southLat] = REGION_BOUNDS;
  return areaSquareMeters >= MIN_AREA_SQUARE_POINTS * computeMetersPerPoint(southLat, zoom) ** 2;
}

function selectName({ name }, zoom) {
  return name && zoom >= NAME_MIN_ZOOM && hasGlyphs(name) ? { name } : {};
}

/** For each tile layer: a feature's properties at `zoom`, or null to omit the feature. */
const PROPERTY_SELECTORS = {
  water: ({ area }, zoom) => (isAreaVisible(area, zoom) ? {} : null),
  parks: ({ area, coarse }, zoom) =>
    isAreaVisible(area, zoom) && !(coarse && zoom > COARSE_PARK_MAX_ZOOM) ? {} : null,
  buildings: (properties, zoom) => (zoom >= BUILDING_MIN_ZOOM ? {} : null),
  roads: (road, zoom) =>
    zoom >= ROAD_MIN_ZOOMS[road.class] && !road.tunnel
      ? { class: road.class, ...selectName(road, zoom) }
      : null,
  boundaries: () => ({}),
  places: (place, zoom) =>
    zoom >= PLACE_MIN_ZOOMS[place.class] && hasGlyphs(place.name)
      ? { class: place.class, name: place.name }
      : null,
};

function readFeatures(filePath) {
  try {
    const { features } = JSON.parse(gunzipSync(fs.readFileSync(filePath)));
    if (!Array.isArray(features)) throw new Error('not a GeoJSON FeatureCollection');
    return features;
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${error.message}`, { cause: error });
  }
}

/** Reads `<layer>.geojson.gz` from `inputDirectory` for every tile layer. */
export function readLayers(inputDirectory) {
  return Object.keys(PROPERTY_SELECTORS).map((name) => ({
    name,
    features: readFeatures(path.join(inputDirectory, `${name}.geojson.gz`)),
  }));
}

/** Returns the features of `layer` that are drawn at `zoom`, with only the styled properties. */
export function selectFeatures(layer, zoom) {
  return layer.features
    .map((feature) => ({
      type: 'Feature',
      geometry: feature.geometry,
      properties: PROPERTY_SELECTORS[layer.name](feature.properties, zoom),
    }))
    .filter((feature) => feature.properties !== null);
}
