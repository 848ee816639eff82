import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { useColorScheme } from 'react-native';
import { MARKER_IMAGES } from '../../../assets/map/manifest.generated';
import { mergeSources } from '../../../dev/mergeSources';
import { computeContrastRatio } from '../../domain/contrast';
import { MAP_COLORS } from '../../map/style/mapColors';
import { advanceTime, openTab } from '../support/renderApp';
import {
  finishLoadingMap,
  getCameraProps,
  getLayerFeatures,
  getMapContent,
  longPressMap,
  layOutMap,
  pressFeature,
  renderAppWithMap,
  settleMapAt,
} from './nativeMapDriver';

async function openMap(scheme = 'light') {
  useColorScheme.mockReturnValue(scheme);
  const app = await renderAppWithMap();
  await openTab('Map');
  await finishLoadingMap();
  return app;
}

function deleteInstalledFiles() {
  const directory = new Directory(Paths.cache, 'basemap');
  if (directory.exists) directory.delete();
}

function getWholeStyle() {
  const { mapStyle, sources } = getMapContent();
  return mergeSources(mapStyle, sources);
}

describe.each(['light', 'dark'])('the %s style', (scheme) => {
  test('passes the MapLibre style validator', async () => {
    await openMap(scheme);
    const style = getWholeStyle();

    expect(style).toMatchObject({ name: scheme, sources: { basemap: { type: 'vector' } } });
    expect(validateStyleMin(style)).toEqual([]);
  });

  // The validator accepts a number, but the Android bridge reads an array and throws.
  test('sets no numeric icon-padding', async () => {
    await openMap(scheme);

    const layers = getWholeStyle().layers.filter(
      ({ layout }) => typeof layout?.['icon-padding'] === 'number',
    );

    expect(layers.map(({ id }) => id)).toEqual([]);
  });

  test('names only bundled images', async () => {
    await openMap(scheme);
    await longPressMap([-77.0293, 38.89655]);
    const { sources } = getMapContent();

    const imageNames = [
      ...sources.flatMap(({ data }) => data.features.map(({ properties }) => properties.image)),
      ...sources.flatMap(({ layers }) => layers.map(({ layout }) => layout?.['icon-image'])),
    ].filter((name) => typeof name === 'string');

    expect(Object.keys(MARKER_IMAGES)).toEqual(expect.arrayContaining(imageNames));
  });

  test.each([
    ['basemapText', 'land'],
    ['basemapText', 'road'],
    ['text', 'halo'],
  ])('draws %s on %s with a contrast of 4.5', (textKey, backgroundKey) => {
    const colors = MAP_COLORS[scheme];

    expect(computeContrastRatio(colors[textKey], colors[backgroundKey])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

test('the style reads only local files', async () => {
  await openMap();

  const schemes = JSON.stringify(getWholeStyle()).match(/\w+(?=:\/\/)/g);

  expect(schemes.sort()).toEqual(['file', 'mbtiles']);
});

test('only the label source has text, so no marker waits for glyphs', async () => {
  await openMap();

  const textSources = getMapContent().sources.filter(({ layers }) =>
    layers.some(({ layout }) => layout?.['text-field']),
  );

  expect(textSources.map((source) => source.id)).toEqual(['labels']);
});

test('a change of scheme keeps the view that the rider panned to', async () => {
  await openMap('light');
  await settleMapAt({ center: [-77.1, 38.98], zoom: 15 });

  useColorScheme.mockReturnValue('dark');
  await advanceTime(21000);
  await layOutMap();

  expect(getMapContent().mapStyle.name).toBe('dark');
  expect(getCameraProps().initialViewState).toMatchObject({ center: [-77.1, 38.98], zoom: 15 });
});

test('the labels still draw when only the tiles cannot be installed', async () => {
  deleteInstalledFiles();
  // The archive is the first file to be copied.
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));

  await openMap();

  expect(getMapContent().mapStyle.sources).toEqual({});
  expect(getLayerFeatures('entrance-labels')).toHaveLength(240);
});

describe('when the tiles and glyphs cannot be installed', () => {
  beforeEach(() => {
    deleteInstalledFiles();
    Asset.prototype.downloadAsync.mockRejectedValue(new Error('No space left on device'));
  });

  test('the markers draw over a blank background', async () => {
    await openMap();

    expect(getMapContent().mapStyle.layers.map((layer) => layer.type)).toEqual(['background']);
    expect(getLayerFeatures('station-markers')).toHaveLength(98);
    expect(validateStyleMin(getWholeStyle())).toEqual([]);
  });

  test('a marker can be pressed', async () => {
    await openMap();

    await pressFeature('entrance-markers', 'ENT_A01_C01_S');

    expect(screen.getByText('12th & F St NW')).toBeOnTheScreen();
  });

  test('the rider is told, and the cause is logged', async () => {
    const { services } = await openMap();

    expect(screen.getByText('Part of the map didn’t load')).toBeOnTheScreen();
    expect(JSON.stringify(services.logger.entries)).toContain('No space left on device');
  });
});
