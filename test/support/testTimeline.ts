// A regular timeline: by default 3 ayahs of 4 words of 1 second.
import { createTickRecording } from '../../dev/content/tickAudio';
import type { SurahTimeline } from '../../src/quran/timeline';

export const WORD_MS = 1000;
export const AYAH_MS = 4 * WORD_MS;
export const SURAH_MS = 3 * AYAH_MS;

export function createTimeline({
  ayahCount = 3,
  ...overrides
}: Partial<SurahTimeline> & { ayahCount?: number } = {}): SurahTimeline {
  const startsMs = Array.from({ length: ayahCount }, (_item, index) => index * AYAH_MS);
  const timeline = {
    reciterId: 'first',
    surah: 103,
    durationMs: ayahCount * AYAH_MS,
    recording: null,
    hasBasmala: false,
    ayahs: startsMs.map((startMs) => ({
      startMs,
      endMs: startMs + AYAH_MS,
      words: [1, 2, 3, 4].map((word) => ({ word, startMs: startMs + (word - 1) * WORD_MS })),
    })),
    ...overrides,
  };
  return { ...timeline, recording: createTickRecording(timeline) };
}
