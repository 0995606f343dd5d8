// Replaces the native modules that fetch, store and play recitation. The host serves tick audio.
import { ReadableStream } from 'node:stream/web';

import { createTickAudio } from '../../../dev/content/tickAudio';
import { getSurahTimeline } from '../../../src/quran/timeline';
import { openContentDatabase } from '../../support/contentDatabase';
import { resetAudioSystem } from '../../support/fakeExpoAudio';
import { deleteFileSystem, resetFileSystem } from '../../support/nodeFileSystem';

jest.mock('expo-audio', () => jest.requireActual('../../support/fakeExpoAudio').fakeExpoAudio);
jest.mock('expo-file-system', () => jest.requireActual('../../support/nodeFileSystem'));

process.env.EXPO_PUBLIC_AUDIO_HOST = 'https://audio.invalid';

const LATENCY_MS = 100;
const INITIAL_NETWORK = {
  mode: 'working' as 'working' | 'offline' | 'stalled',
  /** A finite speed also adds `LATENCY_MS`. */
  kilobitsPerSecond: Infinity,
  /** Includes failed requests. */
  requestCount: 0,
  /** What the host has sent. */
  byteCount: 0,
};

export const audioNetwork = { ...INITIAL_NETWORK };

/** An infinite `delayMs` waits only for the abort. */
function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve, reject) => {
    if (delayMs < Infinity) setTimeout(resolve, delayMs);
    signal.addEventListener('abort', reject);
  });
}

async function fetchAudio(url: string, { headers, signal }: RequestInit) {
  audioNetwork.requestCount += 1;
  if (audioNetwork.mode === 'offline') throw new Error('The network is offline.');
  if (audioNetwork.mode === 'stalled') await waitUnlessAborted(Infinity, signal);

  const [, reciterId, surah] = /([^/]+)\/(\d+)\.mp3$/.exec(url);
  const [firstByte, lastByte] = headers.Range.match(/\d+/g).map(Number);
  const { ayahs } = await getSurahTimeline(await openContentDatabase(), reciterId, Number(surah));
  const audio = createTickAudio(ayahs);
  const bytes = audio.subarray(firstByte, lastByte + 1);
  const transferMs = (8 * bytes.length) / audioNetwork.kilobitsPerSecond;
  if (transferMs > 0) await waitUnlessAborted(LATENCY_MS + transferMs, signal);
  audioNetwork.byteCount += bytes.length;
  return {
    status: 206,
    headers: new Map([['Content-Range', `bytes ${firstByte}-${lastByte}/${audio.length}`]]),
    body: ReadableStream.from([bytes]),
  };
}

globalThis.fetch = fetchAudio;

beforeEach(() => {
  resetAudioSystem();
  resetFileSystem();
  Object.assign(audioNetwork, INITIAL_NETWORK);
});

afterAll(deleteFileSystem);
