// Plays one range of one recording at a time, and samples its position at each word's start.
import type { StopReason } from './audioTrack';
import type { Recording } from './surahCache';
import { findNextStartMs } from './timelineLookup';

/** Keeps the seek bar moving during a long word. */
const MAX_SAMPLE_DELAY_MS = 250;
const MIN_SAMPLE_DELAY_MS = 4;

export type PlaybackOutcome = StopReason | 'aborted';

interface RangeOptions {
  startMs: number;
  /** Infinity plays to the end of the file. */
  endMs: number;
  signal: AbortSignal;
  /** Receives each interval that was played, beginning with an empty one at `startMs`. */
  onProgress: (fromMs: number, toMs: number) => void;
}

interface ActiveRange extends Recording, RangeOptions {
  positionMs: number;
  endRange: (outcome: PlaybackOutcome) => void;
}

export interface AudioOutput {
  playRange(recording: Recording, options: RangeOptions): Promise<PlaybackOutcome>;
  setSpeed: (speed: number) => void;
  /** The total length of audio played. It advances only while audio does: never on a seek. */
  getPlayedMs: () => number;
}

export function createAudioOutput(initialSpeed: number): AudioOutput {
  let speed = initialSpeed;
  let playedMs = 0;
  let activeRange: ActiveRange | null = null;
  let sampleTimerId: ReturnType<typeof setTimeout> | undefined;

  /** A player can report slightly less than it was sought to, which would light the wrong word. */
  function readPositionMs({ track, positionMs, endMs }: ActiveRange): number {
    return Math.min(Math.max(track.getPositionMs(), positionMs), endMs);
  }

  function reportProgress(range: ActiveRange): void {
    const fromMs = range.positionMs;
    range.positionMs = readPositionMs(range);
    playedMs += range.positionMs - fromMs;
    if (range.positionMs < range.endMs) range.onProgress(fromMs, range.positionMs);
  }

  // On Android each position read blocks on the UI thread, so this does not run on every frame.
  function samplePosition(): void {
    const range = activeRange;
    clearTimeout(sampleTimerId);
    if (!range) return;
    reportProgress(range);
    if (range !== activeRange) return;
    if (range.positionMs >= range.endMs) return range.endRange('ended');

    const nextMs = Math.min(findNextStartMs(range.timeline, range.positionMs), range.endMs);
    const delayMs = Math.max(Math.ceil((nextMs - range.positionMs) / speed), MIN_SAMPLE_DELAY_MS);
    sampleTimerId = setTimeout(samplePosition, Math.min(delayMs, MAX_SAMPLE_DELAY_MS));
  }

  function startRange(recording: Recording, options: RangeOptions): Promise<PlaybackOutcome> {
    return new Promise((resolve) => {
      const range = { ...recording, ...options, positionMs: options.startMs, endRange };
      const handleAbort = () => endRange('aborted');

      function endRange(outcome: PlaybackOutcome): void {
        activeRange = null;
        clearTimeout(sampleTimerId);
        range.signal.removeEventListener('abort', handleAbort);
        range.track.pauseAudio();
        reportProgress(range);
        resolve(outcome);
      }

      activeRange = range;
      range.signal.addEventListener('abort', handleAbort);
      range.track.setSpeed(speed);
      range.track.playAudio(endRange);
      samplePosition();
    });
  }

  return {
    async playRange(recording, options) {
      if (options.signal.aborted) return 'aborted';
      try {
        await recording.track.seekToPosition(options.startMs);
      } catch {
        return 'failed';
      }
      return options.signal.aborted ? 'aborted' : startRange(recording, options);
    },
    setSpeed(nextSpeed) {
      speed = nextSpeed;
      activeRange?.track.setSpeed(speed);
      samplePosition();
    },
    getPlayedMs: () =>
      playedMs + (activeRange ? readPositionMs(activeRange) - activeRange.positionMs : 0),
  };
}
