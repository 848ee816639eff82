import { createFakeServices } from '../../../dev/createFakeServices';
import { buildAlert, encodeAlerts } from '../../../dev/feedFixtures';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../config/limits';
import { resolveAlerts } from '../../domain/alerts';
import { decodeAlerts } from '../../gtfs/decodeAlerts';
import { createRelayServices, getPostedAlertIds } from '../support/createRelayServices';

const TOKEN = 'token-1';
const RED_ALERT = buildAlert({ id: 'red', lineIds: ['RED'], description: 'Signal problem.' });
const BLUE_ALERT = buildAlert({ id: 'blue', lineIds: ['BLUE'], description: 'Disabled train.' });

function createServicesWithFakeRelay({ clock, pushRelay } = {}) {
  const registrations = pushRelay?.registrations;
  return createFakeServices({
    clock,
    notificationPermission: 'granted',
    pushRelay: { registrations },
  });
}

function createServicesWithDeviceRelay({ clock, storage } = {}) {
  return createRelayServices({ clock, storage });
}

describe.each([
  ['the fake relay', createServicesWithFakeRelay],
  ['the device relay', createServicesWithDeviceRelay],
])('%s', (name, createServices) => {
  let services;

  function pollAlerts(alerts) {
    const nowMs = services.clock.getTimeMs();
    const decoded = decodeAlerts(encodeAlerts({ alerts, timestampMs: nowMs }));
    const networkIndex = services.scheduleRepository.getNetworkIndex();
    return services.pushRelay.handleAlerts(resolveAlerts(decoded, networkIndex), nowMs);
  }

  function withPeriods(alert, ...offsets) {
    const nowMs = services.clock.getTimeMs();
    const periods = offsets.map(([startOffsetMs, endOffsetMs]) => ({
      startMs: nowMs + startOffsetMs,
      endMs: endOffsetMs && nowMs + endOffsetMs,
    }));
    return { ...alert, periods };
  }

  beforeEach(() => {
    services = createServices();
  });

  describe('with Red subscribed while there are no alerts', () => {
    beforeEach(async () => {
      await pollAlerts([]);
      await services.pushRelay.register(TOKEN, ['RED']);
    });

    test('notifies of a new alert, with its lines in the title', async () => {
      await pollAlerts([RED_ALERT]);

      expect(services.notifications.posted).toEqual([
        { alertId: 'red', title: 'Delays on Red', body: 'Signal problem.' },
      ]);
    });

    test.each([
      ['an alert on another line', [[BLUE_ALERT]], []],
      ['an alert that names only a station', [[buildAlert({ stopIds: ['STN_A02'] })]], []],
      ['a repeated id', [[RED_ALERT], [RED_ALERT]], ['red']],
      [
        'changed text under one id',
        [[RED_ALERT], [{ ...RED_ALERT, description: 'New.' }]],
        ['red'],
      ],
      ['an id that leaves the feed and returns', [[RED_ALERT], [], [RED_ALERT]], ['red']],
      ['the same text under two ids', [[RED_ALERT, { ...RED_ALERT, id: 'copy' }]], ['red']],
      ['the same text under a replacement id', [[RED_ALERT], [{ ...RED_ALERT, id: 'b' }]], ['red']],
      [
        'merged ids whose texts diverge',
        [
          [RED_ALERT, { ...RED_ALERT, id: 'copy' }],
          [RED_ALERT, { ...RED_ALERT, id: 'copy', description: 'New.' }],
        ],
        ['red'],
      ],
      [
        'an alert that spreads to Red',
        [[BLUE_ALERT], [{ ...BLUE_ALERT, lineIds: ['BLUE', 'RED'] }]],
        ['blue'],
      ],
      ['an id that is an Object property', [[{ ...RED_ALERT, id: '__proto__' }]], ['__proto__']],
    ])('handles %s', async (description, polls, expectedIds) => {
      for (const alerts of polls) await pollAlerts(alerts);

      expect(getPostedAlertIds(services)).toEqual(expectedIds);
    });

    test('treats the same text on the next day as a new incident', async () => {
      await pollAlerts([RED_ALERT]);
      services.clock.advance(DAY_MS);
      await pollAlerts([{ ...RED_ALERT, id: 'next-day' }]);

      expect(getPostedAlertIds(services)).toEqual(['red', 'next-day']);
    });

    test('ignores an alert that has ended', async () => {
      await pollAlerts([withPeriods(RED_ALERT, [-HOUR_MS, -MINUTE_MS])]);

      expect(getPostedAlertIds(services)).toEqual([]);
    });

    test('notifies of an upcoming alert only when it starts', async () => {
      const alert = withPeriods(RED_ALERT, [HOUR_MS]);
      await pollAlerts([alert]);
      expect(getPostedAlertIds(services)).toEqual([]);

      services.clock.advance(HOUR_MS);
      await pollAlerts([alert]);

      expect(getPostedAlertIds(services)).toEqual(['red']);
    });

    test('notifies once of a recurring alert whose periods are 40 days apart', async () => {
      const alert = withPeriods(RED_ALERT, [0, HOUR_MS], [40 * DAY_MS]);
      for (let pollIndex = 0; pollIndex < 3; pollIndex += 1) {
        await pollAlerts([alert]);
        services.clock.advance(20 * DAY_MS);
      }

      expect(getPostedAlertIds(services)).toEqual(['red']);
    });

    test('notifies once when two checks run at the same time', async () => {
      await Promise.all([pollAlerts([RED_ALERT]), pollAlerts([RED_ALERT])]);

      expect(getPostedAlertIds(services)).toEqual(['red']);
    });

    test('follows updated lines', async () => {
      await services.pushRelay.updateLines(TOKEN, ['BLUE']);
      await pollAlerts([RED_ALERT, BLUE_ALERT]);

      expect(getPostedAlertIds(services)).toEqual(['blue']);
    });

    test('does not notify of an alert that is active when its line is added', async () => {
      await pollAlerts([BLUE_ALERT]);
      await services.pushRelay.updateLines(TOKEN, ['RED', 'BLUE']);
      await pollAlerts([BLUE_ALERT]);

      expect(getPostedAlertIds(services)).toEqual([]);
    });

    test('sends nothing after unregister', async () => {
      await services.pushRelay.unregister(TOKEN);
      await pollAlerts([RED_ALERT]);

      expect(getPostedAlertIds(services)).toEqual([]);
    });

    test('keeps the registration when another token is unregistered', async () => {
      await services.pushRelay.unregister('other-token');
      await pollAlerts([RED_ALERT]);

      expect(getPostedAlertIds(services)).toEqual(['red']);
    });

    test('after a restart, sends what is new and repeats nothing', async () => {
      await pollAlerts([RED_ALERT]);
      services = createServices(services);
      await services.pushRelay.register(TOKEN, ['RED']);
      await pollAlerts([RED_ALERT, buildAlert({ id: 'second' })]);

      expect(getPostedAlertIds(services)).toEqual(['second']);
    });
  });

  test('does not notify of an alert that is active when push is turned on', async () => {
    await pollAlerts([RED_ALERT]);
    await services.pushRelay.register(TOKEN, ['RED']);
    await pollAlerts([RED_ALERT]);

    expect(getPostedAlertIds(services)).toEqual([]);
  });

  test('without a recent check, notifies only of alerts that started after register', async () => {
    await pollAlerts([]);
    services.clock.advance(HOUR_MS);
    await services.pushRelay.register(TOKEN, ['RED', 'BLUE']);
    services.clock.advance(20 * MINUTE_MS);

    await pollAlerts([
      buildAlert({ id: 'no-start' }),
      withPeriods(RED_ALERT, [-30 * MINUTE_MS]),
      withPeriods(BLUE_ALERT, [-10 * MINUTE_MS]),
    ]);

    expect(getPostedAlertIds(services)).toEqual(['blue']);
  });

  test('rejects updateLines for a token that is not registered', async () => {
    await expect(services.pushRelay.updateLines(TOKEN, ['RED'])).rejects.toThrow('not registered');
  });

  test('accepts unregister for a token that is not registered', async () => {
    await expect(services.pushRelay.unregister(TOKEN)).resolves.toBeUndefined();
  });
});
