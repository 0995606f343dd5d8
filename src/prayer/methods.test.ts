import { CalculationMethod } from 'adhan';

import {
  createMethodParameters,
  getSuggestedCalculation,
  listCountryMethods,
  METHOD_IDS,
  methodForCountry,
} from './methods';
import type { MethodId } from './types';

test('includes every named method of adhan', () => {
  const adhanMethods = Object.keys(CalculationMethod).filter((name) => name !== 'Other');
  expect(METHOD_IDS).toEqual(expect.arrayContaining(adhanMethods));
});

test.each<[MethodId, number, number]>([
  ['Algeria', 18, 17],
  ['Tunisia', 18, 18],
  ['France', 12, 12],
  ['Russia', 16, 15],
  ['Iraq', 18, 17],
])('%s uses %i° for Fajr and %i° for Isha', (method, fajrAngle, ishaAngle) => {
  expect(createMethodParameters(method)).toMatchObject({ fajrAngle, ishaAngle });
});

test.each([
  ['MY', 'Malaysia'],
  [' tr ', 'Turkey'],
  ['BR', 'MuslimWorldLeague'],
  ['', 'MuslimWorldLeague'],
])('country code "%s" suggests %s', (isoCode, expectedMethod) => {
  expect(methodForCountry(isoCode)).toBe(expectedMethod);
});

test.each<[MethodId, object]>([
  ['Iraq', { fajr: 0, dhuhr: 5, asr: 3, maghrib: 3, isha: 0 }],
  ['France', { fajr: 0, dhuhr: 5, asr: 0, maghrib: 3, isha: 0 }],
])('%s, which has no sample timetable, adds its margins', (method, expectedMinutes) => {
  expect(createMethodParameters(method).methodAdjustments).toMatchObject(expectedMinutes);
});

test.each([
  ['PK', 'Karachi', 'hanafi'],
  [' in ', 'Karachi', 'hanafi'],
  ['TJ', 'MuslimWorldLeague', 'hanafi'],
  ['TM', 'MuslimWorldLeague', 'hanafi'],
  ['IQ', 'Iraq', 'standard'],
  ['DE', 'DiyanetEurope', 'standard'],
  ['BR', 'MuslimWorldLeague', 'standard'],
])('country code "%s" suggests %s with the %s Asr', (isoCode, method, asrSchool) => {
  expect(getSuggestedCalculation(isoCode)).toEqual({ method, asrSchool });
});

test.each([
  ['FR', ['France', 'FranceGrandeMosquee']],
  ['RU', ['RussiaDum', 'Russia']],
  ['BR', []],
])('country code "%s" lists the methods %j', (isoCode, expectedMethods) => {
  expect(listCountryMethods(isoCode)).toEqual(expectedMethods);
});
