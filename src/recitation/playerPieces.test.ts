// How the player fetches and joins the pieces of a long surah. One byte of audio lasts 1 ms.
import fs from 'node:fs';
import path from 'node:path';

import { audioSystem, getAudiblePlayers } from '../../test/support/fakeExpoAudio';
import { Paths } from '../../test/support/nodeFileSystem';
import {
  advanceTime,
  createTestPlayer,
  getAudiblePositionMs,
  LONG_TIMELINE,
  SETTLE_MS,
} from '../../test/support/testPlayer';
import { AYAH_MS } from '../../test/support/testTimeline';

const MINUTE_MS = 60_000;
const START_AYAH = { surah: 3, ayah: 11 };
const START_MS = 10 * AYAH_MS;
/** To audio of 8 kbit/s, what 300 kbit/s is to a recording of 64 kbit/s. */
const SLOW_KILOBITS_PER_SECOND = 37.5;

function createLongSurahPlayer() {
  const testPlayer = createTestPlayer({ initialAyah: START_AYAH });
  testPlayer.player.startPlayback();
  return testPlayer;
}

test('the first piece holds only a few seconds from the requested ayah', async () => {
  const { requestedRanges } = createLongSurahPlayer();
  await advanceTime(SETTLE_MS);
  expect(requestedRanges[0]).toMatchObject({ startByte: 39_792, endByte: 52_104 });
});

test('downloads stay between 90 seconds and 3 minutes ahead', async () => {
  const { requestedRanges } = createLongSurahPlayer();
  for (let minute = 0; minute < 5; minute++) {
    await advanceTime(MINUTE_MS);
    const aheadMs = requestedRanges.at(-1).endByte - getAudiblePositionMs();
    expect(aheadMs).toBeGreaterThan(1.5 * MINUTE_MS);
    expect(aheadMs).toBeLessThan(3 * MINUTE_MS);
  }
});

test('five minutes have at most five joins', async () => {
  createLongSurahPlayer();
  await advanceTime(5 * MINUTE_MS);
  expect(audioSystem.players.filter(({ isReleased }) => isReleased).length).toBeLessThanOrEqual(5);
});

test('every word is highlighted once, in order, across joins', async () => {
  const { highlightedWords } = createLongSurahPlayer();
  await advanceTime(5 * MINUTE_MS);
  const expectedWords = Array.from(
    { length: 300 },
    (_item, index) => `3:${START_AYAH.ayah + Math.floor(index / 4)}:${(index % 4) + 1}`,
  );
  expect(highlightedWords).toEqual(expectedWords);
});

test.each([0, 150])('joins add no time when a player takes %i ms to start', async (latencyMs) => {
  createLongSurahPlayer();
  audioSystem.startLatencyMs = latencyMs;
  await advanceTime(1000);
  const positionMs = getAudiblePositionMs();

  await advanceTime(4 * MINUTE_MS);

  expect(Math.abs(getAudiblePositionMs() - positionMs - 4 * MINUTE_MS)).toBeLessThan(15);
});

describe.each(['offline', 'stalled'] as const)('a slow network that is %s for 30 s', (mode) => {
  test.each([15, 20, 26, 33, 47, 80, 140])(
    'from second %i causes no stall',
    async (startSecond) => {
      const { player, audioHost } = createLongSurahPlayer();
      audioHost.state.updateFields({ kilobitsPerSecond: SLOW_KILOBITS_PER_SECOND });
      await advanceTime(4000);
      const statuses = new Set<string>();
      player.addStateListener(() => statuses.add(player.getState().status));

      await advanceTime(startSecond * 1000 - 4000);
      audioHost.state.updateFields({ mode });
      await advanceTime(30_000);
      audioHost.state.updateFields({ mode: 'working' });
      await advanceTime(3 * MINUTE_MS);

      expect([...statuses]).toEqual(['playing']);
    },
  );
});

test('a lasting outage plays all that was fetched, then stops at the next ayah', async () => {
  const { player, audioHost, requestedRanges } = createLongSurahPlayer();
  await advanceTime(SETTLE_MS);
  audioHost.state.updateFields({ mode: 'offline' });
  await advanceTime(4 * MINUTE_MS);

  const ayah = Math.ceil(requestedRanges.at(-1).endByte / AYAH_MS);
  expect(player.getState()).toMatchObject({ status: 'unavailable', ayah });
});

test('playback continues by itself after running out of sound', async () => {
  const { player, audioHost } = createLongSurahPlayer();
  await advanceTime(SETTLE_MS);
  audioHost.state.updateFields({ mode: 'stalled' });
  while (player.getState().status === 'playing') await advanceTime(1000);

  audioHost.state.updateFields({ mode: 'working' });
  await advanceTime(1000);

  expect(getAudiblePlayers()).toHaveLength(1);
});

test('what was fetched plays again offline', async () => {
  const { player, audioHost } = createLongSurahPlayer();
  await advanceTime(MINUTE_MS);
  player.stopPlayback();
  audioHost.state.updateFields({ mode: 'offline' });

  player.playFrom(START_AYAH);
  await advanceTime(MINUTE_MS);

  expect(player.getState().status).toBe('playing');
});

test('a seek back fetches only the gap before the stored pieces', async () => {
  const { player, requestedRanges } = createLongSurahPlayer();
  await advanceTime(SETTLE_MS);
  requestedRanges.length = 0;

  player.seekToAyah({ surah: 3, ayah: 10 });
  await advanceTime(SETTLE_MS);

  expect(requestedRanges).toMatchObject([{ startByte: 35_808, endByte: 40_104 }]);
});

test('a whole file from storage format 1 plays without a request', async () => {
  const { player, requestedRanges } = createTestPlayer({ initialAyah: START_AYAH });
  const directory = fs.mkdirSync(path.join(Paths.cache, 'recitations'), { recursive: true });
  fs.writeFileSync(
    path.join(directory, 'first-3.mp3'),
    Buffer.alloc(LONG_TIMELINE.recording.byteCount),
  );

  player.startPlayback();
  await advanceTime(MINUTE_MS);

  expect(requestedRanges).toEqual([]);
  expect(START_MS + MINUTE_MS - getAudiblePositionMs()).toBeLessThan(SETTLE_MS);
});
