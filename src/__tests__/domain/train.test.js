import { buildTrip } from '../../../dev/feedFixtures';
import { getTrain } from '../../domain/train';
import { buildTripFeed, NOW_MS } from '../support/realtimeFeeds';

const STOP_IDS = ['PF_A04_C', 'PF_A03_1', 'PF_A02_C', 'PF_A01_1'];
const SKIPPED = 'SKIPPED';

/** `offsets` are for Woodley Park, Dupont Circle, Farragut North and Metro Center. */
function getTrainWithOffsets(offsets, { tripKey = 'trip-1', nowMs = NOW_MS, connection } = {}) {
  const stops = offsets.map((offset, index) =>
    offset === SKIPPED ? [STOP_IDS[index], null, SKIPPED] : [STOP_IDS[index], offset],
  );
  const tripFeed = buildTripFeed({ trips: [buildTrip({ stops })], connection });
  return getTrain({ tripKey, tripFeed, nowMs });
}

function getStationIds(train) {
  return train.stops.map((stop) => stop.stationId);
}

test('lists the remaining stops of a running train, with its terminal', () => {
  expect(getTrainWithOffsets([-200, -50, 60, 180])).toEqual({
    status: 'running',
    lineId: 'RED',
    destination: 'Metro Center',
    cars: 8,
    isTurnedShort: false,
    stops: [
      { key: 'PF_A02_C', stationId: 'STN_A02', timeMs: NOW_MS + 60000, isSkipped: false },
      { key: 'PF_A01_1', stationId: 'STN_A01_C01', timeMs: NOW_MS + 180000, isSkipped: false },
    ],
  });
});

test.each([
  [[120, 240, 360, 480], 'notStarted'],
  [[0, 120, 240, 360], 'notStarted'],
  [[SKIPPED, 120, 240, 360], 'notStarted'],
  [[-11, 120, 240, 360], 'running'],
  [[null, null, 240, 360], 'running'],
  [[-400, -300, -200, -100], 'untracked'],
])('a train with the offsets %j is %s', (offsets, expectedStatus) => {
  expect(getTrainWithOffsets(offsets).status).toBe(expectedStatus);
});

test.each([
  ['a skipped stop just ahead', [-50, SKIPPED, 60, 180], ['STN_A03', 'STN_A02', 'STN_A01_C01']],
  ['a skipped stop behind', [-200, SKIPPED, -50, 180], ['STN_A01_C01']],
  ['skipped leading stops', [SKIPPED, SKIPPED, 60, 180], ['STN_A02', 'STN_A01_C01']],
  ['a later stop without a time', [-200, 60, null, 180], ['STN_A03', 'STN_A02', 'STN_A01_C01']],
  ['times that run backwards', [-200, 60, -50, 180], ['STN_A03', 'STN_A01_C01']],
])('lists the stops of a train with %s', (description, offsets, expectedStationIds) => {
  expect(getStationIds(getTrainWithOffsets(offsets))).toEqual(expectedStationIds);
});

test('drops a stop a minute after its time, between polls', () => {
  const train = getTrainWithOffsets([-200, -50, 60, 180], { nowMs: NOW_MS + 121000 });

  expect(getStationIds(train)).toEqual(['STN_A01_C01']);
});

test('marks the stops after a short turn as skipped', () => {
  expect(getTrainWithOffsets([-50, 60, SKIPPED, SKIPPED])).toMatchObject({
    destination: 'Dupont Circle',
    isTurnedShort: true,
    stops: [{ isSkipped: false }, { isSkipped: true, timeMs: null }, { isSkipped: true }],
  });
});

test('omits a stop that the network lacks', () => {
  const stops = [
    ['PF_A03_1', 60],
    ['PF_Z99_C', 120],
    ['PF_A02_C', 180],
  ];
  const tripFeed = buildTripFeed({ trips: [buildTrip({ stops })] });

  const train = getTrain({ tripKey: 'trip-1', tripFeed, nowMs: NOW_MS });

  expect(getStationIds(train)).toEqual(['STN_A03', 'STN_A02']);
});

test('is untracked once the trip has left the feed', () => {
  expect(getTrainWithOffsets([60, 180], { tripKey: 'other' })).toEqual({ status: 'untracked' });
});

test('lists cached times while offline', () => {
  expect(getTrainWithOffsets([60, 180], { connection: 'offline' }).stops).toHaveLength(2);
});

test.each([
  ['offline', 'unavailable'],
  ['pending', 'loading'],
])('with expired data and the connection %s, is %s', (connection, status) => {
  const train = getTrainWithOffsets([600, 720], { connection, nowMs: NOW_MS + 301000 });

  expect(train).toEqual({ status });
});
