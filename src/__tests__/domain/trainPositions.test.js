import { buildTrip } from '../../../dev/feedFixtures';
import { indexTrack } from '../../domain/track';
import { getTrainPositions } from '../../domain/trainPositions';
import { buildTripFeed, NOW_MS } from '../support/realtimeFeeds';

// On the equator, where a degree has one length on both axes: east, north, then north again.
const CORNER_SEGMENT = {
  fromStationId: 'STN_A04',
  toStationId: 'STN_A03',
  coordinates: [
    [0, 0],
    [0.01, 0],
    [0.01, 0.01],
  ],
};
const STRAIGHT_SEGMENT = {
  fromStationId: 'STN_A03',
  toStationId: 'STN_A02',
  coordinates: [
    [0.01, 0.01],
    [0.01, 0.03],
  ],
};
const trackIndex = indexTrack({ segments: [CORNER_SEGMENT, STRAIGHT_SEGMENT] });

function getPositions(stops, { nowMs = NOW_MS, connection } = {}) {
  const tripFeed = buildTripFeed({ trips: [buildTrip({ stops })], connection });
  return getTrainPositions({ tripFeed, trackIndex, nowMs });
}

function expectPosition(lon, lat, bearingDegrees) {
  return {
    lon: expect.closeTo(lon, 6),
    lat: expect.closeTo(lat, 6),
    bearingDegrees: expect.closeTo(bearingDegrees),
  };
}

test('identifies the train and its segment', () => {
  expect(
    getPositions([
      ['PF_A04_C', -30],
      ['PF_A03_1', 90],
    ]),
  ).toMatchObject([{ tripKey: 'trip-1', lineId: 'RED', directionId: 0, segment: CORNER_SEGMENT }]);
});

test.each([
  [0, 0.005, 0, 90],
  [60, 0.01, 0.005, 0],
])('follows the track %i s after the poll', (elapsedSeconds, lon, lat, bearingDegrees) => {
  const nowMs = NOW_MS + elapsedSeconds * 1000;

  const positions = getPositions(
    [
      ['PF_A04_C', -30],
      ['PF_A03_1', 90],
    ],
    { nowMs },
  );

  expect(positions).toMatchObject([expectPosition(lon, lat, bearingDegrees)]);
});

test('runs a segment backwards in the other direction', () => {
  const positions = getPositions([
    ['PF_A03_2', -30],
    ['PF_A04_C', 90],
  ]);

  expect(positions).toMatchObject([expectPosition(0.01, 0.005, 180)]);
});

test('holds a boarding train at its station', () => {
  const positions = getPositions([
    ['PF_A04_C', -120],
    ['PF_A03_1', -5],
    ['PF_A02_C', 100],
  ]);

  expect(positions).toMatchObject([expectPosition(0.01, 0.01, 0)]);
});

test('runs through a skipped station', () => {
  const stops = [
    ['PF_A04_C', -90],
    ['PF_A03_1', null, 'SKIPPED'],
    ['PF_A02_C', 30],
  ];

  expect(getPositions(stops)).toMatchObject([expectPosition(0.01, 0.02, 0)]);
});

test('uses the furthest stop reached when times run backwards', () => {
  const positions = getPositions([
    ['PF_A04_C', 200],
    ['PF_A03_1', -60],
    ['PF_A02_C', 60],
  ]);

  expect(positions).toMatchObject([expectPosition(0.01, 0.02, 0)]);
});

test.each([
  [
    'has not started',
    [
      ['PF_A04_C', 60],
      ['PF_A03_1', 180],
    ],
  ],
  [
    'has finished',
    [
      ['PF_A04_C', -180],
      ['PF_A03_1', -60],
    ],
  ],
  [
    'has no time at its last stop',
    [
      ['PF_A04_C', null],
      ['PF_A03_1', 60],
    ],
  ],
  [
    'is on unknown track',
    [
      ['PF_A02_C', -60],
      ['PF_A01_1', 60],
    ],
  ],
])('omits a train that %s', (description, stops) => {
  expect(getPositions(stops)).toEqual([]);
});

test.each([
  ['over 5 minutes old', { nowMs: NOW_MS + 301000 }],
  ['offline', { connection: 'offline' }],
])('omits every train when the data is %s', (description, options) => {
  expect(
    getPositions(
      [
        ['PF_A04_C', -30],
        ['PF_A03_1', 600],
      ],
      options,
    ),
  ).toEqual([]);
});
