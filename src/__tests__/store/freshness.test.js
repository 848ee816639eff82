import { createFakeClock } from '../../../dev/fakeClock';
import { createFakeTransitFeed } from '../../../dev/fakeTransitFeed';
import { buildAlert } from '../../../dev/feedFixtures';
import { getAlertList } from '../../domain/alerts';
import { refreshFeeds, refreshOutagesIfDue } from '../../store/feedRefresh';
import { selectAlertFeed, selectClockOffsetMs, selectTripFeed } from '../../store/feeds';
import { recordStationView, selectLastViewed } from '../../store/lastViewed';
import {
  METRO_CENTER_ID,
  START_MS,
  advanceSeconds,
  createTrainSource,
  disconnect,
  flushWork,
  installFakeTimers,
  launchStore,
  relaunchStore,
  stallRequests,
} from '../support/storeHarness';

installFakeTimers();

const HTML_BYTES = new TextEncoder().encode('<!DOCTYPE html><html><body>Sign in</body></html>');

function getAlertStatus(app) {
  return getAlertList({ alertFeed: app.select(selectAlertFeed), nowMs: Date.now() }).status;
}

describe('age', () => {
  test('a successful response with a 6 minute old timestamp is unavailable', async () => {
    const source = createTrainSource(330, { timestampMs: START_MS - 360000 });

    const app = await launchStore({ source });

    expect(app.getDisplay()).toEqual(['unavailable']);
  });

  test.each([
    ['timestamp', -40000, -40000],
    ['fetch time', 20000, 0],
  ])('counts from the %s when that is the older', async (name, timestampDeltaMs, expectedMs) => {
    const source = createTrainSource(330, { timestampMs: START_MS + timestampDeltaMs });

    const app = await launchStore({ source });

    expect(app.select(selectTripFeed).dataTimeMs - START_MS).toBe(expectedMs);
  });

  test.each([
    ['pending', 120, stallRequests, ['live', '3 min']],
    ['offline', 120, disconnect, ['offline', '3 min']],
    ['pending', 360, stallRequests, ['loading']],
    ['offline', 360, disconnect, ['unavailable']],
  ])('a launch that is %s, %i s later', async (name, afterSeconds, prepare, expected) => {
    const app = await relaunchStore(await launchStore(), { afterSeconds, prepare });

    expect(app.getDisplay()).toEqual(expected);
  });

  test.each([
    [120, ['live', '3 min']],
    [360, ['loading']],
  ])('a resume after %i s, with the request pending', async (seconds, expected) => {
    const app = await launchStore();
    app.services.appState.goToBackground();
    await advanceSeconds(seconds);
    stallRequests(app.services);

    app.services.appState.returnToForeground();

    expect(app.getDisplay()).toEqual(expected);
  });

  test('no cache and no network is unavailable', async () => {
    const app = await launchStore({ prepare: disconnect });

    expect(app.getDisplay()).toEqual(['unavailable']);
  });
});

describe('failures', () => {
  test.each([
    ['an HTML page', () => HTML_BYTES],
    ['an empty body', () => new Uint8Array(0)],
    ['truncated protobuf', (bytes) => bytes.slice(0, -9)],
  ])('%s keeps the cache and is offline', async (name, corruptBytes) => {
    const source = createTrainSource(330);
    const app = await launchStore({ source });
    const getTripsBytes = (nowMs) => corruptBytes(source.getTripsBytes(nowMs));
    app.services.transitFeed.setSource({ ...source, getTripsBytes });

    await advanceSeconds(20);

    expect(app.getDisplay()).toEqual(['offline', '5 min']);
  });

  test.each([
    [7.9, ['loading']],
    [8, ['unavailable']],
  ])('a request that never settles, after %f s', async (seconds, expected) => {
    const app = await launchStore({ prepare: stallRequests });

    await advanceSeconds(seconds);

    expect(app.getDisplay()).toEqual(expected);
  });

  test('the next poll runs after a timeout', async () => {
    const app = await launchStore({ prepare: stallRequests });
    app.services.transitFeed.setMode('ok');

    await advanceSeconds(20);

    expect(app.getDisplay()).toEqual(['live', '5 min']);
  });

  test.each([
    ['alerts', 'live', 'unchecked'],
    ['trips', 'unavailable', 'ready'],
  ])('a failure of %s alone leaves the other feed', async (kind, tripStatus, alertStatus) => {
    const app = await launchStore({ prepare: (fakes) => fakes.transitFeed.setMode('down', kind) });

    expect([app.getArrivals().status, getAlertStatus(app)]).toEqual([tripStatus, alertStatus]);
  });

  test('a repeated refusal is logged once, with its status', async () => {
    const app = await launchStore();
    app.services.transitFeed.setMode('refuse', 'trips');

    await advanceSeconds(60);

    expect(app.getLog()).toEqual(['Request for the trips feed failed: HTTP 401']);
  });

  test.each([
    ['a later request', (app) => app.dispatch(refreshFeeds())],
    ['a resume', (app) => ['background', 'active'].forEach(app.services.appState.setState)],
  ])('the timeout of a request from before %s is ignored', async (name, startNextRequest) => {
    const app = await launchStore({ prepare: stallRequests });
    app.services.transitFeed.setMode('ok');
    startNextRequest(app);

    await advanceSeconds(9);

    expect(app.getDisplay()).toEqual(['live', '5 min']);
  });

  test('a lost connection is offline at once', async () => {
    const app = await launchStore();

    disconnect(app.services);

    expect(app.getDisplay()).toEqual(['offline', '5 min']);
  });

  test('a restored connection refreshes at once', async () => {
    const app = await launchStore({ prepare: disconnect });

    app.services.connectivity.setConnected(true);
    await flushWork();

    expect(app.getDisplay()).toEqual(['live', '5 min']);
  });

  test('cached alerts survive an offline launch', async () => {
    const source = createTrainSource(330, { alerts: [buildAlert({ id: 'delay' })] });

    const app = await relaunchStore(await launchStore({ source }), { prepare: disconnect });

    expect(app.select(selectAlertFeed).alerts.map(({ id }) => id)).toEqual(['delay']);
  });
});

describe('the device clock', () => {
  function launchWithClockError(errorSeconds, source = createTrainSource(190)) {
    return launchStore({
      clock: createFakeClock({ offsetMs: errorSeconds * 1000 }),
      transitFeed: createFakeTransitFeed({ clock: createFakeClock(), source }),
    });
  }

  test.each([240, -240, 86400])('an error of %i s does not change the label', async (seconds) => {
    const app = await launchWithClockError(seconds);

    expect(app.getDisplay()).toEqual(['live', '3 min']);
  });

  test.each([
    [30, 0],
    [-30, 0],
    [31, -31000],
    [-31, 31000],
  ])('an error of %i s gives an offset of %i ms', async (errorSeconds, expectedMs) => {
    const app = await launchWithClockError(errorSeconds);

    expect(app.select(selectClockOffsetMs)).toBe(expectedMs);
  });

  test("the offset does not follow the rounding of the server's Date", async () => {
    const app = await launchWithClockError(240);
    await advanceSeconds(0.7);

    await app.dispatch(refreshFeeds());

    expect(app.select(selectClockOffsetMs)).toBe(-240000);
  });

  test('the offset is stored with the cache', async () => {
    const app = await relaunchStore(await launchWithClockError(240), { prepare: disconnect });

    expect(app.getDisplay()).toEqual(['offline', '3 min']);
  });

  test('the Date of a response that does not decode is ignored', async () => {
    const source = { getTripsBytes: () => HTML_BYTES, getAlertsBytes: () => HTML_BYTES };

    const app = await launchWithClockError(240, source);

    expect(app.select(selectClockOffsetMs)).toBe(0);
  });

  test("the outage feed's Date is ignored", async () => {
    const serverClock = createFakeClock();
    const transitFeed = createFakeTransitFeed({
      clock: serverClock,
      source: createTrainSource(190),
    });
    const app = await launchStore({ transitFeed });
    serverClock.advance(240000);

    await app.dispatch(refreshOutagesIfDue());

    expect(app.select(selectClockOffsetMs)).toBe(0);
  });

  test('viewedAt uses device time', async () => {
    const app = await launchWithClockError(240);

    app.dispatch(recordStationView(METRO_CENTER_ID));

    expect(app.select(selectLastViewed).viewedAt).toBe('2026-10-23T21:04:00.010Z');
  });

  test('a clock set back between launches discards the cache and the offset', async () => {
    const firstRun = await launchWithClockError(240);

    const app = await relaunchStore(firstRun, { clock: createFakeClock(), prepare: disconnect });

    expect([app.getDisplay(), app.select(selectClockOffsetMs)]).toEqual([['unavailable'], 0]);
  });

  test('a clock set back in the background discards the cache on resume', async () => {
    const app = await launchStore();
    app.services.appState.goToBackground();
    app.services.clock.advance(-120000);
    stallRequests(app.services);

    app.services.appState.returnToForeground();

    expect(app.getDisplay()).toEqual(['loading']);
  });
});
