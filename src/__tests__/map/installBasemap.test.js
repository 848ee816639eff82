import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { BASEMAP_VERSION } from '../../../assets/map/manifest.generated';
import { installGlyphs, installTiles } from '../../services/installBasemap';

const rootDirectory = new Directory(Paths.cache, 'basemap');
const getInstalledFile = (path) => new File(rootDirectory, BASEMAP_VERSION, path);

function writeFile(file, content) {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

let downloadAsset;

beforeEach(() => {
  if (rootDirectory.exists) rootDirectory.delete();
  const assetFile = writeFile(new File(Paths.cache, 'asset'), 'complete');
  downloadAsset = jest.fn(async () => ({ localUri: assetFile.uri }));
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: downloadAsset });
});

test('returns local URLs that MapLibre can read', async () => {
  const directoryPath = `${Paths.cache.uri.replace('file://', '')}basemap/${BASEMAP_VERSION}`;

  expect(await installTiles()).toBe(`mbtiles://${directoryPath}/basemap.mbtiles`);
  expect(await installGlyphs()).toBe(`file://${directoryPath}/glyphs/{fontstack}/{range}.pbf`);
  expect(getInstalledFile('glyphs/Outfit-Medium/0-255.pbf').textSync()).toBe('complete');
});

test('copies only the files that are missing', async () => {
  await installGlyphs();
  getInstalledFile('glyphs/Outfit-Medium/0-255.pbf').delete();
  downloadAsset.mockClear();

  await installGlyphs();

  expect(downloadAsset).toHaveBeenCalledTimes(1);
  expect(getInstalledFile('glyphs/Outfit-Medium/0-255.pbf').exists).toBe(true);
});

test('replaces a copy that was interrupted', async () => {
  writeFile(getInstalledFile('basemap.mbtiles.partial'), 'comp');

  await installTiles();

  expect(getInstalledFile('basemap.mbtiles').textSync()).toBe('complete');
});

test('deletes the files of an earlier version', async () => {
  const earlierFile = writeFile(new File(rootDirectory, 'earlier', 'basemap.mbtiles'), 'old');

  await installTiles();

  expect(earlierFile.exists).toBe(false);
});
