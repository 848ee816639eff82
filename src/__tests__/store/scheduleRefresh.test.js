import { createFakeFileStore } from '../../../dev/fakeFileStore';
import bundledNetwork from '../../data/network.generated.json';
import { addFavorite, selectFavorites } from '../../store/favorites';
import { selectIsScheduleRefreshing, selectNetworkIndex } from '../../store/schedule';
import { refreshScheduleIfDue } from '../../store/scheduleRefresh';
import { buildScheduleArchive } from '../support/buildScheduleArchive';
import {
  advanceSeconds,
  disconnect,
  flushWork,
  installFakeTimers,
  launchStore,
  relaunchStore,
} from '../support/storeHarness';
import {
  BUNDLED_DATE,
  buildLaterArchive,
  createScheduleFeed,
  getDateAfterBundled,
} from '../support/scheduleFixtures';

installFakeTimers();

const HOUR_SECONDS = 3600;
const WEEK_SECONDS = 7 * 24 * HOUR_SECONDS;
const NEW_DATE = getDateAfterBundled(7);
const NEW_ARCHIVE = buildLaterArchive(7);

const getFeedDate = (app) => app.select(selectNetworkIndex).feedDate;
const getDownloads = (app) =>
  app.services.transitFeed.requests.filter(({ kind }) => kind === 'schedule');

function launchOnDay(dayCount, { archive = NEW_ARCHIVE, ...options } = {}) {
  jest.setSystemTime(Date.parse(`${getDateAfterBundled(dayCount)}T12:00:00Z`));
  return launchStore({ transitFeed: createScheduleFeed(archive), ...options });
}

async function refreshOnDay(dayCount, options) {
  const app = await launchOnDay(dayCount, options);
  await app.dispatch(refreshScheduleIfDue());
  return app;
}

async function relaunchAndRefresh(previousRun, afterSeconds) {
  const transitFeed = createScheduleFeed(NEW_ARCHIVE);
  const app = await relaunchStore(previousRun, { afterSeconds, transitFeed });
  await app.dispatch(refreshScheduleIfDue());
  return app;
}

test.each([
  [6, BUNDLED_DATE],
  [7, NEW_DATE],
])('on day %i the schedule in use is that of %s', async (dayCount, expected) => {
  expect(getFeedDate(await refreshOnDay(dayCount))).toBe(expected);
});

test('a refreshed schedule survives a relaunch, which downloads nothing', async () => {
  const app = await relaunchAndRefresh(await refreshOnDay(8), WEEK_SECONDS - 1);

  expect([getFeedDate(app), getDownloads(app)]).toEqual([NEW_DATE, []]);
});

test('the next check is conditional, and a 304 is good for another week', async () => {
  const secondRun = await relaunchAndRefresh(await refreshOnDay(8), WEEK_SECONDS);

  const thirdRun = await relaunchAndRefresh(secondRun, WEEK_SECONDS - 1);

  const { etag } = secondRun.services.transitFeed;
  expect(getDownloads(secondRun)).toMatchObject([{ headers: { 'If-None-Match': etag } }]);
  expect([getFeedDate(thirdRun), getDownloads(thirdRun)]).toEqual([NEW_DATE, []]);
});

test('a lost stored schedule is downloaded again in full', async () => {
  const firstRun = await refreshOnDay(8);
  const { files } = firstRun.services;
  files.listNames().forEach(files.deleteFile);

  expect(getFeedDate(await relaunchAndRefresh(firstRun, 60))).toBe(NEW_DATE);
});

test('a return to the foreground runs the check', async () => {
  const app = await launchOnDay(6);
  app.services.appState.goToBackground();
  jest.setSystemTime(Date.now() + WEEK_SECONDS * 1000);

  app.services.appState.returnToForeground();
  await advanceSeconds(1);

  expect(getFeedDate(app)).toBe(NEW_DATE);
});

test('concurrent checks share one download', async () => {
  const app = await launchOnDay(8);

  await Promise.all([app.dispatch(refreshScheduleIfDue()), app.dispatch(refreshScheduleIfDue())]);

  expect(getDownloads(app)).toHaveLength(1);
});

test('a check while offline does not start the backoff', async () => {
  const firstRun = await refreshOnDay(8, { prepare: disconnect });

  expect(getFeedDate(await relaunchAndRefresh(firstRun, 1))).toBe(NEW_DATE);
});

test('a favorite follows its station to a new id', async () => {
  const archive = buildLaterArchive(7, (stations) =>
    stations.map((station) => ({ ...station, id: `NEW_${station.id}` })),
  );
  const app = await launchOnDay(8, { archive });
  app.dispatch(addFavorite('STN_A09'));

  await app.dispatch(refreshScheduleIfDue());

  expect(app.select(selectFavorites)).toMatchObject([{ station: { id: 'NEW_STN_A09' } }]);
});

test('a station that no trip serves during a shutdown stays in the network', async () => {
  const archive = buildScheduleArchive({
    feedDate: NEW_DATE,
    stations: bundledNetwork.stations,
    files: { 'stop_times.txt': (text) => text.replace(/^.*PF_A09.*\n/gm, '') },
  });

  const app = await relaunchAndRefresh(await refreshOnDay(8, { archive }), 60);

  const { feedDate, stationsById } = app.select(selectNetworkIndex);
  expect([feedDate, stationsById.get('STN_A09').name]).toEqual([NEW_DATE, 'Bethesda']);
});

test.each([
  ['corrupt', NEW_ARCHIVE.slice(0, -200), /zip|archive/i],
  ['under half of the stations', buildLaterArchive(7, (all) => all.slice(0, 48)), /48 stations/],
])('a schedule that is %s is refused with the cause', async (name, archive, expectedCause) => {
  const app = await refreshOnDay(8, { archive });

  expect(getFeedDate(app)).toBe(BUNDLED_DATE);
  expect(app.getLog()).toEqual([expect.stringMatching(expectedCause)]);
});

test('a download that never answers ends after 30 s', async () => {
  const app = await launchOnDay(8);
  app.services.transitFeed.setMode('slow', 'schedule');
  app.dispatch(refreshScheduleIfDue());

  await advanceSeconds(29);
  expect(app.select(selectIsScheduleRefreshing)).toBe(true);
  await advanceSeconds(1);

  expect(app.select(selectIsScheduleRefreshing)).toBe(false);
});

describe('an interrupted refresh', () => {
  /** Makes file operation `failingIndex` fail, and all later ones, as if the process had died. */
  function interruptFiles(files, failingIndex) {
    let operationCount = 0;
    const guard = (operation) => (name, argument) => {
      if (operationCount++ < failingIndex) return operation(name, argument);
      if (operation === files.writeText && operationCount === failingIndex + 1) {
        operation(name, argument.slice(0, 20));
      }
      throw new Error('Interrupted');
    };
    const { writeText, moveFile, deleteFile } = files;
    return {
      ...files,
      writeText: guard(writeText),
      moveFile: guard(moveFile),
      deleteFile: guard(deleteFile),
    };
  }

  const INTERRUPTIONS = {
    'the download': async () => {
      const app = await launchOnDay(8);
      app.services.transitFeed.setMode('slow', 'schedule');
      app.dispatch(refreshScheduleIfDue());
      await flushWork();
      return app;
    },
    'the import': async () => {
      const app = await launchOnDay(8);
      // With time passing at every read, the import yields to a timer, which never fires here.
      const { getTimeMs, advance } = app.services.clock;
      const clockSpy = jest.spyOn(app.services.clock, 'getTimeMs').mockImplementation(() => {
        advance(20);
        return getTimeMs();
      });
      const timerSpy = jest.spyOn(globalThis, 'setTimeout');
      app.dispatch(refreshScheduleIfDue());
      while (!timerSpy.mock.calls.some(([, delayMs]) => delayMs === 0)) await null;
      [clockSpy, timerSpy].forEach((spy) => spy.mockRestore());
      return app;
    },
  };

  describe.each(Object.keys(INTERRUPTIONS))('killed during %s', (step) => {
    test.each([
      [HOUR_SECONDS - 60, BUNDLED_DATE],
      [HOUR_SECONDS + 60, NEW_DATE],
    ])('a launch %i s later has the schedule of %s', async (afterSeconds, expected) => {
      const app = await relaunchAndRefresh(await INTERRUPTIONS[step](), afterSeconds);

      expect(getFeedDate(app)).toBe(expected);
    });
  });

  test.each([
    ['writing the geometry', 0, 7],
    ['writing the timetable', 1, 7],
    ['writing the network', 2, 7],
    ['the move', 3, 7],
    ['the first deletion', 4, 14],
    ['the last deletion', 6, 14],
  ])('killed during %s, a whole schedule opens', async (name, failingIndex, expectedDayCount) => {
    const files = createFakeFileStore();
    (await refreshOnDay(8, { files })).stop();
    const archive = buildLaterArchive(14);
    (await refreshOnDay(15, { archive, files: interruptFiles(files, failingIndex) })).stop();

    const app = await launchOnDay(15, { files });

    const expectedDate = getDateAfterBundled(expectedDayCount);
    const { getTimetable, getGeometry } = app.services.scheduleRepository;
    expect([getFeedDate(app), getTimetable().startDate]).toEqual([expectedDate, expectedDate]);
    expect(getGeometry().segments).toHaveLength(97);
    expect(app.getLog()).toEqual([]);
  });

  test('the retry removes what an interrupted write left', async () => {
    const files = createFakeFileStore();
    (await refreshOnDay(8, { files: interruptFiles(files, 2) })).stop();

    await refreshOnDay(9, { files });

    expect(files.listNames().sort()).toEqual([
      '1.geometry.json',
      '1.network.json',
      '1.timetable.json',
    ]);
  });

  test('no download starts unless its attempt could be recorded', async () => {
    const app = await refreshOnDay(8, { prepare: ({ storage }) => storage.setWriteMode('fail') });

    expect(getDownloads(app)).toEqual([]);
  });
});
