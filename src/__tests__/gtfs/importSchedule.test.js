import { assertScheduleCoversNetwork, importSchedule } from '../../gtfs/importSchedule';
import { buildScheduleArchive } from '../support/buildScheduleArchive';
import { addRedTrips, combineFiles, importFiles, replaceText } from '../support/scheduleEdits';

describe('geometry', () => {
  const listPairs = ({ geometry }) =>
    geometry.segments.map((segment) => `${segment.fromStationId} ${segment.toStationId}`);

  test('follows the shape between two stations', async () => {
    expect((await importFiles()).geometry.segments[0]).toEqual({
      fromStationId: 'STN_W',
      toStationId: 'STN_C',
      lineIds: ['RED'],
      coordinates: [
        [-77.02, 38.9],
        [-77.015, 38.902],
        [-77.01, 38.9],
      ],
    });
  });

  test('omits a step to the platform and back', async () => {
    const spike = 'SHAPE_RED,38.9021,-77.015,3\nSHAPE_RED,38.902,-77.015,4\n';
    const files = { 'shapes.txt': (text) => text.replace(/,([34])$/gm, ',1$1') + spike };

    expect((await importFiles(files)).geometry).toEqual((await importFiles()).geometry);
  });

  test('is a straight line without shapes.txt', async () => {
    const { geometry } = await importFiles({ 'shapes.txt': null });

    expect(geometry.segments[0].coordinates).toEqual([
      [-77.02, 38.9],
      [-77.01, 38.9],
    ]);
  });

  test('has no segment for trains that pass a closed station', async () => {
    const schedule = await importFiles(addRedTrips(3, ['PF_W', 'PF_E']));

    expect(listPairs(schedule)).toEqual([
      'STN_W STN_C',
      'STN_C STN_E',
      'STN_N STN_C',
      'STN_C STN_S',
    ]);
  });

  test('lists both lines on shared track', async () => {
    const { geometry } = await importFiles({ 'stop_times.txt': replaceText(/PF_N/g, 'PF_W') });

    expect(geometry.segments[0].lineIds).toEqual(['RED', 'BLUE']);
  });
});

describe('timetable', () => {
  test('stores trips with the same running times as one pattern', async () => {
    const { timetable } = await importFiles(addRedTrips(50, ['PF_W', 'PF_C_UPPER', 'PF_E']));

    expect(timetable.patterns).toHaveLength(5);
  });

  test('interpolates a stop that has no time', async () => {
    const { timetable } = await importFiles({
      'stop_times.txt': replaceText('06:02:00,06:02:00', ','),
    });

    expect(timetable.patterns[0].offsetSeconds).toEqual([0, 180, 360]);
  });

  test('expands frequencies.txt', async () => {
    const { timetable } = await importFiles({
      'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nRED_EAST,1:00:00,1:30:00,600',
    });

    expect(timetable.services[0].runs[0].startSeconds).toEqual([3600, 4200, 4800]);
  });

  test('drops one faulty trip among hundreds', async () => {
    const soundTrips = addRedTrips(200, ['PF_W', 'PF_C_UPPER', 'PF_E']);
    const files = combineFiles(soundTrips, addRedTrips(1, ['PF_W', 'PF_GONE'], 'FAULTY'));

    expect(await importFiles(files)).toEqual(await importFiles(soundTrips));
  });
});

test.each([
  ['feed_start_date', { 'feed_info.txt': replaceText('20261022', '20261020') }, '2026-10-20'],
  ['the first service date without feed_info.txt', { 'feed_info.txt': null }, '2026-10-22'],
])('the feed date is %s', async (_, files, feedDate) => {
  expect((await importFiles(files)).network.feedDate).toBe(feedDate);
});

test('the schedule survives JSON unchanged', async () => {
  const schedule = await importFiles();

  expect(JSON.parse(JSON.stringify(schedule))).toStrictEqual(schedule);
});

test('the import yields at least once per 500 stop times', async () => {
  const files = addRedTrips(10000, ['PF_W', 'PF_C_UPPER', 'PF_E']);
  const yieldControl = jest.fn(async () => {});

  await importSchedule(buildScheduleArchive({ files }), { yieldControl });

  expect(yieldControl.mock.calls.length).toBeGreaterThan(60);
});

describe('assertScheduleCoversNetwork', () => {
  const buildNetwork = (stationCount) => ({
    stations: Array(stationCount).fill({ platformStopIds: ['PF'] }),
  });
  const timetable = { patterns: [{ stopIds: ['PF'] }] };

  test('accepts half of the current stations', () => {
    const schedule = { network: buildNetwork(49), timetable };

    expect(() => assertScheduleCoversNetwork(schedule, buildNetwork(98))).not.toThrow();
  });

  test('refuses under half of the current stations', () => {
    const schedule = { network: buildNetwork(48), timetable };

    expect(() => assertScheduleCoversNetwork(schedule, buildNetwork(98))).toThrow(
      'Schedule has 48 stations, under half of the current 98',
    );
  });
});
