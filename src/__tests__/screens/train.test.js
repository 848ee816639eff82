import { screen } from '@testing-library/react-native';
import { buildGlenmontTrip, createTripSource, METRO_CENTER_LINK } from '../support/appFixtures';
import { advanceTime, getButtonLabels, press, queryHeading, renderApp } from '../support/renderApp';

const STOP_ROW = /, (\d+:\d\d|skipped|not served)/;

const SHORT_TURN = buildGlenmontTrip(300, {
  stops: [
    ['PF_A03_1', -100],
    ['PF_A01_1', 300],
    ['PF_B01_1', 420],
    ['PF_B11_C', null, 'SKIPPED'],
  ],
});

async function openTrain(trip = buildGlenmontTrip(300)) {
  const { services } = await renderApp({
    source: createTripSource(trip),
    initialUrl: METRO_CENTER_LINK,
  });
  await press(/^Red line to .*, 8 cars/);
  return services;
}

test('an arrival opens its remaining stops with times and transfers', async () => {
  await openTrain();

  expect(getButtonLabels(STOP_ROW)).toEqual([
    'Metro Center, 5:05, your station, transfer to Blue, Orange, Silver lines',
    'Gallery Place, 5:07, transfer to Green, Yellow lines',
    'Glenmont, 5:35',
  ]);
});

test('a train that is turned short says where it ends and marks the stops beyond', async () => {
  await openTrain(SHORT_TURN);

  expect(screen.getByText('This train ends early, at Gallery Place')).toBeVisible();
  expect(getButtonLabels(STOP_ROW).at(-1)).toBe('Glenmont, not served');
});

test('a stop that the train passes through is marked as skipped', async () => {
  const stops = [
    ['PF_A01_1', 300],
    ['PF_B01_1', null, 'SKIPPED'],
    ['PF_B11_C', 1800],
  ];

  await openTrain(buildGlenmontTrip(300, { stops }));

  expect(getButtonLabels(STOP_ROW)[1]).toBe('Gallery Place, skipped');
});

test('a stop opens its station', async () => {
  await openTrain();

  await press(/^Gallery Place, 5:07/);

  expect(queryHeading('Gallery Place')).toBeVisible();
});

test('the screen says so when the train leaves the feed', async () => {
  const services = await openTrain();
  services.transitFeed.setSource(createTripSource());

  await advanceTime(20000);

  expect(queryHeading('This train is no longer tracked')).toBeVisible();
});
