// The repeat modes, and playback with the sound off.
import { audioSystem } from '../../test/support/fakeExpoAudio';
import {
  advanceTime,
  createTestPlayer,
  getAudibleFiles,
  getAudiblePlayer,
  SETTLE_MS,
} from '../../test/support/testPlayer';
import { AYAH_MS, WORD_MS } from '../../test/support/testTimeline';
import type { PlayerOptions } from './player';
import type { RepeatMode } from './playOrder';

/** Starts at 103:2. `getStartedAyahs` lists an ayah each time that its first word is highlighted. */
function startPlayer(repeatMode: RepeatMode, overrides: Partial<PlayerOptions> = {}) {
  const testPlayer = createTestPlayer(overrides);
  testPlayer.player.setRepeatMode(repeatMode);
  testPlayer.player.startPlayback();
  const getStartedAyahs = () =>
    testPlayer.highlightedWords
      .filter((word) => word.endsWith(':1'))
      .map((word) => word.slice(0, -2));
  return { ...testPlayer, getStartedAyahs };
}

describe.each([true, false])('with isSoundEnabled %s', (isSoundEnabled) => {
  test('each ayah plays three times, and the basmala once', async () => {
    const { getStartedAyahs } = startPlayer('ayah', { isSoundEnabled });
    await advanceTime(8.5 * AYAH_MS);
    expect(getStartedAyahs().join(' ')).toBe(
      '103:2 103:2 103:2 103:3 103:3 103:3 basmala 104:1 104:1',
    );
  });

  test('a repeated surah begins again with its basmala', async () => {
    const { getStartedAyahs } = startPlayer('surah', { isSoundEnabled });
    await advanceTime(4.5 * AYAH_MS);
    expect(getStartedAyahs().join(' ')).toBe('103:2 103:3 basmala 103:1 103:2');
  });
});

describe('repeating', () => {
  test('An-Nas does not finish', async () => {
    const { player } = startPlayer('surah', { initialAyah: { surah: 114, ayah: 3 } });
    await advanceTime(2.5 * AYAH_MS);
    expect(player.getState()).toMatchObject({ status: 'playing', surah: 114, ayah: 1 });
  });

  test('counts as played audio', async () => {
    const { player } = startPlayer('ayah');
    await advanceTime(3 * AYAH_MS);
    expect(player.getPlayedMs()).toBeGreaterThan(3 * AYAH_MS - SETTLE_MS);
  });

  test('never publishes the next ayah between two repeats', async () => {
    const { player } = startPlayer('ayah');
    const publishedAyahs = new Set<number>();
    player.addStateListener(() => publishedAyahs.add(player.getState().ayah));
    await advanceTime(2.5 * AYAH_MS);
    expect([...publishedAyahs]).toEqual([2]);
  });

  test('keeps its count across a pause', async () => {
    const { player } = startPlayer('ayah');
    await advanceTime(2.5 * AYAH_MS);
    player.pausePlayback();
    player.startPlayback();
    await advanceTime(AYAH_MS);
    expect(player.getState().ayah).toBe(3);
  });

  test('is turned on without a break in the sound', async () => {
    const { player } = startPlayer('off');
    await advanceTime(WORD_MS);
    const audioPlayer = getAudiblePlayer();
    player.setRepeatMode('ayah');
    await advanceTime(WORD_MS);
    expect(getAudiblePlayer()).toBe(audioPlayer);
  });

  test.each([
    ['off', 'ayah', '103:2 103:2'],
    ['ayah', 'off', '103:2 103:3'],
  ] as const)('changed from %s to %s applies to the current ayah', async (from, to, expected) => {
    const { player, getStartedAyahs } = startPlayer(from);
    await advanceTime(WORD_MS);
    player.setRepeatMode(to);
    await advanceTime(AYAH_MS);
    expect(getStartedAyahs().join(' ')).toBe(expected);
  });
});

describe('with the sound off', () => {
  async function playSilently() {
    const testPlayer = startPlayer('off', { isSoundEnabled: false });
    await advanceTime(4.5 * AYAH_MS);
    return testPlayer;
  }

  test('nothing is requested', async () => {
    expect((await playSilently()).requestedRanges).toEqual([]);
  });

  test('no audio player or session is opened', async () => {
    await playSilently();
    expect(audioSystem).toMatchObject({ players: [], activeStates: [] });
  });

  test('no time counts as played audio', async () => {
    expect((await playSilently()).player.getPlayedMs()).toBe(0);
  });

  test('no ayah counts as heard', async () => {
    expect((await playSilently()).heardAyahs).toEqual([]);
  });

  test('the pace follows the speed', async () => {
    const { getHighlightedWord } = startPlayer('off', { isSoundEnabled: false, speed: 2 });
    await advanceTime(WORD_MS + SETTLE_MS);
    expect(getHighlightedWord()).toBe('103:2:3');
  });
});

test.each([
  { isSoundEnabled: true, expectedFiles: ['first/103'] },
  { isSoundEnabled: false, expectedFiles: [] },
])(
  'setSoundEnabled($isSoundEnabled) continues from the same word',
  async ({ isSoundEnabled, expectedFiles }) => {
    const { player, highlightedWords } = startPlayer('off', { isSoundEnabled: !isSoundEnabled });
    await advanceTime(1.5 * WORD_MS);
    player.setSoundEnabled(isSoundEnabled);
    await advanceTime(WORD_MS);
    expect(getAudibleFiles()).toEqual(expectedFiles);
    expect(highlightedWords).toEqual(['103:2:1', '103:2:2', '103:2:3']);
  },
);
