// Plays one surah from a target to its end: download, basmala, recitation and prefetch.
import { hasOpeningBasmala, SURAH_COUNT } from '../quran/ayah';
import type { SurahTimeline } from '../quran/timeline';
import type { AudioOutput, PlaybackOutcome } from './audioOutput';
import { BASMALA_SURAH, playBasmala } from './basmala';
import type { SurahCache } from './surahCache';
import {
  getTargetPositionMs,
  isSurahStart,
  type RecitedWord,
  type SeekTarget,
} from './timelineLookup';

/** Enough to download the largest file, about 58 MB, at 1.6 Mbit/s. */
const PREFETCH_LEAD_MS = 5 * 60_000;

interface SurahPlaybackOptions {
  cache: SurahCache;
  output: AudioOutput;
  timeline: SurahTimeline;
  target: SeekTarget;
  signal: AbortSignal;
  onBasmalaWord: (word: RecitedWord['word']) => void;
  onProgress: (fromMs: number, toMs: number) => void;
}

/** True when playback from `target` begins with a basmala that the surah's own file lacks. */
export function needsBasmala(timeline: SurahTimeline, target: SeekTarget): boolean {
  return isSurahStart(target) && hasOpeningBasmala(target.surah) && !timeline.hasBasmala;
}

export async function playSurah(options: SurahPlaybackOptions): Promise<PlaybackOutcome> {
  const { cache, output, timeline, target, signal } = options;
  const pendingBasmala = needsBasmala(timeline, target) ? cache.loadRecording(BASMALA_SURAH) : null;
  const recording = await cache.loadRecording(target.surah);
  if (signal.aborted) return 'aborted';
  if (!recording) return 'failed';

  if (pendingBasmala) {
    const outcome = await playBasmala({
      output,
      pendingRecording: pendingBasmala,
      signal,
      onWord: options.onBasmalaWord,
    });
    if (outcome !== 'ended') return outcome;
  }

  let isPrefetchPending = target.surah < SURAH_COUNT;
  return output.playRange(recording, {
    startMs: getTargetPositionMs(timeline, target),
    endMs: Infinity,
    signal,
    onProgress(fromMs, toMs) {
      if (isPrefetchPending && !signal.aborted && timeline.durationMs - toMs <= PREFETCH_LEAD_MS) {
        isPrefetchPending = false;
        void cache.loadRecording(target.surah + 1);
        if (!timeline.hasBasmala) void cache.loadRecording(BASMALA_SURAH);
      }
      options.onProgress(fromMs, toMs);
    },
  });
}
