// Parses word timings as the Quranic Universal Library exports them by surah.
import * as v from 'valibot';

import { formatAyahKey, getAyahAtIndex, TOTAL_AYAH_COUNT } from '../../src/quran/ayah';
import { parseJson } from '../mediaFiles';
import type { Segment, SourceTiming } from '../timings/segment';

/** No reciter's ayahs are mostly this short in milliseconds, or this long in seconds. */
const MIN_TYPICAL_AYAH_MS = 300;
const BY_AYAH_MESSAGE =
  'these timings are for one audio file per ayah. Use the "surah by surah" export with segments, ' +
  'whose timestamp_from and timestamp_to are positions in one file per surah.';

const TIME = v.nullish(v.pipe(v.number(), v.transform(Math.round)));

const ENTRY = v.object({
  timestamp_from: TIME,
  timestamp_to: TIME,
  segments: v.nullish(v.array(v.strictTuple([v.pipe(v.number(), v.integer()), TIME, TIME])), []),
});

type Entry = v.InferOutput<typeof ENTRY>;

/** Takes each missing time from its neighbours. `previous` and `next` are in the same surah. */
function createSourceTiming(entry: Entry, previous?: SourceTiming, next?: Entry): SourceTiming {
  const startMs = entry.timestamp_from ?? previous?.endMs ?? 0;
  const endMs = entry.timestamp_to ?? next?.timestamp_from ?? startMs;
  const segments: Segment[] = [];
  entry.segments.forEach(([word, wordStartMs, wordEndMs], index) =>
    segments.push({
      word,
      startMs: wordStartMs ?? segments.at(-1)?.endMs ?? startMs,
      endMs: wordEndMs ?? entry.segments[index + 1]?.[1] ?? endMs,
    }),
  );
  const times = [entry.timestamp_from, entry.timestamp_to, ...entry.segments.flat()];
  const hasMissingTime = times.some((time) => typeof time !== 'number');
  return { startMs, endMs, segments, hasMissingTime };
}

function checkTimeScale(timings: SourceTiming[]): void {
  const isTrueOfMost = (predicate: (timing: SourceTiming, index: number) => boolean) =>
    timings.filter(predicate).length > timings.length / 2;

  if (isTrueOfMost(({ startMs, endMs }) => endMs - startMs < MIN_TYPICAL_AYAH_MS)) {
    throw new Error(
      `most ayahs last under ${MIN_TYPICAL_AYAH_MS} ms. Times must be in milliseconds, not seconds.`,
    );
  }
  if (isTrueOfMost(({ startMs }, index) => startMs < (timings[index - 1]?.endMs ?? 0) / 2)) {
    throw new Error(BY_AYAH_MESSAGE);
  }
}

/** Returns the timings by ayah index. Throws if an ayah has no entry, and for another kind of export. */
export function parseSegmentsText(fileText: string): SourceTiming[] {
  if (fileText.includes('"segments"') && !fileText.includes('"timestamp_from"')) {
    throw new Error(BY_AYAH_MESSAGE);
  }
  const entries = parseJson(v.record(v.string(), ENTRY), fileText);
  const timings: SourceTiming[] = [];
  for (let ayahIndex = 0; ayahIndex < TOTAL_AYAH_COUNT; ayahIndex++) {
    const { surah, ayah } = getAyahAtIndex(ayahIndex);
    const key = formatAyahKey({ surah, ayah });
    const entry = entries[key];
    if (!entry) throw new Error(`ayah ${key} is missing.`);
    const nextEntry = entries[formatAyahKey({ surah, ayah: ayah + 1 })];
    timings.push(createSourceTiming(entry, ayah > 1 ? timings.at(-1) : undefined, nextEntry));
  }
  checkTimeScale(timings);
  return timings;
}
