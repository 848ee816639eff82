import { getDataTimeMs, classifyFeed } from '../../domain/freshness';

const NOW_MS = Date.parse('2026-10-28T21:00:00Z');

test.each([
  [0, 'online', 'live'],
  [300, 'online', 'live'],
  [301, 'online', 'unavailable'],
  [300, 'pending', 'live'],
  [301, 'pending', 'loading'],
  [0, 'offline', 'offline'],
  [300, 'offline', 'offline'],
  [301, 'offline', 'unavailable'],
  [-30, 'online', 'live'],
  [-301, 'offline', 'unavailable'],
])('data %i s old with the connection %s is %s', (ageSeconds, connection, expectedStatus) => {
  const feed = { dataTimeMs: NOW_MS - ageSeconds * 1000, connection };

  expect(classifyFeed(feed, NOW_MS)).toBe(expectedStatus);
});

test.each([
  ['pending', 'loading'],
  ['offline', 'unavailable'],
])('no cache with the connection %s is %s', (connection, expectedStatus) => {
  expect(classifyFeed({ dataTimeMs: null, connection }, NOW_MS)).toBe(expectedStatus);
});

test.each([
  [5000, 2000, 2000],
  [2000, 5000, 2000],
  [5000, null, 5000],
])('data fetched at %i with timestamp %s dates from %i', (fetchedAtMs, timestampMs, expectedMs) => {
  expect(getDataTimeMs({ fetchedAtMs, timestampMs })).toBe(expectedMs);
});
