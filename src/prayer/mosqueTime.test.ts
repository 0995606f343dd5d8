import { findAdjustmentMinutes, getAdjustmentRange } from './mosqueTime';
import { prayerTimesOn } from './prayerTimes';
import type { Place } from './types';

const TROMSO: Place = {
  lat: 69.6492,
  lng: 18.9553,
  timeZone: 'Europe/Oslo',
  method: 'MuslimWorldLeague',
  asrSchool: 'standard',
};

test.each([
  ['22:39', null],
  ['22:40', -60],
  ['23:40', 0],
  ['00:10', 30],
  ['00:40', 60],
  ['00:41', null],
  ['11:40', null],
])('for a calculated 23:40, the time %s gives the adjustment %s', (time, expectedMinutes) => {
  const range = {
    earliestMs: Date.parse('2027-06-21T22:40Z'),
    calculatedMs: Date.parse('2027-06-21T23:40Z'),
    latestMs: Date.parse('2027-06-22T00:40Z'),
  };
  const [hours, minutes] = time.split(':').map(Number);

  expect(findAdjustmentMinutes(range, hours * 60 + minutes)).toBe(expectedMinutes);
});

test('the range ends one minute before the next prayer', () => {
  const { latestMs } = getAdjustmentRange('2027-12-21', TROMSO, 'dhuhr');

  expect(latestMs).toBe(prayerTimesOn('2027-12-21', TROMSO).asr - 60_000);
});

test("the range ignores the prayer's present adjustment", () => {
  const adjustedPlace = { ...TROMSO, adjustmentMinutes: { dhuhr: 20 } };

  expect(getAdjustmentRange('2027-03-21', adjustedPlace, 'dhuhr')).toEqual(
    getAdjustmentRange('2027-03-21', TROMSO, 'dhuhr'),
  );
});
