/** Returns the one style that NativeMap draws for `mapStyle` and `sources`. */
export function mergeSources(mapStyle, sources) {
  const geoJsonSources = sources.map(({ id, data }) => [id, { type: 'geojson', data }]);
  const layers = sources.flatMap((source) =>
    source.layers.map((layer) => ({ ...layer, source: source.id })),
  );
  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(geoJsonSources) },
    layers: [...mapStyle.layers, ...layers],
  };
}
