// How the player downloads audio, and what it does without it.
import { audioSystem } from '../../test/support/fakeExpoAudio';
import {
  advanceTime,
  createTestPlayer,
  getAudiblePlayer,
  getAudibleUris,
  SETTLE_MS,
} from '../../test/support/testPlayer';
import { AYAH_MS } from '../../test/support/testTimeline';

jest.mock('expo-audio', () => jest.requireActual('../../test/support/fakeExpoAudio').fakeExpoAudio);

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
  ['no audio host', { audioHost: undefined }],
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
  expect(getAudibleUris()).toEqual(['first/103']);
});

test('a file that cannot be decoded is unavailable', async () => {
  const { player } = createTestPlayer();
  audioSystem.corruptUris = ['first/103'];
  player.startPlayback();
  await advanceTime(SETTLE_MS);
  expect(player.getState().status).toBe('unavailable');
});

test('an error during playback makes the audio unavailable', async () => {
  const { player } = createTestPlayer();
  player.startPlayback();
  await advanceTime(SETTLE_MS);
  getAudiblePlayer().emitStatus({ error: 'The decoder failed.' });
  await advanceTime(0);
  expect(player.getState().status).toBe('unavailable');
});

test('a download with no progress times out after 15 seconds', async () => {
  const { player, audioHost } = createTestPlayer();
  audioHost.state.updateFields({ mode: 'stalled' });
  player.startPlayback();
  await advanceTime(14_900);
  expect(player.getState().status).toBe('downloading');
  await advanceTime(200);
  expect(player.getState().status).toBe('unavailable');
});

test('progress restarts the stall timeout', async () => {
  const { player, audioHost } = createTestPlayer();
  const downloadFile = jest.spyOn(audioHost, 'downloadFile');
  audioHost.state.updateFields({ mode: 'stalled' });
  player.startPlayback();
  await advanceTime(10_000);
  downloadFile.mock.calls[0]?.[1].onProgress(0.4);
  await advanceTime(10_000);
  expect(player.getState()).toMatchObject({ status: 'downloading', downloadFraction: 0.4 });
});

test('a cancelled download saves nothing and leaves the player paused', async () => {
  const { player, audioHost } = createTestPlayer();
  audioHost.state.updateFields({ mode: 'slow' });
  player.startPlayback();
  await advanceTime(SLOW_DOWNLOAD_MS / 2);
  player.stopPlayback();
  await advanceTime(SLOW_DOWNLOAD_MS);
  expect(player.getState().status).toBe('paused');
  expect(await audioHost.getSavedByteCount()).toBe(0);
});

test('a download that finishes after a pause does not start the audio', async () => {
  const { player, audioHost } = createTestPlayer();
  audioHost.state.updateFields({ mode: 'slow' });
  player.startPlayback();
  await advanceTime(SLOW_DOWNLOAD_MS / 2);
  player.pausePlayback();
  await advanceTime(SLOW_DOWNLOAD_MS);
  expect(await audioHost.getSavedByteCount()).toBeGreaterThan(0);
  expect(getAudibleUris()).toEqual([]);
});

test('the last of three taps wins while audio loads', async () => {
  const { player, audioHost, getHighlightedWord } = createTestPlayer();
  audioHost.state.updateFields({ mode: 'slow' });
  for (const surah of [103, 110, 108]) {
    player.playFrom({ surah, ayah: 2 });
    await advanceTime(SETTLE_MS);
  }
  await advanceTime(SLOW_DOWNLOAD_MS);
  expect(getAudibleUris()).toEqual(['first/108']);
  expect(getHighlightedWord()).toBe('108:2:1');
});

test('the next surah is downloaded before this one ends', async () => {
  const { player, audioHost } = createTestPlayer();
  player.playFrom({ surah: 103, ayah: 3 });
  await advanceTime(SETTLE_MS);
  audioHost.state.updateFields({ mode: 'offline' });
  await advanceTime(2 * AYAH_MS);
  expect(getAudibleUris()).toEqual(['first/104']);
});

test('offline, saved surah 87 plays to its end and 88 is unavailable', async () => {
  const { player, audioHost, heardAyahs } = createTestPlayer();
  audioHost.state.updateFields({ mode: 'offline', savedByteCounts: { 'first/87': 1000 } });
  player.playFrom({ surah: 87, ayah: 3 });
  await advanceTime(AYAH_MS + SETTLE_MS);
  expect(heardAyahs).toEqual(['87:3']);
  expect(player.getState()).toMatchObject({ status: 'unavailable', surah: 88, ayah: 1 });
});
