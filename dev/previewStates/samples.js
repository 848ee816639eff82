import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/config/limits';
import { buildAlert } from '../feedFixtures';
import { PREVIEW_START_MS } from '../preview/previewClock';

export const FOGGY_BOTTOM = 'STN_C04';
export const METRO_CENTER = 'STN_A01_C01';

export const FEEDS_DOWN = { trips: 'down', alerts: 'down', outages: 'down' };
export const FEEDS_SLOW = { trips: 'slow', alerts: 'slow', outages: 'slow' };

export function buildFavorites(stationIds) {
  return stationIds.map((stationId) => ({ stationId }));
}

export const DELAY_ALERT = buildAlert({
  id: 'delay',
  lineIds: ['ORANGE', 'SILVER'],
  description:
    'Customers will experience delays to Vienna and Ashburn due to an earlier signal problem outside Clarendon. Trains are moving again and gaps should close within the hour.',
  periods: [{ startMs: PREVIEW_START_MS - 18 * MINUTE_MS }],
  url: 'https://example.com/service-status',
});

export const SINGLE_TRACKING_ALERT = buildAlert({
  id: 'single-tracking',
  header: 'Single tracking',
  lineIds: ['RED'],
  description:
    'Trains are sharing one track between Van Ness-UDC and Friendship Heights for urgent track repairs. Allow 15 extra minutes.',
  effect: 'OTHER',
  periods: [{ startMs: PREVIEW_START_MS - 2 * HOUR_MS, endMs: PREVIEW_START_MS + 3 * HOUR_MS }],
});

export const WEEKEND_ALERT = buildAlert({
  id: 'weekend',
  header: 'Weekend work',
  lineIds: ['BLUE'],
  stopIds: ['STN_C06'],
  description:
    'Arlington Cemetery is closed for platform work. Free shuttle buses run from Rosslyn and Pentagon.',
  effect: 'NO_SERVICE',
  periods: [
    {
      startMs: PREVIEW_START_MS + 2 * DAY_MS - 10 * HOUR_MS,
      endMs: PREVIEW_START_MS + 3 * DAY_MS + 6 * HOUR_MS,
    },
  ],
});
