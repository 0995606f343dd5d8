// One run of playback: plays queued clips back to back, with the next clip's track already open.
import type { AudioOutput } from './audioOutput';
import { type Clip, type ClipQueueOptions, createClipQueue } from './clipQueue';
import { type ClipTrack, openClipTrack, type TrackSources } from './clipTrack';
import type { Piece } from './pieces';
import type { Cursor, OrderEnd, RepeatMode } from './playOrder';

export type PlaybackEnd =
  OrderEnd | { reason: 'interrupted' } | { reason: 'failed'; piece: Piece | null };

interface PlaybackOptions extends TrackSources, Omit<ClipQueueOptions, 'getSpeed'> {
  output: AudioOutput;
  /** Aborting reports the last progress and releases the tracks. */
  signal: AbortSignal;
  onProgress: (clip: Clip, fromMs: number, toMs: number) => void;
  /** The sound has run out before the next clip is ready. */
  onWaiting: () => void;
  onEnd: (end: PlaybackEnd) => void;
}

interface OpenClip {
  clip: Clip;
  track: ClipTrack;
}

export interface Playback {
  /** Changes what follows without a break in the sound. Call it only while a clip plays. */
  setRepeatMode(repeatMode: RepeatMode): void;
}

export function startPlayback(startCursor: Cursor, options: PlaybackOptions): Playback {
  const { output, signal } = options;
  const queueOptions = { ...options, getSpeed: output.getSpeed };
  let queueController = new AbortController();
  let queue = createClipQueue(queueOptions, queueController.signal);
  let current: OpenClip | null = null;
  let next: OpenClip | PlaybackEnd | null = null;
  let positionMs = startCursor.positionMs;

  const getNextTrack = () => (next && 'track' in next ? next.track : undefined);

  async function prepareNextClip(pendingClip: Clip['next']): Promise<void> {
    const queueSignal = queueController.signal;
    const clip = await pendingClip;
    const track =
      'reason' in clip ? null : await openClipTrack(clip, options, queueSignal).catch(() => null);
    if (queueSignal.aborted) return track?.releaseAudio();

    if ('reason' in clip) next = clip;
    else next = track ? { clip, track } : { reason: 'failed', piece: clip.piece };
    if (!current) playNextClip();
  }

  function playClip({ clip, track }: OpenClip): void {
    current = { clip, track };
    void prepareNextClip(clip.next);
    output.playClip(clip, track, {
      getNextTrack,
      onProgress(fromMs, toMs) {
        positionMs = toMs;
        queue.recordPlayed(toMs - fromMs);
        options.onProgress(clip, fromMs, toMs);
      },
      onStop(reason) {
        if (signal.aborted) return;
        if (reason === 'ended') playNextClip();
        else options.onEnd({ reason, piece: clip.piece });
      },
    });
  }

  function playNextClip(): void {
    const readyClip = next;
    current?.track.releaseAudio();
    current = null;
    next = null;
    if (!readyClip) options.onWaiting();
    else if ('reason' in readyClip) options.onEnd(readyClip);
    else playClip(readyClip);
  }

  function discardQueue(): void {
    queueController.abort();
    output.detachClip();
    getNextTrack()?.releaseAudio();
    next = null;
  }

  signal.addEventListener('abort', () => {
    discardQueue();
    current?.track.releaseAudio();
    current = null;
  });
  void prepareNextClip(queue.loadClip(startCursor));

  return {
    setRepeatMode(repeatMode) {
      discardQueue();
      if (!current) return;
      const { clip, track } = current;
      queueController = new AbortController();
      queue = createClipQueue({ ...queueOptions, repeatMode }, queueController.signal);
      const cursor = {
        ...clip.cursor,
        positionMs: Math.min(positionMs, clip.endMs - 1),
        playCount: 1,
      };
      playClip({ clip: queue.addClip(cursor, clip.piece), track });
    },
  };
}
