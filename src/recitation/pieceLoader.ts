// Gets the player its pieces, with one download at a time, sized to the connection's speed.
import type { Recording } from '../quran/timelineRecording';
import type { AudioRange } from '../services/audioHost';
import { getAudioFileKey } from '../services/audioStore';
import type { AudioLibrary } from './audioLibrary';
import { findPiece, getByteCount, locatePiece, type Piece, planRange } from './pieces';

/** About 250 kbit/s, assumed until a download has been measured. */
const INITIAL_BYTES_PER_MS = 32;
/** The sound that must remain, to outlast an outage, if a download fails at its last byte. */
const RESERVE_MS = 35_000;
/** Until that reserve exists, downloads are short, so that a failure loses little. */
const SHORT_DOWNLOAD_MS = 4000;

interface Download {
  range: AudioRange;
  remainingByteCount: number;
  controller: AbortController;
  result: Promise<Piece | null>;
}

export interface PieceLoader {
  findStoredPiece(recording: Recording, positionMs: number): Promise<Piece | undefined>;
  /**
   * Resolves to a piece that plays `positionMs`, or to null on failure. `availableMs` is the time
   * until the piece is needed. `signal` prevents a download, but does not abort one.
   */
  loadPiece(
    recording: Recording,
    positionMs: number,
    options: { availableMs: number; signal: AbortSignal },
  ): Promise<Piece | null>;
  abortDownload(): void;
}

/** Plans for half of the time that can be spared, because a connection's speed varies. */
function getDownloadBudgetMs(availableMs: number): number {
  return Math.max(Math.min(availableMs / 2, SHORT_DOWNLOAD_MS), (availableMs - RESERVE_MS) / 2);
}

export function createPieceLoader(library: AudioLibrary): PieceLoader {
  let bytesPerMs = INITIAL_BYTES_PER_MS;
  let activeDownload: Download | null = null;

  const listPieces = (recording: Recording) => library.listPieces(recording).catch(() => []);

  function abortDownload(): void {
    activeDownload?.controller.abort();
    activeDownload = null;
  }

  function startDownload(recording: Recording, range: AudioRange): Download {
    const controller = new AbortController();
    const startedAtMs = performance.now();
    const result = library
      .downloadPiece(recording, range, {
        signal: controller.signal,
        onProgress: (byteCount) => (download.remainingByteCount = getByteCount(range) - byteCount),
      })
      .catch(() => null)
      .then((piece) => {
        if (piece) bytesPerMs = getByteCount(range) / Math.max(performance.now() - startedAtMs, 1);
        if (activeDownload === download) activeDownload = null;
        return piece;
      });
    const download: Download = {
      range,
      remainingByteCount: getByteCount(range),
      controller,
      result,
    };
    return download;
  }

  function isDownloading(recording: Recording, positionMs: number): boolean {
    const range = activeDownload?.range;
    if (!range || getAudioFileKey(range.file) !== getAudioFileKey(recording)) return false;
    const piece = locatePiece(recording, { ...range, isPinned: false });
    return findPiece([piece], positionMs) !== undefined;
  }

  return {
    findStoredPiece: async (recording, positionMs) =>
      findPiece(await listPieces(recording), positionMs),

    async loadPiece(recording, positionMs, { availableMs, signal }) {
      const pieces = await listPieces(recording);
      const storedPiece = findPiece(pieces, positionMs);
      if (storedPiece || signal.aborted) return storedPiece ?? null;

      const maxByteCount = getDownloadBudgetMs(availableMs) * bytesPerMs;
      const range = planRange(recording, pieces, positionMs, maxByteCount);
      // A download in progress is kept if it delivers the position sooner than a new one would.
      if (
        activeDownload &&
        isDownloading(recording, positionMs) &&
        activeDownload.remainingByteCount <= getByteCount(range)
      ) {
        return activeDownload.result;
      }
      abortDownload();
      activeDownload = startDownload(recording, range);
      return activeDownload.result;
    },

    abortDownload,
  };
}
