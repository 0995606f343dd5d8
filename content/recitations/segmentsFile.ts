// Parses word timings as the Quranic Universal Library exports them by surah.
import * as v from 'valibot';

import { formatAyahKey, getAyahAtIndex, TOTAL_AYAH_COUNT } from '../../src/quran/ayah';
import { parseJson } from '../mediaFiles';
import type { SourceTiming } from '../timings/segment';

const MILLISECONDS = v.pipe(v.number(), v.transform(Math.round));

const SEGMENTS_FILE = v.record(
  v.string(),
  v.object({
    timestamp_from: MILLISECONDS,
    timestamp_to: MILLISECONDS,
    segments: v.nullish(
      v.array(v.strictTuple([v.pipe(v.number(), v.integer()), MILLISECONDS, MILLISECONDS])),
      [],
    ),
  }),
);

/** Returns the timings by ayah index. Throws if an ayah has no entry. */
export function parseSegmentsText(fileText: string): SourceTiming[] {
  const entries = parseJson(SEGMENTS_FILE, fileText);
  return Array.from({ length: TOTAL_AYAH_COUNT }, (_item, ayahIndex) => {
    const key = formatAyahKey(getAyahAtIndex(ayahIndex));
    const entry = entries[key];
    if (!entry) throw new Error(`ayah ${key} is missing.`);
    return {
      startMs: entry.timestamp_from,
      endMs: entry.timestamp_to,
      segments: entry.segments.map(([word, startMs, endMs]) => ({ word, startMs, endMs })),
    };
  });
}
