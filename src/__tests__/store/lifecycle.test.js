import { createFakeAppState } from '../../../dev/fakeAppState';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { MINUTE_MS } from '../../config/limits';
import { selectLastViewed } from '../../store/lastViewed';
import {
  openWebPage,
  openSystemSettings,
  selectIsForeground,
  selectResumeCount,
  setVisibleStation,
} from '../../store/lifecycle';
import { requestLocation } from '../../store/location';
import { setPushEnabled } from '../../store/push';
import { flushWork, installFakeTimers, launchStore } from '../support/storeHarness';

function switchAwayAndBack({ services }) {
  services.appState.goToBackground();
  services.appState.returnToForeground();
}

installFakeTimers();

test('is not in the foreground after the app goes to the background', async () => {
  const app = await launchStore();

  app.services.appState.goToBackground();

  expect(app.select(selectIsForeground)).toBe(false);
});

test('requests no feed when the OS launches the app in the background', async () => {
  const app = await launchStore({ appState: createFakeAppState({ state: 'background' }) });

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(app.services.transitFeed.requests).toEqual([]);
});

test('does not count the first activation after a launch as a resume', async () => {
  const app = await launchStore({ appState: createFakeAppState({ state: 'background' }) });

  app.services.appState.returnToForeground();

  expect(app.select(selectResumeCount)).toBe(0);
});

test('counts a return from the background as a resume', async () => {
  const app = await launchStore();

  switchAwayAndBack(app);

  expect(app.select(selectResumeCount)).toBe(1);
});

describe.each([
  [
    'Control Center',
    ({ services }) => {
      services.appState.showControlCenter();
      services.appState.returnToForeground();
    },
  ],
  ['the location prompt', (app) => app.dispatch(requestLocation())],
  ['the notification prompt', (app) => app.dispatch(setPushEnabled(true))],
  [
    'system settings',
    (app) => app.dispatch(openSystemSettings()).then(() => switchAwayAndBack(app)),
  ],
  [
    "an alert's link",
    (app) => app.dispatch(openWebPage('https://example.com')).then(() => switchAwayAndBack(app)),
  ],
  [
    'a notification press',
    ({ services }) => {
      services.appState.goToBackground();
      services.notifications.pressAlert('alert-1');
      services.appState.returnToForeground();
    },
  ],
  [
    'a station link',
    ({ services }) => {
      services.appState.goToBackground();
      services.systemLinks.emitUrl('railcue://station/STN_A02');
      services.appState.returnToForeground();
    },
  ],
])('a return from %s', (name, leaveAndReturn) => {
  let app;

  beforeEach(async () => {
    app = await launchStore({
      location: { permission: 'undetermined' },
      notificationPermission: 'undetermined',
    });
    await leaveAndReturn(app);
  });

  test('is not a resume', () => {
    expect(app.select(selectResumeCount)).toBe(0);
  });

  test('does not hide the next resume', () => {
    switchAwayAndBack(app);

    expect(app.select(selectResumeCount)).toBe(1);
  });
});

test("is not a resume when a prompt's answer arrives before the return", async () => {
  const app = await launchStore();
  jest.spyOn(app.services.notifications, 'requestPermission').mockImplementation(async () => {
    app.services.appState.showDialog();
    return true;
  });
  await app.dispatch(setPushEnabled(true));

  app.services.appState.returnToForeground();

  expect(app.select(selectResumeCount)).toBe(0);
});

test('counts the resume after a permission request that showed no dialog', async () => {
  const app = await launchStore();
  await app.dispatch(setPushEnabled(true));

  switchAwayAndBack(app);

  expect(app.select(selectResumeCount)).toBe(1);
});

test('counts the resume after a link that failed to open', async () => {
  const app = await launchStore();
  jest.spyOn(app.services.systemLinks, 'openUrl').mockRejectedValue(new Error('No browser'));
  expect(await app.dispatch(openWebPage('https://example.com'))).toBe(false);

  switchAwayAndBack(app);

  expect(app.select(selectResumeCount)).toBe(1);
});

test('stores the visible station on leaving, while timers are frozen', async () => {
  const storage = createFakeStorage();
  const app = await launchStore({ storage });
  app.dispatch(setVisibleStation('STN_A02'));
  jest.setSystemTime(Date.parse('2026-10-28T21:30:00Z'));

  app.services.appState.goToBackground();
  jest.clearAllTimers();
  await flushWork();
  app.stop();

  expect((await launchStore({ storage })).select(selectLastViewed)).toEqual({
    stationId: 'STN_A02',
    viewedAt: '2026-10-28T21:30:00.000Z',
  });
});

test("keeps the time of leaving when the return passes through 'inactive'", async () => {
  const app = await launchStore();
  app.dispatch(setVisibleStation('STN_A02'));
  jest.setSystemTime(Date.parse('2026-10-28T21:00:00Z'));
  app.services.appState.goToBackground();
  await jest.advanceTimersByTimeAsync(11 * MINUTE_MS);

  app.services.appState.setState('inactive');
  app.services.appState.returnToForeground();

  expect(app.select(selectLastViewed).viewedAt).toBe('2026-10-28T21:00:00.000Z');
});

test('records no station on leaving from another screen', async () => {
  const app = await launchStore();

  app.services.appState.goToBackground();

  expect(app.select(selectLastViewed)).toBeNull();
});

test('ignores the app state after stop', async () => {
  const app = await launchStore();
  app.stop();

  switchAwayAndBack(app);

  expect(app.select(selectResumeCount)).toBe(0);
});
