import { createFakeStorage } from '../../../dev/fakeStorage';
import { buildAlert } from '../../../dev/feedFixtures';
import { createCannedSource } from '../../../dev/feedSources';
import { DAY_MS, MINUTE_MS } from '../../config/limits';
import { createRelayServices, getPostedAlertIds } from '../support/createRelayServices';

const STORAGE_KEY = 'railcue:pushRelay';
const TOKEN = 'token-1';
const NOW_MS = Date.UTC(2026, 9, 28, 21, 1);

async function createRegisteredServices() {
  const services = createRelayServices();
  await services.pushRelay.register(TOKEN, ['RED']);
  await services.pushRelay.checkFeed();
  return services;
}

function publishAlerts(services, alerts) {
  services.transitFeed.setSource(createCannedSource({ alerts }));
}

function readStoredKeys({ storage }) {
  return Object.keys(JSON.parse(storage.items[STORAGE_KEY]).subscription.expiryTimesMs);
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

test.each([
  ['a line is subscribed', (relay) => relay.updateLines(TOKEN, ['BLUE']), true],
  ['no line is subscribed', (relay) => relay.updateLines(TOKEN, []), false],
  ['the token is unregistered', (relay) => relay.unregister(TOKEN), false],
])('sets the background task when %s', async (description, callRelay, isScheduled) => {
  const services = await createRegisteredServices();

  await callRelay(services.pushRelay);

  expect(services.alertTask.isScheduled).toBe(isScheduled);
});

test('deletes the stored token on unregister', async () => {
  const services = await createRegisteredServices();

  await services.pushRelay.unregister(TOKEN);

  expect(services.storage.items).toEqual({});
});

test('notifies from a background run in a new process', async () => {
  const { storage } = await createRegisteredServices();
  const services = createRelayServices({ storage });
  publishAlerts(services, [buildAlert({ id: 'new' })]);

  await services.pushRelay.checkFeed();

  expect(getPostedAlertIds(services)).toEqual(['new']);
});

test('makes no request in a background run without a registration', async () => {
  const services = createRelayServices();

  await services.pushRelay.checkFeed();

  expect(services.transitFeed.requests).toEqual([]);
});

test('notifies once when a background run overlaps a foreground poll', async () => {
  const services = await createRegisteredServices();
  publishAlerts(services, [buildAlert({ id: 'new' })]);
  const periods = [{ startMs: null, endMs: null }];
  const resolvedAlert = { ...buildAlert({ id: 'new' }), ids: ['new'], stationIds: [], periods };
  const { setItem } = services.storage;
  jest.spyOn(services.storage, 'setItem').mockImplementation(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await setItem(key, value);
  });

  services.pushRelay.checkFeed();
  services.pushRelay.handleAlerts([resolvedAlert], NOW_MS);
  await jest.runAllTimersAsync();

  expect(getPostedAlertIds(services)).toEqual(['new']);
});

test('rejects a background run when the feed is down', async () => {
  const services = await createRegisteredServices();
  services.transitFeed.setMode('down');

  await expect(services.pushRelay.checkFeed()).rejects.toThrow('alerts feed');
});

test('holds a notification back until its id can be stored', async () => {
  const services = await createRegisteredServices();
  publishAlerts(services, [buildAlert({ id: 'new' })]);
  services.storage.setWriteMode('fail');
  await expect(services.pushRelay.checkFeed()).rejects.toThrow('cannot write');
  expect(getPostedAlertIds(services)).toEqual([]);

  services.storage.setWriteMode('ok');
  await services.pushRelay.checkFeed();

  expect(getPostedAlertIds(services)).toEqual(['new']);
});

test('logs a failed read in a poll and leaves the registration as it is', async () => {
  const services = await createRegisteredServices();
  const storedItems = { ...services.storage.items };
  services.storage.setReadMode('fail');

  await services.pushRelay.handleAlerts([], NOW_MS);

  expect(services.storage.items).toEqual(storedItems);
  expect(services.logger.entries[0].message).toContain('cannot read railcue:pushRelay');
});

test('posts the remaining notifications after one fails', async () => {
  const services = await createRegisteredServices();
  jest.spyOn(services.notifications, 'postAlert').mockRejectedValueOnce(new Error('OS error'));
  publishAlerts(services, [buildAlert({ id: 'a' }), buildAlert({ id: 'b', description: 'B' })]);

  await services.pushRelay.checkFeed();

  expect(getPostedAlertIds(services)).toEqual(['b']);
});

test('does not write again for an unchanged feed', async () => {
  const services = await createRegisteredServices();
  publishAlerts(services, [buildAlert()]);
  await services.pushRelay.checkFeed();
  services.storage.writtenKeys.length = 0;

  services.clock.advance(MINUTE_MS);
  await services.pushRelay.checkFeed();

  expect(services.storage.writtenKeys).toEqual([]);
});

test.each([
  [29, ['id:old']],
  [31, []],
])('%i days after an alert left the feed, stores %j', async (dayCount, expectedKeys) => {
  const services = await createRegisteredServices();
  publishAlerts(services, [buildAlert({ id: 'old' })]);
  await services.pushRelay.checkFeed();

  publishAlerts(services, []);
  services.clock.advance(dayCount * DAY_MS);
  await services.pushRelay.checkFeed();

  expect(readStoredKeys(services)).toEqual(expectedKeys);
});

test('reads storage format 1', async () => {
  const storage = createFakeStorage({
    [STORAGE_KEY]:
      '{"version":1,"token":"t","subscription":{"lineIds":["RED"],"baselineTimesMs":{},"expiryTimesMs":{"id:sent":1795813800000}}}',
  });
  const services = createRelayServices({ storage });
  publishAlerts(services, [buildAlert({ id: 'sent' }), buildAlert({ id: 'b', description: 'B' })]);

  await services.pushRelay.checkFeed();

  expect(getPostedAlertIds(services)).toEqual(['b']);
});

test.each(['{"version":1,"tok', 'null', '{"version":1,"token":"t","subscription":{}}'])(
  'replaces the invalid stored value %s on register',
  async (json) => {
    const services = createRelayServices({ storage: createFakeStorage({ [STORAGE_KEY]: json }) });

    await services.pushRelay.register(TOKEN, ['RED']);

    expect(JSON.parse(services.storage.items[STORAGE_KEY])).toMatchObject({ token: TOKEN });
  },
);
