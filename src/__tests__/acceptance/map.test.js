import network from '../../data/network.generated.json';
import {
  finishLoadingMap,
  getCameraProps,
  getLayerFeatures,
  renderAppWithMap,
} from '../map/nativeMapDriver';
import { openTab, press } from '../support/renderApp';

function getMetroCenterFeatures(layerId, zoom) {
  return getLayerFeatures(layerId, zoom).filter(({ properties }) =>
    properties.id.startsWith('ENT_A01_C01'),
  );
}

async function openMap() {
  await renderAppWithMap();
  await openTab('Map');
  await finishLoadingMap();
}

test('check 7: at zoom 16 each Metro Center entrance has a marker at its own corner', async () => {
  await openMap();

  const markers = getMetroCenterFeatures('entrance-markers', 16);

  expect(
    markers.map(({ properties, geometry }) => [properties.image, geometry.coordinates]),
  ).toEqual([
    ['light-entrance-a', [-77.027894, 38.898482]],
    ['light-entrance-elevator', [-77.027923, 38.898922]],
    ['light-entrance-b', [-77.026783, 38.898061]],
    ['light-entrance-c', [-77.028592, 38.897146]],
    ['light-entrance-d', [-77.029371, 38.898012]],
  ]);
});

test('check 7: at zoom 16 each Metro Center entrance has a label', async () => {
  await openMap();

  const labels = getMetroCenterFeatures('entrance-labels', 16);

  expect(labels.map(({ properties }) => properties.label)).toEqual([
    '12th & G',
    'Elevator',
    '11th & G',
    '12th & F',
    '13th & G',
  ]);
});

test.each([
  [15.9, 0],
  [16, network.entrances.length],
  [19, network.entrances.length],
])('check 7: at zoom %d the map has %i entrance markers and labels', async (zoom, count) => {
  await openMap();

  expect(getLayerFeatures('entrance-markers', zoom)).toHaveLength(count);
  expect(getLayerFeatures('entrance-labels', zoom)).toHaveLength(count);
});

test('check 7: "Show on map" opens the camera at a zoom that shows the entrances', async () => {
  await renderAppWithMap({ initialUrl: 'railcue://station/STN_A01_C01' });
  await press('Show on map');
  await finishLoadingMap();

  const { center, zoom } = getCameraProps().initialViewState;

  expect(center).toEqual([expect.closeTo(-77.028, 3), expect.closeTo(38.898, 3)]);
  expect(getMetroCenterFeatures('entrance-markers', zoom)).toHaveLength(5);
});
