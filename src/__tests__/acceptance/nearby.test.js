import { screen } from '@testing-library/react-native';
import { buildGlenmontTrip, buildViennaTrip, createTripSource } from '../support/appFixtures';
import { getButtonLabels, press, queryHeading, renderApp } from '../support/renderApp';

const NORTH_OF_METRO_CENTER = { lat: 38.901, lon: -77.0281 };

test('check 1: a fresh install lists the station 300 m away first, with its next two trains', async () => {
  await renderApp({
    location: { permission: 'undetermined', position: NORTH_OF_METRO_CENTER },
    source: createTripSource(buildGlenmontTrip(200), buildViennaTrip(100), buildViennaTrip(500)),
  });

  expect(getButtonLabels(/ lines?\./)[0]).toBe(
    'Metro Center. 300 m. Red, Blue, Orange, Silver lines. ' +
      'Orange line to Vienna, 6 cars, arriving. Red line to Glenmont, 8 cars, 3 minutes',
  );
});

describe('with location denied', () => {
  const location = { permission: 'undetermined', promptAnswer: 'denied' };

  test('check 2: Nearby explains why it needs the location', async () => {
    await renderApp({ location });

    expect(screen.getByText(/uses your location only to find the closest stations/)).toBeVisible();
  });

  test('check 2: a button opens All Stations', async () => {
    await renderApp({ location });

    await press('Browse all stations');

    expect(queryHeading('All Stations')).toBeVisible();
  });

  test('check 2: a button opens system settings', async () => {
    const { services } = await renderApp({ location });

    await press('Open system settings');

    expect(services.systemLinks.calls).toEqual([{ type: 'settings' }]);
  });
});
