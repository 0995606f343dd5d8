// A regular timeline: 3 ayahs of 4 words of 1 second.
import type { SurahTimeline } from '../../src/quran/timeline';

export const WORD_MS = 1000;
export const AYAH_MS = 4 * WORD_MS;
export const SURAH_MS = 3 * AYAH_MS;

export function createTimeline(overrides: Partial<SurahTimeline> = {}): SurahTimeline {
  return {
    reciterId: 'first',
    surah: 103,
    durationMs: SURAH_MS,
    byteCount: 1000,
    hasBasmala: false,
    ayahs: [0, AYAH_MS, 2 * AYAH_MS].map((startMs) => ({
      startMs,
      endMs: startMs + AYAH_MS,
      words: [1, 2, 3, 4].map((word) => ({ word, startMs: startMs + (word - 1) * WORD_MS })),
    })),
    ...overrides,
  };
}
