import { tzOffset } from '@date-fns/tz/tzOffset';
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

test.each([
  ['before summer time starts', '2027-03-28', 90, '01:30+01:00'],
  ['in the skipped hour', '2027-03-28', 150, '03:30+02:00'],
  ['after summer time starts', '2027-03-28', 180, '03:00+02:00'],
  ['in the repeated hour', '2027-10-31', 150, '02:30+02:00'],
  ['after summer time ends', '2027-10-31', 180, '03:00+01:00'],
])('converts a wall time %s', (_name, date, minuteOfDay, expectedTime) => {
  const epochMs = convertWallTimeToEpochMs(date, minuteOfDay, 'Europe/Berlin');
  expect(epochMs).toBe(Date.parse(`${date}T${expectedTime}`));
});

test('convertWallTimeToEpochMs moves a skipped midnight forward', () => {
  const epochMs = convertWallTimeToEpochMs('2027-04-30', 0, 'Africa/Cairo');
  expect(epochMs).toBe(Date.parse('2027-04-30T01:00+03:00'));
});

test.each(['Europe/London', 'Africa/Cairo', 'America/Nuuk', 'Australia/Lord_Howe'])(
  'the cached offset of %s equals the uncached one at every half hour of 2027',
  (timeZone) => {
    const instantsMs = Array.from({ length: 365 * 48 }, (_, index) =>
      Date.UTC(2027, 0, 1, 0, index * 30),
    );
    const mismatchesMs = instantsMs.filter(
      (epochMs) =>
        getZoneOffsetMinutes(epochMs, timeZone) !== tzOffset(timeZone, new Date(epochMs)),
    );
    expect(mismatchesMs).toEqual([]);
  },
);
