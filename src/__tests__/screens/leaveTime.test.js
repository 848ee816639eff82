import { screen } from '@testing-library/react-native';
import { buildOutage } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import {
  buildGlenmontTrip,
  createRiderStorage,
  METRO_CENTER,
  METRO_CENTER_LINK,
} from '../support/appFixtures';
import { pullToRefresh } from '../support/gestures';
import {
  advanceTime,
  killApp,
  press,
  queryHeading,
  renderApp,
  runAction,
} from '../support/renderApp';

const LEAVE_LINE = /^Leave (now|in \d+ min) for/;
const TRIPS = [60, 120, 180, 240, 900, 1500].map((seconds) => buildGlenmontTrip(seconds));
const NO_LOCATION = { permission: 'denied' };

function openMetroCenter({ settings, outages, ...options } = {}) {
  return renderApp({
    initialUrl: METRO_CENTER_LINK,
    source: createCannedSource({ trips: TRIPS, outages }),
    storage: createRiderStorage({ settings }),
    ...options,
  });
}

function openWithSavedMinutes(minutes) {
  return openMetroCenter({
    location: NO_LOCATION,
    settings: { savedMinutesByStationId: { [METRO_CENTER]: minutes } },
  });
}

test('a launch into the station advises the first catchable train, beyond the four shown', async () => {
  await openMetroCenter();

  expect(screen.getByRole('button', { name: LEAVE_LINE })).toHaveTextContent(/ for the 5:15 Red$/);
});

test.each([
  [10, 'Leave in 3 min for the 5:15 Red'],
  [13, 'Leave now for the 5:15 Red'],
])('with %i saved minutes and no position it says "%s"', async (minutes, expected) => {
  await openWithSavedMinutes(minutes);

  expect(screen.getByText(expected)).toBeVisible();
});

test('pressing the line shows the walk, the time inside the station and the margin', async () => {
  await openMetroCenter();

  await press(LEAVE_LINE);

  expect(screen.getByText(/^Walk about \d+ m to 12th & G/)).toBeVisible();
  expect(screen.getByText('Entrance to platform')).toBeVisible();
  expect(screen.getByText('In case the train is early')).toBeVisible();
});

test('minutes saved without a position give a leave time after a relaunch', async () => {
  const { services } = await openMetroCenter({ location: NO_LOCATION });
  await press(/Set your time to the platform/);
  await press('Increase minutes to the platform');
  await press('Save 6 min');
  await killApp(services);

  await openMetroCenter({ location: NO_LOCATION, storage: services.storage });

  expect(screen.getByText('Leave in 7 min for the 5:15 Red')).toBeVisible();
});

test('clearing the saved minutes hides the line when there is no position', async () => {
  await openWithSavedMinutes(10);
  await press(LEAVE_LINE);

  await press('Clear saved time');

  expect(screen.queryByText(LEAVE_LINE)).toBeNull();
});

test('the line is hidden on offline data, even with saved minutes', async () => {
  const { services } = await openWithSavedMinutes(10);

  await runAction(() => services.connectivity.setConnected(false));

  expect(screen.queryByText(LEAVE_LINE)).toBeNull();
});

test('the line is hidden once the position is over 5 minutes old', async () => {
  await openMetroCenter();

  await advanceTime(302000);

  expect(screen.queryByText(LEAVE_LINE)).toBeNull();
});

test('step-free advice warns of an elevator that is out', async () => {
  await openMetroCenter({ settings: { stepFreeOnly: true }, outages: [buildOutage()] });

  expect(screen.getByRole('button', { name: LEAVE_LINE })).toHaveTextContent(
    /1 elevator out at this station/,
  );
});

test('pull to refresh renews an expired position', async () => {
  await openMetroCenter();
  await advanceTime(302000);

  await pullToRefresh(queryHeading('Metro Center'));

  expect(screen.getByText(LEAVE_LINE)).toBeVisible();
});

test('the line stays hidden on a return to data that was offline', async () => {
  const { services } = await openWithSavedMinutes(10);
  services.transitFeed.setMode('slow');
  await advanceTime(28000);

  await runAction(services.appState.goToBackground);
  await runAction(services.appState.returnToForeground);

  expect(screen.getByText(/^Offline – times from/)).toBeVisible();
  expect(screen.queryByText(LEAVE_LINE)).toBeNull();
});

test('a failed read of the position keeps the advice from a recent one', async () => {
  const { services } = await openMetroCenter();
  services.location.setMode('failed');

  await pullToRefresh(queryHeading('Metro Center'));

  expect(screen.getByText(LEAVE_LINE)).toBeVisible();
});
