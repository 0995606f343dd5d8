// Generates the text files of a publisher's media directory.
import { formatAyahKey, getAyahAtIndex, TOTAL_AYAH_COUNT } from '../../src/quran/ayah';

const REFERENCES = Array.from({ length: TOTAL_AYAH_COUNT }, (_item, index) =>
  getAyahAtIndex(index),
);

/** Line n holds the ayah at index n - 1. The last line names the translator. */
export function createTanzilLines(): string[] {
  const ayahLines = REFERENCES.map(
    ({ surah, ayah }) => `${surah}|${ayah}|Testo è ${surah}:${ayah}`,
  );
  return [...ayahLines, '#  Translator: Test Translator'];
}

/** Every ayah lasts 2 seconds and has no word timings. */
export function createSegmentEntries(): Record<string, object> {
  return Object.fromEntries(
    REFERENCES.map((reference) => [
      formatAyahKey(reference),
      {
        timestamp_from: (reference.ayah - 1) * 2000,
        timestamp_to: reference.ayah * 2000,
        segments: [],
      },
    ]),
  );
}
