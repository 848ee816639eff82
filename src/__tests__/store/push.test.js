import { selectPushNotice, setPushEnabled, toggleLineSubscription } from '../../store/push';
import { selectSettings } from '../../store/settings';
import { flushWork, installFakeTimers, launchStore } from '../support/storeHarness';

const SETTLED_MS = 60000;

/** Returns the toggle, the notice, and the lines of each registration at the relay. */
function getOutcome(app) {
  const registrations = [...app.services.pushRelay.registrations.values()];
  return {
    isOn: app.select(selectSettings).pushEnabled,
    notice: app.select(selectPushNotice),
    relayLineIds: registrations.map(({ lineIds }) => lineIds),
  };
}

async function launchAndEnable(options, durationMs = 0) {
  const app = await launchStore({ notificationPermission: 'undetermined', ...options });
  await app.dispatch(toggleLineSubscription('RED'));
  app.dispatch(setPushEnabled(true));
  await jest.advanceTimersByTimeAsync(durationMs);
  return app;
}

async function relaunch({ services, stop }, notificationPermission = 'granted') {
  services.appState.goToBackground();
  await flushWork();
  stop();
  jest.clearAllTimers();
  const { registrations } = services.pushRelay;
  const { storage } = services;
  return launchStore({ storage, notificationPermission, pushRelay: { registrations } });
}

async function changePermissionInSystemSettings({ services }, permission) {
  services.appState.goToBackground();
  services.notifications.setPermission(permission);
  services.appState.returnToForeground();
  await flushWork();
}

const ON = { isOn: true, notice: null, relayLineIds: [['RED']] };
const OFF = { isOn: false, notice: null, relayLineIds: [] };
const UNREACHABLE = { isOn: true, notice: 'relayUnreachable', relayLineIds: [] };
const DENIED = { ...OFF, notice: 'permissionDenied' };
const REFUSED = { ...OFF, notice: 'relayRefused' };

installFakeTimers();

test('a fresh install has push off and makes no relay call', async () => {
  const app = await launchStore();

  expect(getOutcome(app)).toEqual(OFF);
  expect(app.services.pushRelay.calls).toEqual([]);
});

test.each([
  ['the permission is granted', {}, 0, ON],
  ['the prompt is declined', { notificationPromptAnswer: 'denied' }, 0, DENIED],
  ['the permission was denied before', { notificationPermission: 'denied' }, 0, DENIED],
  ['the relay refuses', { pushRelay: { mode: 'refuse' } }, 0, REFUSED],
  ['the relay is unreachable', { pushRelay: { mode: 'unreachable' } }, 0, UNREACHABLE],
  ['a slow call is under 10 s old', { pushRelay: { mode: 'slow' } }, 9999, { ...OFF, isOn: true }],
  ['a slow call is 10 s old', { pushRelay: { mode: 'slow' } }, 10000, UNREACHABLE],
  ['a slow call succeeds after its timeout', { pushRelay: { mode: 'slow' } }, SETTLED_MS, ON],
])('turning push on when %s', async (description, options, durationMs, expectedOutcome) => {
  expect(getOutcome(await launchAndEnable(options, durationMs))).toEqual(expectedOutcome);
});

test('an emitted alert notifies once', async () => {
  const { services } = await launchAndEnable();

  await services.pushRelay.emitAlert({ id: 'a', lineIds: ['RED'], description: 'Smoke.' });
  await services.pushRelay.emitAlert({ id: 'a', lineIds: ['RED'], description: 'Smoke.' });

  expect(services.notifications.posted).toEqual([
    { alertId: 'a', title: 'Delays on Red', body: 'Smoke.' },
  ]);
});

test('toggling lines updates the registration', async () => {
  const app = await launchAndEnable();

  await app.dispatch(toggleLineSubscription('BLUE'));
  await app.dispatch(toggleLineSubscription('RED'));

  expect(app.services.pushRelay.calls.map(({ method, lineIds }) => [method, lineIds])).toEqual([
    ['register', ['RED']],
    ['updateLines', ['RED', 'BLUE']],
    ['updateLines', ['BLUE']],
  ]);
});

test('turning push off deletes the token here and at the relay', async () => {
  const app = await launchAndEnable();

  await app.dispatch(setPushEnabled(false));

  expect(getOutcome(app)).toEqual(OFF);
  expect(app.select(selectSettings).pushToken).toBeNull();
});

test.each(['slow', 'unreachable'])(
  'the next start retries register on a %s relay',
  async (mode) => {
    const app = await launchAndEnable({ pushRelay: { mode } }, 10000);

    expect(getOutcome(await relaunch(app))).toEqual(ON);
  },
);

test.each(['slow', 'unreachable', 'refuse'])(
  'the next start retries an unregister that failed in mode %s',
  async (mode) => {
    const app = await launchAndEnable();
    app.services.pushRelay.setMode(mode);
    app.dispatch(setPushEnabled(false));
    await jest.advanceTimersByTimeAsync(10000);
    expect(getOutcome(app)).toEqual({ ...OFF, relayLineIds: [['RED']] });

    expect(getOutcome(await relaunch(app))).toEqual(OFF);
  },
);

test('the next start retries a failed line change', async () => {
  const app = await launchAndEnable();
  app.services.pushRelay.setMode('unreachable');
  await app.dispatch(toggleLineSubscription('BLUE'));

  expect(getOutcome(await relaunch(app)).relayLineIds).toEqual([['RED', 'BLUE']]);
});

test('a line change after a failed register registers', async () => {
  const app = await launchAndEnable({ pushRelay: { mode: 'unreachable' } });
  app.services.pushRelay.setMode('ok');

  await app.dispatch(toggleLineSubscription('BLUE'));

  expect(getOutcome(app)).toEqual({ ...ON, relayLineIds: [['RED', 'BLUE']] });
});

test('a refused line change turns push off and unregisters', async () => {
  const app = await launchAndEnable();
  const { pushRelay } = app.services;
  pushRelay.setMode('refuse');

  const pendingChange = app.dispatch(toggleLineSubscription('BLUE'));
  pushRelay.setMode('ok');
  await pendingChange;

  expect(getOutcome(app)).toEqual(REFUSED);
});

describe.each([
  ['ok', 0],
  ['slow', 0],
  ['slow', 6000],
  ['slow', 11000],
])('on a relay in mode %s, toggling every %i ms', (mode, intervalMs) => {
  test.each([
    [[true, false], OFF],
    [[true, false, true], ON],
    [[true, false, true, false], OFF],
    [[true, false, true, false, true], ON],
  ])('through %j ends in the last choice', async (choices, expectedOutcome) => {
    const app = await launchStore({ notificationPermission: 'undetermined', pushRelay: { mode } });
    await app.dispatch(toggleLineSubscription('RED'));

    for (const isOn of choices) {
      app.dispatch(setPushEnabled(isOn));
      if (intervalMs > 0) await jest.advanceTimersByTimeAsync(intervalMs);
    }
    await jest.advanceTimersByTimeAsync(SETTLED_MS);

    expect(getOutcome(app)).toEqual(expectedOutcome);
  });
});

test('a timed-out register does not outlive the unregister that follows it', async () => {
  const app = await launchAndEnable({ pushRelay: { mode: 'slow' } }, 11000);
  app.services.pushRelay.setMode('ok');

  app.dispatch(setPushEnabled(false));
  await jest.advanceTimersByTimeAsync(SETTLED_MS);

  expect(getOutcome(app)).toEqual(OFF);
});

test('a revocation in system settings turns push off on return', async () => {
  const app = await launchAndEnable();

  await changePermissionInSystemSettings(app, 'denied');

  expect(getOutcome(app)).toEqual(DENIED);
});

test('a revocation while the app is closed turns push off at the next start', async () => {
  expect(getOutcome(await relaunch(await launchAndEnable(), 'denied'))).toEqual(DENIED);
});

test('a grant in system settings clears the explanation', async () => {
  const app = await launchAndEnable({ notificationPermission: 'denied' });

  await changePermissionInSystemSettings(app, 'granted');

  expect(getOutcome(app)).toEqual(OFF);
});

test('a failed permission read leaves push on', async () => {
  const app = await launchAndEnable();
  jest.spyOn(app.services.notifications, 'hasPermission').mockRejectedValue(new Error('OS error'));

  await changePermissionInSystemSettings(app, 'granted');

  expect(getOutcome(app)).toEqual(ON);
});
