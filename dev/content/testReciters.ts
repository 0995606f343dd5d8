// Generates two test reciters whose word durations follow the words' letter counts.
import { countLetters } from '../../content/quran/words';
import type { BundledReciter } from '../../content/recitations/recitations';
import type { SourceTiming } from '../../content/timings/segment';
import { createTimelines } from '../../content/timings/timelines';
import { getAyahAtIndex } from '../../src/quran/ayah';

const TEST_RECITERS = [
  {
    id: 'test-slow',
    name: 'Test ticks (slow)',
    nameArabic: 'نقرات تجريبية (بطيئة)',
    letterMs: 120,
  },
  { id: 'test-fast', name: 'Test ticks (fast)', nameArabic: 'نقرات تجريبية (سريعة)', letterMs: 48 },
];
const BASE_WORD_MS = 240;
const AYAH_PAUSE_MS = 240;

function createSourceTimings(ayahWords: string[][], letterMs: number): SourceTiming[] {
  let positionMs = 0;
  return ayahWords.map((words, ayahIndex) => {
    if (getAyahAtIndex(ayahIndex).ayah === 1) positionMs = 0;
    const ayahStartMs = positionMs;
    const segments = words.map((word, wordIndex) => {
      const startMs = positionMs;
      positionMs += BASE_WORD_MS + letterMs * countLetters(word);
      return { word: wordIndex + 1, startMs, endMs: positionMs };
    });
    positionMs += AYAH_PAUSE_MS;
    return { startMs: ayahStartMs, endMs: positionMs, segments };
  });
}

export function createTestReciters(ayahWords: string[][]): BundledReciter[] {
  return TEST_RECITERS.map(({ letterMs, ...reciter }) => {
    const sourceTimings = createSourceTimings(ayahWords, letterMs);
    return {
      ...reciter,
      timelines: createTimelines(reciter.id, sourceTimings, ayahWords).timelines,
    };
  });
}
