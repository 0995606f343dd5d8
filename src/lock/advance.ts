// Brings the lock data up to an instant. One second and 400 days take the same path.
import { millisecondsInDay } from 'date-fns/constants';

import { awardBadges } from './progress/badges';
import { creditReading, type ReadingSample } from './reading/readingCredit';
import { armRules, scheduleOccurrences } from './rules/occurrences';
import { updateSchedule } from './schedule/schedule';
import { listWindows } from './schedule/windows';
import { updateAcceptedOffset } from './schedule/zoneChange';
import type { LockContext, LockData } from './types';

interface AdvanceResult {
  data: LockData;
  /** False if nothing changed but reading progress and badges. */
  hasScheduleChanged: boolean;
}

export function advanceLockData(
  data: LockData,
  context: LockContext,
  sample?: ReadingSample,
): AdvanceResult {
  const scheduled = updateAcceptedOffset(armRules(updateSchedule(data, context), context), context);
  const credited = sample ? creditReading(scheduled, sample, context) : scheduled;
  return { data: awardBadges(credited, context.nowMs), hasScheduleChanged: scheduled !== data };
}

/** The next instant at which a derived state can change: a prayer, a rule's range or midnight. */
export function findNextBoundaryMs(data: LockData, context: LockContext): number {
  const { nowMs } = context;
  let nextBoundaryMs = nowMs + millisecondsInDay;
  function addBoundary(boundaryMs: number | null): void {
    if (boundaryMs !== null && boundaryMs > nowMs) {
      nextBoundaryMs = Math.min(nextBoundaryMs, boundaryMs);
    }
  }

  const ranges = [
    ...data.days.flatMap(listWindows),
    ...data.occurrences,
    ...scheduleOccurrences(data, context, nextBoundaryMs),
  ];
  for (const { startMs, endMs } of ranges) {
    addBoundary(startMs);
    addBoundary(endMs);
  }
  for (const { midnightMs } of data.days) addBoundary(midnightMs);
  return nextBoundaryMs;
}
