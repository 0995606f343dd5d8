// Plays the basmala before a surah whose audio file has none.
import type { AudioOutput, PlaybackOutcome } from './audioOutput';
import type { Recording } from './surahCache';
import { findRecitedWord, type RecitedWord } from './timelineLookup';

/** The surah whose first ayah is the basmala. */
export const BASMALA_SURAH = 1;

/** How long a surah that is ready waits for the basmala's download. */
const LOAD_TIMEOUT_MS = 2000;
const SILENCE_MS = 700;

interface BasmalaOptions {
  output: AudioOutput;
  /** The recording of `BASMALA_SURAH`. */
  pendingRecording: Promise<Recording | null>;
  signal: AbortSignal;
  onWord: (word: RecitedWord['word']) => void;
}

/** Resolves to the result of `task`, or to null after `timeoutMs` or on abort. */
function waitAtMost<Result>(
  timeoutMs: number,
  signal: AbortSignal,
  task?: Promise<Result>,
): Promise<Result | null> {
  return new Promise((resolve) => {
    const timerId = setTimeout(() => resolve(null), timeoutMs);
    const endWait = (result: Result | null) => {
      clearTimeout(timerId);
      resolve(result);
    };
    signal.addEventListener('abort', () => endWait(null));
    void task?.then(endWait);
  });
}

/** Plays the reciter's 1:1, or a short silence when that recording is unavailable. */
export async function playBasmala({
  output,
  pendingRecording,
  signal,
  onWord,
}: BasmalaOptions): Promise<PlaybackOutcome> {
  const recording = await waitAtMost(LOAD_TIMEOUT_MS, signal, pendingRecording);
  if (signal.aborted) return 'aborted';

  const timing = recording?.timeline.ayahs[0];
  if (recording && timing) {
    const outcome = await output.playRange(recording, {
      startMs: timing.startMs,
      endMs: timing.endMs,
      signal,
      onProgress: (_fromMs, toMs) => onWord(findRecitedWord(recording.timeline, toMs).word),
    });
    if (outcome !== 'failed' || signal.aborted) return outcome;
  }
  onWord('all');
  await waitAtMost(SILENCE_MS, signal);
  return signal.aborted ? 'aborted' : 'ended';
}
