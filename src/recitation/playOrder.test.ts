// What the player plays between two surahs.
import {
  advanceTime,
  createPlayingPlayer,
  createTestPlayer,
  getAudibleFiles,
  getAudiblePlayer,
  SETTLE_MS,
} from '../../test/support/testPlayer';
import { AYAH_MS, createTimeline, SURAH_MS } from '../../test/support/testTimeline';

describe('the basmala', () => {
  test("is the reciter's 1:1, played before ayah 1", async () => {
    const { player, highlightedWords } = createTestPlayer();
    player.playFrom({ surah: 103, ayah: 1 });
    await advanceTime(SETTLE_MS);
    expect(getAudibleFiles()).toEqual(['first/1']);
    await advanceTime(AYAH_MS);
    expect(getAudibleFiles()).toEqual(['first/103']);
    expect(highlightedWords).toEqual([
      'basmala:1',
      'basmala:2',
      'basmala:3',
      'basmala:4',
      '103:1:1',
    ]);
  });

  test.each([1, 9])('does not precede surah %s', async (surah) => {
    const { player, highlightedWords } = createTestPlayer();
    player.playFrom({ surah, ayah: 1 });
    await advanceTime(SETTLE_MS);
    expect(highlightedWords).toEqual([`${surah}:1:1`]);
  });

  test('is not added to a file that contains one', async () => {
    const { player } = createTestPlayer({
      queryTimeline: async (_reciterId, surah) => createTimeline({ surah, hasBasmala: true }),
    });
    player.playFrom({ surah: 103, ayah: 1 });
    await advanceTime(SETTLE_MS);
    expect(getAudibleFiles()).toEqual(['first/103']);
  });

  test('is replaced by a short silence when surah 1 is unavailable', async () => {
    const { player, saver, audioHost } = createTestPlayer();
    await saver.saveSurah(createTimeline().recording);
    await saver.removeSurah(createTimeline({ surah: 1 }).recording);
    audioHost.state.updateFields({ mode: 'offline' });
    player.playFrom({ surah: 103, ayah: 1 });
    await advanceTime(500);
    expect(getAudibleFiles()).toEqual([]);
    await advanceTime(500);
    expect(getAudibleFiles()).toEqual(['first/103']);
  });
});

describe('the end of a surah', () => {
  test('moves on by one surah when it is reported twice', async () => {
    const { player } = await createPlayingPlayer();
    const audioPlayer = getAudiblePlayer();
    await advanceTime(2 * AYAH_MS);
    audioPlayer.emitStatus({ didJustFinish: true });
    await advanceTime(SETTLE_MS);
    expect(player.getState()).toMatchObject({ surah: 104, status: 'playing', isBasmala: true });
  });

  test('of Al-Fatihah, reported twice, does not cut the basmala that follows', async () => {
    const { player } = createTestPlayer();
    player.playFrom({ surah: 1, ayah: 3 });
    await advanceTime(AYAH_MS + SETTLE_MS);
    getAudiblePlayer().emitStatus({ didJustFinish: true, playing: false });
    await advanceTime(SETTLE_MS);
    expect(player.getState()).toMatchObject({ surah: 2, status: 'playing', isBasmala: true });
  });

  test('stops after An-Nas, then begins again at Al-Fatihah', async () => {
    const { player, getHighlightedWord } = createTestPlayer();
    player.playFrom({ surah: 114, ayah: 3 });
    await advanceTime(SURAH_MS);
    expect(player.getState()).toMatchObject({ surah: 114, status: 'finished' });
    player.startPlayback();
    await advanceTime(SETTLE_MS);
    expect(getHighlightedWord()).toBe('1:1:1');
  });
});
