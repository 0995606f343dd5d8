import * as fc from 'fast-check';

import { findTimelineErrors } from '../../test/support/timelineErrors';
import { repairSurahTimings } from './repairSurah';
import type { SourceTiming } from './segment';

/** Words of 2, 1, 3 and 2 letters. */
const WORDS = ['بب', 'ب', 'ببب', 'بب'];

/** Parses segments written as `word@startMs-endMs`. */
function createTiming(startMs: number, endMs: number, segmentsText: string): SourceTiming {
  const segments = [...segmentsText.matchAll(/(\d+)@(\d+)-(\d+)/g)].map((match) => ({
    word: Number(match[1]),
    startMs: Number(match[2]),
    endMs: Number(match[3]),
  }));
  return { startMs, endMs, segments };
}

function repairTimings(...timings: SourceTiming[]) {
  return repairSurahTimings(
    112,
    timings,
    timings.map(() => WORDS),
  );
}

function repairWordStarts(segmentsText: string): string {
  const [ayah] = repairTimings(createTiming(0, 9000, segmentsText)).ayahs;
  return ayah.words.map(({ word, startMs }) => `${word}@${startMs}`).join(' ');
}

const FIRST_AYAH = createTiming(0, 4000, '1@0-950 2@1000-1950 3@2000-2950 4@3000-4000');

test('valid timings report no repair', () => {
  expect(repairTimings(FIRST_AYAH).repairs).toEqual([]);
});

test.each([
  {
    name: 'a repeated phrase goes back',
    source: '1@0-950 2@1000-1950 3@2000-2950 2@3000-3950 3@4000-4950 4@5000-6000',
    expected: '1@0 2@1000 3@2000 2@3000 3@4000 4@5000',
  },
  {
    name: "a skipped word shares the next word's segment by letter count",
    source: '1@0-950 3@1000-3000 4@3050-4000 2@4000-5000',
    expected: '1@0 2@1000 3@1500 4@3050',
  },
  {
    name: "the last word regains a stray's time before it shares its segment",
    source: '1@0-950 2@1000-1950 4@2000-4000 3@4000-7000',
    expected: '1@0 2@1000 3@2000 4@5000',
  },
  {
    name: 'a stray before word 1 becomes part of word 1',
    source: '2@0-250 1@300-950 2@1000-1950 3@2000-2950 4@3000-4000',
    expected: '1@0 2@1000 3@2000 4@3000',
  },
  {
    name: 'a nonexistent word is removed',
    source: '1@0-950 2@1000-1450 9@1500-1950 3@2000-2950 4@3000-4000',
    expected: '1@0 2@1000 3@2000 4@3000',
  },
  {
    name: "a start with a missing digit moves to the previous word's end",
    source: '1@500-950 2@1000-1950 3@200-2950 4@3000-4000',
    expected: '1@500 2@1000 3@1950 4@3000',
  },
  {
    name: 'a segment with an extra digit does not displace later words',
    source: '1@0-950 2@10000-19500 3@2000-2950 4@3000-4000',
    expected: '1@0 2@950 3@2000 4@3000',
  },
  {
    name: 'two words with the same segment divide it',
    source: '1@0-1950 2@0-1950 3@2000-2950 4@3000-4000',
    expected: '1@0 2@1000 3@2000 4@3000',
  },
  {
    name: 'mostly unordered word timings are discarded',
    source: '1@3000-4000 2@2000-2950 3@1000-1950 4@0-950',
    expected: '',
  },
])('$name', ({ source, expected }) => {
  expect(repairWordStarts(source)).toBe(expected);
});

test('an ayah extends over the gap that follows it', () => {
  const { ayahs } = repairTimings(FIRST_AYAH, createTiming(4200, 8000, '4@4300-8000'));

  expect(ayahs[0].endMs).toBe(4200);
});

test('an ayah of zero length takes its range from its words', () => {
  const { ayahs } = repairTimings(FIRST_AYAH, createTiming(4200, 4200, '4@4300-8000'));

  expect(ayahs[1]).toMatchObject({ startMs: 4200, endMs: 8000 });
});

test('a first word that overlaps the previous ayah starts with its own ayah', () => {
  const { ayahs } = repairTimings(FIRST_AYAH, createTiming(4200, 8000, '1@3100-5000 4@5050-8000'));

  expect(ayahs[1].words[0].startMs).toBe(4200);
});

test('an ayah without word timings keeps its range and is reported', () => {
  const { ayahs, repairs } = repairTimings(FIRST_AYAH, createTiming(4200, 8000, ''));

  expect(ayahs[1]).toEqual({ startMs: 4200, endMs: 8000, words: [] });
  expect(repairs).toEqual([{ kind: 'untimedAyah', key: '112:2' }]);
});

test('arbitrary timings become a valid timeline', () => {
  const time = fc.integer({ min: -100, max: 5000 });
  const segment = fc.record({ word: fc.integer({ min: -1, max: 6 }), startMs: time, endMs: time });
  const timing = fc.record({ startMs: time, endMs: time, segments: fc.array(segment) });

  fc.assert(
    fc.property(fc.array(timing, { minLength: 1, maxLength: 4 }), (timings) => {
      const wordCounts = timings.map(() => WORDS.length);
      expect(findTimelineErrors(repairTimings(...timings).ayahs, wordCounts)).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
