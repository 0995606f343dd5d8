// Builds the lock plan: everything that native code needs to block apps for the next 30 days.
import { addCalendarDays, getCalendarDate } from '../../prayer/calendar';
import { getGoalProgress } from '../rules/rules';
import { getLastScheduledDate } from '../schedule/schedule';
import { type BoundedRange, mergeRanges } from '../timeRange';
import type { LockContext, LockData } from '../types';
import { describeBlock, type LockTranslator } from './blockDescription';
import { type Block, listComingBlocks } from './blocks';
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

/**
 * The scheduled days around `nowMs`. While a clock jump is unresolved, the days on both sides of it
 * are included, so that locks go on if the clock is corrected while the app is closed.
 */
function listPlannedRanges(data: LockData, nowMs: number, timeZone: string): BoundedRange[] {
  const { clockJump } = data.summary;
  const instantsMs = clockJump ? [nowMs, clockJump.fromMs, clockJump.toMs] : [nowMs];
  const plannedDays = instantsMs.flatMap((instantMs) => {
    const today = getCalendarDate(instantMs, timeZone);
    const firstDate = addCalendarDays(today, -1);
    const lastDate = getLastScheduledDate(data.days, today);
    return data.days.filter(({ date }) => date >= firstDate && date <= lastDate);
  });
  return mergeRanges(
    plannedDays.map(({ windows, endMs }) => ({ startMs: windows.fajr.startMs, endMs })),
  );
}

/** Returns null if there is no place or no app. `data` must be advanced to `context.nowMs`. */
export function createLockPlan(
  data: LockData,
  context: LockContext,
  { translator, appearance, intention }: PlanPresentation,
): LockPlan | null {
  if (!context.place || data.apps.length === 0) return null;
  const plannedRanges = listPlannedRanges(data, context.nowMs, context.place.timeZone);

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

  const ranges = plannedRanges.flatMap(({ startMs, endMs }) => {
    const nowMs = data.summary.clockJump ? startMs : context.nowMs;
    return listComingBlocks(data, { ...context, nowMs }, endMs).map((block) => ({
      startMs: Math.max(block.startMs, startMs),
      endMs: Math.min(block.endMs ?? Infinity, endMs),
      isPrayer: block.kind === 'prayer',
      reasonIndex: reasons.getIndex(getReasonKey(block), () => createReason(block)),
    }));
  });

  return {
    version: LOCK_PLAN_VERSION,
    expiresAtMs: plannedRanges.at(-1)?.endMs ?? context.nowMs,
    appearance,
    intention,
    tokens: data.apps.map(({ token }) => token),
    tokenSets: tokenSets.rows,
    reasons: reasons.rows,
    ...createIntervals(ranges),
  };
}
