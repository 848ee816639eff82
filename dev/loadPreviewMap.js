import { Platform } from 'react-native';
import { loadMapComponent } from '../src/services/loadMapComponent';

/** Returns the browser's map, or the real one when the dev entry runs on a phone. */
export function loadPreviewMap(loaderOverrides) {
  if (Platform.OS !== 'web') return loadMapComponent();

  const { withBasemap } = require('../src/map/withBasemap');
  const { BrowserMap } = require('./BrowserMap');
  const { serveGlyphs, serveTiles } = require('./BrowserMapProtocols');
  return withBasemap(BrowserMap, {
    loadTiles: serveTiles,
    loadGlyphs: serveGlyphs,
    ...loaderOverrides,
  });
}
