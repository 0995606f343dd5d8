// Follows the order of playback ahead of the sound, and loads the piece for each clip on the way.
import { startSystemTimer } from '../services/clock';
import { callWithTimeout } from '../services/timeout';
import type { PieceLoader } from './pieceLoader';
import type { Piece } from './pieces';
import {
  createCursor,
  type Cursor,
  getCursorTarget,
  getNextCursor,
  getPassageEndMs,
  type OrderEnd,
  type RepeatMode,
  type TimelineLoader,
} from './playOrder';

/** A piece adds up to 90 seconds, so about two minutes are queued on average. */
const MIN_QUEUED_MS = 90_000;
const RETRY_INTERVAL_MS = 2000;
const BASMALA_TIMEOUT_MS = 4000;
/** Replaces a basmala that is unavailable. */
const SILENCE_MS = 700;

/** An interval that plays from one piece without a jump. */
export interface Clip {
  cursor: Cursor;
  endMs: number;
  /** Null for silence. */
  piece: Piece | null;
  /** May never settle once the queue is aborted. */
  next: Promise<Clip | OrderEnd>;
}

export interface ClipQueueOptions {
  pieceLoader: PieceLoader;
  loadTimeline: TimelineLoader;
  repeatMode: RepeatMode;
  isSoundEnabled: boolean;
  getSpeed: () => number;
}

export interface ClipQueue {
  /** Starts the queue at `cursor`. */
  loadClip(cursor: Cursor): Promise<Clip | OrderEnd>;
  /** Starts the queue with a piece that is already playing. */
  addClip(cursor: Cursor, piece: Piece | null): Clip;
  recordPlayed(durationMs: number): void;
}

export function createClipQueue(options: ClipQueueOptions, signal: AbortSignal): ClipQueue {
  const { pieceLoader, repeatMode } = options;
  let queuedMs = 0;
  let onPlayed: (() => void) | undefined;

  function waitUntilQueuedAtMost(maxQueuedMs: number): Promise<void> {
    return new Promise((resolve) => {
      onPlayed = () => {
        if (queuedMs <= maxQueuedMs) resolve();
      };
      onPlayed();
    });
  }

  async function loadPiece({ timeline, positionMs }: Cursor): Promise<Piece | null> {
    if (!timeline.recording) return null;
    const availableMs = queuedMs / options.getSpeed();
    return pieceLoader.loadPiece(timeline.recording, positionMs, { availableMs, signal });
  }

  /** Retries while sound remains, and once more when it has run out. */
  async function loadPieceWithRetries(cursor: Cursor): Promise<Piece | null> {
    const isLastAttempt = queuedMs <= 0;
    const piece = await loadPiece(cursor);
    if (piece || isLastAttempt) return piece;
    await waitUntilQueuedAtMost(Math.max(queuedMs - RETRY_INTERVAL_MS, 0));
    return loadPieceWithRetries(cursor);
  }

  function createUnavailableEnd(cursor: Cursor): OrderEnd {
    return { reason: 'unavailable', target: getCursorTarget(cursor) };
  }

  async function loadBasmalaClip(cursor: Cursor, surahStart: Cursor): Promise<Clip | OrderEnd> {
    const { recording } = cursor.timeline;
    const loadBasmala = () =>
      callWithTimeout({ startTimer: startSystemTimer }, BASMALA_TIMEOUT_MS, () =>
        loadPiece(cursor),
      );

    // A basmala must not open a surah that cannot follow. A download shows that the host works.
    const storedPiece =
      recording && (await pieceLoader.findStoredPiece(recording, cursor.positionMs));
    const downloadedPiece = storedPiece ? null : await loadBasmala();
    if (downloadedPiece) return addClip(cursor, downloadedPiece);
    if (!(await loadPieceWithRetries(surahStart))) return createUnavailableEnd(cursor);
    // An outage that failed the first attempt may have ended while the surah was retried.
    const piece = storedPiece ?? (queuedMs > 0 ? await loadBasmala() : null);
    if (piece) return addClip(cursor, piece);

    const silenceStartMs = getPassageEndMs(cursor, repeatMode) - SILENCE_MS;
    return addClip({ ...cursor, positionMs: Math.max(cursor.positionMs, silenceStartMs) }, null);
  }

  async function loadClip(cursor: Cursor): Promise<Clip | OrderEnd> {
    // Timings can end after the audio does.
    const isPastEnd = cursor.positionMs >= getPassageEndMs(cursor, repeatMode);
    if (!options.isSoundEnabled || isPastEnd) return addClip(cursor, null);
    if (cursor.openedSurah) return loadBasmalaClip(cursor, createCursor(cursor.openedSurah, 0));
    const piece = await loadPieceWithRetries(cursor);
    return piece ? addClip(cursor, piece) : createUnavailableEnd(cursor);
  }

  async function loadNextClip(cursor: Cursor, endMs: number): Promise<Clip | OrderEnd> {
    await waitUntilQueuedAtMost(MIN_QUEUED_MS);
    const next = await getNextCursor(cursor, endMs, options);
    return 'reason' in next ? next : loadClip(next);
  }

  function addClip(cursor: Cursor, piece: Piece | null): Clip {
    const limitMs = Math.min(getPassageEndMs(cursor, repeatMode), piece?.endMs ?? Infinity);
    const endMs = Math.max(limitMs, cursor.positionMs);
    queuedMs += endMs - cursor.positionMs;
    return { cursor, endMs, piece, next: loadNextClip(cursor, endMs) };
  }

  return {
    loadClip,
    addClip,
    recordPlayed(durationMs) {
      queuedMs -= durationMs;
      onPlayed?.();
    },
  };
}
