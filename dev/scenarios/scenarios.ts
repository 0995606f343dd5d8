// The named starting states. All but `fresh` are onboarded in London on a fixed date.
import type { CalendarDate, Calculation, Location, Place, Prayer } from '../../src/prayer/types';
import type { Entitlement } from '../../src/services/billing';
import { LONDON_COORDINATES } from '../standIns/locator';

export const SCENARIO_LOCATION: Location = {
  ...LONDON_COORDINATES,
  city: 'London',
  countryCode: 'GB',
  timeZone: 'Europe/London',
};

export const SCENARIO_CALCULATION: Calculation = {
  method: 'MuslimWorldLeague',
  asrSchool: 'standard',
};

export const SCENARIO_PLACE: Place = { ...SCENARIO_LOCATION, ...SCENARIO_CALCULATION };

export const SCENARIO_INTENTION = 'I want to meet the Quran before I meet my feed.';

interface Scenario {
  date: CalendarDate;
  /** The clock starts `offsetMinutes` after this prayer on `date`. */
  prayer: Prayer;
  offsetMinutes: number;
  /** Every earlier prayer is always met. */
  isCurrentPrayerMet: boolean;
  /** The number of fully read days before `date`. */
  historyDays: number;
  appCount: number;
  entitlementStatus: Entitlement['status'];
}

const LOCKED: Scenario = {
  date: '2027-01-13',
  prayer: 'dhuhr',
  offsetMinutes: 0,
  isCurrentPrayerMet: false,
  historyDays: 0,
  appCount: 1,
  entitlementStatus: 'none',
};

export const SCENARIOS = {
  fresh: null,
  locked: LOCKED,
  beforeDhuhr: { ...LOCKED, offsetMinutes: -2, isCurrentPrayerMet: true },
  premium: { ...LOCKED, entitlementStatus: 'active' },
  lapsed: { ...LOCKED, entitlementStatus: 'lapsed', appCount: 6 },
  friday: { ...LOCKED, date: '2027-01-15', prayer: 'fajr', offsetMinutes: 120 },
  streak: { ...LOCKED, historyDays: 4 },
} satisfies Record<string, Scenario | null>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
