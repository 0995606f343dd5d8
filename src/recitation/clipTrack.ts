// Opens the track that plays a clip: its piece's file, or silence that keeps the reciter's pace.
import type { AudioPlayer, AudioTrack } from '../services/audioPlayer';
import { startSystemTimer } from '../services/clock';
import { callWithTimeout } from '../services/timeout';
import type { AudioLibrary } from './audioLibrary';
import type { Clip } from './clipQueue';

const LOAD_TIMEOUT_MS = 10_000;

/** Ready to play from its clip's start. Its position is in the surah, not in the piece. */
export type ClipTrack = Omit<AudioTrack, 'prepareAudio'>;

export interface TrackSources {
  audioPlayer: AudioPlayer;
  library: AudioLibrary;
}

function createSilentTrack(startMs: number): ClipTrack {
  let anchor = { positionMs: startMs, monotonicMs: 0, speed: 1, isPlaying: false };

  function getPositionMs(): number {
    const elapsedMs = anchor.isPlaying ? performance.now() - anchor.monotonicMs : 0;
    return anchor.positionMs + elapsedMs * anchor.speed;
  }

  function updateAnchor(changes: Partial<typeof anchor>): void {
    anchor = { ...anchor, positionMs: getPositionMs(), monotonicMs: performance.now(), ...changes };
  }

  return {
    getPositionMs,
    setSpeed: (speed) => updateAnchor({ speed }),
    // Nothing interrupts silence, so the promise never settles.
    playAudio: () => new Promise(() => updateAnchor({ isPlaying: true })),
    releaseAudio: () => updateAnchor({ isPlaying: false }),
  };
}

/** Resolves to null when the piece cannot be decoded or does not load in time. */
export async function openClipTrack(
  { cursor, piece }: Clip,
  { audioPlayer, library }: TrackSources,
  signal: AbortSignal,
): Promise<ClipTrack | null> {
  if (!piece) return createSilentTrack(cursor.positionMs);

  const uri = await library.getPieceUri(piece);
  if (signal.aborted) return null;
  const track = audioPlayer.createTrack(uri);
  const isReady = await callWithTimeout({ startTimer: startSystemTimer }, LOAD_TIMEOUT_MS, () =>
    track.prepareAudio(cursor.positionMs - piece.offsetMs).then(() => true),
  );
  if (isReady) return { ...track, getPositionMs: () => track.getPositionMs() + piece.offsetMs };
  track.releaseAudio();
  return null;
}
