// Builds the lock plan: everything that native code needs to block apps for the next 30 days.
import { addCalendarDays, getCalendarDate } from '../prayer/calendar';
import { describeHold, type LockTranslator } from './describe';
import { type Hold, listHolds } from './holds';
import { scheduleOccurrences } from './occurrences';
import {
  LOCK_PLAN_VERSION,
  type LockPlan,
  type PlanReason,
  type ShieldAppearance,
} from './planFormat';
import { createIntervals } from './planIntervals';
import { createPlanTable } from './planTable';
import { getActiveRules, getGoalProgress } from './rules';
import { SCHEDULED_DAY_COUNT } from './schedule';
import type { LockContext, LockData } from './types';
import { getPrayerLocks } from './windows';

export interface PlanPresentation {
  translator: LockTranslator;
  appearance: ShieldAppearance;
  intention: string;
}

/** Equal for holds that have the same apps and text, so that each text is translated once. */
function getReasonKey(hold: Hold): string {
  if (hold.kind === 'prayer') return hold.window.readMs > 0 ? hold.id : hold.window.prayer;
  return getGoalProgress(hold.rule.goal, hold.occurrence) > 0 ? hold.id : hold.rule.id;
}

function listPlannedHolds(data: LockData, context: LockContext, untilMs: number): Hold[] {
  const storedIds = new Set(data.occurrences.map(({ id }) => id));
  const storedDates = new Set(data.occurrences.map(({ date }) => date));
  const futureOccurrences = scheduleOccurrences(data, context, untilMs).filter(
    ({ id, date }) => !(storedDates.has(date) && storedIds.has(id)),
  );
  const sources = {
    apps: data.apps,
    locks: getPrayerLocks(data.days),
    activeRules: getActiveRules(data.rules, context),
    occurrences: [...data.occurrences, ...futureOccurrences],
  };
  return listHolds(sources, context.nowMs);
}

/** Returns null if there is no place or no app. `data` must be advanced to `context.nowMs`. */
export function createLockPlan(
  data: LockData,
  context: LockContext,
  { translator, appearance, intention }: PlanPresentation,
): LockPlan | null {
  if (!context.place || data.apps.length === 0) return null;
  const today = getCalendarDate(context.nowMs, context.place.timeZone);
  const lastDate = addCalendarDays(today, SCHEDULED_DAY_COUNT);
  const expiresAtMs = data.days.findLast(({ date }) => date <= lastDate)?.endMs ?? context.nowMs;

  const tokenIndexesByAppId = new Map(data.apps.map(({ id }, index) => [id, index]));
  const tokenSets = createPlanTable<number[]>();
  const reasons = createPlanTable<PlanReason>();

  function createReason(hold: Hold): PlanReason {
    const tokenSet = hold.appIds
      .map((appId) => tokenIndexesByAppId.get(appId))
      .filter((tokenIndex) => tokenIndex !== undefined)
      .sort((first, second) => first - second);
    const tokenSetIndex = tokenSets.getIndex(tokenSet.join(), () => tokenSet);
    return { tokenSetIndex, ...describeHold(hold, translator) };
  }

  const ranges = listPlannedHolds(data, context, expiresAtMs)
    .map((hold) => ({
      startMs: hold.startMs,
      endMs: Math.min(hold.endMs ?? Infinity, expiresAtMs),
      isPrayer: hold.kind === 'prayer',
      reasonIndex: reasons.getIndex(getReasonKey(hold), () => createReason(hold)),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);

  return {
    version: LOCK_PLAN_VERSION,
    expiresAtMs,
    appearance,
    intention,
    tokens: data.apps.map(({ token }) => token),
    tokenSets: tokenSets.rows,
    reasons: reasons.rows,
    ...createIntervals(ranges),
  };
}
