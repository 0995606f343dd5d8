// Half-open ranges of epoch milliseconds.

export interface TimeRange {
  startMs: number;
  /** Exclusive. Null means unbounded. */
  endMs: number | null;
}

export interface BoundedRange extends TimeRange {
  endMs: number;
}

export function hasEnded(range: TimeRange, nowMs: number): boolean {
  return range.endMs !== null && range.endMs <= nowMs;
}

export function containsInstant(range: TimeRange, instantMs: number): boolean {
  return range.startMs <= instantMs && !hasEnded(range, instantMs);
}

export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  const endMs = Math.min(first.endMs ?? Infinity, second.endMs ?? Infinity);
  return Math.max(0, endMs - Math.max(first.startMs, second.startMs));
}

export function compareByStart(first: TimeRange, second: TimeRange): number {
  return first.startMs - second.startMs;
}

/** Returns sorted ranges, in which those that overlap or touch are joined. */
export function mergeRanges(ranges: BoundedRange[]): BoundedRange[] {
  const merged: BoundedRange[] = [];
  for (const { startMs, endMs } of [...ranges].sort(compareByStart)) {
    const previous = merged.at(-1);
    if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else merged.push({ startMs, endMs });
  }
  return merged;
}

/** The parts of `range` outside `excludedRanges`, which must be sorted and must not overlap. */
export function subtractRanges(range: TimeRange, excludedRanges: BoundedRange[]): TimeRange[] {
  const parts: TimeRange[] = [];
  let { startMs } = range;
  for (const excluded of excludedRanges) {
    if (getOverlapMs(range, excluded) === 0) continue;
    if (startMs < excluded.startMs) parts.push({ startMs, endMs: excluded.startMs });
    startMs = excluded.endMs;
  }
  if (!hasEnded(range, startMs)) parts.push({ startMs, endMs: range.endMs });
  return parts;
}
