import { screen } from '@testing-library/react-native';
import { createRiderStorage } from '../support/appFixtures';
import { setSwitch } from '../support/gestures';
import { advanceTime, killApp, press, renderApp } from '../support/renderApp';

async function openSettings(options) {
  const { services } = await renderApp(options);
  await press('Settings');
  return services;
}

function getPushSwitch() {
  return screen.getByRole('switch', { name: 'Push alerts' });
}

test('a fresh install has metric units, a 20 s interval and push off', async () => {
  await openSettings();

  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  expect(screen.getByText('20 s')).toBeVisible();
  expect(getPushSwitch()).not.toBeChecked();
});

test.each([
  /independent of, and not affiliated with/,
  /Train data from WMATA; schedule of Oct 22, 2026/,
  /OpenStreetMap contributors/,
  /^Railcue \d+\.\d+\.\d+$/,
  /can be late or missed/,
])('the screen states %s', async (expected) => {
  await openSettings();

  expect(screen.getByText(expected)).toBeVisible();
});

test('the chosen units survive a relaunch', async () => {
  const services = await openSettings();
  await press('Imperial', 'radio');
  await killApp(services);

  await openSettings({ storage: services.storage });

  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

test('a shorter interval makes the next poll come sooner', async () => {
  const { transitFeed } = await openSettings();
  await press('Decrease refresh interval');

  await advanceTime(15000);

  expect(transitFeed.requests.filter(({ kind }) => kind === 'trips')).toHaveLength(2);
});

test.each([
  [15, 'Decrease refresh interval'],
  [60, 'Increase refresh interval'],
])('at %i s, "%s" is disabled', async (refreshSeconds, name) => {
  await openSettings({ storage: createRiderStorage({ settings: { refreshSeconds } }) });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('push with no line asks for one', async () => {
  await openSettings();

  await setSwitch('Push alerts', true);

  expect(screen.getByText('Choose at least one line')).toBeVisible();
});

test.each([
  [{ notificationPromptAnswer: 'denied' }, 'Notifications are off for Railcue'],
  [{ pushRelay: { mode: 'refuse' } }, 'Push alerts couldn’t be turned on'],
])('with %j the toggle reverts and the screen says "%s"', async (options, expected) => {
  await openSettings(options);

  await setSwitch('Push alerts', true);

  expect(getPushSwitch()).not.toBeChecked();
  expect(screen.getByText(expected)).toBeVisible();
});

test.each(['slow', 'unreachable'])(
  'with a relay in mode "%s" the toggle stays on',
  async (mode) => {
    await openSettings({ pushRelay: { mode } });

    await setSwitch('Push alerts', true);
    await advanceTime(10000);

    expect(getPushSwitch()).toBeChecked();
    expect(screen.getByText('Your change hasn’t taken effect yet')).toBeVisible();
  },
);
