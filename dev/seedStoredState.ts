// Writes a user's stored state through the real storage code, for scenarios, tests and benchmarks.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { createPersistoid } from 'redux-persist';

import { advanceLockData } from '../src/lock/advance';
import { updateSummary } from '../src/lock/records';
import { upsertRule } from '../src/lock/rules/ruleEdits';
import { SCHEDULED_DAY_COUNT, updateSchedule } from '../src/lock/schedule/schedule';
import { getPrayerLocks, GOAL_MS } from '../src/lock/schedule/windows';
import type { LockContext, LockData, ReadingSession, RuleDraft } from '../src/lock/types';
import { addCalendarDays, getCalendarDate } from '../src/prayer/calendar';
import { prayerTimesOn } from '../src/prayer/prayerTimes';
import { type Location, mapPrayers, type Place } from '../src/prayer/types';
import type { Entitlement } from '../src/services/billing';
import type { Services } from '../src/services/services';
import type { PickedApp } from '../src/services/shield';
import { loadLockData } from '../src/storage/loadLockData';
import { migrateDatabase } from '../src/storage/migrations';
import { saveLockData, saveSessions } from '../src/storage/saveLockData';
import { SLICE_FORMAT_VERSION } from '../src/storage/sliceFormat';
import {
  createDefaultPreferences,
  type Preferences,
} from '../src/store/preferences/preferencesSlice';

export interface StoredStateSeed {
  preferences: Partial<Preferences> & { location: Location };
  entitlement?: Entitlement;
  /** Each app's id is its token. */
  apps?: PickedApp[];
  /** Saved at the current instant, with the ids `rule-0`, `rule-1` and so on. */
  rules?: RuleDraft[];
  /** How many done days precede the current one. */
  doneDayCount?: number;
  /** Whether the prayer under way is met too. */
  isCurrentPrayerMet?: boolean;
}

type SeedServices = Pick<Services, 'clock' | 'preferenceStorage' | 'openUserDatabase'>;

/** One minute before the Fajr that is `doneDayCount` days before the latest one. */
function getOnboardingMs(place: Place, nowMs: number, doneDayCount: number): number {
  const today = getCalendarDate(nowMs, place.timeZone);
  const isBeforeFajr = nowMs < prayerTimesOn(today, place).fajr;
  const firstDate = addCalendarDays(today, -doneDayCount - Number(isBeforeFajr));
  return prayerTimesOn(firstDate, place).fajr - millisecondsInMinute;
}

/** Generates every window since `onboardedAtMs`, and meets each one whose lock has ended. */
function addHistory(
  emptyData: LockData,
  context: LockContext,
  onboardedAtMs: number,
  isCurrentPrayerMet: boolean,
): LockData {
  let data = emptyData;
  const stepMs = SCHEDULED_DAY_COUNT * millisecondsInDay;
  for (let nowMs = onboardedAtMs; nowMs < context.nowMs; nowMs += stepMs) {
    data = updateSchedule(data, { ...context, nowMs });
  }
  // The steps above stand for daily use, not for jumps of the clock.
  data = updateSummary(updateSchedule(data, context), { clockJump: null });

  const metLocks = getPrayerLocks(data.days).filter(
    ({ window, endMs }) => (isCurrentPrayerMet ? window.startMs : endMs) <= context.nowMs,
  );
  const metWindows = new Set(metLocks.map(({ window }) => window));
  const days = data.days.map((day) => ({
    ...day,
    windows: mapPrayers((prayer) => {
      const window = day.windows[prayer];
      const metAtMs = window.startMs + GOAL_MS;
      return metWindows.has(window) ? { ...window, readMs: GOAL_MS, metAtMs } : window;
    }),
  }));
  const sessions = [...metWindows].map(({ id, startMs }): ReadingSession => ({
    id: `seed:${id}`,
    windowId: id,
    mode: 'reels',
    startedAtMs: startMs,
    readMs: GOAL_MS,
    ayahsRead: [],
  }));
  return { ...data, days, sessions };
}

export function writeSlice(
  { preferenceStorage }: SeedServices,
  key: string,
  state: object,
): unknown {
  const persistoid = createPersistoid({ key, storage: preferenceStorage });
  persistoid.update({ ...state, _persist: { version: SLICE_FORMAT_VERSION, rehydrated: true } });
  return persistoid.flush();
}

/**
 * Seeds empty storage at the instant of `services.clock`. Every earlier lock is met, and the
 * prayer under way is locked with no seconds read.
 */
export async function seedStoredState(
  services: SeedServices,
  { entitlement, apps = [], rules = [], doneDayCount = 0, ...seed }: StoredStateSeed,
): Promise<void> {
  const { clock } = services;
  const nowMs = clock.getEpochMs();
  const preferences = { ...createDefaultPreferences(), ...seed.preferences };
  const place = { ...preferences.location, ...preferences.calculation };
  const onboardedAtMs = getOnboardingMs(place, nowMs, doneDayCount);
  const context: LockContext = {
    place,
    enabledPrayers: preferences.enabledPrayers,
    isFridayRuleEnabled: preferences.isFridayRuleEnabled,
    isPremium: entitlement?.premium ?? false,
    nowMs,
    getUtcOffsetMinutes: clock.getUtcOffsetMinutes,
  };

  const database = await services.openUserDatabase();
  await migrateDatabase(database);
  const emptyData = await loadLockData(database, onboardedAtMs);
  let data = addHistory(emptyData, context, onboardedAtMs, seed.isCurrentPrayerMet ?? false);
  data.apps = apps.map(({ token, label }) => ({
    id: token,
    token,
    label,
    addedAtMs: onboardedAtMs,
  }));
  rules.forEach((rule, index) => {
    data = upsertRule(data, `rule-${index}`, rule, context);
  });
  await saveLockData(database, emptyData, advanceLockData(data, context).data);
  await saveSessions(database, [], data.sessions);

  // Archives the history, as the launches during it would have.
  const recentData = await loadLockData(database, nowMs);
  await saveLockData(database, recentData, recentData);

  await writeSlice(services, 'preferences', { ...preferences, onboardedAtMs });
  if (entitlement) await writeSlice(services, 'entitlement', entitlement);
}
