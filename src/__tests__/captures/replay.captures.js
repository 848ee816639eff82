import * as fc from 'fast-check';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { createCaptureSource } from '../../../dev/feedSources';
import { decodeTripUpdates } from '../../gtfs/decodeTripUpdates';
import { importSchedule } from '../../gtfs/importSchedule';
import { addFavorite, selectFavorites } from '../../store/favorites';
import { selectNetworkIndex } from '../../store/schedule';
import { refreshScheduleIfDue } from '../../store/scheduleRefresh';
import {
  advanceSeconds,
  installFakeTimers,
  launchStore,
  relaunchStore,
} from '../support/storeHarness';
import { createScheduleFeed } from '../support/scheduleFixtures';
import { readFeedFile, readRecording } from './readFeeds';

installFakeTimers();

const MAX_AGE_MS = 300000;
const FAVORITE_IDS = ['STN_A01_C01', 'STN_A09', 'STN_D03_F03', 'STN_N06', 'STN_C10'];
const HTML_BYTES = new TextEncoder().encode('<html><body>Sign in</body></html>');
const FAULTS = [
  'down',
  'slow',
  'refuse',
  'airplane',
  'portal',
  'truncated',
  'frozen',
  'background',
];

/** Returns one `{ fault, isRelaunch }` per capture: runs of 1 to 12 minutes, every second one faulty. */
function planFaults(seed, captureCount) {
  const sample = (arbitrary) => fc.sample(fc.noBias(arbitrary), { seed, numRuns: captureCount });
  const faults = sample(fc.integer({ min: 1, max: 12 })).flatMap((minuteCount, runIndex) =>
    Array(minuteCount).fill(runIndex % 2 ? FAULTS[Math.floor(runIndex / 2) % FAULTS.length] : null),
  );
  return sample(fc.nat(9)).map((roll, index) => ({ fault: faults[index], isRelaunch: roll === 0 }));
}

function applyFault({ transitFeed, connectivity, appState }, { fault, capture, lastGoodCapture }) {
  const payloadsByFault = {
    portal: { tripsBytes: HTML_BYTES, alertsBytes: HTML_BYTES },
    truncated: { ...capture, tripsBytes: capture.tripsBytes.slice(0, -7) },
    frozen: lastGoodCapture,
  };
  transitFeed.setSource(createCaptureSource(payloadsByFault[fault] ?? capture));
  transitFeed.setMode(['down', 'slow', 'refuse'].includes(fault) ? fault : 'ok');
  if (fault === 'background') appState.goToBackground();
  connectivity.setConnected(fault !== 'airplane');
  if (fault !== 'background') appState.returnToForeground();
}

function measureStoredLength({ items }) {
  return Object.values(items).reduce((length, text) => length + text.length, 0);
}

function measurePayloadLength({ tripsBytes }) {
  return JSON.stringify(Buffer.from(tripsBytes).toString('latin1')).length;
}

/** Returns what the app showed and stored 25 s after each capture. */
async function replayRecording(recording, seed) {
  const plan = planFaults(seed, recording.length);
  const observations = [];
  let [lastGoodCapture] = recording;
  jest.setSystemTime(lastGoodCapture.timeMs);
  let app = await launchStore({ source: createCaptureSource(lastGoodCapture) });
  FAVORITE_IDS.forEach((stationId) => app.dispatch(addFavorite(stationId)));

  for (const [index, capture] of recording.entries()) {
    const { fault, isRelaunch } = plan[index];
    await advanceSeconds(Math.max(1, (capture.timeMs - Date.now()) / 1000));
    if (fault === null) lastGoodCapture = capture;
    const step = { fault, capture, lastGoodCapture };
    const prepare = (services) => applyFault(services, step);
    if (isRelaunch) app = await relaunchStore(app, { prepare });
    else prepare(app.services);
    await advanceSeconds(25);

    observations.push({
      fault,
      isRelaunch,
      // From the replay's own record of what it served, not from the store.
      ageMs: Date.now() - decodeTripUpdates(lastGoodCapture.tripsBytes).timestampMs,
      hasTimes: FAVORITE_IDS.some((stationId) => app.getArrivals(stationId).directions),
      favoriteIds: app.select(selectFavorites).map(({ stationId }) => stationId),
      // Whatever is stored beside the one current trips payload.
      overheadLength:
        measureStoredLength(app.services.storage) - measurePayloadLength(lastGoodCapture),
      errors: app.services.logger.entries.filter(({ level }) => level === 'error'),
    });
  }
  app.stop();
  return observations;
}

test.each([1, 2, 3])(
  'the recording survives the outages and relaunches of seed %i',
  async (seed) => {
    const observations = await replayRecording(readRecording(), seed);

    const expired = observations.filter(({ ageMs }) => ageMs > MAX_AGE_MS);
    const current = observations.filter(({ ageMs }) => ageMs <= MAX_AGE_MS);
    expect(new Set(observations.map(({ fault }) => fault))).toEqual(new Set([null, ...FAULTS]));
    expect(observations.filter(({ isRelaunch }) => isRelaunch).length).toBeGreaterThan(15);
    expect(expired.length).toBeGreaterThan(15);

    expect(expired.filter(({ hasTimes }) => hasTimes)).toEqual([]);
    expect(current.filter(({ hasTimes }) => !hasTimes)).toEqual([]);
    for (const { favoriteIds, overheadLength, errors } of observations) {
      expect(favoriteIds).toEqual(FAVORITE_IDS);
      expect(overheadLength).toBeLessThan(4096);
      expect(errors).toEqual([]);
    }
  },
);

test.each([
  ['its id', (id) => id],
  ['its position alone', (id) => `RENUMBERED_${id}`],
])('each favorite of the 2025 schedule opens under the 2026 one by %s', async (name, changeId) => {
  const { network } = await importSchedule(
    readFeedFile('schedule', 'rail-gtfs-static-2025-06-24.zip'),
  );
  const openedIds = [];
  for (const { id, name: stationName, lat, lon } of network.stations) {
    const favorites = [{ stationId: changeId(id), name: stationName, position: { lat, lon } }];
    const rider = JSON.stringify({ version: 1, favorites });
    const app = await launchStore({ storage: createFakeStorage({ 'railcue:rider': rider }) });
    openedIds.push(app.select(selectFavorites)[0].station?.id);
    app.stop();
  }

  expect(openedIds).toHaveLength(98);
  expect(openedIds).toEqual(network.stations.map(({ id }) => id));
});

test('the real archive passes through the weekly refresh and a relaunch', async () => {
  const archive = readFeedFile('schedule', 'rail-gtfs-static-2026-10-22.zip');
  jest.setSystemTime(Date.parse('2026-11-01T12:00:00Z'));
  const transitFeed = createScheduleFeed(archive);
  const firstRun = await launchStore({ transitFeed });

  await firstRun.dispatch(refreshScheduleIfDue());
  const app = await relaunchStore(firstRun);

  expect(app.services.files.listNames()).toHaveLength(3);
  expect(app.select(selectNetworkIndex)).not.toBe(firstRun.select(selectNetworkIndex));
  expect(app.select(selectNetworkIndex)).toEqual(firstRun.select(selectNetworkIndex));
  expect([...firstRun.getLog(), ...app.getLog()]).toEqual([]);
});
