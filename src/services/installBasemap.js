import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { BASEMAP_ASSETS, BASEMAP_VERSION } from '../../assets/map/manifest.generated';
import { GLYPHS_PATH_TEMPLATE, TILES_PATH } from '../map/basemapFormat';

/** The move is atomic, so a file under its final name is always complete. */
async function installFile(directory, relativePath, assetModule) {
  const file = new File(directory, relativePath);
  if (file.exists) return;

  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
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
 * Copies the bundled tiles and glyphs to files, because MapLibre cannot read them inside an APK.
 * They go in the cache directory, which is not backed up; a purged file is copied again.
 */
export async function installBasemap() {
  const rootDirectory = new Directory(Paths.cache, 'basemap');
  const directory = new Directory(rootDirectory, BASEMAP_VERSION);
  directory.create({ intermediates: true, idempotent: true });
  deleteOtherVersions(rootDirectory);

  await Promise.all(
    Object.entries(BASEMAP_ASSETS).map(([relativePath, assetModule]) =>
      installFile(directory, relativePath, assetModule),
    ),
  );
  return {
    tilesUrl: new File(directory, TILES_PATH).uri.replace('file://', 'mbtiles://'),
    // Concatenated, because joining paths would percent-encode the braces.
    glyphsUrl: `${directory.uri.replace(/\/$/, '')}/${GLYPHS_PATH_TEMPLATE}`,
  };
}
