// Playback, highlighting and seeking, with expo-audio replaced by a fake.
import { audioSystem } from '../../test/support/fakeExpoAudio';
import {
  advanceTime,
  createPlayingPlayer,
  createTestPlayer,
  getAudiblePlayer,
  getAudibleFiles,
  SETTLE_MS,
} from '../../test/support/testPlayer';
import { AYAH_MS, createTimeline, SURAH_MS, WORD_MS } from '../../test/support/testTimeline';
import { isWordHighlighted } from './playerState';

describe('the highlight', () => {
  test.each([0.5, 1, 2])('highlights every word in order at speed %s', async (speed) => {
    const { player, highlightedWords } = createTestPlayer({ speed });
    player.startPlayback();
    await advanceTime(AYAH_MS / speed + SETTLE_MS);
    expect(highlightedWords).toEqual(['103:2:1', '103:2:2', '103:2:3', '103:2:4', '103:3:1']);
  });

  test('starts at a tapped word without highlighting the word before it', async () => {
    const { player, highlightedWords } = createTestPlayer();
    player.playFrom({ surah: 103, ayah: 2 }, 3);
    await advanceTime(SETTLE_MS);
    expect(highlightedWords).toEqual(['103:2:3']);
  });

  test('covers the whole of an ayah with no word timings', async () => {
    const ayahs = createTimeline().ayahs.map((timing) => ({ ...timing, words: [] }));
    const { player } = createTestPlayer({ queryTimeline: async () => createTimeline({ ayahs }) });
    player.startPlayback();
    await advanceTime(SETTLE_MS);
    const isHighlighted = (word: number) =>
      isWordHighlighted(player.getState(), { surah: 103, ayah: 2 }, word);
    expect([1, 2, 3, 4].every(isHighlighted)).toBe(true);
  });

  test('stays off during silent reading', async () => {
    const { player, highlightedWords } = createTestPlayer();
    player.seekToAyah({ surah: 103, ayah: 3 });
    await advanceTime(SETTLE_MS);
    expect(highlightedWords).toEqual([]);
  });
});

describe('pausing', () => {
  test('leaves no timer running', async () => {
    const { player } = await createPlayingPlayer();
    player.pausePlayback();
    await advanceTime(0);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('resumes at the same word', async () => {
    const { player, highlightedWords } = await createPlayingPlayer();
    await advanceTime(WORD_MS);
    player.pausePlayback();
    await advanceTime(SURAH_MS);
    player.startPlayback();
    await advanceTime(SETTLE_MS);
    expect(highlightedWords).toEqual(['103:2:1', '103:2:2']);
  });

  test('a seek while paused moves the position, the ayah and the highlighted word at once', async () => {
    const { player } = createTestPlayer();
    await advanceTime(0);
    player.seekToPosition(9500);
    expect(player.getState()).toMatchObject({
      status: 'paused',
      positionMs: 9500,
      ayah: 3,
      highlightedWord: 2,
    });
  });
});

describe('seeking', () => {
  test('a seek back during playback never publishes the ayah that it left', async () => {
    const { player } = createTestPlayer();
    player.playFrom({ surah: 97, ayah: 3 });
    await advanceTime(WORD_MS);
    const publishedAyahs = new Set<number>();
    player.addStateListener(() => publishedAyahs.add(player.getState().ayah));

    player.seekToAyah({ surah: 97, ayah: 2 });
    await advanceTime(2 * WORD_MS);

    expect([...publishedAyahs]).toEqual([2]);
  });

  test('a jump while paused leaves no word highlighted', async () => {
    const { player, getHighlightedWord } = await createPlayingPlayer();
    player.pausePlayback();
    player.seekToAyah({ surah: 110, ayah: 2 });
    await advanceTime(SETTLE_MS);
    expect(getHighlightedWord()).toBeNull();
  });

  test('a position in a surah that has since ended lands in that surah', async () => {
    const { player } = await createPlayingPlayer();
    const { timeline } = player.getState();
    await advanceTime(SURAH_MS);
    player.seekToPosition(AYAH_MS + 1, timeline);
    await advanceTime(SETTLE_MS);
    expect(player.getState()).toMatchObject({ status: 'playing', surah: 103, ayah: 2 });
  });

  test('a position after the end of the audio moves on to the next surah', async () => {
    const { player } = createTestPlayer({
      queryTimeline: async (_reciterId, surah) =>
        createTimeline({ surah, durationMs: SURAH_MS + 900 }),
    });
    player.startPlayback();
    await advanceTime(SETTLE_MS);
    player.seekToPosition(Infinity);
    await advanceTime(SETTLE_MS);
    expect(player.getState()).toMatchObject({ status: 'playing', surah: 104 });
  });
});

describe('other apps', () => {
  test('stay silent across a seek, a pause and a join', async () => {
    const { player } = await createPlayingPlayer();
    player.seekToAyah({ surah: 103, ayah: 3 });
    player.pausePlayback();
    player.startPlayback();
    await advanceTime(SURAH_MS);
    expect(audioSystem.activeStates).toEqual([true]);
  });

  test('can play again once playback is stopped', async () => {
    const { player } = await createPlayingPlayer();
    player.stopPlayback();
    expect(audioSystem.activeStates).toEqual([true, false]);
  });
});

describe('settings', () => {
  test('a speed change uses the pitch algorithm for voice and carries over to the next surah', async () => {
    const { player } = await createPlayingPlayer();
    player.setSpeed(2);
    await advanceTime(2 * AYAH_MS);
    expect(getAudiblePlayer()).toMatchObject({
      uri: expect.stringContaining('first-104'),
      playbackRate: 2,
      pitchCorrectionQuality: 'medium',
    });
  });

  test('a reciter change resumes at the same word', async () => {
    const { player, getHighlightedWord } = await createPlayingPlayer();
    await advanceTime(2 * WORD_MS);
    player.setReciter('second');
    await advanceTime(SETTLE_MS);
    expect(getAudibleFiles()).toEqual(['second/103']);
    expect(getHighlightedWord()).toBe('103:2:3');
  });

  test('two reciter changes in a row keep the word', async () => {
    const { player, getHighlightedWord } = await createPlayingPlayer();
    await advanceTime(2 * WORD_MS);
    player.setReciter('second');
    player.setReciter('third');
    await advanceTime(SETTLE_MS);
    expect(getHighlightedWord()).toBe('103:2:3');
  });

  test('audio plays with the ring switch on silent', async () => {
    await createPlayingPlayer();
    expect(audioSystem.mode.playsInSilentMode).toBe(true);
  });
});

describe('interruptions', () => {
  test('a pause by the system pauses the player', async () => {
    const { player } = await createPlayingPlayer();
    getAudiblePlayer().pause();
    await advanceTime(0);
    expect(player.getState().status).toBe('paused');
  });

  test('an interrupted file is released, so the system cannot resume it', async () => {
    await createPlayingPlayer();
    const audioPlayer = getAudiblePlayer();
    audioPlayer.pause();
    await advanceTime(0);
    expect(audioPlayer.isReleased).toBe(true);
  });

  test('the player stays paused when a call prevents playback', async () => {
    const { player } = createTestPlayer();
    audioSystem.isCallActive = true;
    player.startPlayback();
    await advanceTime(SETTLE_MS);
    expect(player.getState().status).toBe('paused');
  });
});

describe('reading credit', () => {
  test('an ayah that is played through is heard', async () => {
    const { heardAyahs } = await createPlayingPlayer();
    await advanceTime(AYAH_MS);
    expect(heardAyahs).toEqual(['103:2']);
  });

  test('an ayah that is skipped is not heard', async () => {
    const { player, heardAyahs } = await createPlayingPlayer();
    player.seekToAyah({ surah: 103, ayah: 3 });
    await advanceTime(WORD_MS);
    expect(heardAyahs).toEqual([]);
  });

  test('the basmala before a surah does not count as 1:1', async () => {
    const { player, heardAyahs } = createTestPlayer();
    player.playFrom({ surah: 103, ayah: 1 });
    await advanceTime(2 * AYAH_MS);
    expect(heardAyahs).toEqual(['103:1']);
  });

  test('played time stops while audio buffers', async () => {
    const { player } = await createPlayingPlayer();
    getAudiblePlayer().startBuffering();
    const playedMs = player.getPlayedMs();
    await advanceTime(AYAH_MS);
    expect(player.getPlayedMs()).toBeCloseTo(playedMs);
  });
});
