import { CalculationMethod } from 'adhan';

import { createMethodParameters, METHOD_IDS, methodForCountry } from './methods';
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
