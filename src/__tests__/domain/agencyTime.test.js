import {
  getAgencyTimeFields,
  computeServiceOriginMs,
  parseAgencyLocalTime,
} from '../../domain/agencyTime';

test.each([
  ['2026-10-24T03:59:00Z', { year: 2026, month: 10, day: 23, weekday: 5, hour: 23, minute: 59 }],
  ['2026-10-24T04:00:00Z', { year: 2026, month: 10, day: 24, weekday: 6, hour: 0, minute: 0 }],
  ['2026-11-01T05:59:00Z', { year: 2026, month: 11, day: 1, weekday: 0, hour: 1, minute: 59 }],
  ['2026-11-01T06:00:00Z', { year: 2026, month: 11, day: 1, weekday: 0, hour: 1, minute: 0 }],
  ['2027-01-01T04:30:00Z', { year: 2026, month: 12, day: 31, weekday: 4, hour: 23, minute: 30 }],
])("%s is read on the agency's wall clock", (isoTime, fields) => {
  expect(getAgencyTimeFields(Date.parse(isoTime))).toEqual(fields);
});

test.each([
  ['2026-10-23', '2026-10-23T04:00:00Z'],
  ['2026-11-01', '2026-11-01T05:00:00Z'],
  ['2027-03-14', '2027-03-14T04:00:00Z'],
])('service day %s starts at noon minus 12 hours, %s', (date, isoTime) => {
  expect(computeServiceOriginMs(date)).toBe(Date.parse(isoTime));
});

test.each([
  ['2023-01-04T04:27:00', '2023-01-04T09:27:00Z'],
  ['2023-07-04T04:27:00', '2023-07-04T08:27:00Z'],
  ['2026-11-01T03:00:00', '2026-11-01T08:00:00Z'],
  ['2027-03-14T03:00:00', '2027-03-14T07:00:00Z'],
])('local time %s is %s', (localTime, isoTime) => {
  expect(parseAgencyLocalTime(localTime)).toBe(Date.parse(isoTime));
});

test.each(['', 'tomorrow', '2023-13-04T04:27:00', null])('local time %p is NaN', (text) => {
  expect(parseAgencyLocalTime(text)).toBeNaN();
});
