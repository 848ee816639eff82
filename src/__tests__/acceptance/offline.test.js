import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../config/limits';
import { buildGlenmontTrip, createTripSource } from '../support/appFixtures';
import { advanceTime, getButtonLabels, press, renderApp, runAction } from '../support/renderApp';

async function reopenStationInAirplaneMode() {
  const { services } = await renderApp({ source: createTripSource(buildGlenmontTrip(750)) });
  await press(/^Metro Center/);
  await press('Back');
  await runAction(() => services.connectivity.setConnected(false));
  await press(/^Metro Center/);
}

test('check 9: in airplane mode the cached times show under the offline banner', async () => {
  await reopenStationInAirplaneMode();

  expect(screen.getByText('Offline – times from 5:00 PM')).toBeVisible();
  expect(getButtonLabels(/line to/)).toEqual(['Red line to Glenmont, 8 cars, 12 minutes']);
});

test('check 9: after 6 minutes the times are hidden behind the message', async () => {
  await reopenStationInAirplaneMode();

  await advanceTime(6 * MINUTE_MS);

  expect(screen.getByText('Live times unavailable.')).toBeVisible();
  expect(getButtonLabels(/line to/)).toEqual([]);
});
