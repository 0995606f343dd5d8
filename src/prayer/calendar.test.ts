import * as fc from 'fast-check';

import {
  addCalendarDays,
  convertWallTimeToEpochMs,
  countDaysBetween,
  getCalendarDate,
  getWeekday,
  getZoneOffsetMinutes,
} from './calendar';

test('addCalendarDays crosses a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is the inverse of addCalendarDays', () => {
  const property = fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
    expect(countDaysBetween('2027-03-28', addCalendarDays('2027-03-28', dayCount))).toBe(dayCount);
  });
  fc.assert(property, { seed: 1 });
});

test('getWeekday returns 5 for a Friday', () => {
  expect(getWeekday('2027-01-08')).toBe(5);
});

test.each([
  ['Pacific/Kiritimati', '2027-01-02'],
  ['Europe/London', '2027-01-01'],
  ['Pacific/Pago_Pago', '2026-12-31'],
])('getCalendarDate in %s is %s', (timeZone, expectedDate) => {
  expect(getCalendarDate(Date.parse('2027-01-01T10:30Z'), timeZone)).toBe(expectedDate);
});

test.each([
  ['Asia/Kathmandu', 345],
  ['America/St_Johns', -210],
])('getZoneOffsetMinutes in %s is %i', (timeZone, expectedMinutes) => {
  expect(getZoneOffsetMinutes(Date.parse('2027-01-01'), timeZone)).toBe(expectedMinutes);
});

test('convertWallTimeToEpochMs uses the offset in force at that wall time', () => {
  const epochMs = convertWallTimeToEpochMs('2027-03-28', 9 * 60, 'Europe/London');
  expect(epochMs).toBe(Date.parse('2027-03-28T09:00+01:00'));
});

test('convertWallTimeToEpochMs moves a skipped midnight forward', () => {
  const epochMs = convertWallTimeToEpochMs('2027-04-30', 0, 'Africa/Cairo');
  expect(epochMs).toBe(Date.parse('2027-04-30T01:00+03:00'));
});
