// The interface to the pieces of audio files that are stored on the device.
import type { AudioFile, AudioRange } from './audioHost';

export interface StoredPiece extends AudioRange {
  /** The system may purge a piece that is not pinned. It backs up neither kind. */
  isPinned: boolean;
}

export interface AudioStore {
  listPieces(file: AudioFile): Promise<StoredPiece[]>;
  /** Stores an unpinned piece. A rejected write leaves nothing behind. */
  writePiece(range: AudioRange, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to where the piece is now. Pinning moves it. */
  getPieceUri(range: AudioRange): Promise<string>;
  pinPiece(piece: StoredPiece): Promise<void>;
  /** Does nothing if the piece is absent. */
  deletePiece(piece: StoredPiece): Promise<void>;
  deleteAllPieces(): Promise<void>;
  getTotalByteCount(): Promise<number>;
}

/** Includes the size, so that pieces of two different recordings are never joined. */
export function getAudioFileKey({ reciterId, surah, byteCount }: AudioFile): string {
  return `${reciterId}-${surah}-${byteCount}`;
}
