// Stores pieces in the browser's Cache Storage, because expo-file-system has no web version.
import { type AudioRange, getAudioPath } from '../../src/services/audioHost';
import { type AudioStore, getAudioFileKey, type StoredPiece } from '../../src/services/audioStore';

const CACHE_NAME = 'recitations';

function getEntryPath({ file, startByte, endByte, isPinned }: StoredPiece): string {
  return `/${getAudioFileKey(file)}/${startByte}/${endByte}/${isPinned}`;
}

function openCache(): Promise<Cache> {
  return caches.open(CACHE_NAME);
}

async function listEntries(): Promise<(Omit<StoredPiece, 'file'> & { fileKey?: string })[]> {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) => {
    const [fileKey, startByte, endByte, isPinned] = url.split('/').slice(-4);
    return {
      fileKey,
      startByte: Number(startByte),
      endByte: Number(endByte),
      isPinned: isPinned === 'true',
    };
  });
}

async function readEntry(range: AudioRange): Promise<Response> {
  const findEntry = (isPinned: boolean) =>
    caches.match(getEntryPath({ ...range, isPinned }), { cacheName: CACHE_NAME });
  const response = (await findEntry(false)) ?? (await findEntry(true));
  if (!response) throw new Error(`The piece at byte ${range.startByte} is not stored.`);
  return response;
}

export const browserAudioStore: AudioStore = {
  listPieces: async (file) =>
    (await listEntries()).flatMap(({ fileKey, ...entry }) =>
      fileKey === getAudioFileKey(file) ? { ...entry, file } : [],
    ),
  async writePiece(range, bytes) {
    const response = new Response(bytes, { headers: { 'Content-Type': 'audio/mpeg' } });
    await (await openCache()).put(getEntryPath({ ...range, isPinned: false }), response);
  },
  async getPieceUri(range) {
    const url = URL.createObjectURL(await (await readEntry(range)).blob());
    // The fragment tells tests and the browser's tools which piece an audio element plays.
    return `${url}#${range.startByte}/${getAudioPath(range.file)}`;
  },
  async pinPiece(piece) {
    const cache = await openCache();
    await cache.put(getEntryPath({ ...piece, isPinned: true }), await readEntry(piece));
    await cache.delete(getEntryPath(piece));
  },
  deletePiece: async (piece) => void (await (await openCache()).delete(getEntryPath(piece))),
  deleteAllPieces: async () => void (await caches.delete(CACHE_NAME)),
  getTotalByteCount: async () =>
    (await listEntries()).reduce((sum, { startByte, endByte }) => sum + endByte - startByte, 0),
};
