import { buildTrip } from '../../../dev/feedFixtures';
import { getBoardingsByDirection } from '../../domain/boardings';
import { buildTripFeed, getStation, NOW_MS } from '../support/realtimeFeeds';

function buildTripVia(
  platformStopId,
  { lineId, directionId, terminalStopId = 'PF_E10_C', seconds = 200 },
) {
  return buildTrip({
    id: `${lineId}-${directionId}`,
    lineId,
    directionId,
    stops: [
      [platformStopId, seconds],
      [terminalStopId, 3000],
    ],
  });
}

function getTripKeysByLabel(stationId, trips) {
  const { tripIndex } = buildTripFeed({ trips });
  return getBoardingsByDirection({ station: getStation(stationId), tripIndex, nowMs: NOW_MS }).map(
    ({ label, boardings }) => [label, boardings.map(({ trip }) => trip.key)],
  );
}

test('Metro Center has four direction groups on its two levels', () => {
  const trips = [
    buildTripVia('PF_C01_C', { lineId: 'SILVER', directionId: 1, seconds: 100 }),
    buildTripVia('PF_C01_C', { lineId: 'BLUE', directionId: 0, seconds: 300 }),
    buildTripVia('PF_C01_C', { lineId: 'ORANGE', directionId: 0, seconds: 200 }),
    buildTripVia('PF_A01_2', { lineId: 'RED', directionId: 1 }),
    buildTripVia('PF_A01_1', { lineId: 'RED', directionId: 0 }),
  ];

  expect(getTripKeysByLabel('STN_A01_C01', trips)).toEqual([
    ['Toward Glenmont', ['RED-0']],
    ['Toward Shady Grove', ['RED-1']],
    ['Toward Largo / New Carrollton', ['ORANGE-0', 'BLUE-0']],
    ['Toward Franconia / Vienna / Ashburn', ['SILVER-1']],
  ]);
});

test('a group without trains keeps its heading and its index', () => {
  const trips = [buildTripVia('PF_A02_C', { lineId: 'RED', directionId: 1 })];

  expect(getTripKeysByLabel('STN_A02', trips)).toEqual([
    ['Toward Glenmont', []],
    ['Toward Shady Grove', ['RED-1']],
  ]);
});

test('a single-tracking train on the opposite platform stays in its direction', () => {
  const trips = [buildTripVia('PF_A03_2', { lineId: 'RED', directionId: 0 })];

  expect(getTripKeysByLabel('STN_A03', trips)).toContainEqual(['Toward Glenmont', ['RED-0']]);
});

test('a diverted line joins the group of its platform', () => {
  const trips = [buildTripVia('PF_C01_C', { lineId: 'YELLOW', directionId: 0 })];

  expect(getTripKeysByLabel('STN_A01_C01', trips)).toContainEqual([
    'Toward Largo / New Carrollton',
    ['YELLOW-0'],
  ]);
});

test('a train that fits no group gets one for its destination, after the regular groups', () => {
  const trips = [
    buildTripVia('PF_B11_C', { lineId: 'RED', directionId: 0, terminalStopId: 'PF_B08_C' }),
  ];

  expect(getTripKeysByLabel('STN_B11', trips)).toEqual([
    ['Toward Shady Grove', []],
    ['Toward Silver Spring', ['RED-0']],
  ]);
});

test('trains with the same time keep their order when the feed reorders them', () => {
  const trips = ['ORANGE', 'BLUE'].map((lineId) =>
    buildTripVia('PF_C01_C', { lineId, directionId: 0 }),
  );

  expect(getTripKeysByLabel('STN_A01_C01', [...trips].reverse())).toEqual(
    getTripKeysByLabel('STN_A01_C01', trips),
  );
});
