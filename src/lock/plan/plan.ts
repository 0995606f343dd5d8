// Builds the lock plan: everything that native code needs to block apps for the next 30 days.
import { addCalendarDays, getCalendarDate } from '../../prayer/calendar';
import { scheduleOccurrences } from '../rules/occurrences';
import { getActiveRules, getGoalProgress } from '../rules/rules';
import { SCHEDULED_DAY_COUNT } from '../schedule/schedule';
import { getPrayerLocks } from '../schedule/windows';
import type { LockContext, LockData } from '../types';
import { describeBlock, type LockTranslator } from './blockDescription';
import { type Block, listBlocks } from './blocks';
import {
  LOCK_PLAN_VERSION,
  type LockPlan,
  type PlanReason,
  type ShieldAppearance,
} from './planFormat';
import { createIntervals } from './planIntervals';
import { createPlanTable } from './planTable';

export interface PlanPresentation {
  translator: LockTranslator;
  appearance: ShieldAppearance;
  intention: string;
}

/** Equal for blocks that have the same apps and text, so that each text is translated once. */
function getReasonKey(block: Block): string {
  if (block.kind === 'prayer') return block.window.readMs > 0 ? block.id : block.window.prayer;
  return getGoalProgress(block.rule.goal, block.occurrence) > 0 ? block.id : block.rule.id;
}

function listPlannedBlocks(data: LockData, context: LockContext, untilMs: number): Block[] {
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
  return listBlocks(sources, context.nowMs);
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

  function createReason(block: Block): PlanReason {
    const tokenSet = block.appIds
      .map((appId) => tokenIndexesByAppId.get(appId))
      .filter((tokenIndex) => tokenIndex !== undefined)
      .sort((first, second) => first - second);
    const tokenSetIndex = tokenSets.getIndex(tokenSet.join(), () => tokenSet);
    return { tokenSetIndex, ...describeBlock(block, translator) };
  }

  const ranges = listPlannedBlocks(data, context, expiresAtMs)
    .map((block) => ({
      startMs: block.startMs,
      endMs: Math.min(block.endMs ?? Infinity, expiresAtMs),
      isPrayer: block.kind === 'prayer',
      reasonIndex: reasons.getIndex(getReasonKey(block), () => createReason(block)),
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
