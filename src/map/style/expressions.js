/** Interpolates between `[zoom, value]` stops. A `base` of 2 keeps a size constant on the ground. */
export function interpolateByZoom(stops, base = 1) {
  const curve = base === 1 ? ['linear'] : ['exponential', base];
  return ['interpolate', curve, ['zoom'], ...stops.flat()];
}

/** Applies `transformValue` to the value of each `[zoom, value]` stop, then interpolates. */
export function deriveByZoom(stops, transformValue) {
  return interpolateByZoom(stops.map(([zoom, value]) => [zoom, transformValue(value)]));
}

export function matchClass(...classNames) {
  return ['match', ['get', 'class'], classNames, true, false];
}

export function matchKind(kind) {
  return ['==', ['get', 'kind'], kind];
}

export function selectByFlag(propertyName, valueIfSet, valueIfUnset) {
  return ['case', ['==', ['get', propertyName], true], valueIfSet, valueIfUnset];
}

export function createTileLayer(id, type, sourceLayer, properties) {
  return { id, type, source: 'basemap', 'source-layer': sourceLayer, ...properties };
}
