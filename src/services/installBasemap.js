import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { BASEMAP_ASSETS, BASEMAP_VERSION } from '../../assets/map/manifest.generated';
import { GLYPHS_PATH_TEMPLATE, TILES_PATH } from '../map/basemapFormat';

/** The move is atomic, so a file under its final name is always complete. */
async function installFile(directory, relativePath) {
  const file = new File(directory, relativePath);
  if (file.exists) return;

  const { localUri } = await Asset.fromModule(BASEMAP_ASSETS[relativePath]).downloadAsync();
  const temporaryFile = new File(directory, `${relativePath}.partial`);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(localUri).copy(temporaryFile, { overwrite: true });
  await temporaryFile.move(file);
}

function deleteOtherVersions(rootDirectory) {
  for (const entry of rootDirectory.list()) {
    if (entry.name !== BASEMAP_VERSION) entry.delete();
  }
}

/**
 * Copies bundled assets to files, because MapLibre cannot read them inside an APK. They go in the
 * cache directory, which is not backed up; a purged file is copied again. Resolves to the URI of
 * their directory.
 */
async function installFiles(relativePaths) {
  const rootDirectory = new Directory(Paths.cache, 'basemap');
  const directory = new Directory(rootDirectory, BASEMAP_VERSION);
  directory.create({ intermediates: true, idempotent: true });
  deleteOtherVersions(rootDirectory);

  await Promise.all(relativePaths.map((relativePath) => installFile(directory, relativePath)));
  return directory.uri.replace(/\/$/, '');
}

export async function installTiles() {
  const directoryUri = await installFiles([TILES_PATH]);
  return `${directoryUri.replace('file://', 'mbtiles://')}/${TILES_PATH}`;
}

export async function installGlyphs() {
  const glyphPaths = Object.keys(BASEMAP_ASSETS).filter((path) => path !== TILES_PATH);
  return `${await installFiles(glyphPaths)}/${GLYPHS_PATH_TEMPLATE}`;
}
