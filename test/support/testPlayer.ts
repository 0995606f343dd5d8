// Builds a player on regular timelines: every surah has 3 ayahs of 4 words of 1 second.
import { createSimulatedAudioHost } from '../../dev/standIns/audioHost';
import { formatAyahKey } from '../../src/quran/ayah';
import { createPlayer, type PlayerOptions } from '../../src/recitation/player';
import { systemClock } from '../../src/services/clock';
import { audioSystem, type FakeAudioPlayer } from './fakeExpoAudio';
import { createTimeline, SURAH_MS } from './testTimeline';

/** Long enough for the fake to load a file and seek in it. */
export const SETTLE_MS = 100;

export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function getAudiblePlayers(): FakeAudioPlayer[] {
  return audioSystem.players.filter(({ paused }) => !paused);
}

/** A file's URI is `<reciterId>/<surah>`. */
export function getAudibleUris(): string[] {
  return getAudiblePlayers().map(({ uri }) => uri);
}

export function getAudiblePlayer(): FakeAudioPlayer {
  const [audioPlayer] = getAudiblePlayers();
  if (!audioPlayer) throw new Error('No audio is playing.');
  return audioPlayer;
}

export function createTestPlayer(overrides: Partial<PlayerOptions> = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  Object.assign(audioSystem, {
    players: [],
    durationSeconds: SURAH_MS / 1000,
    corruptUris: [],
    isCallActive: false,
  });
  const audioHost = createSimulatedAudioHost(systemClock, {
    getUri: ({ reciterId, surah }) => `${reciterId}/${surah}`,
    fetchByteCount: async ({ byteCount }) => byteCount,
  });
  const player = createPlayer({
    initialAyah: { surah: 103, ayah: 2 },
    reciterId: 'first',
    speed: 1,
    audioHost,
    queryTimeline: async (reciterId, surah) => createTimeline({ reciterId: `${reciterId}`, surah }),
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

  return { player, audioHost, getHighlightedWord, highlightedWords, heardAyahs };
}
