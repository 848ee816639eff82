import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import initSqlJs from 'sql.js';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const LAYER_NAMES = ['water', 'parks', 'buildings', 'roads', 'boundaries', 'places'];

// The zoom 15 tile that holds Metro Center, with its row counted from the south.
const METRO_CENTER_TILE = [15, 9372, 20232];

let workDirectory;

function buildRoad(name) {
  const coordinates = [
    [-77.029, 38.8983],
    [-77.027, 38.8983],
  ];
  return {
    type: 'Feature',
    properties: { class: 'minor', name },
    geometry: { type: 'LineString', coordinates },
  };
}

function writeInput(roads) {
  for (const name of LAYER_NAMES) {
    const collection = { type: 'FeatureCollection', features: name === 'roads' ? roads : [] };
    const filePath = path.join(workDirectory, `${name}.geojson.gz`);
    fs.writeFileSync(filePath, gzipSync(JSON.stringify(collection)));
  }
}

function runBuild(outputName) {
  const outputDirectory = path.join(workDirectory, outputName);
  const { status, stderr } = spawnSync(
    process.execPath,
    [
      '--import=tsx',
      'scripts/build-basemap.js',
      workDirectory,
      '--output-directory',
      outputDirectory,
    ],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  return { status, stderr, archivePath: path.join(outputDirectory, 'basemap.mbtiles') };
}

async function readTileText(archivePath, tile) {
  const { Database } = await initSqlJs();
  const [{ values }] = new Database(fs.readFileSync(archivePath)).exec(
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    tile,
  );
  return gunzipSync(values[0][0]).toString();
}

beforeEach(() => {
  workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'basemap-'));
});

afterEach(() => {
  fs.rmSync(workDirectory, { recursive: true });
});

test('the same input gives the same archive', () => {
  writeInput([buildRoad('G St NW')]);

  const [first, second] = ['first', 'second'].map((name) =>
    fs.readFileSync(runBuild(name).archivePath),
  );

  expect(first.equals(second)).toBe(true);
});

test('a tile keeps only the names that the bundled glyphs can draw', async () => {
  writeInput([buildRoad('G St NW'), buildRoad('中国城')]);

  const tileText = await readTileText(runBuild('output').archivePath, METRO_CENTER_TILE);

  expect(tileText).toContain('G St NW');
  expect(tileText).not.toContain('中国城');
});

test('an unreadable layer is named, and nothing is written', () => {
  writeInput([]);
  fs.writeFileSync(path.join(workDirectory, 'parks.geojson.gz'), 'not gzip');

  const { status, stderr, archivePath } = runBuild('output');

  expect(status).toBe(1);
  expect(stderr).toMatch(/^Cannot read .*parks\.geojson\.gz: /);
  expect(fs.existsSync(archivePath)).toBe(false);
});

test('the bundled archive is at most 9 MB and has the streets at Metro Center', async () => {
  const archivePath = path.join(PROJECT_DIRECTORY, 'assets/map/basemap.mbtiles');

  expect(fs.statSync(archivePath).size).toBeLessThanOrEqual(9_000_000);
  expect(await readTileText(archivePath, METRO_CENTER_TILE)).toContain('12th St NW');
});
