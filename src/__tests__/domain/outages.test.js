import { buildOutage, encodeOutages } from '../../../dev/feedFixtures';
import { MINUTE_MS } from '../../config/limits';
import { getStationOutages } from '../../domain/outages';
import { decodeOutages } from '../../gtfs/decodeOutages';
import { getStation, NOW_MS } from '../support/realtimeFeeds';

function getMetroCenterOutages({ incidents, ageMinutes = 0, connection = 'online' }) {
  const outageFeed = {
    outages: incidents ? decodeOutages(encodeOutages(incidents)) : null,
    fetchedAtMs: incidents ? NOW_MS - ageMinutes * MINUTE_MS : null,
    connection,
  };
  return getStationOutages({ outageFeed, station: getStation('STN_A01_C01'), nowMs: NOW_MS });
}

test('describes an elevator outage', () => {
  const incident = buildOutage({ location: 'G and 13th St, north side', reason: 'Modernization' });

  expect(getMetroCenterOutages({ incidents: [incident] })).toEqual({
    status: 'known',
    elevators: [
      {
        id: 'A01X01:0',
        location: 'G and 13th St, north side',
        description: 'Elevator between street and mezzanine',
        reason: 'Modernization',
        returnMs: null,
      },
    ],
    escalators: [],
  });
});

test('lists the escalators of both levels, and of no other station', () => {
  const incidents = ['A01', 'C01', 'A02'].map((stationCode) =>
    buildOutage({ stationCode, unitType: 'ESCALATOR' }),
  );

  expect(getMetroCenterOutages({ incidents })).toMatchObject({
    elevators: [],
    escalators: [{ id: 'A01X01:0' }, { id: 'C01X01:1' }],
  });
});

test.each([
  ['2026-10-30T23:59:59', Date.parse('2026-10-31T03:59:59Z')],
  ['2026-11-02T23:59:59', Date.parse('2026-11-03T04:59:59Z')],
  ['2026-10-01T23:59:59', null],
  ['soon', null],
  [null, null],
])('the return estimate %s gives %s', (returnTime, returnMs) => {
  const incidents = [buildOutage({ returnTime })];

  expect(getMetroCenterOutages({ incidents }).elevators).toMatchObject([{ returnMs }]);
});

test.each([
  [{ connection: 'pending' }, 'loading'],
  [{ connection: 'offline' }, 'unknown'],
  [{ incidents: [], ageMinutes: 30 }, 'known'],
  [{ incidents: [], ageMinutes: 31 }, 'unknown'],
  [{ incidents: [], ageMinutes: 31, connection: 'pending' }, 'loading'],
  [{ incidents: [], connection: 'offline' }, 'unknown'],
])('the feed %j is %s', (feedOptions, expectedStatus) => {
  expect(getMetroCenterOutages(feedOptions).status).toBe(expectedStatus);
});

test('keeps a cached elevator outage after a failed request', () => {
  const outages = getMetroCenterOutages({ incidents: [buildOutage()], connection: 'offline' });

  expect(outages.elevators).toHaveLength(1);
});

test('refuses a list in which an incident has no station', () => {
  const bytes = encodeOutages([{ UnitType: 'ELEVATOR' }]);

  expect(() => decodeOutages(bytes)).toThrow('StationCode');
});
