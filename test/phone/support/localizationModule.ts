// expo-localization on a phone set to British English, in the zone of the test fixtures.
import { useMemo } from 'react';

import { CAIRO } from '../../support/lockFixtures';

export const { Weekday } = jest.requireActual('expo-localization');

export const getLocales = jest.fn(() => [{ languageTag: 'en-GB' }]);

export const getCalendars = jest.fn(() => [
  { timeZone: CAIRO.timeZone, uses24hourClock: true, firstWeekday: Weekday.MONDAY },
]);

export function useCalendars() {
  return useMemo(() => getCalendars(), []);
}
