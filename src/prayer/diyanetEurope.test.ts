import { findViolations } from '../../test/support/prayerInvariants';
import { addCalendarDays } from './calendar';
import { getPrayerDay, prayerTimesOn } from './prayerTimes';
import { type Place, PRAYERS } from './types';

const MINUTE_MS = 60_000;
const BERLIN: Place = {
  lat: 52.5027,
  lng: 13.374,
  timeZone: 'Europe/Berlin',
  method: 'DiyanetEurope',
  asrSchool: 'standard',
};
/** The rule's limits, the latitude at which dawn first fails, and some between. */
const RULE_LATITUDES = [44.5, 48.5, 48.6, 52.5, 59.9, 65];

test.each([
  ['fajr', '03:32'],
  ['isha', '22:23'],
])('%s in Berlin on 2026-05-04 is within 3 minutes of the printed %s', (prayer, printedTime) => {
  const printedMs = Date.parse(`2026-05-04T${printedTime}+02:00`);
  const errorMs = prayerTimesOn('2026-05-04', BERLIN)[prayer] - printedMs;
  expect(Math.abs(errorMs)).toBeLessThanOrEqual(3 * MINUTE_MS);
});

test.each([
  ['Berlin in winter', '2027-01-10', 52.5, []],
  ['Berlin in the spring transition', '2027-05-10', 52.5, ['fajr', 'isha']],
  ['Berlin with no dawn', '2027-06-21', 52.5, ['fajr', 'isha']],
  ['Berlin in the autumn transition', '2027-08-01', 52.5, ['fajr', 'isha']],
  ['Berlin after that transition', '2027-09-08', 52.5, []],
  ['44.5° north, where dawn never fails', '2027-06-21', 44.5, ['fajr', 'isha']],
  ['44.4° north', '2027-06-21', 44.4, []],
])('the estimated times for %s', (_name, date, lat, expectedPrayers) => {
  const { isEstimated } = getPrayerDay(date, { ...BERLIN, lat });
  expect(PRAYERS.filter((prayer) => isEstimated[prayer])).toEqual(expectedPrayers);
});

test.each(RULE_LATITUDES)('Fajr and Isha move at most 10 minutes a day at lat %d', (lat) => {
  const days = Array.from({ length: 366 }, (_, dayIndex) =>
    prayerTimesOn(addCalendarDays('2027-01-01', dayIndex), { ...BERLIN, lat }),
  );
  const shiftMinutes = ['fajr', 'isha'].flatMap((prayer) =>
    days.slice(1).map((day, index) => (day[prayer] - days[index][prayer]) / MINUTE_MS - 24 * 60),
  );
  expect(Math.max(...shiftMinutes.map(Math.abs))).toBeLessThanOrEqual(10);
});

test.each([...RULE_LATITUDES, 65.1, -54.8])(
  'times are valid and ordered through a leap year at lat %d',
  (lat) => {
    expect(findViolations({ ...BERLIN, lat }, '2028-01-01', 366)).toEqual([]);
  },
);
