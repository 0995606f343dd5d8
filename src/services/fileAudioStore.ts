// Stores pieces in the cache directory, and pinned pieces in the document directory.
import { Directory, File, Paths } from 'expo-file-system';

import type { AudioFile } from './audioHost';
import { type AudioStore, getAudioFileKey, type StoredPiece } from './audioStore';

const PIECE_NAME = /^(\d+)-(\d+)\.mp3$/;

function getRootDirectory(isPinned: boolean): Directory {
  return new Directory(isPinned ? Paths.document : Paths.cache, 'recitations');
}

function listRootDirectories(): Directory[] {
  return [getRootDirectory(true), getRootDirectory(false)].filter(({ exists }) => exists);
}

function getPieceFile({ file, startByte, endByte, isPinned }: StoredPiece): File {
  const rootDirectory = getRootDirectory(isPinned);
  // Storage format 1 saved whole files under this name.
  return endByte - startByte === file.byteCount
    ? new File(rootDirectory, `${file.reciterId}-${file.surah}.mp3`)
    : new File(rootDirectory, getAudioFileKey(file), `${startByte}-${endByte}.mp3`);
}

function listRootPieces(file: AudioFile, isPinned: boolean): StoredPiece[] {
  const wholePiece = { file, startByte: 0, endByte: file.byteCount, isPinned };
  const wholeFile = getPieceFile(wholePiece);
  const pieces = wholeFile.exists && wholeFile.size === file.byteCount ? [wholePiece] : [];

  const directory = new Directory(getRootDirectory(isPinned), getAudioFileKey(file));
  for (const { name } of directory.exists ? directory.list() : []) {
    const match = PIECE_NAME.exec(name);
    if (!match) continue;
    pieces.push({ file, startByte: Number(match[1]), endByte: Number(match[2]), isPinned });
  }
  return pieces;
}

function movePieceFile(source: File, piece: StoredPiece): void {
  const destination = getPieceFile(piece);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  source.moveSync(destination, { overwrite: true });
}

export function createFileAudioStore(
  excludeFromBackup: (uri: string) => Promise<void>,
): AudioStore {
  return {
    listPieces: async (file) => [...listRootPieces(file, true), ...listRootPieces(file, false)],

    async writePiece(range, bytes) {
      // A process that is killed during the write must not leave a short file under a piece's name.
      const partialFile = new File(Paths.cache, 'partial-piece.mp3');
      try {
        partialFile.write(bytes);
        movePieceFile(partialFile, { ...range, isPinned: false });
      } catch (error) {
        if (partialFile.exists) partialFile.delete();
        throw error;
      }
    },

    async getPieceUri(range) {
      const isPinned = getPieceFile({ ...range, isPinned: true }).exists;
      return getPieceFile({ ...range, isPinned }).uri;
    },

    async pinPiece(piece) {
      movePieceFile(getPieceFile(piece), { ...piece, isPinned: true });
      await excludeFromBackup(getRootDirectory(true).uri);
    },

    async deletePiece(piece) {
      const pieceFile = getPieceFile(piece);
      if (pieceFile.exists) pieceFile.delete();
    },

    deleteAllPieces: async () => listRootDirectories().forEach((directory) => directory.delete()),

    getTotalByteCount: async () =>
      listRootDirectories().reduce((sum, directory) => sum + (directory.size ?? 0), 0),
  };
}
