// Half-open ranges of epoch milliseconds.

export interface TimeRange {
  startMs: number;
  /** Exclusive. Null means unbounded. */
  endMs: number | null;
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
