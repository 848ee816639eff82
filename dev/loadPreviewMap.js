import { Platform } from 'react-native';
import { loadMapComponent } from '../src/services/loadMapComponent';

/** Returns the browser's map, or the real one when the dev entry runs on a phone. */
export function loadPreviewMap({ loadBasemapUrls } = {}) {
  if (Platform.OS !== 'web') return loadMapComponent();

  const { withBasemap } = require('../src/map/withBasemap');
  const { BrowserMap } = require('./BrowserMap');
  const { serveBasemap } = require('./BrowserMapProtocols');
  return withBasemap(BrowserMap, loadBasemapUrls ?? serveBasemap);
}
