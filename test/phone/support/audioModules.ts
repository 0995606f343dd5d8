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

/** `requestCount` includes failed requests. `byteCount` is what the host has sent. */
export const audioNetwork = {
  mode: 'working' as 'working' | 'offline' | 'stalled',
  requestCount: 0,
  byteCount: 0,
};

async function fetchAudio(url: string, { headers, signal }: RequestInit) {
  audioNetwork.requestCount += 1;
  if (audioNetwork.mode === 'offline') throw new Error('The network is offline.');
  if (audioNetwork.mode === 'stalled') {
    await new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  }

  const [, reciterId, surah] = /([^/]+)\/(\d+)\.mp3$/.exec(url);
  const [firstByte, lastByte] = headers.Range.match(/\d+/g).map(Number);
  const { ayahs } = await getSurahTimeline(await openContentDatabase(), reciterId, Number(surah));
  const audio = createTickAudio(ayahs);
  const bytes = audio.subarray(firstByte, lastByte + 1);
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
  Object.assign(audioNetwork, { mode: 'working', requestCount: 0, byteCount: 0 });
});

afterAll(deleteFileSystem);
