import { listFilePaths, Paths } from '../../test/support/nodeFileSystem';
import {
  advanceTime,
  createTestPlayer,
  getAudibleFiles,
  LONG_TIMELINE,
  SETTLE_MS,
} from '../../test/support/testPlayer';

const { recording } = LONG_TIMELINE;
/** Adjacent pieces overlap by 300 ms, and the basmala is fetched too. */
const MAX_TOTAL_BYTE_COUNT = recording.byteCount * 1.03;

function listSurahFiles(directoryPath?: string): string[] {
  return listFilePaths(directoryPath).filter((filePath) => filePath.includes('first-3'));
}

/** Starts a save that takes about 33 seconds, and lets half of it run. */
async function startSlowSave() {
  const testPlayer = createTestPlayer();
  testPlayer.audioHost.state.updateFields({ kilobitsPerSecond: 200 });
  const outcome = testPlayer.saver.saveSurah(recording);
  await advanceTime(16_500);
  return { ...testPlayer, outcome };
}

test('a saved surah plays to its end offline', async () => {
  const { player, saver, audioHost, heardAyahs } = createTestPlayer();
  await saver.saveSurah(recording);
  audioHost.state.updateFields({ mode: 'offline' });

  player.playFrom({ surah: 3, ayah: 1 });
  await advanceTime(LONG_TIMELINE.durationMs + 5000);

  expect(heardAyahs).toHaveLength(200);
});

test('a saved surah opens with the basmala offline', async () => {
  const { player, saver, audioHost } = createTestPlayer();
  await saver.saveSurah(recording);
  audioHost.state.updateFields({ mode: 'offline' });

  player.playFrom({ surah: 3, ayah: 1 });
  await advanceTime(SETTLE_MS);

  expect(getAudibleFiles()).toEqual(['first/1']);
});

describe('pieces that were fetched for playback', () => {
  async function playThenSave() {
    const testPlayer = createTestPlayer();
    testPlayer.player.playFrom({ surah: 3, ayah: 50 });
    await advanceTime(SETTLE_MS);
    await testPlayer.saver.saveSurah(recording);
    return testPlayer;
  }

  test('are not fetched again', async () => {
    expect((await playThenSave()).getRequestedByteCount()).toBeLessThan(MAX_TOTAL_BYTE_COUNT);
  });

  test('leave the cache directory, which the system may purge', async () => {
    await playThenSave();
    expect(listSurahFiles(Paths.cache)).toEqual([]);
  });

  test('play on without a break after they have moved', async () => {
    const { player } = await playThenSave();
    const statuses = new Set<string>();
    player.addStateListener(() => statuses.add(player.getState().status));
    await advanceTime(240_000);
    expect([...statuses]).toEqual(['playing']);
  });
});

test('progress follows the bytes that have arrived', async () => {
  const { saver } = await startSlowSave();
  expect(saver.getProgress(recording)).toBeCloseTo(0.5, 1);
});

test('a cancelled save keeps its finished pieces', async () => {
  const { saver, outcome } = await startSlowSave();
  saver.cancelSave(recording);
  expect(await outcome).toBe('cancelled');
  expect(await saver.getSavedFraction(recording)).toBeCloseTo(0.44);
});

test('a resumed save fetches only the rest', async () => {
  const { saver, audioHost, requestedRanges, getRequestedByteCount } = await startSlowSave();
  saver.cancelSave(recording);
  requestedRanges.length = 0;
  audioHost.state.updateFields({ kilobitsPerSecond: 'unlimited' });

  await saver.saveSurah(recording);

  expect(await saver.getSavedFraction(recording)).toBe(1);
  expect(getRequestedByteCount()).toBeLessThan(0.57 * MAX_TOTAL_BYTE_COUNT);
});

test.each([
  { outageMs: 3000, expectedOutcome: 'saved' },
  { outageMs: 10_000, expectedOutcome: 'failed' },
])('an outage of $outageMs ms ends as $expectedOutcome', async ({ outageMs, expectedOutcome }) => {
  const { audioHost, outcome } = await startSlowSave();
  audioHost.state.updateFields({ mode: 'offline' });
  await advanceTime(outageMs);
  audioHost.state.updateFields({ mode: 'working' });
  await advanceTime(30_000);
  expect(await outcome).toBe(expectedOutcome);
});

test('removing a surah deletes its files', async () => {
  const { saver } = createTestPlayer();
  await saver.saveSurah(recording);
  await saver.removeSurah(recording);
  expect(listSurahFiles()).toEqual([]);
});
