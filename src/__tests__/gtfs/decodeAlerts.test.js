import { PbfWriter } from 'pbf';

import { buildAlert, encodeAlerts, encodeFeed } from '../../../dev/feedFixtures';
import { writeAlert } from '../../../dev/realtimeWriter.generated';
import { decodeAlerts } from '../../gtfs/decodeAlerts';

const TIMESTAMP_MS = 1793221200000;

function decodeAlert(overrides) {
  const bytes = encodeAlerts({ alerts: [buildAlert(overrides)], timestampMs: TIMESTAMP_MS });
  return decodeAlerts(bytes).alerts[0];
}

test('accepts the 15-byte feed without alerts', () => {
  const bytes = [10, 13, 10, 3, 50, 46, 48, 16, 0, 24, 208, 196, 137, 215, 6];

  expect(decodeAlerts(Uint8Array.from(bytes))).toEqual({ timestampMs: TIMESTAMP_MS, alerts: [] });
});

test('skips field 12 when it is a varint instead of a message', () => {
  const writer = new PbfWriter();
  writer.writeMessage(2, () =>
    writer.writeMessage(5, () => {
      writer.writeVarintField(12, 4);
      writeAlert({ header_text: { translation: [{ text: 'Delays' }] } }, writer);
    }),
  );
  const header = encodeFeed({ entities: [], timestampMs: TIMESTAMP_MS });

  const { alerts } = decodeAlerts(Uint8Array.from([...header, ...writer.finish()]));

  expect(alerts).toMatchObject([{ header: 'Delays' }]);
});

test.each([
  [{ es: 'Retrasos', '': 'Untagged', en: 'Delays' }, 'Delays'],
  [{ es: 'Retrasos', 'EN-us': 'Delays' }, 'Delays'],
  [{ enm: 'Middle English', '': 'Untagged' }, 'Untagged'],
  [{ en: ' ', es: 'Retrasos', '': 'Untagged' }, 'Untagged'],
  [{ fr: '', es: 'Retrasos', de: 'Verspätung' }, 'Retrasos'],
  [{}, ''],
])('selects from the translations %j the text "%s"', (textByLanguage, expectedText) => {
  const header = Object.entries(textByLanguage).map(([language, text]) => ({ language, text }));

  expect(decodeAlert({ header }).header).toBe(expectedText);
});

test('keeps markup as text', () => {
  const description = '<b>Delays</b> &amp; <script>alert(1)</script>';

  expect(decodeAlert({ description }).description).toBe(description);
});

test.each([
  ['https://example.com/alerts', 'https://example.com/alerts'],
  ['HTTP://example.com', 'HTTP://example.com'],
  ['javascript:alert(1)//https://example.com', null],
  ['tel:2025550100', null],
  ['railcue://station/STN_A02', null],
  ['', null],
])('the URL "%s" gives the link %s', (url, expectedUrl) => {
  expect(decodeAlert({ url }).url).toBe(expectedUrl);
});

test.each([
  ['SIGNIFICANT_DELAYS', 'DELAY'],
  ['NO_SERVICE', 'NO_SERVICE'],
  ['DETOUR', 'DETOUR'],
  ['MODIFIED_SERVICE', 'OTHER'],
  ['UNKNOWN_EFFECT', 'OTHER'],
])('the effect %s becomes %s', (effect, expectedEffect) => {
  expect(decodeAlert({ effect }).effect).toBe(expectedEffect);
});

test.each([
  [{ impact_period: [{ start: 3 }], active_period: [{ start: 2 }] }, 3000],
  [{ active_period: [{ start: 2 }], communication_period: [{ start: 1 }] }, 2000],
  [{ communication_period: [{ start: 1 }] }, 1000],
  [{ active_period: [{ start: 2, end: 2 ** 60 }] }, 2000],
])('the periods %j give an open period from %i ms', (alert, startMs) => {
  const bytes = encodeFeed({ entities: [{ id: 'a', alert }], timestampMs: TIMESTAMP_MS });

  expect(decodeAlerts(bytes).alerts[0].periods).toEqual([{ startMs, endMs: null }]);
});

test('omits a deleted entity', () => {
  const entities = [{ id: 'a', is_deleted: true, alert: {} }];

  expect(decodeAlerts(encodeFeed({ entities, timestampMs: TIMESTAMP_MS })).alerts).toEqual([]);
});
