import { PbfReader } from 'pbf';
import { createFakeAppState } from '../../../dev/fakeAppState';
import { buildAlert, buildOutage } from '../../../dev/feedFixtures';
import { addFavorite } from '../../store/favorites';
import { refreshFeeds, refreshOutagesIfDue } from '../../store/feedRefresh';
import { selectOutageFeed, selectTripFeed } from '../../store/feeds';
import { selectNetworkIndex } from '../../store/schedule';
import { changeSettings } from '../../store/settings';
import {
  START_MS,
  advanceSeconds,
  createTrainSource,
  disconnect,
  flushWork,
  installFakeTimers,
  launchStore,
  relaunchStore,
  stallRequests,
  startStore,
} from '../support/storeHarness';

installFakeTimers();
afterEach(() => jest.restoreAllMocks());

function countRequests(app, kind) {
  return app.getRequestKinds().filter((requestKind) => requestKind === kind).length;
}

describe('cycles', () => {
  test.each([1, 20])('a cycle is two requests with %i favorites', async (favoriteCount) => {
    const app = await launchStore();
    const { stations } = app.select(selectNetworkIndex);
    stations.slice(0, favoriteCount).forEach(({ id }) => app.dispatch(addFavorite(id)));

    await advanceSeconds(20);

    expect(app.getRequestKinds()).toEqual(['trips', 'alerts', 'trips', 'alerts']);
  });

  test.each([
    [15, 9],
    [20, 7],
    [60, 3],
  ])('an interval of %i s makes %i cycles in two minutes', async (refreshSeconds, expected) => {
    const app = await launchStore();
    app.dispatch(changeSettings({ refreshSeconds }));

    await advanceSeconds(120);

    expect(countRequests(app, 'trips')).toBe(expected);
  });

  test('nothing causes a request in the background', async () => {
    const app = await launchStore();
    app.services.appState.goToBackground();

    disconnect(app.services);
    app.services.connectivity.setConnected(true);
    app.dispatch(changeSettings({ refreshSeconds: 15 }));
    app.dispatch(refreshOutagesIfDue());
    await advanceSeconds(3600);

    expect(app.getRequestKinds()).toEqual(['trips', 'alerts']);
  });

  test('a launch for a background task makes no request', async () => {
    const app = await launchStore({ appState: createFakeAppState({ state: 'background' }) });

    await advanceSeconds(60);

    expect(app.getRequestKinds()).toEqual([]);
  });

  test('a resume refreshes at once', async () => {
    const app = await launchStore();
    app.services.appState.goToBackground();

    app.services.appState.returnToForeground();

    expect(countRequests(app, 'trips')).toBe(2);
  });

  test('pull to refresh resolves with the new times', async () => {
    const app = await launchStore();
    app.services.transitFeed.setSource(createTrainSource(630));

    await app.dispatch(refreshFeeds());

    expect(app.getDisplay()).toEqual(['live', '10 min']);
  });

  test('an app stopped before it is ready never polls', async () => {
    const app = startStore();

    app.stop();
    await advanceSeconds(60);

    expect(app.getRequestKinds()).toEqual([]);
  });

  test('the push relay receives the alerts of successful responses only', async () => {
    const app = await launchStore({ source: createTrainSource(330, { alerts: [buildAlert()] }) });
    const handleAlerts = jest.spyOn(app.services.pushRelay, 'handleAlerts');

    await advanceSeconds(20);
    app.services.transitFeed.setMode('down');
    await advanceSeconds(20);

    expect(handleAlerts.mock.calls).toEqual([
      [[expect.objectContaining({ id: 'alert-1', lineIds: ['RED'] })], START_MS + 20000],
    ]);
  });
});

describe('work per payload', () => {
  const createFrozenSource = () => createTrainSource(330, { timestampMs: START_MS });

  test('an unchanged payload is not decoded or indexed again', async () => {
    const app = await launchStore({ source: createFrozenSource() });
    const tripFeed = app.select(selectTripFeed);
    const readVarint = jest.spyOn(PbfReader.prototype, 'readVarint');

    await advanceSeconds(60);

    expect(app.select(selectTripFeed)).toBe(tripFeed);
    expect(readVarint).not.toHaveBeenCalled();
  });

  test('the selectors reuse the decode that validated a new payload', async () => {
    const app = await launchStore();
    const readVarint = jest.spyOn(PbfReader.prototype, 'readVarint');
    await advanceSeconds(20);
    const readCount = readVarint.mock.calls.length;

    app.getDisplay();

    expect(readCount).toBeGreaterThan(0);
    expect(readVarint).toHaveBeenCalledTimes(readCount);
  });

  test('an unchanged payload is not stored again', async () => {
    const app = await launchStore({ source: createFrozenSource() });
    app.services.storage.writtenKeys.length = 0;

    await advanceSeconds(60);

    expect(app.services.storage.writtenKeys).toEqual([]);
  });

  test('a changed payload rewrites only its own key', async () => {
    const source = { ...createFrozenSource(), getTripsBytes: createTrainSource(330).getTripsBytes };
    const app = await launchStore({ source });
    app.services.storage.writtenKeys.length = 0;

    await advanceSeconds(20);

    expect(app.services.storage.writtenKeys).toEqual(['railcue:trips']);
  });

  test('a launch does not write back what it read', async () => {
    const firstRun = await launchStore();
    firstRun.services.storage.writtenKeys.length = 0;

    const app = await relaunchStore(firstRun, { prepare: stallRequests });

    expect(app.services.storage.writtenKeys).toEqual([]);
  });
});

describe('the outage feed', () => {
  const createOutageSource = () => createTrainSource(330, { outages: [buildOutage()] });

  test.each([
    ['ok', 599, 1],
    ['ok', 600, 2],
    ['down', 599, 1],
    ['down', 600, 2],
  ])('in mode %s, a check %i s later makes %i requests', async (mode, seconds, expected) => {
    const app = await launchStore();
    app.services.transitFeed.setMode(mode, 'outages');
    await app.dispatch(refreshOutagesIfDue());
    await advanceSeconds(seconds);

    await app.dispatch(refreshOutagesIfDue());

    expect(countRequests(app, 'outages')).toBe(expected);
  });

  test('concurrent checks share one request', async () => {
    const app = await launchStore();

    await Promise.all([app.dispatch(refreshOutagesIfDue()), app.dispatch(refreshOutagesIfDue())]);

    expect(countRequests(app, 'outages')).toBe(1);
  });

  test('the interval spans a relaunch, also after an unchanged response', async () => {
    const firstRun = await launchStore({ source: createOutageSource() });
    await firstRun.dispatch(refreshOutagesIfDue());
    await advanceSeconds(600);
    await firstRun.dispatch(refreshOutagesIfDue());
    await flushWork();
    const app = await relaunchStore(firstRun, { afterSeconds: 300 });

    await app.dispatch(refreshOutagesIfDue());

    expect(countRequests(app, 'outages')).toBe(0);
    expect(app.select(selectOutageFeed).outages).toHaveLength(1);
  });

  test('a check while offline does not use up the interval', async () => {
    const app = await launchStore({ source: createOutageSource(), prepare: disconnect });
    await app.dispatch(refreshOutagesIfDue());
    app.services.connectivity.setConnected(true);

    await app.dispatch(refreshOutagesIfDue());

    expect(app.select(selectOutageFeed).outages).toHaveLength(1);
  });

  test('is offline only while the connection is lost', async () => {
    const app = await launchStore();
    await app.dispatch(refreshOutagesIfDue());

    const connections = [false, true].map((isConnected) => {
      app.services.connectivity.setConnected(isConnected);
      return app.select(selectOutageFeed).connection;
    });

    expect(connections).toEqual(['offline', 'online']);
  });
});
