import { MINUTE_MS } from '../../config/limits';
import { refreshLocation, requestLocation, selectLocation } from '../../store/location';
import { flushWork, installFakeTimers, launchStore } from '../support/storeHarness';

const DOWNTOWN = { lat: 38.9, lon: -77.03, accuracyMeters: 20 };
const BETHESDA = { lat: 38.98, lon: -77.09, accuracyMeters: 2000 };

async function launchAndRequest(location) {
  const app = await launchStore({ location: { position: DOWNTOWN, ...location } });
  app.dispatch(requestLocation());
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

function getStatus(app) {
  return app.select(selectLocation).status;
}

async function switchAwayAndBack({ services }) {
  services.appState.goToBackground();
  services.appState.returnToForeground();
  await flushWork();
}

installFakeTimers();

test('reads the position once, and stamps it with device time', async () => {
  const app = await launchAndRequest();

  expect(app.select(selectLocation)).toEqual({
    status: 'ready',
    position: { lat: 38.9, lon: -77.03, accuracyMeters: 20, timestampMs: Date.now() },
  });
  expect(app.services.location.getReadCount()).toBe(1);
});

test.each([
  [{ permission: 'undetermined', promptAnswer: 'granted' }, 'ready'],
  [{ permission: 'undetermined', promptAnswer: 'denied' }, 'denied'],
  [{ permission: 'undetermined', promptAnswer: 'pending' }, 'needsPermission'],
  [{ permission: 'denied' }, 'denied'],
  [{ mode: 'slow' }, 'locating'],
  [{ mode: 'failed' }, 'failed'],
  [{ mode: 'off' }, 'failed'],
  [{ mode: 'off', permission: 'denied' }, 'failed'],
])('a request with %j gives the status %s', async (location, expectedStatus) => {
  expect(getStatus(await launchAndRequest(location))).toBe(expectedStatus);
});

test.each([
  [7999, 'locating'],
  [8000, 'failed'],
  [30000, 'failed'],
])('a slow read has, after %i ms, the status %s', async (durationMs, expectedStatus) => {
  const app = await launchAndRequest({ mode: 'slow' });

  await jest.advanceTimersByTimeAsync(durationMs);

  expect(getStatus(app)).toBe(expectedStatus);
});

test('does not count the time in the prompt toward the timeout', async () => {
  const app = await launchAndRequest({ permission: 'undetermined', promptAnswer: 'pending' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  app.services.location.answerPrompt('granted');
  await flushWork();

  expect(getStatus(app)).toBe('ready');
});

test('opens one prompt for two simultaneous requests', async () => {
  const app = await launchStore({
    location: { permission: 'undetermined', promptAnswer: 'pending' },
  });
  const requestPermission = jest.spyOn(app.services.location, 'requestPermission');

  app.dispatch(requestLocation());
  app.dispatch(requestLocation());
  await flushWork();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('never prompts in the background', async () => {
  const app = await launchStore({ location: { permission: 'undetermined' } });
  app.services.appState.goToBackground();

  await app.dispatch(requestLocation());

  expect(await app.services.location.getPermission()).toBe('undetermined');
});

test('never prompts on a refresh', async () => {
  const app = await launchStore({ location: { permission: 'undetermined' } });

  await app.dispatch(refreshLocation());

  expect(await app.services.location.getPermission()).toBe('undetermined');
});

test.each([
  [5, 'ready'],
  [6, 'locating'],
])('rereading a position that is %i minutes old has the status %s', async (minutes, expected) => {
  const app = await launchAndRequest();
  app.services.clock.advance(minutes * MINUTE_MS);
  app.services.location.setMode('slow');

  await switchAwayAndBack(app);

  expect(getStatus(app)).toBe(expected);
});

test("keeps a later request's position when an earlier request times out", async () => {
  const app = await launchAndRequest({ mode: 'slow' });
  app.services.location.setMode('ok');
  app.services.location.setPosition(BETHESDA);

  await app.dispatch(requestLocation());
  await jest.advanceTimersByTimeAsync(30000);

  expect(app.select(selectLocation)).toMatchObject({ status: 'ready', position: BETHESDA });
});

test('reads the position on return after a grant in system settings', async () => {
  const app = await launchAndRequest({ permission: 'denied' });
  app.services.location.setPermission('granted');

  await switchAwayAndBack(app);

  expect(getStatus(app)).toBe('ready');
});

test('drops the position on return after a revocation in system settings', async () => {
  const app = await launchAndRequest();
  app.services.location.setPermission('denied');

  await switchAwayAndBack(app);

  expect(app.select(selectLocation)).toEqual({ status: 'denied', position: null });
});
