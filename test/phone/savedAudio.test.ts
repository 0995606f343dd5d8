// Saving surahs from the picker, and deleting audio in Settings, on real files.
import { screen } from '@testing-library/react-native';

import { getAudiblePlayers } from '../support/fakeExpoAudio';
import { listFilePaths, Paths } from '../support/nodeFileSystem';
import { launchFeed, startPlayback } from './support/audioDriver';
import { audioNetwork } from './support/audioModules';
import { isScreenKeptAwake } from './support/keepAwakeModule';
import { advanceTime, openLink, pressElement } from './support/phoneDriver';

/** Al-Baqarah's test audio takes about half of this at 2 Mbit/s. */
const MAX_SAVE_MS = 50_000;

const getSaveButton = () => screen.getByTestId('surah-audio-2');

describe('saving Al-Baqarah', () => {
  beforeEach(async () => {
    audioNetwork.kilobitsPerSecond = 2000;
    await launchFeed('1/1');
    await pressElement('surah-button');
    await pressElement(getSaveButton());
  });

  test('shows its size before anything is fetched', () => {
    expect(screen.getByText(/recited by Test ticks \(slow\), takes 5 MB/)).toBeOnTheScreen();
    expect(audioNetwork.requestCount).toBe(0);
  });

  test('shows its progress', async () => {
    await pressElement('confirm');
    await advanceTime(11_000);

    expect(getSaveButton()).toHaveAccessibleName(/^Cancel download, 4\d%$/);
  });

  test('resumes after a cancel without fetching anything twice', async () => {
    await pressElement('confirm');
    await advanceTime(11_000);
    await pressElement(getSaveButton());
    expect(getSaveButton()).toHaveAccessibleName(/^Resume saving/);

    await pressElement(getSaveButton());
    await advanceTime(MAX_SAVE_MS);

    expect(getSaveButton()).toHaveAccessibleName(/is saved for offline listening$/);
    expect(audioNetwork.byteCount).toBeLessThan(5_000_000);
  });

  test('lets any ayah play offline', async () => {
    await pressElement('confirm');
    await advanceTime(MAX_SAVE_MS);
    await pressElement('surah-2');
    audioNetwork.mode = 'offline';

    await openLink('reels/2/282');
    await pressElement('play-pause');

    expect(getAudiblePlayers()).toHaveLength(1);
  });

  test('says what to do when it fails', async () => {
    audioNetwork.mode = 'offline';
    await pressElement('confirm');
    await advanceTime(15_000);

    expect(screen.getByTestId('confirm')).toHaveTextContent('Try again');
  });

  test('keeps the screen awake until it ends, outside the reader too', async () => {
    await pressElement('confirm');
    await openLink('settings');
    expect(isScreenKeptAwake()).toBe(true);

    await advanceTime(MAX_SAVE_MS);
    expect(isScreenKeptAwake()).toBe(false);
  });

  test("keeps Settings' size current", async () => {
    await pressElement('confirm');
    await openLink('settings');
    await advanceTime(MAX_SAVE_MS);

    expect(screen.getByTestId('saved-audio')).toHaveTextContent(/5 MB/);
  });

  test('can be undone from the picker', async () => {
    await pressElement('confirm');
    await advanceTime(MAX_SAVE_MS);

    await pressElement(getSaveButton());
    await pressElement('confirm');

    expect(listFilePaths(Paths.document)).toEqual([]);
  });
});

test('after a deletion in Settings, the loaded surah is fetched again', async () => {
  await startPlayback('2/255');
  await pressElement('tab-Settings');
  await pressElement(screen.getByLabelText('Delete saved audio'));
  await pressElement('confirm');
  expect(listFilePaths()).toEqual([]);

  await pressElement('tab-Reels');
  await pressElement('play-pause');

  expect(listFilePaths()).toContain(getAudiblePlayers()[0].uri);
});
