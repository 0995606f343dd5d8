// Reads the reciters in the publisher's media directory and checks their audio files.
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import type { Reciter } from '../../src/quran/reciters';
import type { SurahTimeline } from '../../src/quran/timeline';
import type { Recording } from '../../src/quran/timelineRecording';
import { getAudioPath } from '../../src/services/audioHost';
import { listEntries, MediaError, parseJson, parseTextFile } from '../mediaFiles';
import { createTimelines, describeRepairs } from '../timings/timelines';
import { parseAudioFile } from './audioFile';
import { parseSegmentsText } from './segmentsFile';

/** The id becomes part of a URL and of a file name. */
const RECITER_ID = /^[\w-]+$/;
const AUDIO_FILE_NAME = /^\d+$|^[^.].*\.(mp3|m4a|aac|ogg|opus|wav|flac|wma)\b/i;

const NAME = v.pipe(v.string(), v.trim(), v.nonEmpty());
const RECITER_FILE = v.object({ name: NAME, nameArabic: NAME });

export interface BundledReciter extends Reciter {
  timelines: SurahTimeline[];
}

/** The app requests exact paths from the host, so audio under any other path would never play. */
function checkAudioFileNames(directory: string, timelines: SurahTimeline[]): void {
  const expectedNames = timelines.map((timeline) => path.basename(getAudioPath(timeline)));
  const [firstPath, ...otherPaths] = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => AUDIO_FILE_NAME.test(path.basename(name)) && !expectedNames.includes(name))
    .map((name) => path.join(directory, name));
  if (!firstPath) return;
  const others = otherPaths.length > 0 ? ` and ${otherPaths.length} more` : '';
  throw new MediaError(
    `${firstPath}${others}: audio files must be named 001.mp3 to 114.mp3, in lower case, ` +
      "and stand directly in the reciter's directory.",
  );
}

function readRecording(mediaDirectory: string, timeline: SurahTimeline): Recording | null {
  const filePath = path.join(mediaDirectory, getAudioPath(timeline));
  try {
    return existsSync(filePath) ? parseAudioFile(readFileSync(filePath), timeline) : null;
  } catch (error) {
    throw new MediaError(`${filePath}: ${(error as Error).message}`);
  }
}

function readReciter(directory: string, ayahWords: string[][]): BundledReciter {
  const id = path.basename(directory);
  if (!RECITER_ID.test(id)) {
    throw new MediaError(`${directory}: the name may contain only A-Z, a-z, 0-9, "_" and "-".`);
  }
  const names = parseTextFile(path.join(directory, 'reciter.json'), (text) =>
    parseJson(RECITER_FILE, text),
  );
  const { timelines, repairs } = parseTextFile(path.join(directory, 'segments.json'), (text) =>
    createTimelines(id, parseSegmentsText(text), ayahWords),
  );
  checkAudioFileNames(directory, timelines);
  for (const line of describeRepairs(repairs)) console.log(`Repaired ${id}: ${line}`);
  return { id, ...names, timelines };
}

/** Returns the reciters in the order of their directory names. */
export function readMediaReciters(mediaDirectory: string, ayahWords: string[][]): BundledReciter[] {
  const reciters = listEntries(path.join(mediaDirectory, 'recitations'))
    .filter((entryPath) => statSync(entryPath).isDirectory())
    .map((directory) => readReciter(directory, ayahWords));
  for (const timeline of reciters.flatMap((reciter) => reciter.timelines)) {
    timeline.recording = readRecording(mediaDirectory, timeline);
  }
  return reciters;
}
