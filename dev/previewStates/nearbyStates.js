import { MINUTE_MS } from '../../src/config/limits';
import { DELAY_ALERT, FEEDS_DOWN } from './samples';

export const NEARBY_STATES = {
  'nearby-permission-request': {
    services: { location: { permission: 'undetermined', promptAnswer: 'pending' } },
    expectedText: 'Trains near you',
  },
  'nearby-locating': {
    services: { location: { mode: 'slow' } },
    expectedText: 'Finding stations near you',
  },
  'nearby-list': { feed: { alerts: [DELAY_ALERT] }, expectedText: 'Delays' },
  'nearby-approximate': {
    services: { location: { position: { lat: 38.92, lon: -77.04, accuracyMeters: 2000 } } },
    expectedText: 'Approximate location',
  },
  'nearby-none-in-range': {
    services: { location: { position: { lat: 38.935, lon: -77.135 } } },
    expectedText: 'No stations within 2 km',
  },
  'nearby-denied': {
    services: { location: { permission: 'denied' } },
    expectedText: 'Location access is off',
  },
  'nearby-location-failed': {
    services: { location: { mode: 'failed' } },
    expectedText: 'Couldn’t find your location',
  },
  'nearby-offline': {
    feedModes: FEEDS_DOWN,
    cacheAgeMs: 2 * MINUTE_MS,
    expectedText: 'Offline – times from',
  },
  'nearby-unavailable': { feedModes: FEEDS_DOWN, expectedText: 'Live times unavailable.' },
};
