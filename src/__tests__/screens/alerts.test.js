import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { buildAlert } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { DAY_MS, HOUR_MS } from '../../config/limits';
import {
  openTab,
  press,
  queryHeading,
  renderApp,
  renderWithServices,
  runAction,
  skipTime,
  TEST_START_MS,
} from '../support/renderApp';

async function openAlerts(alerts) {
  const { services } = await renderApp({ source: createCannedSource({ alerts }) });
  await openTab('Alerts');
  return services;
}

function buildAlertSince(lineId, ageMs) {
  return buildAlert({
    id: lineId,
    lineIds: [lineId],
    periods: [{ startMs: TEST_START_MS - ageMs }],
  });
}

test('alerts are listed newest first with their start times', async () => {
  await openAlerts([buildAlertSince('RED', 2 * HOUR_MS), buildAlertSince('BLUE', HOUR_MS)]);

  const [first, second] = screen.getAllByRole('button', { expanded: false, name: /Delays/ });
  expect(first).toHaveTextContent(/Delays on Blue.*Since 4:00 PM/);
  expect(second).toHaveTextContent(/Delays on Red.*Since 3:00 PM/);
});

test('the tab counts active alerts and not upcoming ones', async () => {
  await openAlerts([buildAlertSince('RED', HOUR_MS), buildAlertSince('BLUE', -DAY_MS)]);

  expect(screen.getByLabelText('Alerts, 1 active')).toBeVisible();
});

test('a future alert is listed under Upcoming with its day', async () => {
  await openAlerts([buildAlertSince('BLUE', -2 * DAY_MS)]);

  expect(queryHeading('Upcoming')).toBeVisible();
  expect(screen.getByText('From Sat, Oct 24, 5:00 PM')).toBeVisible();
});

test('a press expands the whole description', async () => {
  await openAlerts([buildAlert({ description: 'A long description.' })]);

  await press(/Delays on Red/);

  expect(screen.getByText('A long description.').props.numberOfLines).toBeUndefined();
});

test('an expanded alert opens its link', async () => {
  const { systemLinks } = await openAlerts([buildAlert({ url: 'https://example.com/status' })]);
  await press(/Delays on Red/);

  await press('Open in browser', 'link');

  expect(systemLinks.calls).toEqual([{ type: 'url', url: 'https://example.com/status' }]);
});

test('markup in an alert stays text', async () => {
  await openAlerts([buildAlert({ description: '<b>Expect</b> delays' })]);

  expect(screen.getByText('<b>Expect</b> delays')).toBeVisible();
});

test('an empty feed says that there are no disruptions', async () => {
  await openAlerts([]);

  expect(queryHeading('No reported disruptions.')).toBeVisible();
});

test('a failed alerts request never says that there are no disruptions', async () => {
  const services = createFakeServices();
  services.transitFeed.setMode('down', 'alerts');
  await renderWithServices(services);

  await openTab('Alerts');

  expect(queryHeading('Couldn’t check for alerts')).toBeVisible();
  expect(screen.queryByText('No reported disruptions.')).toBeNull();
});

test('a notification whose alert has ended says so', async () => {
  await renderApp({
    source: createCannedSource({ alerts: [buildAlert()] }),
    initialAlertId: 'ended',
  });

  expect(screen.getByText('The alert that you opened has ended.')).toBeVisible();
});

describe('while the first request after a return is pending', () => {
  async function leaveWithSlowFeed(alerts) {
    const services = await openAlerts(alerts);
    await runAction(services.appState.goToBackground);
    services.transitFeed.setMode('slow');
    return services;
  }

  test('a notification for an alert that is not cached gives no all-clear', async () => {
    const { appState, notifications } = await leaveWithSlowFeed([]);

    await runAction(() => notifications.pressAlert('new-alert'));
    await runAction(appState.returnToForeground);

    expect(screen.queryByText('No reported disruptions.')).toBeNull();
    expect(screen.getAllByRole('progressbar')).toHaveLength(2);
  });

  test('cached alerts show without a skeleton', async () => {
    const { appState } = await leaveWithSlowFeed([buildAlert()]);
    skipTime(HOUR_MS / 10);

    await runAction(appState.returnToForeground);
    await openTab('Alerts');

    expect(screen.getByText('Delays on Red')).toBeVisible();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});
