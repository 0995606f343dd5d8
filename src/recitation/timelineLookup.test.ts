// Lookups between audio positions and words.
import * as fc from 'fast-check';

import { createTimeline, SURAH_MS } from '../../test/support/testTimeline';
import {
  findAyah,
  findNextStartMs,
  findRecitedWord,
  getTargetAtPosition,
  getTargetPositionMs,
} from './timelineLookup';

/** The reciter says the basmala, then words 1, 2, 3, then repeats from word 2. */
const REPEATING_TIMELINE = createTimeline({
  hasBasmala: true,
  ayahs: [
    {
      startMs: 3000,
      endMs: 9000,
      words: [1, 2, 3, 2, 3].map((word, index) => ({ word, startMs: 3500 + index * 1000 })),
    },
    { startMs: 9000, endMs: SURAH_MS, words: [] },
  ],
});

test.each([
  ["the file's own basmala", 0, { ayah: 1, word: 'all', isBasmala: true }],
  ["an ayah's leading silence", 3000, { ayah: 1, word: 1, isBasmala: false }],
  ['the instant before a word starts', 4499, { ayah: 1, word: 1 }],
  ["a word's start", 4500, { ayah: 1, word: 2 }],
  ['a repeated phrase', 6500, { ayah: 1, word: 2 }],
  ["the gap after an ayah's last word", 8999, { ayah: 1, word: 3 }],
  ['an ayah with no word timings', 9000, { ayah: 2, word: 'all' }],
  ['a position after the last timing', 99_000, { ayah: 2 }],
])('finds the word for %s', (_name, positionMs, expected) => {
  expect(findRecitedWord(REPEATING_TIMELINE, positionMs)).toMatchObject(expected);
});

describe("in the silence before ayah 2's first word", () => {
  const timeline = createTimeline({
    ayahs: [
      { startMs: 0, endMs: 1000, words: [{ word: 1, startMs: 0 }] },
      { startMs: 1000, endMs: 2000, words: [{ word: 1, startMs: 1500 }] },
    ],
  });

  test('ayah 2 is already current', () => {
    expect(findAyah(timeline, 1200)).toBe(2);
  });

  test('the last word that started stays highlighted', () => {
    expect(findRecitedWord(timeline, 1200)).toMatchObject({ ayah: 1, word: 1 });
  });

  test('playback that began at ayah 2 lights its first word', () => {
    expect(findRecitedWord(timeline, 1200, 2)).toMatchObject({ ayah: 2, word: 1 });
  });
});

test('a repeated word is played from its first occurrence', () => {
  expect(getTargetPositionMs(REPEATING_TIMELINE, { surah: 103, ayah: 1, word: 2 })).toBe(4500);
});

test("a word with no timing is played from its ayah's start", () => {
  expect(getTargetPositionMs(REPEATING_TIMELINE, { surah: 103, ayah: 2, word: 2 })).toBe(9000);
});

test("a surah is played from its file's own basmala", () => {
  expect(getTargetPositionMs(REPEATING_TIMELINE, { surah: 103, ayah: 1 })).toBe(0);
});

test('a seek to the end of the bar leaves audio to play', () => {
  expect(getTargetAtPosition(REPEATING_TIMELINE, SURAH_MS).positionMs).toBeLessThan(SURAH_MS);
});

test('the word never changes before the next start', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: SURAH_MS }), (positionMs) => {
      const nextStartMs = findNextStartMs(REPEATING_TIMELINE, positionMs);
      expect(nextStartMs).toBeGreaterThan(positionMs);
      expect(findRecitedWord(REPEATING_TIMELINE, nextStartMs - 1)).toEqual(
        findRecitedWord(REPEATING_TIMELINE, positionMs),
      );
    }),
    { seed: 4103 },
  );
});
