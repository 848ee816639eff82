// The browser's counterpart of src/services/installBasemap.js: serves the same files to maplibre-gl.

import { Asset } from 'expo-asset';
import { gunzipSync } from 'fflate';
import { addProtocol } from 'maplibre-gl';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqliteWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import { BASEMAP_ASSETS } from '../assets/map/manifest.generated';
import { GLYPHS_PATH_TEMPLATE, TILES_PATH } from '../src/map/basemapFormat';

const TILES_URL = `mbtiles://${TILES_PATH}`;
const TILE_QUERY =
  'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';

async function fetchAsset(assetModule) {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned HTTP ${response.status}.`);
  return response.arrayBuffer();
}

function readTileJson(database) {
  const metadata = Object.fromEntries(database.exec('SELECT name, value FROM metadata')[0].values);
  return {
    tiles: [`${TILES_URL}/{z}/{x}/{y}`],
    scheme: 'tms',
    bounds: metadata.bounds.split(',').map(Number),
    minzoom: Number(metadata.minzoom),
    maxzoom: Number(metadata.maxzoom),
  };
}

function readTile(database, url) {
  const [result] = database.exec(TILE_QUERY, url.split('/').slice(-3).map(Number));
  return result ? gunzipSync(result.values[0][0]).buffer : new ArrayBuffer(0);
}

export async function serveTiles() {
  const [{ Database }, archive] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(sqliteWasmAsset).uri }),
    fetchAsset(BASEMAP_ASSETS[TILES_PATH]),
  ]);
  const database = new Database(new Uint8Array(archive));

  addProtocol('mbtiles', async ({ url }) => ({
    data: url === TILES_URL ? readTileJson(database) : readTile(database, url),
  }));
  return TILES_URL;
}

export async function serveGlyphs() {
  addProtocol('asset', async ({ url }) => ({
    data: await fetchAsset(BASEMAP_ASSETS[url.replace('asset://', '')]),
  }));
  return `asset://${GLYPHS_PATH_TEMPLATE}`;
}
