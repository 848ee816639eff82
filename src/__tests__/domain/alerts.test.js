import { buildAlert } from '../../../dev/feedFixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../config/limits';
import { getAlertList, getAlertTitle, getStationAlerts } from '../../domain/alerts';
import { buildAlertFeed, getStation, networkIndex, NOW_MS } from '../support/realtimeFeeds';

const ALL_LINE_IDS = ['RED', 'BLUE', 'GREEN', 'ORANGE', 'SILVER', 'YELLOW'];

function listAlerts(alerts, feedOptions) {
  return getAlertList({ alertFeed: buildAlertFeed({ alerts, ...feedOptions }), nowMs: NOW_MS });
}

function getActiveAlert(overrides) {
  return listAlerts([buildAlert(overrides)]).active[0];
}

function buildTimedAlert(id, startMs) {
  return buildAlert({ id, description: id, periods: [{ startMs }] });
}

function getIds(alerts) {
  return alerts.map((alert) => alert.id);
}

describe('periods', () => {
  test.each([
    ['no period', []],
    ['an end of 0', [{ startMs: NOW_MS - HOUR_MS, endMs: 0 }]],
    ['no end', [{ startMs: NOW_MS - HOUR_MS }]],
  ])('an alert with %s is active and open-ended', (description, periods) => {
    expect(getActiveAlert({ periods })).toMatchObject({ id: 'alert-1', endMs: null });
  });

  test.each([
    [0, 60, 1, 0],
    [1, 60, 0, 1],
    [-60, 1, 1, 0],
    [-60, 0, 0, 0],
  ])('from %i s to %i s gives %i active, %i upcoming', (start, end, activeCount, upcomingCount) => {
    const periods = [{ startMs: NOW_MS + start * 1000, endMs: NOW_MS + end * 1000 }];

    const { active, upcoming } = listAlerts([buildAlert({ periods })]);

    expect([active.length, upcoming.length]).toEqual([activeCount, upcomingCount]);
  });

  test("between two Saturdays, an alert is upcoming with next Saturday's times", () => {
    const periods = [10, -4, 3].map((days) => ({
      startMs: NOW_MS + days * DAY_MS,
      endMs: NOW_MS + days * DAY_MS + HOUR_MS,
    }));

    expect(listAlerts([buildAlert({ periods })])).toMatchObject({
      active: [],
      upcoming: [
        { startMs: Date.parse('2026-10-31T21:00:00Z'), endMs: Date.parse('2026-10-31T22:00:00Z') },
      ],
    });
  });

  test('lists active alerts newest first, and those without a start last', () => {
    const { active } = listAlerts([
      buildAlert({ id: 'undated' }),
      buildTimedAlert('old', NOW_MS - HOUR_MS),
      buildTimedAlert('new', NOW_MS - MINUTE_MS),
    ]);

    expect(getIds(active)).toEqual(['new', 'old', 'undated']);
  });

  test('lists upcoming alerts soonest first', () => {
    const { upcoming } = listAlerts([
      buildTimedAlert('later', NOW_MS + DAY_MS),
      buildTimedAlert('sooner', NOW_MS + HOUR_MS),
    ]);

    expect(getIds(upcoming)).toEqual(['sooner', 'later']);
  });
});

describe('selectors', () => {
  test.each([
    [{ agency_id: 'MET' }, ALL_LINE_IDS, []],
    [{ route_type: 1 }, ALL_LINE_IDS, []],
    [{ agency_id: 'MET', route_type: 3 }, [], []],
    [{ agency_id: 'MET', route_id: 'BLUE' }, ['BLUE'], []],
    [{ trip: { trip_id: '1', route_id: 'GREEN' } }, ['GREEN'], []],
    [{ agency_id: 'MET', trip: { trip_id: '1' } }, [], []],
    [{ route_id: 'PURPLE' }, [], []],
    [{ stop_id: 'STN_A02' }, [], ['STN_A02']],
    [{ agency_id: 'MET', stop_id: 'PF_C01_C' }, [], ['STN_A01_C01']],
    [{ stop_id: 'ENT_A11_E' }, [], ['STN_A11']],
    [{ stop_id: 'PF_Z99_C' }, [], []],
  ])('%j gives lines %j and stations %j', (selector, lineIds, stationIds) => {
    expect(getActiveAlert({ selectors: [selector] })).toMatchObject({ lineIds, stationIds });
  });

  test.each([
    ['one of its lines', { lineIds: ['BLUE'] }, 1],
    ['the station', { stopIds: ['STN_A01_C01'] }, 1],
    ['another line', { lineIds: ['GREEN'] }, 0],
    ['another station', { stopIds: ['STN_A02'] }, 0],
  ])('Metro Center and an alert for %s', (description, overrides, expectedCount) => {
    const alerts = getStationAlerts([getActiveAlert(overrides)], getStation('STN_A01_C01'));

    expect(alerts).toHaveLength(expectedCount);
  });
});

describe('duplicates', () => {
  test('merges the same text and lines under two ids', () => {
    const { active } = listAlerts([
      buildAlert({ id: 'a', lineIds: ['ORANGE', 'SILVER'], stopIds: ['STN_K01'] }),
      buildAlert({ id: 'b', lineIds: ['SILVER', 'ORANGE'], stopIds: ['STN_K02'] }),
    ]);

    expect(active).toMatchObject([
      { id: 'a', ids: ['a', 'b'], stationIds: ['STN_K01', 'STN_K02'] },
    ]);
  });

  test('names only the stations of the copies that are in effect', () => {
    const { active } = listAlerts([
      buildAlert({ id: 'a', stopIds: ['STN_A09'] }),
      buildAlert({ id: 'b', stopIds: ['STN_A10'], periods: [{ startMs: NOW_MS + MINUTE_MS }] }),
    ]);

    expect(active).toMatchObject([{ stationIds: ['STN_A09'] }]);
  });

  test('keeps a merged alert active when only one of its copies has ended', () => {
    const ended = buildAlert({ id: 'a', periods: [{ endMs: NOW_MS - MINUTE_MS }] });

    expect(listAlerts([ended, buildAlert({ id: 'b' })]).active).toHaveLength(1);
  });

  test('keeps the same text on different lines apart', () => {
    const alerts = [buildAlert({ id: 'a' }), buildAlert({ id: 'b', lineIds: ['BLUE'] })];

    expect(getIds(listAlerts(alerts).active)).toEqual(['a', 'b']);
  });

  test('uses the later text of a repeated id', () => {
    const alerts = [buildAlert({ description: 'Before' }), buildAlert({ description: 'After' })];

    expect(listAlerts(alerts).active).toMatchObject([{ id: 'alert-1', description: 'After' }]);
  });
});

describe('status', () => {
  test.each([
    ['online', 0, 'ready', 1],
    ['online', 90, 'unchecked', 1],
    ['offline', 0, 'unchecked', 1],
    ['offline', 60, 'unchecked', 1],
    ['offline', 61, 'unchecked', 0],
    ['pending', 6, 'loading', 1],
    ['pending', 61, 'loading', 0],
  ])('%s with data %i minutes old is %s with %i alerts', (connection, minutes, status, count) => {
    const dataTimeMs = NOW_MS - minutes * MINUTE_MS;

    const list = listAlerts([buildAlert()], { connection, dataTimeMs });

    expect([list.status, list.active.length]).toEqual([status, count]);
  });

  test('is unchecked when the first request has failed', () => {
    const alertFeed = { alerts: null, dataTimeMs: null, connection: 'offline' };

    expect(getAlertList({ alertFeed, nowMs: NOW_MS })).toEqual({
      status: 'unchecked',
      active: [],
      upcoming: [],
    });
  });
});

test.each([
  [{ lineIds: ['RED'] }, 'Delays on Red'],
  [{ lineIds: ['SILVER', 'ORANGE'] }, 'Delays on Orange and Silver'],
  [{ lineIds: ['BLUE', 'ORANGE', 'SILVER'] }, 'Delays on Blue, Orange and Silver'],
  [{ lineIds: ALL_LINE_IDS }, 'Delays on all lines'],
  [{ stopIds: ['STN_A02'] }, 'Delays at Farragut North'],
  [{ lineIds: [] }, 'Delays'],
  [{ header: '', effect: 'NO_SERVICE' }, 'No service on Red'],
  [{ header: 'Reduced service' }, 'Reduced service on Red'],
  [{ header: 'Red Line Maintenance' }, 'Red Line Maintenance'],
  [{ header: 'Expect delays.' }, 'Expect delays.'],
  [{ header: 'Shuttle buses replace trains tonight' }, 'Shuttle buses replace trains tonight'],
])('the title of %j is "%s"', (overrides, expectedTitle) => {
  expect(getAlertTitle(getActiveAlert(overrides), networkIndex)).toBe(expectedTitle);
});
