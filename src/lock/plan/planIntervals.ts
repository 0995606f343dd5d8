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

/** A prayer lock covers every app and is shown first, so the rules under it need no entry. */
function getReasonList(activeRanges: ReasonRange[]): number[] {
  const prayerRange = activeRanges.find((range) => range.isPrayer);
  return prayerRange ? [prayerRange.reasonIndex] : activeRanges.map((range) => range.reasonIndex);
}

export function createIntervals(
  ranges: ReasonRange[],
): Pick<LockPlan, 'reasonLists' | 'intervals'> {
  const reasonLists = createPlanTable<number[]>();
  const intervals: PlanInterval[] = [];

  function addInterval(startMs: number, endMs: number, reasonList: number[]): void {
    // One UTF-16 code unit per index makes a key several times faster than `join` does.
    const key = String.fromCharCode(...reasonList);
    const reasonListIndex = reasonLists.getIndex(key, () => reasonList);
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
    activeRanges.push(range);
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
