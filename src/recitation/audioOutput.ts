// Plays one clip at a time, samples its position at each word's start, and times the join.
import type { StopReason } from '../services/audioPlayer';
import type { Clip } from './clipQueue';
import type { ClipTrack } from './clipTrack';
import { findNextStartMs } from './timelineLookup';

/** Keeps the seek bar moving during a long word. */
const MAX_SAMPLE_DELAY_MS = 250;
const MIN_SAMPLE_DELAY_MS = 4;
/** The time from `playAudio` to sound. The first start and each join measure it for the next join. */
const START_LATENCY_MS = { initial: 40, max: 250 };
/** A player's position is unsteady just after it starts. */
const LATENCY_MEASUREMENT_DELAY_MS = 500;

export interface ClipListeners {
  /** Receives each interval that was played, in whole milliseconds, from the clip's start on. */
  onProgress: (fromMs: number, toMs: number) => void;
  /** The track of the following clip, if it is ready. It is started just before this clip ends. */
  getNextTrack: () => ClipTrack | undefined;
  onStop: (reason: StopReason) => void;
}

interface ActiveClip extends Clip, ClipListeners {
  track: ClipTrack;
  positionMs: number;
}

export interface AudioOutput {
  playClip(clip: Clip, track: ClipTrack, listeners: ClipListeners): void;
  /** Reports the last progress and stops sampling. The track's owner releases it. */
  detachClip(): void;
  getSpeed: () => number;
  setSpeed: (speed: number) => void;
  /** The total length of audio played. It advances only while audio does: never in silence. */
  getPlayedMs: () => number;
}

/** A player can report slightly less than it was sought to, which would highlight the wrong word. */
function readPositionMs({ track, positionMs, endMs }: ActiveClip): number {
  return Math.min(Math.max(Math.round(track.getPositionMs()), positionMs), endMs);
}

export function createAudioOutput(initialSpeed: number): AudioOutput {
  let speed = initialSpeed;
  let playedMs = 0;
  let activeClip: ActiveClip | null = null;
  let sampleTimerId: ReturnType<typeof setTimeout> | undefined;
  let startLatencyMs = START_LATENCY_MS.initial;
  let isLatencyMeasured = false;
  /** The start of a track, until its latency has been measured. */
  let timedStart: { track: ClipTrack; positionMs: number; monotonicMs: number } | null = null;

  function reportProgress(clip: ActiveClip, toMs: number): void {
    const fromMs = clip.positionMs;
    clip.positionMs = toMs;
    if (clip.piece) playedMs += toMs - fromMs;
    clip.onProgress(fromMs, toMs);
  }

  function detachClip(reason?: StopReason): void {
    const clip = activeClip;
    activeClip = null;
    clearTimeout(sampleTimerId);
    if (!clip) return;
    reportProgress(clip, reason === 'ended' ? clip.endMs : readPositionMs(clip));
    if (reason) clip.onStop(reason);
  }

  function measureStartLatency({ track, piece }: ActiveClip, positionMs: number): void {
    if (!piece || timedStart?.track !== track) return;
    const elapsedMs = performance.now() - timedStart.monotonicMs;
    if (elapsedMs < LATENCY_MEASUREMENT_DELAY_MS) return;
    const latencyMs = elapsedMs - (positionMs - timedStart.positionMs) / speed;
    startLatencyMs = Math.min(Math.max(latencyMs, 0), START_LATENCY_MS.max);
    isLatencyMeasured = true;
    timedStart = null;
  }

  function startAndTimeTrack(track: ClipTrack | undefined): void {
    if (!track || track === timedStart?.track) return;
    timedStart = { track, monotonicMs: performance.now(), positionMs: track.getPositionMs() };
    track.setSpeed(speed);
    void track.playAudio();
  }

  // On Android each position read blocks on the UI thread, so this does not run on every frame.
  function samplePosition(): void {
    const clip = activeClip;
    clearTimeout(sampleTimerId);
    if (!clip) return;
    const positionMs = readPositionMs(clip);
    const joinMs = clip.endMs - startLatencyMs * speed;
    if (positionMs >= joinMs) startAndTimeTrack(clip.getNextTrack());
    else measureStartLatency(clip, positionMs);
    if (positionMs >= clip.endMs) return detachClip('ended');

    const nextWordMs = findNextStartMs(clip.cursor.timeline, positionMs);
    const nextMs = Math.min(nextWordMs, positionMs < joinMs ? joinMs : clip.endMs);
    const delayMs = Math.max(Math.ceil((nextMs - positionMs) / speed), MIN_SAMPLE_DELAY_MS);
    sampleTimerId = setTimeout(samplePosition, Math.min(delayMs, MAX_SAMPLE_DELAY_MS));
    reportProgress(clip, positionMs);
  }

  return {
    playClip(clip, track, listeners) {
      const startedClip = { ...clip, ...listeners, track, positionMs: clip.cursor.positionMs };
      activeClip = startedClip;
      if (!isLatencyMeasured) startAndTimeTrack(track);
      track.setSpeed(speed);
      void track.playAudio().then((reason) => {
        if (activeClip === startedClip) detachClip(reason);
      });
      samplePosition();
    },
    detachClip,
    getSpeed: () => speed,
    setSpeed(nextSpeed) {
      if (nextSpeed === speed) return;
      speed = nextSpeed;
      timedStart = null;
      activeClip?.track.setSpeed(speed);
      samplePosition();
    },
    getPlayedMs: () =>
      playedMs + (activeClip?.piece ? readPositionMs(activeClip) - activeClip.positionMs : 0),
  };
}
