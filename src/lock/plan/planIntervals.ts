// Flattens overlapping blocks into the plan's sorted, non-overlapping intervals.
import { compareByStart } from '../timeRange';
import type { LockPlan, PlanInterval } from './planFormat';
import { createPlanTable } from './planTable';

interface ReasonRange {
  startMs: number;
  endMs: number;
  isPrayer: boolean;
  /** Index into `LockPlan.reasons`. */
  reasonIndex: number;
}

/** Bounds the plan's size. It is more lines than a block screen can show. */
const MAX_REASONS_WITH_PRAYER = 20;

/** A prayer blocks every app, so leaving out a rule under it frees none. */
function getReasonList(activeRanges: ReasonRange[]): number[] {
  const maxCount = activeRanges[0]?.isPrayer ? MAX_REASONS_WITH_PRAYER : Infinity;
  return activeRanges.slice(0, maxCount).map(({ reasonIndex }) => reasonIndex);
}

/** Each interval lists its prayer first, then its rules in order of arming. */
export function createIntervals(
  ranges: ReasonRange[],
): Pick<LockPlan, 'reasonLists' | 'intervals'> {
  const reasonLists = createPlanTable<number[]>();
  const intervals: PlanInterval[] = [];

  function addInterval(startMs: number, endMs: number, reasonList: number[]): void {
    const reasonListIndex = reasonLists.getIndex(reasonList.join(), () => reasonList);
    const previous = intervals.at(-1);
    if (previous?.endMs === startMs && previous.reasonListIndex === reasonListIndex) {
      previous.endMs = endMs;
    } else {
      intervals.push({ startMs, endMs, reasonListIndex });
    }
  }

  const sortedRanges = [...ranges].sort(compareByStart);
  let activeRanges: ReasonRange[] = [];
  let firstEndMs = Infinity;
  sortedRanges.forEach((range, index) => {
    if (range.isPrayer) activeRanges.unshift(range);
    else activeRanges.push(range);
    firstEndMs = Math.min(firstEndMs, range.endMs);

    // Emits the intervals between the start of this range and the start of the next.
    const nextStartMs = sortedRanges[index + 1]?.startMs ?? Infinity;
    let { startMs } = range;
    while (activeRanges.length > 0 && startMs < nextStartMs) {
      const endMs = Math.min(firstEndMs, nextStartMs);
      addInterval(startMs, endMs, getReasonList(activeRanges));
      if (endMs === firstEndMs) {
        activeRanges = activeRanges.filter((active) => active.endMs > endMs);
        firstEndMs = Math.min(...activeRanges.map((active) => active.endMs));
      }
      startMs = endMs;
    }
  });

  return { reasonLists: reasonLists.rows, intervals };
}
