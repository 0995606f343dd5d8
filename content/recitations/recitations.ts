// Reads the reciters in the publisher's media directory and checks their audio files.
import { statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import type { Reciter } from '../../src/quran/reciters';
import type { SurahTimeline } from '../../src/quran/timeline';
import { getAudioPath } from '../../src/services/audioHost';
import { listEntries, MediaError, parseJson, parseTextFile } from '../mediaFiles';
import { createTimelines, describeRepairs } from '../timings/timelines';
import { measureAudioFile } from './audioFile';
import { parseSegmentsText } from './segmentsFile';

/** The id becomes part of a URL and of a file name. */
const RECITER_ID = /^[\w-]+$/;

const NAME = v.pipe(v.string(), v.trim(), v.nonEmpty());
const RECITER_FILE = v.object({ name: NAME, nameArabic: NAME });

export interface BundledReciter extends Reciter {
  timelines: SurahTimeline[];
}

function readReciter(directory: string, ayahWords: string[][]): BundledReciter {
  const id = path.basename(directory);
  if (!RECITER_ID.test(id)) {
    throw new MediaError(`${directory}: the name may contain only A-Z, a-z, 0-9, "_" and "-".`);
  }
  const names = parseTextFile(path.join(directory, 'reciter.json'), (text) =>
    parseJson(RECITER_FILE, text),
  );
  const sourceTimings = parseTextFile(path.join(directory, 'segments.json'), parseSegmentsText);

  const { timelines, repairs } = createTimelines(id, sourceTimings, ayahWords);
  for (const line of describeRepairs(repairs)) console.log(`Repaired ${id}: ${line}`);
  return { id, ...names, timelines };
}

/** Returns the reciters in the order of their directory names. */
export async function readMediaReciters(
  mediaDirectory: string,
  ayahWords: string[][],
): Promise<BundledReciter[]> {
  const reciters = listEntries(path.join(mediaDirectory, 'recitations'))
    .filter((entryPath) => statSync(entryPath).isDirectory())
    .map((directory) => readReciter(directory, ayahWords));
  for (const timeline of reciters.flatMap((reciter) => reciter.timelines)) {
    const filePath = path.join(mediaDirectory, getAudioPath(timeline));
    timeline.byteCount = await measureAudioFile(filePath, timeline.durationMs);
  }
  return reciters;
}
