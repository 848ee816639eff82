import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { buildAlert, buildTrip, encodeAlerts, encodeTrips } from '../../../dev/feedFixtures';

const TIMESTAMP_MS = Date.parse('2026-10-28T21:00:00Z');
const TSX_PATH = require.resolve('tsx/cli');
const STATION_ARGS = ['--trips', 'trips.pb', '--station', 'STN_A02'];

let inputDirectory;

beforeAll(() => {
  const trips = [200, 900].map((seconds) =>
    buildTrip({
      id: `trip-${seconds}`,
      stops: [
        ['PF_A03_1', -60],
        ['PF_A02_C', seconds],
        ['PF_B11_C', 3000],
      ],
    }),
  );
  const alerts = [
    buildAlert({ periods: [{ startMs: TIMESTAMP_MS }] }),
    buildAlert({ id: 'ended', description: 'Over', periods: [{ endMs: TIMESTAMP_MS }] }),
  ];
  const contentsByFileName = {
    'trips.pb': encodeTrips({ trips, timestampMs: TIMESTAMP_MS }),
    'alerts.pb': encodeAlerts({ alerts, timestampMs: TIMESTAMP_MS }),
    'page.html': '<html>Sign in</html>',
  };
  inputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'print-arrivals-'));
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    fs.writeFileSync(path.join(inputDirectory, fileName), contents);
  }
});

afterAll(() => fs.rmSync(inputDirectory, { recursive: true }));

function runScript(...args) {
  return spawnSync(process.execPath, [TSX_PATH, 'scripts/print-arrivals.js', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: inputDirectory },
  });
}

function readReport(...args) {
  return JSON.parse(runScript(...args, '--json').stdout);
}

function findDirection(report, label) {
  return report.stations[0].directions.find((direction) => direction.label === label);
}

test('prints a table by default', () => {
  expect(runScript(...STATION_ARGS).stdout).toMatch(/RED +Glenmont +8 cars +3 min/);
});

test('reports every station without --station', () => {
  expect(readReport('--trips', 'trips.pb').stations).toHaveLength(98);
});

test('reports the predictions at the feed timestamp', () => {
  expect(findDirection(readReport(...STATION_ARGS), 'Toward Glenmont').predictions).toMatchObject([
    {
      lineId: 'RED',
      destination: 'Glenmont',
      arrivalTime: '2026-10-28T21:03:20.000Z',
      cars: 8,
      label: '3 min',
    },
    { label: '15 min' },
  ]);
});

test('reports the active alerts, and their ids at a station', () => {
  expect(readReport(...STATION_ARGS, '--alerts', 'alerts.pb')).toMatchObject({
    alerts: [{ id: 'alert-1', start: '2026-10-28T21:00:00.000Z', end: null, effect: 'DELAY' }],
    stations: [{ id: 'STN_A02', name: 'Farragut North', alertIds: ['alert-1'] }],
  });
});

test.each([
  ['2026-10-28T21:06:00Z', 'unavailable'],
  ['2026-10-28T17:04', 'live'],
])('at --time %s the status is %s', (time, status) => {
  expect(readReport(...STATION_ARGS, '--time', time).stations).toMatchObject([{ status }]);
});

test('advises the first catchable train, and null where there is none', () => {
  const report = readReport(...STATION_ARGS, '--minutes-to-platform', '5');

  expect(findDirection(report, 'Toward Glenmont').leaveAdvice).toMatchObject({
    leaveTime: '2026-10-28T21:08:20.000Z',
    arrivalTime: '2026-10-28T21:15:00.000Z',
    lineId: 'RED',
  });
  expect(findDirection(report, 'Toward Shady Grove').leaveAdvice).toBeNull();
});

test.each([
  [[], /^--trips is required/],
  [['--trips', 'missing.pb'], /^missing\.pb: ENOENT/],
  [['--trips', 'page.html'], /^page\.html: .*not GTFS-Realtime/],
  [[...STATION_ARGS, '--alerts', 'page.html'], /^page\.html: .*not GTFS-Realtime/],
  [[...STATION_ARGS, '--schedule', 'page.html'], /^page\.html: \w/],
  [[...STATION_ARGS, '--time', 'noon'], /^--time is "noon"/],
  [[...STATION_ARGS, '--minutes-to-platform', 'five'], /^--minutes-to-platform is "five"/],
  [['--trips', 'trips.pb', '--station', 'STN_Z99'], /^--station is "STN_Z99"/],
])('%j exits 1 with one line', (args, expectedMessage) => {
  const { status, stdout, stderr } = runScript(...args);

  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(expectedMessage)]);
});
