import { CalculationMethod, Coordinates, HighLatitudeRule, PrayerTimes as AdhanTimes } from 'adhan';
import { startOfMinute } from 'date-fns/startOfMinute';

import { addCalendarDays, getCalendarDate, toLocalNoon } from './calendar';
import { getSuggestedCalculation, METHOD_IDS } from './methods';
import { getPrayerDay, prayerTimesOn } from './prayerTimes';
import { type Place, type Prayer, PRAYERS } from './types';

const MINUTE_MS = 60_000;

function createPlace(lat: number, lng: number, timeZone: string): Place {
  return { lat, lng, timeZone, method: 'MuslimWorldLeague', asrSchool: 'standard' };
}

const CAIRO: Place = { ...createPlace(30.0444, 31.2357, 'Africa/Cairo'), method: 'Egyptian' };
const MAKKAH: Place = { ...createPlace(21.427, 39.8287, 'Asia/Riyadh'), method: 'UmmAlQura' };
const LONDON = createPlace(51.5074, -0.1278, 'Europe/London');
const OSLO = createPlace(59.9139, 10.7522, 'Europe/Oslo');
const TROMSO = createPlace(69.6492, 18.9553, 'Europe/Oslo');
const ZURICH = createPlace(47.3769, 8.5417, 'Europe/Zurich');
const REYKJAVIK = createPlace(64.1466, -21.9426, 'Atlantic/Reykjavik');
const ATYRAU = createPlace(47.1167, 51.8833, 'Asia/Atyrau');
const PARIS = createPlace(48.8534, 2.3488, 'Europe/Paris');
const PUERTO_DESEADO = createPlace(-47.7503, -65.8938, 'America/Argentina/Rio_Gallegos');
const USHUAIA = createPlace(-54.8019, -68.303, 'America/Argentina/Ushuaia');

function listEstimatedPrayers(date: string, place: Place): Prayer[] {
  return PRAYERS.filter((prayer) => getPrayerDay(date, place).isEstimated[prayer]);
}

test('returns exactly the five prayers', () => {
  expect(Object.keys(prayerTimesOn('2027-01-01', CAIRO))).toEqual([...PRAYERS]);
});

test.each([
  ['2027-04-29', '11:53'],
  ['2027-04-30', '12:53'],
])('around the start of summer time, Dhuhr in Cairo on %s is at %s', (date, expectedTime) => {
  const format = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: CAIRO.timeZone });
  expect(format.format(prayerTimesOn(date, CAIRO).dhuhr)).toBe(expectedTime);
});

test.each([
  ['2027-02-07', 90],
  ['2027-02-22', 120],
  ['2027-03-09', 90],
])('with Umm al-Qura, Isha on %s is %i minutes after Maghrib', (date, expectedMinutes) => {
  const { maghrib, isha } = prayerTimesOn(date, MAKKAH);
  expect((isha - maghrib) / MINUTE_MS).toBe(expectedMinutes);
});

test('with the suggested settings, Asr in Karachi on 22 June is within a minute of 17:17', () => {
  const place = {
    ...createPlace(24.8608, 67.0104, 'Asia/Karachi'),
    ...getSuggestedCalculation('PK'),
  };
  const errorMs = prayerTimesOn('2027-06-22', place).asr - Date.parse('2027-06-22T17:17+05:00');
  expect(Math.abs(errorMs)).toBeLessThanOrEqual(MINUTE_MS);
});

test('with the Grande Mosquée, Isha is 90 minutes after Maghrib', () => {
  const times = prayerTimesOn('2027-06-21', { ...PARIS, method: 'FranceGrandeMosquee' });
  expect((times.isha - times.maghrib) / MINUTE_MS).toBe(90);
});

test.each([
  ['north', '2027-06-21', LONDON],
  ['south', '2027-12-21', USHUAIA],
])('beyond 48° %s, the twilight-angle rule gives Fajr and Isha', (_hemisphere, date, place) => {
  const parameters = CalculationMethod.MuslimWorldLeague();
  parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  const coordinates = new Coordinates(place.lat, place.lng);
  const { fajr, isha } = new AdhanTimes(coordinates, toLocalNoon(date), parameters);
  expect(prayerTimesOn(date, place)).toMatchObject({
    fajr: startOfMinute(fajr).getTime(),
    isha: startOfMinute(isha).getTime(),
  });
});

test('the Hanafi school delays Asr only', () => {
  const standard = prayerTimesOn('2027-01-01', CAIRO);
  const hanafi = prayerTimesOn('2027-01-01', { ...CAIRO, asrSchool: 'hanafi' });
  expect(hanafi.asr).toBeGreaterThan(standard.asr);
  expect({ ...hanafi, asr: standard.asr }).toEqual(standard);
});

test('Dhuhr falls on the requested date at UTC+14', () => {
  const place = createPlace(1.8721, -157.4278, 'Pacific/Kiritimati');
  const { dhuhr } = prayerTimesOn('2027-01-01', place);
  expect(getCalendarDate(dhuhr, place.timeZone)).toBe('2027-01-01');
});

test('modifying a result does not affect the next call', () => {
  const times = prayerTimesOn('2027-01-01', CAIRO);
  const expectedTimes = { ...times };
  times.fajr = 0;
  expect(prayerTimesOn('2027-01-01', CAIRO)).toEqual(expectedTimes);
});

describe('invalid input', () => {
  test.each(['2027-02-30', '1/2/2027', ''])('date "%s" is rejected', (date) => {
    expect(() => prayerTimesOn(date, CAIRO)).toThrow('YYYY-MM-DD');
  });

  test.each([{ lat: 91 }, { lat: NaN }, { lng: 200 }])('%o is rejected', (coordinates) => {
    expect(() => prayerTimesOn('2027-01-01', { ...CAIRO, ...coordinates })).toThrow('out of range');
  });

  test('an unknown time zone is named in the error', () => {
    expect(() => prayerTimesOn('2027-01-01', { ...CAIRO, timeZone: 'Mars' })).toThrow('"Mars"');
  });
});

describe('estimated times', () => {
  const MOONSIGHTING = { method: 'MoonsightingCommittee' } as const;

  test.each<[string, string, Place, Prayer[]]>([
    ['Cairo in June', '2027-06-21', CAIRO, []],
    ['London in January', '2027-01-10', LONDON, []],
    ['London in June', '2027-06-21', LONDON, ['fajr', 'isha']],
    ['London with a fixed Isha interval', '2027-06-21', { ...LONDON, method: 'Qatar' }, ['fajr']],
    ['London with the seasonal formula', '2027-06-21', { ...LONDON, ...MOONSIGHTING }, []],
    ['Oslo with 1/7 of the night', '2027-06-21', { ...OSLO, ...MOONSIGHTING }, ['fajr', 'isha']],
    [
      'Reykjavík with a Maghrib angle',
      '2027-06-21',
      { ...REYKJAVIK, method: 'Tehran' },
      ['fajr', 'maghrib', 'isha'],
    ],
    ['Zurich with a 20° Fajr', '2027-06-21', { ...ZURICH, method: 'Singapore' }, ['fajr']],
    [
      'Puerto Deseado with a 20° Fajr',
      '2027-12-21',
      { ...PUERTO_DESEADO, method: 'Singapore' },
      ['fajr'],
    ],
    ['Atyrau in June', '2027-06-21', ATYRAU, []],
    [
      "Atyrau with Kazakhstan's rule",
      '2027-06-21',
      { ...ATYRAU, method: 'Kazakhstan' },
      ['fajr', 'isha'],
    ],
    [
      'Oslo with the Grande Mosquée',
      '2027-06-21',
      { ...OSLO, method: 'FranceGrandeMosquee' },
      ['fajr'],
    ],
    ['Ushuaia in December', '2027-12-21', USHUAIA, ['fajr', 'isha']],
    ['Tromsø under the midnight sun', '2027-06-21', TROMSO, ['fajr', 'maghrib', 'isha']],
    ['Tromsø in the polar night', '2027-12-21', TROMSO, ['asr', 'maghrib']],
  ])('%s', (_name, date, place, expectedPrayers) => {
    expect(listEstimatedPrayers(date, place)).toEqual(expectedPrayers);
  });

  test.each(METHOD_IDS)('Asr and Maghrib in London are never estimated with %s', (method) => {
    const dates = Array.from({ length: 52 }, (_, week) => addCalendarDays('2027-01-01', week * 7));
    const prayers = dates.flatMap((date) => listEstimatedPrayers(date, { ...LONDON, method }));
    expect(prayers.filter((prayer) => prayer === 'asr' || prayer === 'maghrib')).toEqual([]);
  });

  test.each([LONDON, TROMSO])('every other time at lat $lat is the one from adhan', (place) => {
    for (let dayIndex = 0; dayIndex < 365; dayIndex++) {
      const date = addCalendarDays('2027-01-01', dayIndex);
      const { times, isEstimated } = getPrayerDay(date, place);
      const expected = new AdhanTimes(
        new Coordinates(place.lat, place.lng),
        toLocalNoon(date),
        CalculationMethod.MuslimWorldLeague(),
      );
      const movedPrayers = PRAYERS.filter(
        (prayer) => !isEstimated[prayer] && times[prayer] !== expected[prayer].getTime(),
      );
      expect({ date, movedPrayers }).toEqual({ date, movedPrayers: [] });
    }
  });
});

test.each<[Prayer, number, string]>([
  ['isha', 57.9, '2027-08-12'],
  ['maghrib', 67.9, '2027-07-17'],
])("adhan's outlier for %s at lat %d on %s is replaced", (prayer, lat, date) => {
  const place = createPlace(lat, 20, 'Europe/Stockholm');
  const nextDayMs = prayerTimesOn(addCalendarDays(date, 1), place)[prayer];
  const shiftMinutes = (nextDayMs - prayerTimesOn(date, place)[prayer]) / MINUTE_MS - 24 * 60;
  expect(Math.abs(shiftMinutes)).toBeLessThan(30);
});

describe('adjustments', () => {
  test('move only the adjusted prayers', () => {
    const base = prayerTimesOn('2027-01-01', CAIRO);
    const place = { ...CAIRO, adjustmentMinutes: { fajr: -60, maghrib: 3 } };
    expect(prayerTimesOn('2027-01-01', place)).toEqual({
      ...base,
      fajr: base.fajr - 60 * MINUTE_MS,
      maghrib: base.maghrib + 3 * MINUTE_MS,
    });
  });

  test('stop one minute before the next prayer', () => {
    const base = prayerTimesOn('2027-12-21', TROMSO);
    const place = { ...TROMSO, adjustmentMinutes: { dhuhr: 60 } };
    expect(prayerTimesOn('2027-12-21', place)).toEqual({ ...base, dhuhr: base.asr - MINUTE_MS });
  });

  test('stop Fajr one minute after the previous Isha', () => {
    const place = { ...TROMSO, adjustmentMinutes: { fajr: -60 } };
    const previousIshaMs = prayerTimesOn('2027-05-17', place).isha;
    expect(prayerTimesOn('2027-05-18', place).fajr).toBe(previousIshaMs + MINUTE_MS);
  });

  test('apply in full when close neighbours move together', () => {
    const base = prayerTimesOn('2027-12-21', TROMSO);
    const place = { ...TROMSO, adjustmentMinutes: { dhuhr: 60, asr: 60, maghrib: 60 } };
    expect(prayerTimesOn('2027-12-21', place).dhuhr).toBe(base.dhuhr + 60 * MINUTE_MS);
  });
});
