// Queries a reciter's timings for one surah, and defines their stored encoding.
import type { Database } from '../sqlite/database';
import { getRecording, type Recording } from './timelineRecording';

export interface WordStart {
  /** Counts from 1 within the ayah. */
  word: number;
  startMs: number;
}

/** All times are offsets in the surah's audio file. */
export interface AyahTiming {
  startMs: number;
  /** Equals the next ayah's `startMs`. */
  endMs: number;
  /**
   * Strictly increasing in `startMs`, within the ayah's range. `word` begins at 1, then increases
   * by one or goes back where the reciter repeats. Empty when the ayah has no word timings.
   */
  words: WordStart[];
}

export interface SurahTimeline {
  reciterId: string;
  surah: number;
  /** The last ayah's `endMs`. */
  durationMs: number;
  /** Null when the publisher supplied no audio file. */
  recording: Recording | null;
  /** Whether the audio file contains the basmala before ayah 1. */
  hasBasmala: boolean;
  /** Ayah number n is `ayahs[n - 1]`. */
  ayahs: AyahTiming[];
}

/** Word offsets are relative to `startMs`. */
type StoredAyah = [startMs: number, endMs: number, words: number[], offsetsMs: number[]];

interface TimelineRow {
  hasBasmala: number;
  timings: string;
}

const TIMELINE_SQL = `
  SELECT has_basmala AS hasBasmala, timings
  FROM timelines WHERE reciter_id = ? AND surah = ?`;

export function encodeTimings(ayahs: AyahTiming[]): string {
  const storedAyahs = ayahs.map(({ startMs, endMs, words }): StoredAyah => [
    startMs,
    endMs,
    words.map((wordStart) => wordStart.word),
    words.map((wordStart) => wordStart.startMs - startMs),
  ]);
  return JSON.stringify(storedAyahs);
}

export function decodeTimings(timings: string): AyahTiming[] {
  const storedAyahs: StoredAyah[] = JSON.parse(timings);
  return storedAyahs.map(([startMs, endMs, words, offsetsMs]) => ({
    startMs,
    endMs,
    words: words.map((word, index) => ({ word, startMs: startMs + (offsetsMs[index] ?? 0) })),
  }));
}

export function getDurationMs(ayahs: AyahTiming[]): number {
  return ayahs.at(-1)?.endMs ?? 0;
}

/** Returns null for a `reciterId` that is not bundled. */
export async function getSurahTimeline(
  database: Database,
  reciterId: string,
  surah: number,
): Promise<SurahTimeline | null> {
  const [row, recording] = await Promise.all([
    database.getFirstAsync<TimelineRow>(TIMELINE_SQL, [reciterId, surah]),
    getRecording(database, reciterId, surah),
  ]);
  if (!row) return null;
  const ayahs = decodeTimings(row.timings);
  return {
    reciterId,
    surah,
    durationMs: getDurationMs(ayahs),
    recording,
    hasBasmala: row.hasBasmala === 1,
    ayahs,
  };
}
