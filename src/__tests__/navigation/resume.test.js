import { screen } from '@testing-library/react-native';
import { buildAlert } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { MINUTE_MS } from '../../config/limits';
import {
  BETHESDA,
  buildGlenmontTrip,
  createTripSource,
  METRO_CENTER_LINK,
} from '../support/appFixtures';
import {
  advanceTime,
  getButtonLabels,
  openTab,
  press,
  queryHeading,
  renderApp,
  runAction,
  skipTime,
} from '../support/renderApp';

async function switchApps({ appState }, durationMs) {
  await runAction(appState.goToBackground);
  skipTime(durationMs);
  await runAction(appState.returnToForeground);
}

test('a return within 10 minutes reopens the last viewed station', async () => {
  const { services } = await renderApp({ initialUrl: METRO_CENTER_LINK });
  await press('Back');

  await switchApps(services, 9 * MINUTE_MS);

  expect(queryHeading('Metro Center')).toBeVisible();
});

test('a return after 10 minutes opens Nearby', async () => {
  const { services } = await renderApp({ initialUrl: METRO_CENTER_LINK });

  await switchApps(services, 11 * MINUTE_MS);

  expect(queryHeading('Nearby')).toBeVisible();
});

test('a short app switch after a long wait on the platform keeps the station', async () => {
  const { services } = await renderApp({ initialUrl: METRO_CENTER_LINK });
  skipTime(15 * MINUTE_MS);

  await switchApps(services, 5000);

  expect(queryHeading('Metro Center')).toBeVisible();
});

test('a return to the station on top adds no second copy, so Back leads to the tabs', async () => {
  const { services } = await renderApp({ initialUrl: METRO_CENTER_LINK });
  await switchApps(services, 5000);

  await press('Back');

  expect(queryHeading('Nearby')).toBeVisible();
});

test('a return from Control Center keeps the screen', async () => {
  const { services } = await renderApp();
  await openTab('Alerts');

  await runAction(services.appState.showControlCenter);
  await runAction(services.appState.returnToForeground);

  expect(queryHeading('Alerts')).toBeVisible();
});

test('granting location in system settings fills Nearby, although a station was just viewed', async () => {
  const { services } = await renderApp({
    initialUrl: METRO_CENTER_LINK,
    location: { permission: 'denied' },
  });
  await press('Back');
  await press('Open system settings');
  services.location.setPermission('granted');

  await switchApps(services, 5000);

  expect(screen.getByRole('button', { name: /^Metro Center\. 300 m/ })).toBeVisible();
});

test('a return shows the elapsed countdown while the request is still pending', async () => {
  const source = createTripSource(buildGlenmontTrip(330));
  const { services } = await renderApp({ source, initialUrl: METRO_CENTER_LINK });
  services.transitFeed.setMode('slow');

  await switchApps(services, 2 * MINUTE_MS);

  expect(getButtonLabels(/line to/)).toEqual(['Red line to Glenmont, 8 cars, 3 minutes']);
});

test('a link opens its station over the one on screen', async () => {
  const { services } = await renderApp({ initialUrl: METRO_CENTER_LINK });

  await runAction(() => services.systemLinks.emitUrl(`railcue://station/${BETHESDA}`));

  expect(queryHeading('Bethesda')).toBeVisible();
});

test('a notification pressed in the background opens its alert, not the last viewed station', async () => {
  const source = createCannedSource({ alerts: [buildAlert({ id: 'red-1' })] });
  const { services } = await renderApp({ source, initialUrl: METRO_CENTER_LINK });
  await runAction(services.appState.goToBackground);

  await runAction(() => services.notifications.pressAlert('red-1'));
  await runAction(services.appState.returnToForeground);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: /Delays on Red/, expanded: true })).toBeVisible();
});

test('a short app switch late in a ride keeps the Train screen', async () => {
  const source = createTripSource(buildGlenmontTrip(330));
  const { services } = await renderApp({ source, initialUrl: METRO_CENTER_LINK });
  await press(/^Red line to Glenmont, 8 cars/);
  skipTime(15 * MINUTE_MS);

  await switchApps(services, 5000);

  expect(queryHeading('Train')).toBeVisible();
});
