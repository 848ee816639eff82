import { getScheduledTrips } from '../../../dev/scheduledTrips';
import { indexNetwork } from '../../domain/networkIndex';
import { getStationTimetable } from '../../domain/timetable';
import { appendRows, importFiles } from '../support/scheduleEdits';

// At Central Sq, Red leaves eastward every 10 minutes from 06:02 and every 20 from 20:02 to 21:42.
// The other departures are Red westward at 07:04, and Blue at 08:03 and 24:23.
const FILES = {
  'calendar_dates.txt': 'service_id,date,exception_type\nDAILY,20261126,2',
  'calendar.txt': `
    service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
    DAILY,0,1,1,1,1,1,1,20261022,20270320`,
  'frequencies.txt': `
    trip_id,start_time,end_time,headway_secs
    RED_EAST,06:00:00,20:00:00,600
    RED_EAST,20:00:00,22:00:00,1200`,
};

async function getTimetableAt(isoTime, { stationId = 'STN_C', files } = {}) {
  const { network, timetable } = await importFiles({ ...FILES, ...files });
  const networkIndex = indexNetwork(network);
  const station = networkIndex.stationsById.get(stationId);
  return getStationTimetable({ timetable, networkIndex, station, nowMs: Date.parse(isoTime) });
}

describe('getStationTimetable', () => {
  test("gives a line's first train, last train and headway", async () => {
    expect((await getTimetableAt('2026-10-23T17:00-04:00')).rows[0]).toEqual({
      key: 'RED:0:RED',
      lineId: 'RED',
      directionGroupId: 'RED:0',
      destination: 'East Av',
      firstMs: Date.parse('2026-10-23T06:02-04:00'),
      lastMs: Date.parse('2026-10-23T21:42-04:00'),
      headwayMinutes: 10,
    });
  });

  test.each([
    ['STN_C', ['East Av', 'West End', 'South Park', 'North Park']],
    ['STN_E', ['West End']],
  ])('has a row for each line and direction that boards at %s', async (stationId, destinations) => {
    const { rows } = await getTimetableAt('2026-10-23T05:00-04:00', { stationId });

    expect(rows.map((row) => row.destination)).toEqual(destinations);
  });

  test('names both terminals of a line that alternates', async () => {
    const files = {
      'trips.txt': appendRows(['BLUE,DAILY,BRANCH,0,']),
      'stop_times.txt': appendRows([
        'BRANCH,09:00:00,09:00:00,PF_C_LOWER,1,0',
        'BRANCH,09:05:00,09:05:00,PF_E,2,0',
      ]),
    };

    const { rows } = await getTimetableAt('2026-10-23T17:00-04:00', { files });

    expect(rows[2].destination).toBe('South Park / East Av');
  });

  test.each([
    ['06:01', null],
    ['06:02', 10],
    ['20:30', 20],
    ['21:42', 20],
    ['21:43', null],
  ])('at %s the headway is %s', async (time, headwayMinutes) => {
    const { rows } = await getTimetableAt(`2026-10-23T${time}-04:00`);

    expect(rows[0].headwayMinutes).toBe(headwayMinutes);
  });

  test.each([
    [
      "Friday's 24:20:00 trip at Saturday 00:10",
      '2026-10-24T00:10-04:00',
      false,
      '2026-10-24T00:23-04:00',
    ],
    ['the last train has left', '2026-10-24T00:24-04:00', true, '2026-10-24T06:02-04:00'],
    ['daylight saving ends', '2026-11-01T00:30-04:00', true, '2026-11-01T06:02-05:00'],
    ['daylight saving begins', '2027-03-14T00:30-05:00', true, '2027-03-14T06:02-04:00'],
    ['a weekday without service', '2026-10-26T12:00-04:00', true, '2026-10-27T06:02-04:00'],
    ['a removed date', '2026-11-26T12:00-05:00', true, '2026-11-27T06:02-05:00'],
    ["the calendar's last night", '2027-03-21T00:10-04:00', false, '2027-03-21T00:23-04:00'],
  ])('finds the next departure: %s', async (_, isoTime, isClosed, nextDeparture) => {
    expect(await getTimetableAt(isoTime)).toMatchObject({
      status: 'ready',
      isClosed,
      nextDepartureMs: Date.parse(nextDeparture),
    });
  });

  test("keeps Friday's rows until Friday's last train has left", async () => {
    expect((await getTimetableAt('2026-10-24T00:10-04:00')).serviceDate).toBe('2026-10-23');
  });

  test('has no next departure during a closure of over a week', async () => {
    const files = { 'calendar.txt': null, 'calendar_dates.txt': appendRows(['DAILY,20261201,1']) };

    expect(await getTimetableAt('2026-11-01T12:00-05:00', { files })).toMatchObject({
      rows: [],
      isClosed: true,
      nextDepartureMs: null,
    });
  });

  test.each([
    ['after', '2027-03-21T00:24-04:00'],
    ['long after', '2031-01-01T12:00-05:00'],
    ['before', '2026-10-21T12:00-04:00'],
  ])('is expired %s the calendar', async (_, isoTime) => {
    expect(await getTimetableAt(isoTime)).toEqual({ status: 'expired' });
  });
});

describe('getScheduledTrips', () => {
  async function getTripsBetween(fromTime, toTime) {
    const { timetable } = await importFiles(FILES);
    return getScheduledTrips({ timetable, fromMs: Date.parse(fromTime), toMs: Date.parse(toTime) });
  }

  test("includes the previous service day's trip after midnight", async () => {
    expect(await getTripsBetween('2026-10-24T00:10-04:00', '2026-10-24T00:20-04:00')).toEqual([
      {
        id: '2026-10-23_3_87600',
        lineId: 'BLUE',
        directionId: 1,
        stops: [
          { stopId: 'PF_S', timeMs: Date.parse('2026-10-24T00:20-04:00') },
          { stopId: 'PF_C_LOWER', timeMs: Date.parse('2026-10-24T00:23-04:00') },
          { stopId: 'PF_N', timeMs: Date.parse('2026-10-24T00:26-04:00') },
        ],
      },
    ]);
  });

  test.each([
    ['00:26', 1],
    ['00:27', 0],
  ])('from %s, %i trip is still under way', async (time, tripCount) => {
    const trips = await getTripsBetween(`2026-10-24T${time}-04:00`, '2026-10-24T01:00-04:00');

    expect(trips).toHaveLength(tripCount);
  });
});
