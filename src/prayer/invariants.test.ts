// Sweeps dates, places and methods. PRAYER_SWEEP=full runs every combination of them.
import * as fc from 'fast-check';

import { findViolations } from '../../test/support/prayerInvariants';
import { describeWithSharedData, readSharedJson } from '../../test/support/sharedData';
import { addCalendarDays } from './calendar';
import { METHOD_IDS } from './methods';
import { type Calculation, mapPrayers, type Place } from './types';

type Site = Omit<Place, keyof Calculation>;

const SEED = 2027;
const IS_FULL_SWEEP = process.env.PRAYER_SWEEP === 'full';

const CALCULATIONS = METHOD_IDS.flatMap((method): Calculation[] => [
  { method, asrSchool: 'standard' },
  { method, asrSchool: 'hanafi' },
]);

/** The Etc zones have inverted signs: Etc/GMT-3 is UTC+3. */
function getNauticalZone(lng: number): string {
  return `Etc/GMT${lng > 0 ? '-' : '+'}${Math.round(Math.abs(lng) / 15)}`;
}

const signedFractionArbitrary = fc
  .noBias(fc.integer({ min: -1e6, max: 1e6 }))
  .map((value) => value / 1e6);

/** Uniform by area over the globe. */
const siteArbitrary = fc
  .record({
    lat: signedFractionArbitrary.map((sine) => (Math.asin(sine) * 180) / Math.PI),
    lng: signedFractionArbitrary.map((fraction) => fraction * 180),
  })
  .map((coordinates): Site => ({ ...coordinates, timeZone: getNauticalZone(coordinates.lng) }));

/** Where consecutive times are close enough for adjustments to collide. */
const arcticSiteArbitrary = fc
  .tuple(siteArbitrary, signedFractionArbitrary)
  .map(([site, fraction]) => ({ ...site, lat: 70 + fraction * 10 }));

/** The quick sweep gives each site one calculation. */
function selectCalculations(siteIndex: number): Calculation[] {
  const index = siteIndex % CALCULATIONS.length;
  return IS_FULL_SWEEP ? CALCULATIONS : CALCULATIONS.slice(index, index + 1);
}

test('times are valid and ordered at 500 random places', () => {
  const sites = fc.sample(siteArbitrary, { seed: SEED, numRuns: 500 });
  const violations = sites.flatMap((site, index) => {
    const firstDate = addCalendarDays('2027-01-01', IS_FULL_SWEEP ? 0 : index % 365);
    return selectCalculations(index).flatMap((calculation) =>
      findViolations({ ...site, ...calculation }, firstDate, IS_FULL_SWEEP ? 365 : 5),
    );
  });
  expect(violations).toEqual([]);
});

test('any adjustments keep the times valid and ordered', () => {
  const adjustmentsArbitrary = fc.record(mapPrayers(() => fc.integer({ min: -60, max: 60 })));
  const property = fc.property(
    fc.oneof(siteArbitrary, arcticSiteArbitrary),
    fc.constantFrom(...CALCULATIONS),
    adjustmentsArbitrary,
    fc.nat(364),
    (site, calculation, adjustmentMinutes, dayIndex) => {
      const place = { ...site, ...calculation, adjustmentMinutes };
      expect(findViolations(place, addCalendarDays('2027-01-01', dayIndex), 7)).toEqual([]);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: IS_FULL_SWEEP ? 30_000 : 150 });
});

test.each<Site>([
  { lat: 90, lng: 0, timeZone: 'UTC' },
  { lat: -90, lng: 0, timeZone: 'UTC' },
  { lat: 68.6, lng: 27.4, timeZone: 'Europe/Helsinki' },
  { lat: -16.8, lng: 180, timeZone: 'Pacific/Fiji' },
  { lat: -16.8, lng: -180, timeZone: 'Pacific/Fiji' },
])('times are valid and ordered all year at lat $lat, lng $lng', (site) => {
  const place: Place = { ...site, method: 'MuslimWorldLeague', asrSchool: 'standard' };
  expect(findViolations(place, '2027-01-01', 365)).toEqual([]);
});

test.each(METHOD_IDS)(
  '%s is valid and ordered all year at the edge of the midnight sun',
  (method) => {
    const site = { lat: 66.5, lng: 25.7, timeZone: 'Europe/Helsinki' };
    expect(findViolations({ ...site, method, asrSchool: 'hanafi' }, '2027-01-01', 365)).toEqual([]);
  },
);

describeWithSharedData('places where the defaults of adhan fail', () => {
  const readSites = () =>
    readSharedJson<(Site & { dates: string[] })[]>('prayer/awkward-places.json');

  test('times are valid and ordered on each listed date with every method', () => {
    const violations = readSites().flatMap(({ dates, ...site }) =>
      CALCULATIONS.flatMap((calculation) =>
        dates.flatMap((date) => findViolations({ ...site, ...calculation }, date, 1)),
      ),
    );
    expect(violations).toEqual([]);
  });

  test('times are valid and ordered all year', () => {
    const violations = readSites().flatMap((site, index) =>
      selectCalculations(index).flatMap((calculation) =>
        findViolations({ ...site, ...calculation }, '2027-01-01', 365),
      ),
    );
    expect(violations).toEqual([]);
  });
});
