// Chooses where a surah's audio file can be cut: at ayah starts, and at pauses within long ayahs.
import type { AyahTiming } from '../../src/quran/timeline';
import type { AudioCut, AudioIndex } from '../../src/quran/timelineRecording';
import type { Mp3Frames } from './mp3Frames';

/** A frame depends on earlier frames, so a decoder is exact only after about 100 ms. */
const LEAD_IN_MS = 200;
/** Keeps a piece sounding when the timer for its join is late. */
const TAIL_MS = 100;
/** Bounds the size of the first piece, and so the wait for the first sound. */
const MAX_CUT_SPACING_MS = 10_000;
const MIN_CUT_SPACING_MS = 2500;
/** A pause lasts longer than the closure of a consonant, so loudness is a mean around the cut. */
const LOUDNESS_RADIUS_MS = 100;
const SEARCH_STEP_MS = 50;

function getFrameIndex({ gains, frameMs, delayMs }: Mp3Frames, positionMs: number): number {
  return Math.min(Math.max(Math.round((positionMs + delayMs) / frameMs), 0), gains.length);
}

function getByteOffset(frames: Mp3Frames, positionMs: number): number {
  return frames.offsets[getFrameIndex(frames, positionMs)] ?? 0;
}

function getLoudness(frames: Mp3Frames, positionMs: number): number {
  const startIndex = getFrameIndex(frames, positionMs - LOUDNESS_RADIUS_MS);
  const endIndex = getFrameIndex(frames, positionMs + LOUDNESS_RADIUS_MS);
  let totalGain = 0;
  for (let index = startIndex; index < endIndex; index++) totalGain += frames.gains[index] ?? 0;
  return totalGain / (endIndex - startIndex);
}

/** Splits the interval at its quietest position until no part exceeds `MAX_CUT_SPACING_MS`. */
function findPausePositions(frames: Mp3Frames, startMs: number, endMs: number): number[] {
  if (endMs - startMs <= MAX_CUT_SPACING_MS) return [];
  let pauseMs = Math.round((startMs + endMs) / 2);
  let pauseLoudness = getLoudness(frames, pauseMs);
  const [firstMs, lastMs] = [startMs + MIN_CUT_SPACING_MS, endMs - MIN_CUT_SPACING_MS];
  for (let positionMs = firstMs; positionMs <= lastMs; positionMs += SEARCH_STEP_MS) {
    const loudness = getLoudness(frames, positionMs);
    if (loudness >= pauseLoudness) continue;
    pauseMs = positionMs;
    pauseLoudness = loudness;
  }
  return [
    ...findPausePositions(frames, startMs, pauseMs),
    pauseMs,
    ...findPausePositions(frames, pauseMs, endMs),
  ];
}

function createCut(frames: Mp3Frames, positionMs: number): AudioCut {
  return {
    positionMs,
    startByte: getByteOffset(frames, positionMs - LEAD_IN_MS),
    endByte: getByteOffset(frames, positionMs + TAIL_MS),
    loudness: Math.round(getLoudness(frames, positionMs)),
  };
}

export function createAudioIndex(frames: Mp3Frames, ayahs: AyahTiming[]): AudioIndex {
  const decodedMs = frames.gains.length * frames.frameMs;
  const endMs = Math.floor(decodedMs - frames.delayMs);
  const firstByte = getByteOffset(frames, -Infinity);
  const bytesPerMs = (getByteOffset(frames, Infinity) - firstByte) / decodedMs;

  const ayahStartsMs = ayahs.map(({ startMs }) => startMs).filter((startMs) => startMs < endMs);
  const boundariesMs = [0, ...ayahStartsMs.filter((startMs) => startMs > 0), endMs];
  const positionsMs = boundariesMs.flatMap((startMs, index) => [
    startMs,
    ...findPausePositions(frames, startMs, boundariesMs[index + 1] ?? endMs),
  ]);
  return {
    originByte: firstByte + frames.delayMs * bytesPerMs,
    bytesPerMs,
    cuts: positionsMs.map((positionMs) => createCut(frames, positionMs)),
  };
}
