// How the player downloads audio, and what it does without it.
import fs from 'node:fs';

import { audioSystem } from '../../test/support/fakeExpoAudio';
import { listFilePaths, Paths } from '../../test/support/nodeFileSystem';
import {
  advanceTime,
  createTestPlayer,
  getAudiblePlayer,
  getAudibleFiles,
  SETTLE_MS,
} from '../../test/support/testPlayer';
import { AYAH_MS, createTimeline } from '../../test/support/testTimeline';

/** The simulated host's `slow` mode takes this long. */
const SLOW_DOWNLOAD_MS = 10_000;

test.each(['offline', 'failing'] as const)(
  'audio is unavailable when the host is %s',
  async (mode) => {
    const { player, audioHost } = createTestPlayer();
    audioHost.state.updateFields({ mode });
    player.startPlayback();
    await advanceTime(SETTLE_MS);
    expect(player.getState()).toMatchObject({ status: 'unavailable', surah: 103, ayah: 2 });
  },
);

test.each([
  ['no audio file', { queryTimeline: async () => ({ ...createTimeline(), recording: null }) }],
  ['no reciter', { queryTimeline: async () => null }],
  ['unreadable timings', { queryTimeline: () => Promise.reject(new Error('SQLITE_IOERR')) }],
])('with %s, audio is unavailable and the ayah still moves', async (_name, overrides) => {
  const { player } = createTestPlayer(overrides);
  player.startPlayback();
  await advanceTime(SETTLE_MS);
  player.seekToAyah({ surah: 103, ayah: 3 });
  await advanceTime(SETTLE_MS);
  expect(player.getState()).toMatchObject({ status: 'unavailable', ayah: 3 });
});

test('a retry plays once the host is reachable', async () => {
  const { player, audioHost } = createTestPlayer();
  audioHost.state.updateFields({ mode: 'offline' });
  player.startPlayback();
  await advanceTime(SETTLE_MS);
  audioHost.state.updateFields({ mode: 'working' });
  player.startPlayback();
  await advanceTime(SETTLE_MS);
  expect(getAudibleFiles()).toEqual(['first/103']);
});

test('a file that cannot be decoded is unavailable', async () => {
  const { player } = createTestPlayer();
  audioSystem.decoder = 'failing';
  player.startPlayback();
  await advanceTime(SETTLE_MS);
  expect(player.getState().status).toBe('unavailable');
});

test('a file that never loads times out', async () => {
  const { player } = createTestPlayer();
  audioSystem.decoder = 'hanging';
  player.startPlayback();
  await advanceTime(20_000 + SETTLE_MS);
  expect(player.getState().status).toBe('unavailable');
});

test.each([
  { errorCount: 1, expectedStatus: 'playing' },
  { errorCount: 2, expectedStatus: 'unavailable' },
])(
  '$errorCount decoder errors leave the player $expectedStatus',
  async ({ errorCount, expectedStatus }) => {
    const { player } = createTestPlayer();
    player.startPlayback();
    await advanceTime(SETTLE_MS);
    for (let index = 0; index < errorCount; index++) {
      getAudiblePlayer().emitStatus({ error: 'The decoder failed.' });
      await advanceTime(SETTLE_MS);
    }
    expect(player.getState().status).toBe(expectedStatus);
  },
);

test('a piece that the system purged is fetched again', async () => {
  const { player } = createTestPlayer();
  player.startPlayback();
  await advanceTime(SETTLE_MS);
  player.seekToAyah({ surah: 103, ayah: 2 });
  await advanceTime(SETTLE_MS);
  listFilePaths().forEach((filePath) => fs.rmSync(filePath));

  player.seekToAyah({ surah: 103, ayah: 3 });
  await advanceTime(2 * SETTLE_MS);

  expect(getAudibleFiles()).toEqual(['first/103']);
});

test('a full disk makes the audio unavailable', async () => {
  const { player } = createTestPlayer();
  Paths.availableDiskSpace = 100;
  player.startPlayback();
  await advanceTime(SETTLE_MS);
  expect(player.getState().status).toBe('unavailable');
});

describe('a failure is not cached', () => {
  test('when the timings cannot be read', async () => {
    const queryTimeline = jest.fn().mockRejectedValue(new Error('SQLITE_IOERR'));
    const { player } = createTestPlayer({ queryTimeline });
    player.startPlayback();
    await advanceTime(SETTLE_MS);

    queryTimeline.mockImplementation(async (_reciterId, surah) => createTimeline({ surah }));
    player.startPlayback();
    await advanceTime(SETTLE_MS);

    expect(getAudibleFiles()).toEqual(['first/103']);
  });

  test('when the stored pieces cannot be listed', async () => {
    const { player, saver, audioHost, audioStore } = createTestPlayer();
    await saver.saveSurah(createTimeline().recording);
    audioHost.state.updateFields({ mode: 'offline' });
    jest.spyOn(audioStore, 'listPieces').mockRejectedValueOnce(new Error('EIO'));
    player.startPlayback();
    await advanceTime(SETTLE_MS);

    player.startPlayback();
    await advanceTime(SETTLE_MS);

    expect(getAudibleFiles()).toEqual(['first/103']);
  });
});

test('a download with no progress times out after 15 seconds', async () => {
  const { player, audioHost } = createTestPlayer();
  audioHost.state.updateFields({ mode: 'stalled' });
  player.startPlayback();
  await advanceTime(14_900);
  expect(player.getState().status).toBe('loading');
  await advanceTime(200);
  expect(player.getState().status).toBe('unavailable');
});

test('progress restarts the stall timeout', async () => {
  const { player, audioHost } = createTestPlayer();
  // The first piece, of 8 kB, takes about 22 seconds.
  audioHost.state.updateFields({ kilobitsPerSecond: 3 });
  player.startPlayback();
  await advanceTime(24_000);
  expect(getAudibleFiles()).toEqual(['first/103']);
});

test('a cancelled download saves nothing and leaves the player paused', async () => {
  const { player, audioHost, audioStore } = createTestPlayer();
  audioHost.state.updateFields({ mode: 'slow' });
  player.startPlayback();
  await advanceTime(SLOW_DOWNLOAD_MS / 2);
  player.stopPlayback();
  await advanceTime(SLOW_DOWNLOAD_MS);
  expect(player.getState().status).toBe('paused');
  expect(await audioStore.getTotalByteCount()).toBe(0);
});

test('a download that finishes after a pause does not start the audio', async () => {
  const { player, audioHost, audioStore } = createTestPlayer();
  audioHost.state.updateFields({ mode: 'slow' });
  player.startPlayback();
  await advanceTime(SLOW_DOWNLOAD_MS / 2);
  player.pausePlayback();
  await advanceTime(SLOW_DOWNLOAD_MS);
  expect(await audioStore.getTotalByteCount()).toBeGreaterThan(0);
  expect(getAudibleFiles()).toEqual([]);
});

test('the last of three taps wins while audio loads', async () => {
  const { player, audioHost, getHighlightedWord } = createTestPlayer();
  audioHost.state.updateFields({ mode: 'slow' });
  for (const surah of [103, 110, 108]) {
    player.playFrom({ surah, ayah: 2 });
    await advanceTime(SETTLE_MS);
  }
  await advanceTime(SLOW_DOWNLOAD_MS);
  expect(getAudibleFiles()).toEqual(['first/108']);
  expect(getHighlightedWord()).toBe('108:2:1');
});

test('the next surah is downloaded before this one ends', async () => {
  const { player, audioHost } = createTestPlayer();
  player.playFrom({ surah: 103, ayah: 3 });
  await advanceTime(SETTLE_MS);
  audioHost.state.updateFields({ mode: 'offline' });
  await advanceTime(2 * AYAH_MS);
  expect(getAudibleFiles()).toEqual(['first/104']);
});

test('an outage that ends before the surah does keeps the next basmala', async () => {
  const { player, audioHost } = createTestPlayer();
  // The surah's own piece arrives after 150 ms, and the basmala would after 300 ms.
  audioHost.state.updateFields({ kilobitsPerSecond: 2000 });
  player.startPlayback();
  await advanceTime(200);
  audioHost.state.updateFields({ mode: 'offline' });
  await advanceTime(AYAH_MS);
  audioHost.state.updateFields({ mode: 'working' });
  await advanceTime(1.5 * AYAH_MS);
  expect(getAudibleFiles()).toEqual(['first/1']);
});

test('offline, saved surah 87 plays to its end and 88 is unavailable', async () => {
  const { player, saver, audioHost, heardAyahs } = createTestPlayer();
  for (const surah of [1, 87]) await saver.saveSurah(createTimeline({ surah }).recording);
  audioHost.state.updateFields({ mode: 'offline' });
  player.playFrom({ surah: 87, ayah: 3 });
  await advanceTime(AYAH_MS + SETTLE_MS);
  expect(heardAyahs).toEqual(['87:3']);
  expect(player.getState()).toMatchObject({ status: 'unavailable', surah: 88, ayah: 1 });
});
