// What plays after what: the basmala, the surah, its repeats and the next surah.
import { hasOpeningBasmala, SURAH_COUNT } from '../quran/ayah';
import type { SurahTimeline } from '../quran/timeline';
import { getRecordingEndMs } from '../quran/timelineRecording';
import { findAyah, getTargetPositionMs, isSurahStart, type SeekTarget } from './timelineLookup';

/** The surah whose first ayah is the basmala. */
export const BASMALA_SURAH = 1;
const AYAH_PLAY_COUNT = 3;

/** `ayah` plays each ayah `AYAH_PLAY_COUNT` times. `surah` plays the same surah without end. */
export type RepeatMode = 'off' | 'ayah' | 'surah';

/** Resolves to null when the timings cannot be read. */
export type TimelineLoader = (surah: number) => Promise<SurahTimeline | null>;

/** A point in the order of playback. */
export interface Cursor {
  /** The surah whose audio plays. */
  timeline: SurahTimeline;
  positionMs: number;
  /** Set while 1:1 plays as the basmala of this surah. */
  openedSurah: SurahTimeline | null;
  /** How many times the ayah has begun to play. */
  playCount: number;
}

/** `target` is where playback would have continued. */
export type OrderEnd = { reason: 'finished' } | { reason: 'unavailable'; target: SeekTarget };

/** True when playback from `target` begins with a basmala that the surah's own file lacks. */
export function needsBasmala(timeline: SurahTimeline, target: SeekTarget): boolean {
  return isSurahStart(target) && hasOpeningBasmala(target.surah) && !timeline.hasBasmala;
}

export function createCursor(timeline: SurahTimeline, positionMs: number): Cursor {
  return { timeline, positionMs, openedSurah: null, playCount: 1 };
}

export function getCursorTarget({ timeline, positionMs, openedSurah }: Cursor): SeekTarget {
  if (openedSurah) return { surah: openedSurah.surah, ayah: 1 };
  return { surah: timeline.surah, ayah: findAyah(timeline, positionMs), positionMs };
}

export async function getStartCursor(
  timeline: SurahTimeline,
  target: SeekTarget,
  loadTimeline: TimelineLoader,
): Promise<Cursor> {
  const basmalaTimeline = needsBasmala(timeline, target) ? await loadTimeline(BASMALA_SURAH) : null;
  if (!basmalaTimeline) return createCursor(timeline, getTargetPositionMs(timeline, target));
  const startMs = basmalaTimeline.ayahs[0]?.startMs ?? 0;
  return { ...createCursor(basmalaTimeline, startMs), openedSurah: timeline };
}

function getSurahEndMs({ recording, durationMs }: SurahTimeline): number {
  return recording ? getRecordingEndMs(recording) : durationMs;
}

/** Returns the position at which playback from `cursor` next jumps. */
export function getPassageEndMs(cursor: Cursor, repeatMode: RepeatMode): number {
  const { timeline, positionMs, openedSurah } = cursor;
  const isOneAyah = openedSurah !== null || repeatMode === 'ayah';
  const nextAyah = isOneAyah ? timeline.ayahs[findAyah(timeline, positionMs)] : undefined;
  return Math.min(nextAyah?.startMs ?? Infinity, getSurahEndMs(timeline));
}

/** Returns what follows once playback has run from `cursor` to `endMs`. */
export async function getNextCursor(
  cursor: Cursor,
  endMs: number,
  { repeatMode, loadTimeline }: { repeatMode: RepeatMode; loadTimeline: TimelineLoader },
): Promise<Cursor | OrderEnd> {
  const { timeline, positionMs, openedSurah, playCount } = cursor;
  if (endMs < getPassageEndMs(cursor, repeatMode)) return { ...cursor, positionMs: endMs };
  if (openedSurah) return createCursor(openedSurah, 0);
  if (repeatMode === 'ayah' && playCount < AYAH_PLAY_COUNT) {
    const startMs = timeline.ayahs[findAyah(timeline, positionMs) - 1]?.startMs ?? 0;
    return { ...cursor, positionMs: startMs, playCount: playCount + 1 };
  }
  if (endMs < getSurahEndMs(timeline)) return createCursor(timeline, endMs);

  const isRepeated = repeatMode === 'surah';
  const target = { surah: isRepeated ? timeline.surah : timeline.surah + 1, ayah: 1 };
  if (target.surah > SURAH_COUNT) return { reason: 'finished' };
  const nextTimeline = isRepeated ? timeline : await loadTimeline(target.surah);
  if (!nextTimeline) return { reason: 'unavailable', target };
  return getStartCursor(nextTimeline, target, loadTimeline);
}
