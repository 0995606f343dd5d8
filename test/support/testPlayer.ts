// Builds a player on regular timelines: ayahs of 4 words of 1 second, and 3 ayahs in most surahs.
import { createSimulatedAudioHost } from '../../dev/standIns/audioHost';
import { formatAyahKey } from '../../src/quran/ayah';
import { createAudioLibrary } from '../../src/recitation/audioLibrary';
import { createPlayer, type PlayerOptions } from '../../src/recitation/player';
import { createSurahSaver } from '../../src/recitation/surahSaver';
import type { AudioRange } from '../../src/services/audioHost';
import { startSystemTimer } from '../../src/services/clock';
import { createExpoAudioPlayer } from '../../src/services/expoAudioPlayer';
import { createFileAudioStore } from '../../src/services/fileAudioStore';
import { type FakeAudioPlayer, getAudiblePlayers, resetAudioSystem } from './fakeExpoAudio';
import { deleteFileSystem, resetFileSystem } from './nodeFileSystem';
import { createTimeline } from './testTimeline';

jest.mock('expo-audio', () => jest.requireActual('./fakeExpoAudio').fakeExpoAudio);
jest.mock('expo-file-system', () => jest.requireActual('./nodeFileSystem'));

afterAll(deleteFileSystem);

/** Long enough for the fake to load a file, seek in it and start. */
export const SETTLE_MS = 100;
/** Surah 3 has all of its 200 ayahs, which last over 13 minutes. */
export const LONG_TIMELINE = createTimeline({ surah: 3, ayahCount: 200 });

export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns `<reciterId>/<surah>` for each piece that sounds. */
export function getAudibleFiles(): string[] {
  return getAudiblePlayers().map(({ uri }) => uri.replace(/.*recitations\/(\w+)-(\d+).*/, '$1/$2'));
}

export function getAudiblePlayer(): FakeAudioPlayer {
  const audioPlayer = getAudiblePlayers().at(-1);
  if (!audioPlayer) throw new Error('No audio is playing.');
  return audioPlayer;
}

/** The position in the surah that sounds. A byte of tick audio lasts one millisecond. */
export function getAudiblePositionMs(): number {
  const { uri, currentTime } = getAudiblePlayer();
  return Number(/\/(\d+)-\d+\.mp3$/.exec(uri)?.[1] ?? 0) + currentTime * 1000;
}

async function queryTimeline(reciterId: string, surah: number) {
  return surah === LONG_TIMELINE.surah ? LONG_TIMELINE : createTimeline({ reciterId, surah });
}

export function createTestPlayer(overrides: Partial<PlayerOptions> = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  resetAudioSystem();
  resetFileSystem();
  const requestedRanges: AudioRange[] = [];
  const audioHost = createSimulatedAudioHost(
    { startTimer: startSystemTimer },
    {
      async fetchRange(range) {
        requestedRanges.push(range);
        return new Uint8Array(range.endByte - range.startByte);
      },
    },
  );
  const audioStore = createFileAudioStore(async () => {});
  const library = createAudioLibrary({ audioHost, audioStore, onChange() {} });
  const player = createPlayer({
    initialAyah: { surah: 103, ayah: 2 },
    reciterId: 'first',
    speed: 1,
    isSoundEnabled: true,
    audioPlayer: createExpoAudioPlayer(),
    library,
    queryTimeline,
    ...overrides,
  });

  /** Returns `103:2:1`, `basmala:1`, or null when no word is highlighted. */
  function getHighlightedWord(): string | null {
    const state = player.getState();
    if (state.highlightedWord === null) return null;
    return `${state.isBasmala ? 'basmala' : `${state.surah}:${state.highlightedAyah}`}:${state.highlightedWord}`;
  }

  const highlightedWords: string[] = [];
  player.addStateListener(() => {
    const highlightedWord = getHighlightedWord();
    if (highlightedWord && highlightedWord !== highlightedWords.at(-1))
      highlightedWords.push(highlightedWord);
  });
  const heardAyahs: string[] = [];
  player.addHeardListener((reference) => heardAyahs.push(formatAyahKey(reference)));

  return {
    player,
    saver: createSurahSaver(library, queryTimeline),
    audioHost,
    audioStore,
    requestedRanges,
    getRequestedByteCount: () =>
      requestedRanges.reduce((sum, range) => sum + range.endByte - range.startByte, 0),
    getHighlightedWord,
    highlightedWords,
    heardAyahs,
  };
}

/** Returns a test player that has just begun to play 103:2. */
export async function createPlayingPlayer() {
  const testPlayer = createTestPlayer();
  testPlayer.player.startPlayback();
  await advanceTime(SETTLE_MS);
  return testPlayer;
}
