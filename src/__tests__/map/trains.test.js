import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { advanceTime, openTab, renderApp, TEST_START_MS } from '../support/renderApp';
import {
  finishLoadingMap,
  getLayerFeatures,
  pressFeature,
  renderAppWithMap,
} from './nativeMapDriver';

const METRO_CENTER_LON = -77.0281;
const GALLERY_PLACE_LON = -77.0219;

/** A Red line train halfway from Metro Center to Gallery Place, which is due east. */
function createSource(options) {
  const stops = [
    ['PF_A01_1', -60],
    ['PF_B01_1', 60],
    ['PF_B11_C', 1800],
  ];
  const trips = [buildTrip({ baseMs: TEST_START_MS, stops })];
  return createCannedSource({ trips, alerts: [], outages: [], ...options });
}

async function openMap(source = createSource()) {
  await renderAppWithMap({ source });
  await openTab('Map');
  await finishLoadingMap();
}

function getTrainLon() {
  return getLayerFeatures('trains')[0].geometry.coordinates[0];
}

test('a train is between its last and next stop, and points at the next', async () => {
  await openMap();

  expect(getTrainLon()).toBeCloseTo((METRO_CENTER_LON + GALLERY_PLACE_LON) / 2, 3);
  expect(getLayerFeatures('trains')[0].properties).toMatchObject({
    color: '#C80F2D',
    bearing: expect.closeTo(90, -1),
  });
});

test('a train moves between polls', async () => {
  await openMap();
  const startLon = getTrainLon();

  await advanceTime(3000);

  expect(getTrainLon()).toBeGreaterThan(startLon);
});

test('a press on a train opens the Train screen', async () => {
  await openMap();

  await pressFeature('trains');

  expect(screen.getByText('To Glenmont')).toBeOnTheScreen();
});

test('trains disappear when the feed is over 5 minutes old', async () => {
  await openMap(createSource({ timestampMs: TEST_START_MS - 295000 }));
  expect(getLayerFeatures('trains')).toHaveLength(1);

  await advanceTime(6000);

  expect(getLayerFeatures('trains')).toEqual([]);
});

describe('a tick', () => {
  async function openRecordingMap() {
    const MapView = jest.fn(() => null);
    await renderApp({ source: createSource(), loadMapComponent: () => MapView });
    await openTab('Map');
    return MapView;
  }

  test('replaces only the source of the trains', async () => {
    const MapView = await openRecordingMap();
    const [{ sources: previousSources }] = MapView.mock.lastCall;

    await advanceTime(1000);

    const [{ sources }] = MapView.mock.lastCall;
    const changedSources = sources.filter((source) => !previousSources.includes(source));
    expect(changedSources.map((source) => source.id)).toEqual(['trains']);
  });

  test('does not render the map while another tab is focused', async () => {
    const MapView = await openRecordingMap();
    await openTab('Alerts');
    MapView.mockClear();

    await advanceTime(5000);

    expect(MapView).not.toHaveBeenCalled();
  });
});
