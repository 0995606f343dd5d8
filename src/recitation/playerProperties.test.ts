// Invariants of the player under random sequences of commands and errors.
import * as fc from 'fast-check';

import { audioSystem, getAudiblePlayers } from '../../test/support/fakeExpoAudio';
import {
  advanceTime,
  createTestPlayer,
  getAudiblePositionMs,
  getAudibleFiles,
  SETTLE_MS,
} from '../../test/support/testPlayer';
import { AYAH_MS, SURAH_MS, WORD_MS } from '../../test/support/testTimeline';
import { isPlaybackActive } from './playerState';

type TestPlayer = ReturnType<typeof createTestPlayer>;

const RUN_OPTIONS = { seed: 4103, numRuns: 80 };

const inputArbitrary = fc.record({
  surah: fc.constantFrom(1, 3, 9, 112, 113, 114),
  ayah: fc.integer({ min: 1, max: 3 }),
  word: fc.integer({ min: 1, max: 4 }),
  positionMs: fc.integer({ min: -1000, max: SURAH_MS + 1000 }),
  speed: fc.constantFrom(0.5, 1, 2),
  reciterId: fc.constantFrom('first', 'second'),
  mode: fc.constantFrom('working', 'working', 'slow', 'stalled', 'offline'),
  repeatMode: fc.constantFrom('off', 'ayah', 'surah'),
  isSoundEnabled: fc.boolean(),
  delayMs: fc.constantFrom(0, 5, 25, 300, 2500, 11_000),
});
type Input = typeof inputArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const COMMANDS = {
  start: ({ player }) => player.startPlayback(),
  pause: ({ player }) => player.pausePlayback(),
  stop: ({ player }) => player.stopPlayback(),
  tapAyah: ({ player }, input) => player.playFrom(input),
  tapWord: ({ player }, input) => player.playFrom(input, input.word),
  swipe: ({ player }, input) => player.seekToAyah(input),
  seek: ({ player }, { positionMs }) => player.seekToPosition(positionMs),
  setSpeed: ({ player }, { speed }) => player.setSpeed(speed),
  setReciter: ({ player }, { reciterId }) => player.setReciter(reciterId),
  setRepeatMode: ({ player }, { repeatMode }) => player.setRepeatMode(repeatMode),
  setSound: ({ player }, { isSoundEnabled }) => player.setSoundEnabled(isSoundEnabled),
  setNetwork: ({ audioHost }, { mode }) => audioHost.state.updateFields({ mode }),
  interrupt: () => getAudiblePlayers().forEach((audioPlayer) => audioPlayer.pause()),
} satisfies Record<string, (testPlayer: TestPlayer, input: Input) => void>;

type Step = [commandName: keyof typeof COMMANDS, input: Input];

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...(Object.keys(COMMANDS) as Step[0][])), inputArbitrary),
  { maxLength: 25, size: 'max' },
);

async function runSteps(steps: Step[], afterStep?: (testPlayer: TestPlayer) => void) {
  const testPlayer = createTestPlayer();
  for (const [commandName, input] of steps) {
    COMMANDS[commandName](testPlayer, input);
    await advanceTime(input.delayMs);
    afterStep?.(testPlayer);
  }
  return testPlayer;
}

function assertProperty(checkSteps: (steps: Step[]) => Promise<unknown>): Promise<void> {
  const property = fc.asyncProperty(
    stepsArbitrary,
    async (steps) => void (await checkSteps(steps)),
  );
  return fc.assert(property, RUN_OPTIONS);
}

test('at most one file is audible, and none unless playback is active', () =>
  assertProperty((steps) =>
    runSteps(steps, ({ player }) => {
      const maxCount = isPlaybackActive(player.getState()) ? 1 : 0;
      expect(getAudibleFiles().length).toBeLessThanOrEqual(maxCount);
    }),
  ));

test('the highlighted word is within 10 ms of the audio', () =>
  assertProperty((steps) =>
    runSteps(steps, ({ player }) => {
      if (getAudibleFiles().length === 0) return;
      const { ayah, highlightedWord } = player.getState();
      const wordStartMs = (ayah - 1) * AYAH_MS + (Number(highlightedWord) - 1) * WORD_MS;
      const offsetMs = getAudiblePositionMs() - wordStartMs;
      expect(offsetMs).toBeGreaterThan(-10);
      expect(offsetMs).toBeLessThan(WORD_MS + 10);
    }),
  ));

test('the last tap wins after any history', () =>
  assertProperty(async (steps) => {
    const { player, audioHost, getHighlightedWord } = await runSteps(steps);
    audioHost.state.updateFields({ mode: 'working' });
    player.setSoundEnabled(true);
    player.playFrom({ surah: 108, ayah: 2 }, 3);
    await advanceTime(SETTLE_MS);
    expect(getAudibleFiles()).toEqual([expect.stringMatching(/\/108$/)]);
    expect(getHighlightedWord()).toBe('108:2:3');
  }));

test('stopping releases every audio player and timer', () =>
  assertProperty(async (steps) => {
    const { player } = await runSteps(steps);
    player.stopPlayback();
    await advanceTime(SETTLE_MS);
    expect(audioSystem.players.filter(({ isReleased }) => !isReleased)).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  }));
