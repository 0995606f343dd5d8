import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { getAyahAtIndex, getAyahIndex } from '../../src/quran/ayah';
import type { SurahTimeline } from '../../src/quran/timeline';
import { describeWithSharedData, getSharedPath } from '../../test/support/sharedData';
import { findTimelineErrors } from '../../test/support/timelineErrors';
import { readAyahWords } from '../quran/words';
import { parseSegmentsText } from '../recitations/segmentsFile';
import { createTimelines, describeRepairs } from './timelines';

const MEDIA_RECITER_IDS = ['alafasy', 'shatri', 'shuraym'];
const RECITER_IDS = [...MEDIA_RECITER_IDS, 'husary', 'nufais', 'rifai'];
const ayahWords = readAyahWords();

function readSegmentsFile(reciterId: string): Buffer {
  return !MEDIA_RECITER_IDS.includes(reciterId)
    ? gunzipSync(readFileSync(getSharedPath(`timings/qul-${reciterId}-segments.json.gz`)))
    : readFileSync(getSharedPath(`media/recitations/${reciterId}/segments.json`));
}

test('seconds of audio before ayah 1 are a basmala, except in surahs 1 and 9', () => {
  const timings = ayahWords.map((_words, ayahIndex) => {
    const startMs = getAyahAtIndex(ayahIndex).ayah * 5000;
    return { startMs, endMs: startMs + 5000, segments: [] };
  });

  const { timelines } = createTimelines('reciter', timings, ayahWords);

  expect(timelines.filter(({ hasBasmala }) => !hasBasmala).map(({ surah }) => surah)).toEqual([
    1, 9,
  ]);
});

test('the repair report counts each ayah once', () => {
  const repairs = ['1:7', '1:7', '2:40'].map((key) => ({ kind: 'skippedWord' as const, key }));

  expect(describeRepairs(repairs)).toEqual([
    'skipped word given a share of a segment: 2 (1:7, 2:40)',
  ]);
});

describeWithSharedData('timelines of real reciters', () => {
  const timelines: Record<string, SurahTimeline[]> = {};
  const getTiming = (reciterId: string, surah: number, ayah: number) =>
    timelines[reciterId][surah - 1].ayahs[ayah - 1];

  beforeAll(() => {
    for (const id of RECITER_IDS) {
      const timings = parseSegmentsText(readSegmentsFile(id).toString());
      timelines[id] = createTimelines(id, timings, ayahWords).timelines;
    }
  });

  test.each(RECITER_IDS)('%s only moves forward, names existing words and skips none', (id) => {
    const wordCounts = ayahWords.map((words) => words.length);

    const errors = timelines[id].flatMap(({ surah, ayahs }) =>
      findTimelineErrors(ayahs, wordCounts.slice(getAyahIndex({ surah, ayah: 1 }))).map(
        (error) => `surah ${surah}, ${error}`,
      ),
    );

    expect(errors).toEqual([]);
  });

  test.each([...MEDIA_RECITER_IDS, 'husary'])('%s keeps word timings in all 6,236 ayahs', (id) => {
    const ayahs = timelines[id].flatMap((timeline) => timeline.ayahs);

    expect(ayahs.filter((ayah) => ayah.words.length > 0).length).toBe(6236);
  });

  test.each([
    ['alafasy', 1, 7],
    ['alafasy', 2, 181],
    ['alafasy', 2, 199],
    ['alafasy', 3, 69],
    ['alafasy', 8, 6],
    ['alafasy', 13, 37],
    ['alafasy', 37, 130],
    ['alafasy', 98, 7],
    ['husary', 2, 181],
  ])('%s %i:%i highlights each word once, in order', (id, surah, ayah) => {
    const expectedWords = ayahWords[getAyahIndex({ surah, ayah })].map((_word, index) => index + 1);

    expect(getTiming(id, surah, ayah).words.map(({ word }) => word)).toEqual(expectedWords);
  });

  test('alafasy 18:10 keeps its repeated phrase', () => {
    const words = getTiming('alafasy', 18, 10).words.map(({ word }) => word);

    expect(words.slice(9, 13)).toEqual([10, 11, 6, 7]);
  });

  test('alafasy 13:37 starts the word after the joined pair at source segment 10', () => {
    expect(getTiming('alafasy', 13, 37).words[8]).toEqual({ word: 9, startMs: 1_082_920 });
  });

  test("shuraym 2:144 starts its mistyped word at the previous word's end", () => {
    expect(getTiming('shuraym', 2, 144).words[1].startMs).toBe(2_250_670);
  });

  test('husary 2:7, of zero length in the source, lasts until 2:8', () => {
    expect(getTiming('husary', 2, 7)).toMatchObject({ startMs: 99_743, endMs: 124_117 });
  });

  test('nufais 55:1, whose times are null, lasts until 55:2', () => {
    expect(getTiming('nufais', 55, 1)).toMatchObject({ startMs: 0, endMs: 2992 });
  });

  test('rifai 6:13, which has a segment of two numbers, keeps its words', () => {
    expect(getTiming('rifai', 6, 13).words[8]).toEqual({ word: 9, startMs: 209_921 });
  });

  test('basfar, whose last ayahs end before they start, is refused', () => {
    const timings = parseSegmentsText(readSegmentsFile('basfar').toString());

    expect(() => createTimelines('basfar', timings, ayahWords)).toThrow(
      /last ayah does not end after it starts: \d+ \(2:286, 3:200/,
    );
  });
});
