/** Uses `require` so that MapLibre and the map's modules are evaluated only when the tab opens. */
export function loadMapComponent() {
  const { NativeMap } = require('../map/NativeMap');
  const { withBasemap } = require('../map/withBasemap');
  const { installGlyphs, installTiles } = require('./installBasemap');
  return withBasemap(NativeMap, { loadTiles: installTiles, loadGlyphs: installGlyphs });
}
