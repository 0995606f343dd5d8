// The pieces on the device, shared by the player and by saving for offline use.
import type { Recording } from '../quran/timelineRecording';
import type { AudioHost, AudioRange, FetchOptions } from '../services/audioHost';
import { type AudioStore, getAudioFileKey } from '../services/audioStore';
import { locatePiece, type Piece } from './pieces';

const STALL_TIMEOUT_MS = 15_000;

export interface AudioLibrary extends Omit<AudioStore, 'listPieces' | 'writePiece'> {
  /** Reads the store once after each change. A failure is not cached. */
  listPieces(recording: Recording): Promise<Piece[]>;
  /** Rejects on failure, on abort and when no byte arrives for `STALL_TIMEOUT_MS`. */
  downloadPiece(recording: Recording, range: AudioRange, options: FetchOptions): Promise<Piece>;
}

interface AudioLibraryOptions {
  audioHost: AudioHost | undefined;
  audioStore: AudioStore;
  /** Receives the surah whose pieces changed, or nothing when all did. */
  onChange: (surah?: number) => void;
}

async function fetchUnlessStalled(
  audioHost: AudioHost,
  range: AudioRange,
  { signal, onProgress }: FetchOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const stallController = new AbortController();
  const startStallTimer = () => setTimeout(() => stallController.abort(), STALL_TIMEOUT_MS);
  let stallTimerId = startStallTimer();
  try {
    return await audioHost.fetchRange(range, {
      signal: AbortSignal.any([signal, stallController.signal]),
      onProgress(byteCount) {
        clearTimeout(stallTimerId);
        stallTimerId = startStallTimer();
        onProgress(byteCount);
      },
    });
  } finally {
    clearTimeout(stallTimerId);
  }
}

export function createAudioLibrary(options: AudioLibraryOptions): AudioLibrary {
  const { audioHost, audioStore, onChange } = options;
  const listings = new Map<string, Promise<Piece[]>>();

  async function readListing(recording: Recording): Promise<Piece[]> {
    try {
      const pieces = await audioStore.listPieces(recording);
      return pieces.map((piece) => locatePiece(recording, piece));
    } catch (error) {
      listings.delete(getAudioFileKey(recording));
      throw error;
    }
  }

  /** A failed change is reported too, because it can reveal that the system purged a piece. */
  function reportChange(change: Promise<void>, surah?: number): Promise<void> {
    return change.finally(() => {
      listings.clear();
      onChange(surah);
    });
  }

  return {
    listPieces(recording) {
      const listing = listings.get(getAudioFileKey(recording)) ?? readListing(recording);
      listings.set(getAudioFileKey(recording), listing);
      return listing;
    },
    async downloadPiece(recording, range, fetchOptions) {
      if (!audioHost) throw new Error('This build has no audio host URL.');
      const bytes = await fetchUnlessStalled(audioHost, range, fetchOptions);
      await reportChange(audioStore.writePiece(range, bytes), recording.surah);
      return locatePiece(recording, { ...range, isPinned: false });
    },
    getPieceUri: audioStore.getPieceUri,
    pinPiece: (piece) => reportChange(audioStore.pinPiece(piece), piece.file.surah),
    deletePiece: (piece) => reportChange(audioStore.deletePiece(piece), piece.file.surah),
    deleteAllPieces: () => reportChange(audioStore.deleteAllPieces()),
    getTotalByteCount: audioStore.getTotalByteCount,
  };
}
