/** Uses `require` so that MapLibre and the map's modules are evaluated only when the tab opens. */
export function loadMapComponent() {
  const { NativeMap } = require('../map/NativeMap');
  const { withBasemap } = require('../map/withBasemap');
  const { installBasemap } = require('./installBasemap');
  return withBasemap(NativeMap, installBasemap);
}
