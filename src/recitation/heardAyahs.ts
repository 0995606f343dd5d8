// Detects when enough of an ayah has been played for it to count as heard.
import type { AyahReference } from '../quran/ayah';
import type { AyahTiming, SurahTimeline } from '../quran/timeline';
import { findAyah } from './timelineLookup';

const HEARD_FRACTION = 0.8;

interface Interval {
  startMs: number;
  endMs: number;
}

export type IntervalRecorder = (timeline: SurahTimeline, fromMs: number, toMs: number) => void;

/** Adds `added` to disjoint `intervals`, merging it with those that it touches. */
function mergeInterval(intervals: Interval[], added: Interval): Interval[] {
  const isDisjoint = ({ startMs, endMs }: Interval) =>
    endMs < added.startMs || startMs > added.endMs;
  const touching = [added, ...intervals.filter((interval) => !isDisjoint(interval))];
  const merged = {
    startMs: Math.min(...touching.map(({ startMs }) => startMs)),
    endMs: Math.max(...touching.map(({ endMs }) => endMs)),
  };
  return [...intervals.filter(isDisjoint), merged];
}

function getTotalMs(intervals: Interval[]): number {
  return intervals.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}

/** Returns a function that records played intervals. A part played twice counts once. */
export function createHeardRecorder(onHeard: (reference: AyahReference) => void): IntervalRecorder {
  const playedIntervals = new WeakMap<AyahTiming, Interval[]>();

  return (timeline, fromMs, toMs) => {
    const firstAyah = findAyah(timeline, fromMs);
    const lastAyah = findAyah(timeline, toMs);

    timeline.ayahs.slice(firstAyah - 1, lastAyah).forEach((timing, offset) => {
      const played = {
        startMs: Math.max(fromMs, timing.startMs),
        endMs: Math.min(toMs, timing.endMs),
      };
      if (played.endMs <= played.startMs) return;

      const intervals = mergeInterval(playedIntervals.get(timing) ?? [], played);
      const isHeard = getTotalMs(intervals) >= HEARD_FRACTION * getTotalMs([timing]);
      // The reset lets a rule that arms later count another hearing of this ayah.
      playedIntervals.set(timing, isHeard ? [] : intervals);
      if (isHeard) onHeard({ surah: timeline.surah, ayah: firstAyah + offset });
    });
  };
}
