import network from '../../data/network.generated.json';
import { getLaunchTarget } from '../../domain/launchTarget';
import { indexNetwork } from '../../domain/networkIndex';

const NOW_MS = Date.parse('2026-10-22T21:00:00Z');
const NEARBY = { type: 'nearby' };
const BETHESDA = { type: 'station', stationId: 'STN_A09' };

function getTarget({ stationId = 'STN_A09', ageMs = 0, ...launch }) {
  return getLaunchTarget({
    lastViewed: { stationId, viewedAt: new Date(NOW_MS - ageMs).toISOString() },
    networkIndex: indexNetwork(network),
    deviceTimeMs: NOW_MS,
    ...launch,
  });
}

test.each([
  [0, BETHESDA],
  [599999, BETHESDA],
  [600000, NEARBY],
  [-1, NEARBY],
])('a station viewed %i ms ago gives %j', (ageMs, expected) => {
  expect(getTarget({ ageMs })).toEqual(expected);
});

test('no viewed station gives Nearby', () => {
  expect(getTarget({ lastViewed: null })).toEqual(NEARBY);
});

test('a viewed station that no longer exists gives Nearby', () => {
  expect(getTarget({ stationId: 'STN_X01' })).toEqual(NEARBY);
});

test.each([
  ['railcue://station/STN_C04', { type: 'station', stationId: 'STN_C04' }],
  ['railcue://station/STN_C04/?source=shortcut', { type: 'station', stationId: 'STN_C04' }],
  ['railcue://station/STN_X01', NEARBY],
  ['railcue://other', BETHESDA],
])('with a viewed station, the URL %s gives %j', (url, expected) => {
  expect(getTarget({ url })).toEqual(expected);
});

test('a notification wins over the viewed station', () => {
  expect(getTarget({ alertId: 'red-1' })).toEqual({ type: 'alert', alertId: 'red-1' });
});
