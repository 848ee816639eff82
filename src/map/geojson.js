export function toCoordinates({ lat, lon }) {
  return [lon, lat];
}

export function toPoint([lon, lat]) {
  return { lat, lon };
}

export function createPointFeature(point, properties) {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toCoordinates(point) },
  };
}

export function createLineFeature(coordinates, properties) {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function createFeatureCollection(features) {
  return { type: 'FeatureCollection', features };
}
