import fs from 'node:fs';
import path from 'node:path';

import {
  deleteFileSystem,
  listFilePaths,
  Paths,
  resetFileSystem,
} from '../../test/support/nodeFileSystem';
import { createFileAudioStore } from './fileAudioStore';

jest.mock('expo-file-system', () => jest.requireActual('../../test/support/nodeFileSystem'));

const FILE = { reciterId: 'alafasy', surah: 97, byteCount: 5000 };
const PIECE = { file: FILE, startByte: 1000, endByte: 1003, isPinned: false };
const BYTES = Uint8Array.of(1, 2, 3);

const excludeFromBackup = jest.fn();
const store = createFileAudioStore(excludeFromBackup);

function writeFormat1File(byteCount: number): void {
  fs.mkdirSync(path.join(Paths.cache, 'recitations'), { recursive: true });
  fs.writeFileSync(path.join(Paths.cache, 'recitations/alafasy-97.mp3'), Buffer.alloc(byteCount));
}

beforeEach(resetFileSystem);
afterAll(deleteFileSystem);

test("a piece's URI holds its bytes", async () => {
  await store.writePiece(PIECE, BYTES);

  expect([...fs.readFileSync(await store.getPieceUri(PIECE))]).toEqual([1, 2, 3]);
});

test('pieces of a file of another size are not listed', async () => {
  await store.writePiece(PIECE, BYTES);

  expect(await store.listPieces({ ...FILE, byteCount: 6000 })).toEqual([]);
});

test('a full disk leaves no file', async () => {
  Paths.availableDiskSpace = 2;

  await expect(store.writePiece(PIECE, BYTES)).rejects.toThrow('ENOSPC');
  expect(listFilePaths()).toEqual([]);
});

test('a truncated file from storage format 1 is not listed', async () => {
  writeFormat1File(FILE.byteCount - 1);

  expect(await store.listPieces(FILE)).toEqual([]);
});

describe('with a pinned piece and a file from storage format 1', () => {
  beforeEach(async () => {
    writeFormat1File(FILE.byteCount);
    await store.writePiece(PIECE, BYTES);
    await store.pinPiece(PIECE);
  });

  test('a purge of the cache leaves the pinned piece', async () => {
    fs.rmSync(Paths.cache, { recursive: true });

    expect(await store.listPieces(FILE)).toEqual([{ ...PIECE, isPinned: true }]);
  });

  test("the pinned piece's directory is excluded from backups", () => {
    expect(excludeFromBackup).toHaveBeenLastCalledWith(path.join(Paths.document, 'recitations'));
  });

  test('the total size includes both', async () => {
    expect(await store.getTotalByteCount()).toBe(5003);
  });

  test('deleting all pieces leaves no file', async () => {
    await store.deleteAllPieces();

    expect(listFilePaths()).toEqual([]);
  });
});
