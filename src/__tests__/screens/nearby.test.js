import { screen } from '@testing-library/react-native';
import { buildAlert } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { buildGlenmontTrip, createRiderStorage, createTripSource } from '../support/appFixtures';
import { pullToRefresh } from '../support/gestures';
import {
  advanceTime,
  getButtonLabels,
  openTab,
  press,
  queryHeading,
  renderApp,
  runAction,
} from '../support/renderApp';

const STATION_CARD = / lines?(\.|$)/;
const GREAT_FALLS = { lat: 38.998, lon: -77.249 };

test('countdowns keep running between polls', async () => {
  const { services } = await renderApp({ source: createTripSource(buildGlenmontTrip(185)) });

  await advanceTime(10000);

  expect(getButtonLabels(/^Metro Center/)[0]).toMatch(/Glenmont, 8 cars, 2 minutes$/);
  expect(services.transitFeed.requests.filter(({ kind }) => kind === 'trips')).toHaveLength(1);
});

test('with no station in range, the three closest are listed under the message', async () => {
  await renderApp({ location: { position: GREAT_FALLS } });

  expect(screen.getByText('No stations within 2 km')).toBeVisible();
  expect(getButtonLabels(STATION_CARD)).toHaveLength(3);
});

test('an approximate position is marked and gives whole kilometers', async () => {
  await renderApp({ location: { position: { lat: 38.901, lon: -77.0281, accuracyMeters: 2000 } } });

  expect(screen.getByText('Approximate location')).toBeVisible();
  expect(getButtonLabels(STATION_CARD)[0]).toMatch(/^Metro Center\. About 1 km\./);
});

test('distances follow the imperial setting', async () => {
  await renderApp({ storage: createRiderStorage({ settings: { units: 'imperial' } }) });

  expect(getButtonLabels(STATION_CARD)[0]).toMatch(/^Metro Center\. 980 ft\./);
});

test.each(['off', 'failed', 'slow'])(
  'location in mode "%s" leads to the All Stations prompt',
  async (mode) => {
    await renderApp({ location: { mode } });

    await advanceTime(8000);

    expect(queryHeading('Couldn’t find your location')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Browse all stations' })).toBeVisible();
  },
);

test('Try again reads the position again', async () => {
  const { services } = await renderApp({ location: { mode: 'failed' } });
  services.location.setMode('ok');

  await press('Try again');

  expect(getButtonLabels(STATION_CARD)[0]).toMatch(/^Metro Center/);
});

test('each opening of Nearby reads the position once', async () => {
  const { services } = await renderApp();
  await openTab('Alerts');

  await openTab('Nearby');

  expect(services.location.getReadCount()).toBe(2);
});

test('only stations on a delayed line carry the marker', async () => {
  await renderApp({ source: createCannedSource({ alerts: [buildAlert({ lineIds: ['GREEN'] })] }) });

  expect(getButtonLabels(/^Gallery Place/)[0]).toContain('Delays');
  expect(getButtonLabels(/^Metro Center/)[0]).not.toContain('Delays');
});

test('without a cache or a network, stations are listed under one "unavailable" notice', async () => {
  const { services } = await renderApp();
  await runAction(() => services.connectivity.setConnected(false));

  await advanceTime(301000);

  expect(screen.getByText('Live times unavailable.')).toBeVisible();
  expect(getButtonLabels(STATION_CARD)[0]).toMatch(/^Metro Center/);
});

test('pull to refresh requests both feeds at once', async () => {
  const { services } = await renderApp();
  services.transitFeed.requests.length = 0;

  await pullToRefresh(screen.getByRole('button', { name: /^Metro Center/ }));

  expect(services.transitFeed.requests.map(({ kind }) => kind)).toEqual(['trips', 'alerts']);
});
