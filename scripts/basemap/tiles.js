import { gzipSync } from 'fflate';
import GeoJsonTileIndex from 'geojson-vt';
import initSqlJs from 'sql.js';
import { fromGeojsonVt } from 'vt-pbf';
import { TILE_ZOOMS } from '../../src/map/basemapFormat';
import { projectToWorld } from '../../src/map/mercator';
import { REGION_BOUNDS } from '../../src/map/region';
import { selectFeatures } from './layers';

const SCHEMA = `
  PRAGMA page_size = 1024;
  CREATE TABLE metadata (name TEXT, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);`;

function listTiles(zoom) {
  const [west, south, east, north] = REGION_BOUNDS;
  const toTileIndexes = (coordinates) =>
    projectToWorld(coordinates).map((value) => Math.floor(value * 2 ** zoom));
  const [minX, minY] = toTileIndexes([west, north]);
  const [maxX, maxY] = toTileIndexes([east, south]);

  const tiles = [];
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) tiles.push({ x, y });
  }
  return tiles;
}

function indexLayer(layer, zoom) {
  const collection = { type: 'FeatureCollection', features: selectFeatures(layer, zoom) };
  // geojson-vt does not simplify at `maxZoom`, which only the overzoomed level should be.
  return new GeoJsonTileIndex(collection, { maxZoom: TILE_ZOOMS.max, buffer: 96 });
}

function insertTiles(database, layers, zoom) {
  const layerIndexes = layers.map((layer) => [layer.name, indexLayer(layer, zoom)]);
  for (const { x, y } of listTiles(zoom)) {
    const tileLayers = layerIndexes
      .map(([name, layerIndex]) => [name, layerIndex.getTile(zoom, x, y)])
      .filter(([, tile]) => tile?.features.length > 0);
    if (tileLayers.length === 0) continue;

    const bytes = fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2 });
    // MBTiles counts rows from the south. A fixed `mtime` keeps the output deterministic.
    const row = [zoom, x, 2 ** zoom - 1 - y, gzipSync(bytes, { level: 9, mtime: 0 })];
    database.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', row);
  }
}

function insertMetadata(database, layers) {
  const metadata = {
    name: 'Railcue basemap',
    format: 'pbf',
    bounds: REGION_BOUNDS.join(','),
    minzoom: String(TILE_ZOOMS.min),
    maxzoom: String(TILE_ZOOMS.max),
    attribution: '© OpenStreetMap contributors, © OpenMapTiles, Open Data DC, US Census Bureau',
    json: JSON.stringify({ vector_layers: layers.map(({ name }) => ({ id: name, fields: {} })) }),
  };
  for (const entry of Object.entries(metadata)) {
    database.run('INSERT INTO metadata VALUES (?, ?)', entry);
  }
}

/** Returns the bytes of an MBTiles archive of `layers`. */
export async function buildTileArchive(layers) {
  const { Database } = await initSqlJs();
  const database = new Database();
  database.run(SCHEMA);
  insertMetadata(database, layers);
  for (let zoom = TILE_ZOOMS.min; zoom <= TILE_ZOOMS.max; zoom++) {
    insertTiles(database, layers, zoom);
  }
  database.run('VACUUM');
  return database.export();
}
