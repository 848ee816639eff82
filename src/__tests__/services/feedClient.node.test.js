import { once } from 'node:events';
import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createFakeClock } from '../../../dev/fakeClock';
import { createFakeLogger } from '../../../dev/fakeLogger';
import { encodeTrips } from '../../../dev/feedFixtures';
import { AGENCY_BASE_URL } from '../../config/agency';
import { createFeedClient } from '../../services/feedClient';
import { createAppStore } from '../../store/createAppStore';
import { refreshFeeds } from '../../store/feedRefresh';
import { selectTripFeed } from '../../store/feeds';
import { startFeedServer } from '../support/startFeedServer';

const API_KEY = 'test-key-0123';
const NOW_MS = Date.parse('2026-10-23T21:00:00Z');
const MEGABYTE = 1024 * 1024;

let server;
let clock;

// Only the client's own timeouts are fake; the sockets are real.
beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  clock = createFakeClock();
});

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

/** Returns a client in key mode whose requests all go to the loopback server. */
async function createClient(handleRequest, apiKey = API_KEY) {
  server = await startFeedServer(handleRequest);
  const fetchLoopback = jest.fn((url, options) =>
    fetch(server.url + url.slice(AGENCY_BASE_URL.length), options),
  );
  const client = createFeedClient({
    fetch: fetchLoopback,
    apiKey,
    clock,
    logger: createFakeLogger(),
  });
  return { ...client, waitForHeaders: () => fetchLoopback.mock.results.at(-1).value };
}

function respondWith(status, headers = {}, body = '') {
  return (request, response) => response.writeHead(status, headers).end(body);
}

function waitForEventLoop() {
  return new Promise((resolve) => setImmediate(resolve));
}

describe('a realtime request', () => {
  test("returns the body and the server's time from Date and Age", async () => {
    const headers = { Date: 'Fri, 23 Oct 2026 20:56:00 GMT', Age: '12' };
    const client = await createClient(respondWith(200, headers, Buffer.from([1, 2, 3])));

    expect(await client.requestFeed('trips')).toEqual({
      bytes: Uint8Array.of(1, 2, 3),
      serverTimeMs: Date.parse('2026-10-23T20:56:12Z'),
    });
  });

  test('sends the key and forbids a cached answer', async () => {
    const client = await createClient(respondWith(200));

    await client.requestFeed('alerts');

    expect(server.requests[0].url).toBe('/gtfs/rail-gtfsrt-alerts.pb');
    expect(server.requests[0].headers).toMatchObject({
      api_key: API_KEY,
      'cache-control': 'no-cache',
    });
  });

  test('has no server time when the app was suspended meanwhile', async () => {
    const client = await createClient((request, response) => {
      clock.advance(120000);
      response.end('body');
    });

    expect((await client.requestFeed('trips')).serverTimeMs).toBeNull();
  });

  test.each([304, 401, 403, 429, 500])('fails on status %i and names it', async (status) => {
    const client = await createClient(respondWith(status));

    await expect(client.requestFeed('trips')).rejects.toThrow(
      `Request for the trips feed failed: HTTP ${status}`,
    );
  });

  test('times out 8 s after the start when the body stalls, and closes the socket', async () => {
    const client = await createClient((request, response) => response.write('partial'));
    const outcome = client.requestFeed('trips').catch((error) => error);
    jest.advanceTimersByTime(5000);
    await client.waitForHeaders();
    const closed = once(server.requests[0].socket, 'close');

    jest.advanceTimersByTime(3000);

    expect((await outcome).name).toBe('TimeoutError');
    await closed;
  });

  test.each([
    ['before the headers', (request) => request.socket.resetAndDestroy()],
    ['in the body', (request, response) => response.write('x', () => request.socket.destroy())],
  ])('fails when the connection is reset %s', async (name, handleRequest) => {
    const client = await createClient(handleRequest);

    await expect(client.requestFeed('trips')).rejects.toThrow('Request for the trips feed failed');
  });

  test('accepts a body of exactly 5 MB', async () => {
    const client = await createClient(respondWith(200, {}, Buffer.alloc(5 * MEGABYTE)));

    expect((await client.requestFeed('trips')).bytes).toHaveLength(5242880);
  });

  test.each([
    ['declared', { 'Content-Length': 5 * MEGABYTE + 1 }, 'x'],
    ['undeclared', {}, Buffer.alloc(5 * MEGABYTE + 1)],
    ['compressed', { 'Content-Encoding': 'gzip' }, gzipSync(Buffer.alloc(6 * MEGABYTE))],
  ])('refuses a %s body over 5 MB without waiting for its end', async (name, headers, body) => {
    const client = await createClient((request, response) => {
      response.writeHead(200, headers).write(body);
    });

    await expect(client.requestFeed('trips')).rejects.toThrow('limit of 5242880 bytes');
  });

  test.each([
    ['120', 119, 1],
    ['120', 120, 2],
    ['Fri, 23 Oct 2026 20:02:00 GMT', 119, 1],
    ['Fri, 23 Oct 2026 20:02:00 GMT', 120, 2],
    ['soon', 0, 2],
    ['99999999', 86400, 2],
    ['120', -3600, 2],
  ])('with Retry-After %s, %i s later, makes %i requests', async (value, seconds, expected) => {
    const headers = { 'Retry-After': value, Date: 'Fri, 23 Oct 2026 20:00:00 GMT' };
    const client = await createClient(respondWith(429, headers));
    await expect(client.requestFeed('trips')).rejects.toThrow('HTTP 429');

    clock.advance(seconds * 1000);
    await expect(client.requestFeed('trips')).rejects.toThrow('HTTP 429');

    expect(server.requests).toHaveLength(expected);
  });

  test('keeps the key out of an error that quotes it', async () => {
    const client = await createClient(respondWith(200), `${API_KEY}\nsecond-line`);

    const error = await client.requestFeed('trips').catch((reason) => reason);

    expect(error.message).toContain('[key]');
    expect(inspect(error)).not.toContain(API_KEY);
  });
});

describe('a schedule request', () => {
  const VALIDATORS = { etag: '"v1"', lastModified: 'Thu, 22 Oct 2026 08:00:00 GMT' };

  test('returns the validators of the archive', async () => {
    const headers = { ETag: VALIDATORS.etag, 'Last-Modified': VALIDATORS.lastModified };
    const client = await createClient(respondWith(200, headers, 'zip'));

    expect((await client.requestSchedule(null)).validators).toEqual(VALIDATORS);
  });

  test('sends the validators and returns null on 304', async () => {
    const client = await createClient(respondWith(304));

    expect(await client.requestSchedule(VALIDATORS)).toBeNull();
    expect(server.requests[0].headers).toMatchObject({
      'if-none-match': VALIDATORS.etag,
      'if-modified-since': VALIDATORS.lastModified,
    });
  });

  test('times out when the body stalls for 30 s', async () => {
    const client = await createClient((request, response) => response.flushHeaders());
    const outcome = client.requestSchedule(null).catch((error) => error);
    await client.waitForHeaders();
    await waitForEventLoop();

    jest.advanceTimersByTime(30000);

    expect((await outcome).message).toContain('body timed out after 30000 ms');
  });

  test('refuses an archive over 50 MB from its headers', async () => {
    const client = await createClient((request, response) => {
      response.writeHead(200, { 'Content-Length': 50 * MEGABYTE + 1 }).flushHeaders();
    });

    await expect(client.requestSchedule(null)).rejects.toThrow('limit of 52428800 bytes');
  });
});

describe('through the store', () => {
  const encodeFeedAt = (timestampMs) => encodeTrips({ trips: [], timestampMs });

  /** `respondToTrips(response, index)` answers the trips requests in order of arrival. */
  async function createStore(respondToTrips) {
    let tripRequestCount = 0;
    const feedClient = await createClient((request, response) => {
      if (request.url.includes('tripupdates')) respondToTrips(response, tripRequestCount++);
      else response.end(encodeFeedAt(NOW_MS));
    });
    const services = { ...createFakeServices({ clock }), feedClient };
    return { ...createAppStore(services), logger: services.logger };
  }

  test.each([
    ["a captive portal's page", 200],
    ['a refusal that echoes the key', 401],
  ])('%s keeps the cache and logs no key', async (name, status) => {
    const { store, logger } = await createStore((response, index) => {
      if (index === 0) response.end(encodeFeedAt(NOW_MS - 5000));
      else response.writeHead(status).end(`<html><body>Sign in ${API_KEY}</body></html>`);
    });

    await store.dispatch(refreshFeeds());
    await store.dispatch(refreshFeeds());

    expect(selectTripFeed(store.getState())).toMatchObject({
      dataTimeMs: NOW_MS - 5000,
      connection: 'offline',
    });
    expect(logger.entries).toHaveLength(1);
    expect(inspect(logger.entries)).not.toContain(API_KEY);
  });

  test('a late response does not replace that of a later request', async () => {
    let heldResponse;
    const { store } = await createStore((response, index) => {
      if (index === 0) heldResponse = response;
      else response.end(encodeFeedAt(NOW_MS - 1000));
    });
    const firstRefresh = store.dispatch(refreshFeeds());
    while (!heldResponse) await waitForEventLoop();
    await store.dispatch(refreshFeeds());

    heldResponse.end(encodeFeedAt(NOW_MS - 5000));
    await firstRefresh;

    expect(selectTripFeed(store.getState()).dataTimeMs).toBe(NOW_MS - 1000);
  });
});
