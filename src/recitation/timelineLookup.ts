// Pure lookups between a position in a surah's audio and the word recited there.
import type { AyahReference } from '../quran/ayah';
import type { SurahTimeline } from '../quran/timeline';

/** Players disagree on what playing from the very end of a file does, so a seek stops short. */
const END_MARGIN_MS = 500;

export interface RecitedWord {
  ayah: number;
  /** A word number, or `all` where the passage has no word timings. */
  word: number | 'all';
  /** True when `word` belongs to the basmala that precedes ayah 1. */
  isBasmala: boolean;
}

/** Where playback starts: an ayah, a word in it, or an exact position in it. */
export interface SeekTarget extends AyahReference {
  word?: number;
  positionMs?: number;
}

/** Binary search for the number of `items` that start at or before `positionMs`. */
function countStarted(items: { startMs: number }[], positionMs: number): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((items[middleIndex]?.startMs ?? Infinity) <= positionMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** An ayah begins with the silence before its first word. */
export function findAyah(timeline: SurahTimeline, positionMs: number): number {
  return Math.max(countStarted(timeline.ayahs, positionMs), 1);
}

/**
 * Returns the last word that started. In the leading silence of `firstAyah`, the ayah that
 * playback began at, it returns the word about to start.
 */
export function findRecitedWord(
  timeline: SurahTimeline,
  positionMs: number,
  firstAyah = 1,
): RecitedWord {
  if (timeline.hasBasmala && countStarted(timeline.ayahs, positionMs) === 0) {
    return { ayah: 1, word: 'all', isBasmala: true };
  }
  const ayah = findAyah(timeline, positionMs);
  const words = timeline.ayahs[ayah - 1]?.words ?? [];
  const word = words.length > 0 ? words[countStarted(words, positionMs) - 1]?.word : 'all';
  if (word !== undefined || ayah <= firstAyah) return { ayah, word: word ?? 1, isBasmala: false };

  const previousWord = timeline.ayahs[ayah - 2]?.words.at(-1)?.word;
  return { ayah: ayah - 1, word: previousWord ?? 'all', isBasmala: false };
}

/** Returns the first word or ayah start after `positionMs`, or Infinity after the last one. */
export function findNextStartMs(timeline: SurahTimeline, positionMs: number): number {
  const startedAyahCount = countStarted(timeline.ayahs, positionMs);
  const words = timeline.ayahs[startedAyahCount - 1]?.words ?? [];
  const next = words[countStarted(words, positionMs)] ?? timeline.ayahs[startedAyahCount];
  return next?.startMs ?? Infinity;
}

/** True when `target` is the beginning of its surah, which is before the basmala. */
export function isSurahStart({ ayah, word, positionMs }: SeekTarget): boolean {
  return ayah === 1 && word === undefined && !positionMs;
}

export function getTargetPositionMs(timeline: SurahTimeline, target: SeekTarget): number {
  if (target.positionMs !== undefined) return target.positionMs;
  const timing = timeline.ayahs[target.ayah - 1];
  if (!timing || isSurahStart(target)) return 0;
  return (timing.words.find(({ word }) => word === target.word) ?? timing).startMs;
}

/** Clamps `requestedMs` to the playable range. */
export function getTargetAtPosition(timeline: SurahTimeline, requestedMs: number): SeekTarget {
  const positionMs = Math.max(
    Math.min(Math.round(requestedMs), timeline.durationMs - END_MARGIN_MS),
    0,
  );
  return { surah: timeline.surah, ayah: findAyah(timeline, positionMs), positionMs };
}

/** Replaces a position, which holds for one reciter only, with the word that is recited there. */
export function getWordTarget(timeline: SurahTimeline | null, target: SeekTarget): SeekTarget {
  const { positionMs, ...wordTarget } = target;
  if (!timeline || !positionMs) return wordTarget;
  const { word } = findRecitedWord(timeline, positionMs, target.ayah);
  return word === 'all' ? wordTarget : { ...wordTarget, word };
}
