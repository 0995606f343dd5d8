// The player's reciter, repeat and sound controls on the phone's code path.
import { screen } from '@testing-library/react-native';

import { audioSystem } from '../support/fakeExpoAudio';
import { MINUTE_MS } from '../support/lockFixtures';
import { getHighlightedWord, launchFeed, startPlayback } from './support/audioDriver';
import { audioNetwork } from './support/audioModules';
import {
  advanceTime,
  getBlockScreen,
  mountApp,
  pressElement,
  unmountApp,
} from './support/phoneDriver';

test('a reciter change at word 31 of 2:282 resumes at that word', async () => {
  await launchFeed('2/282');
  await pressElement(screen.getByTestId('word-2:282:31', { includeHiddenElements: true }));
  await pressElement('play-pause');

  await pressElement('reciter-button');
  await pressElement('reciter-test-fast');

  expect(getHighlightedWord()).toBe('2:282:31');
});

test('the repeat button steps through its three modes', async () => {
  await startPlayback('112/1');
  for (const name of ['Repeating each ayah three times', 'Repeating this surah', 'Repeat is off']) {
    await pressElement('repeat-button');
    expect(screen.getByTestId('repeat-button')).toHaveAccessibleName(name);
  }
});

describe('with the sound off', () => {
  beforeEach(() => startPlayback('2/282', { isSoundEnabled: false }));

  test('Play leads through the words with no sound and no request', async () => {
    await advanceTime(5000);

    expect(getHighlightedWord()).toBe('2:282:7');
    expect(audioSystem.players).toEqual([]);
    expect(audioNetwork.requestCount).toBe(0);
  });

  test('three untouched minutes count as one', async () => {
    await advanceTime(3 * MINUTE_MS);
    expect(getBlockScreen()).toBe('Dhuhr: 4 minutes left to read');
  });

  test('the highlight stops when the seconds do', async () => {
    await advanceTime(MINUTE_MS - 2000);
    expect(screen.getByTestId('play-pause')).toHaveAccessibleName('Pause');

    await advanceTime(4000);
    expect(screen.getByTestId('play-pause')).toHaveAccessibleName('Play');
  });
});

test('the sound switch is remembered', async () => {
  await startPlayback('112/1');
  await pressElement('sound-switch');
  await unmountApp();
  await mountApp();
  await pressElement('tab-Reels');

  expect(screen.getByTestId('sound-switch')).not.toBeChecked();
});

test('"Audio not downloaded" offers to play without sound', async () => {
  audioNetwork.mode = 'offline';
  await startPlayback('112/2');
  expect(screen.getByTestId('play-pause')).toHaveTextContent('Audio not downloaded');

  await pressElement('play-without-sound');
  await advanceTime(500);

  expect(getHighlightedWord()).toBe('112:2:2');
});
