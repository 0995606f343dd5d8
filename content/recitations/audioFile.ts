// Checks a surah's audio file against its timeline, and indexes it.
import type { SurahTimeline } from '../../src/quran/timeline';
import { getRecordingEndMs, type Recording } from '../../src/quran/timelineRecording';
import { createAudioIndex } from './audioIndex';
import { type Mp3Frames, readMp3Frames } from './mp3Frames';

/** Timings can end slightly after the audio. */
const MAX_SHORTFALL_MS = 1000;
/** Silence or a closing formula can follow the last ayah. */
const MAX_EXCESS = { baseMs: 10_000, fraction: 0.01 };
/** The app derives a piece's position from its byte offset, which may be off by this much. */
const MAX_OFFSET_ERROR_MS = 10;

function hasConstantBitRate({ offsets, frameMs }: Mp3Frames, bytesPerMs: number): boolean {
  for (let index = 0; index < offsets.length; index++) {
    const derivedMs = ((offsets[index] ?? 0) - (offsets[0] ?? 0)) / bytesPerMs;
    if (Math.abs(derivedMs - index * frameMs) > MAX_OFFSET_ERROR_MS) return false;
  }
  return true;
}

/** Throws if the highlight could not follow the file. */
export function parseAudioFile(bytes: Buffer, timeline: SurahTimeline): Recording {
  const { reciterId, surah, ayahs, durationMs } = timeline;
  const frames = readMp3Frames(bytes);
  const audioIndex = createAudioIndex(frames, ayahs);
  if (!hasConstantBitRate(frames, audioIndex.bytesPerMs)) {
    throw new Error('the bit rate varies. Encode the file with a constant bit rate.');
  }

  const audioMs = getRecordingEndMs(audioIndex);
  const maxAudioMs = durationMs * (1 + MAX_EXCESS.fraction) + MAX_EXCESS.baseMs;
  if (audioMs < durationMs - MAX_SHORTFALL_MS || audioMs > maxAudioMs) {
    throw new Error(`the audio lasts ${audioMs} ms, but its timings end at ${durationMs} ms.`);
  }
  return { reciterId, surah, byteCount: bytes.length, ...audioIndex };
}
