// Checks a surah's audio file against its timeline.
import { existsSync, statSync } from 'node:fs';
import { parseFile } from 'music-metadata';

import { MediaError } from '../mediaFiles';

/** Timings can end slightly after the audio. */
const DURATION_TOLERANCE_MS = 1000;

/** Returns the file's size, or null if it does not exist. Throws if the highlight could not follow it. */
export async function measureAudioFile(
  filePath: string,
  expectedDurationMs: number,
): Promise<number | null> {
  if (!existsSync(filePath)) return null;
  const byteCount = statSync(filePath).size;
  const { format } = await parseFile(filePath, { duration: true }).catch((error: Error) => {
    throw new MediaError(`${filePath}: ${error.message}`);
  });

  // Phones seek by estimate in a variable-bit-rate file, which would offset the highlight.
  if (format.codecProfile !== 'CBR' || !format.bitrate || !format.duration) {
    throw new MediaError(`${filePath}: expected an MP3 file with a constant bit rate.`);
  }

  // A truncated file's header still states the full duration, so the size bounds it.
  const durationMs = Math.round(1000 * Math.min(format.duration, (byteCount * 8) / format.bitrate));
  if (durationMs + DURATION_TOLERANCE_MS < expectedDurationMs) {
    throw new MediaError(
      `${filePath}: the audio lasts ${durationMs} ms, but its timings end at ${expectedDurationMs} ms.`,
    );
  }
  return byteCount;
}
