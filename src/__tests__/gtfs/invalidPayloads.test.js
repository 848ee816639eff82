import * as fc from 'fast-check';

import {
  buildAlert,
  buildOutage,
  buildTrip,
  encodeAlerts,
  encodeOutages,
  encodeTrips,
} from '../../../dev/feedFixtures';
import { partitionAlerts, resolveAlerts } from '../../domain/alerts';
import { indexTripFeed } from '../../domain/tripIndex';
import { decodeAlerts } from '../../gtfs/decodeAlerts';
import { decodeOutages } from '../../gtfs/decodeOutages';
import { decodeTripUpdates } from '../../gtfs/decodeTripUpdates';
import { networkIndex, NOW_MS } from '../support/realtimeFeeds';

const FIVE_MEGABYTES = 5 * 1024 * 1024;
const HEADER_BYTE_COUNT = 13;

const trip = buildTrip({
  stops: [
    ['PF_A02_C', 60],
    ['PF_A01_1', 180],
    ['PF_B01_1', null, 'SKIPPED'],
  ],
});
const alert = buildAlert({ periods: [{ startMs: NOW_MS }], url: 'https://example.com' });

const FEEDS = [
  {
    kind: 'trips',
    bytes: encodeTrips({ trips: [trip], timestampMs: NOW_MS }),
    decodeBytes: decodeTripUpdates,
    applyRules: (decoded) => indexTripFeed(decoded, networkIndex),
    // Protobuf has no end marker: a cut between two entities is a valid, shorter feed.
    validPrefixLengths: [HEADER_BYTE_COUNT],
  },
  {
    kind: 'alerts',
    bytes: encodeAlerts({ alerts: [alert], timestampMs: NOW_MS }),
    decodeBytes: decodeAlerts,
    applyRules: (decoded) => partitionAlerts(resolveAlerts(decoded, networkIndex), NOW_MS),
    validPrefixLengths: [HEADER_BYTE_COUNT],
  },
  {
    kind: 'outages',
    bytes: encodeOutages([buildOutage({ returnTime: '2026-11-02T23:59:59' })]),
    decodeBytes: decodeOutages,
    applyRules: (decoded) => JSON.stringify(decoded),
    validPrefixLengths: [],
  },
];

describe.each(FEEDS)(
  'the $kind decoder',
  ({ bytes, decodeBytes, applyRules, validPrefixLengths }) => {
    function tryDecode(payload) {
      try {
        return { decoded: decodeBytes(payload) };
      } catch (error) {
        return { error };
      }
    }

    test('refuses an empty body', () => {
      expect(() => decodeBytes(new Uint8Array(0))).toThrow('The payload is empty.');
    });

    test.each([
      '<!DOCTYPE html><html><body>Sign in to Wi-Fi</body></html>',
      '\n\n<html><head><title>Gateway</title></head></html>',
      '{ "statusCode": 401, "message": "Access denied" }',
    ])('refuses %j', (text) => {
      expect(() => decodeBytes(new TextEncoder().encode(text))).toThrow(/^The payload is .*not/);
    });

    test('refuses a payload over 5 MB', () => {
      expect(() => decodeBytes(new Uint8Array(FIVE_MEGABYTES + 1))).toThrow(
        'The payload has 5242881 bytes, over the limit of 5242880 bytes.',
      );
    });

    test('does not refuse a payload of exactly 5 MB for its size', () => {
      expect(() => decodeBytes(new Uint8Array(FIVE_MEGABYTES))).toThrow(/^The payload is .*not/);
    });

    test('refuses every truncation inside a record', () => {
      const prefixLengths = [...bytes.keys()];

      const decodedLengths = prefixLengths.filter(
        (length) => !tryDecode(bytes.slice(0, length)).error,
      );

      expect(decodedLengths).toEqual(validPrefixLengths);
    });

    test('a mutated payload fails with a cause, or decodes to records that the rules accept', () => {
      const mutation = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
      const property = fc.property(
        fc.array(mutation, { minLength: 1, maxLength: 4 }),
        (mutations) => {
          const payload = bytes.slice();
          for (const [index, value] of mutations) payload[index] = value;

          const { decoded, error } = tryDecode(payload);

          if (error) expect(error.message).toMatch(/^The (payload|feed) is /);
          else expect(() => applyRules(decoded)).not.toThrow();
        },
      );

      fc.assert(property, { seed: 1, numRuns: 1000 });
    });
  },
);
