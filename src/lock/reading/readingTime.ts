// Decides how much monotonic time counts as reading. Every instant here is monotonic.
import { getOverlapMs } from '../timeRange';

const IDLE_TIMEOUT_MS = 60_000;
const IDLE_WARNING_MS = 10_000;
/** A longer gap between two samples is a suspension or a stalled thread. */
const MAX_SAMPLE_MS = 2000;
/** A shorter break in the audio, such as between two surahs, is not reported as idle. */
const AUDIO_BREAK_MS = 5000;

export interface ReadingCounter {
  sampledAtMs: number;
  /** The range that the latest unbroken run of interactions covers. */
  interaction: { startMs: number; endMs: number };
  audioPositionMs: number | null;
  /** The last sample at which the audio position had advanced. */
  audioAdvancedAtMs: number;
}

/** Opening the reader counts as an interaction. */
export function createCounter(nowMs: number, audioPositionMs: number | null): ReadingCounter {
  return {
    sampledAtMs: nowMs,
    interaction: { startMs: nowMs, endMs: nowMs + IDLE_TIMEOUT_MS },
    audioPositionMs,
    audioAdvancedAtMs: -Infinity,
  };
}

export function addInteraction(counter: ReadingCounter, nowMs: number): ReadingCounter {
  const startMs = nowMs > counter.interaction.endMs ? nowMs : counter.interaction.startMs;
  return { ...counter, interaction: { startMs, endMs: nowMs + IDLE_TIMEOUT_MS } };
}

/** Returns the reading time since the previous sample. */
export function sampleCounter(
  counter: ReadingCounter,
  nowMs: number,
  audioPositionMs: number | null,
): { counter: ReadingCounter; readMs: number } {
  const sample = { startMs: Math.max(counter.sampledAtMs, nowMs - MAX_SAMPLE_MS), endMs: nowMs };
  const hasAudioAdvanced = (audioPositionMs ?? 0) > (counter.audioPositionMs ?? Infinity);
  const audioAdvancedAtMs = hasAudioAdvanced ? nowMs : counter.audioAdvancedAtMs;
  return {
    counter: { ...counter, sampledAtMs: nowMs, audioPositionMs, audioAdvancedAtMs },
    readMs: getOverlapMs(sample, hasAudioAdvanced ? sample : counter.interaction),
  };
}

/** `expiring` is the last `IDLE_WARNING_MS` before the idle timeout. */
export function getCounterStatus(
  counter: ReadingCounter,
  nowMs: number,
): 'counting' | 'expiring' | 'idle' {
  const remainingMs = counter.interaction.endMs - nowMs;
  const isAudioPlaying = nowMs < counter.audioAdvancedAtMs + AUDIO_BREAK_MS;
  if (isAudioPlaying || remainingMs > IDLE_WARNING_MS) return 'counting';
  return remainingMs > 0 ? 'expiring' : 'idle';
}
