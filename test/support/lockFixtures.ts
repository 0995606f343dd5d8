// Places, apps, rules and plans for the lock's tests. Imports no React or Expo, so tsx can run it.
import { createHash } from 'node:crypto';

import type { Language } from '../../src/i18n/languages';
import { createTranslator } from '../../src/i18n/translator';
import { advanceLockData } from '../../src/lock/advance';
import { createLockPlan } from '../../src/lock/plan/plan';
import type { LockPlan } from '../../src/lock/plan/planFormat';
import { createShieldAppearance } from '../../src/lock/plan/shieldAppearance';
import { INITIAL_SUMMARY } from '../../src/lock/records';
import { upsertRule } from '../../src/lock/rules/ruleEdits';
import type { BlockedApp, LockContext, LockData, RuleDraft } from '../../src/lock/types';
import { getZoneOffsetMinutes } from '../../src/prayer/calendar';
import { prayerTimesOn } from '../../src/prayer/prayerTimes';
import { type Location, type Place, type Prayer, PRAYERS } from '../../src/prayer/types';
import { createColors } from '../../src/theme/colors';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MONDAY = '2027-03-01';
export const TUESDAY = '2027-03-02';
export const FRIDAY = '2027-03-05';

function createLocation(timeZone: string, countryCode: string, lat: number, lng: number): Location {
  return { city: timeZone.split('/')[1], countryCode, timeZone, lat, lng };
}

export const CAIRO = createLocation('Africa/Cairo', 'EG', 30.04, 31.24);
export const LONDON = createLocation('Europe/London', 'GB', 51.51, -0.13);
export const NEW_YORK = createLocation('America/New_York', 'US', 40.71, -74.01);
export const RIYADH = createLocation('Asia/Riyadh', 'SA', 24.69, 46.72);
export const JAKARTA = createLocation('Asia/Jakarta', 'ID', -6.21, 106.85);
export const AUCKLAND = createLocation('Pacific/Auckland', 'NZ', -36.85, 174.76);
export const HONOLULU = createLocation('Pacific/Honolulu', 'US', 21.31, -157.86);
export const LONGYEARBYEN = createLocation('Arctic/Longyearbyen', 'SJ', 78.22, 15.65);

function createPlace(location: Location): Place {
  return { ...location, method: 'MuslimWorldLeague', asrSchool: 'standard' };
}

export function getPrayerMs(date: string, prayer: Prayer, location = CAIRO): number {
  return prayerTimesOn(date, createPlace(location))[prayer];
}

/** Each app's id is its token. */
export function createApps(count: number, createToken = (index) => `app-${index}`): BlockedApp[] {
  return Array.from({ length: count }, (_, index) => {
    const token = createToken(index);
    return { id: token, token, label: `App ${index}`, addedAtMs: 0 };
  });
}

/** Shaped like an encoded iOS ApplicationToken: base64 of JSON that holds 128 bytes in base64. */
export function createIosToken(index: number): string {
  const data = createHash('shake256', { outputLength: 128 }).update(String(index)).digest('base64');
  return Buffer.from(JSON.stringify({ data })).toString('base64');
}

export function createRule(fields: Partial<RuleDraft> = {}): RuleDraft {
  return {
    goal: { type: 'ayahs', surah: 2, ayahCount: 10 },
    appIds: ['app-0'],
    schedule: 'once',
    days: [],
    startMinute: null,
    ...fields,
  };
}

/** 100 apps and 50 rules. Each rule has its own start time, and no two weekdays are alike. */
export function createLargeRuleSet(): { apps: BlockedApp[]; rules: RuleDraft[] } {
  const apps = createApps(100, createIosToken);
  const rules = Array.from({ length: 50 }, (_, index) =>
    createRule({
      goal: { type: 'ayahs', surah: 2, ayahCount: 200 + index },
      appIds: apps.slice(index, index + 50).map(({ id }) => id),
      schedule: 'weekdays',
      days: [0, 1, 2, 3, 4, 5, 6].filter((day) => day !== index),
      startMinute: 7 * 60 + index * 13,
    }),
  );
  return { apps, rules };
}

interface PlanOptions {
  /** The user finishes onboarding in Cairo at this instant. */
  nowMs: number;
  apps: BlockedApp[];
  rules?: RuleDraft[];
  enabledPrayers?: Prayer[];
  language?: Language;
  intention?: string;
}

export function createTestPlan(options: PlanOptions): LockPlan {
  const { nowMs, apps, rules = [], enabledPrayers = [...PRAYERS], intention = '' } = options;
  const context: LockContext = {
    place: createPlace(CAIRO),
    enabledPrayers,
    isFridayRuleEnabled: true,
    isPremium: true,
    nowMs,
    getUtcOffsetMinutes: (epochMs) => getZoneOffsetMinutes(epochMs, CAIRO.timeZone),
  };
  const emptyLists = { days: [], rules: [], occurrences: [], sessions: [], badges: [] };
  let data: LockData = { ...emptyLists, apps, summary: INITIAL_SUMMARY };
  rules.forEach((rule, index) => {
    data = upsertRule(data, `rule-${index}`, rule, context);
  });

  const translator = createTranslator(options.language ?? 'en');
  return createLockPlan(advanceLockData(data, context).data, context, {
    translator: { t: translator.t, getSurahName: String },
    appearance: createShieldAppearance(translator, createColors('teal')),
    intention,
  });
}
