// Recitation on the phone's code path: the lock, the app's lifecycle and the player's controls.
import { screen } from '@testing-library/react-native';

import { audioSystem, FakeAudioPlayer, getAudiblePlayers } from '../support/fakeExpoAudio';
import { MINUTE_MS } from '../support/lockFixtures';
import { File } from '../support/nodeFileSystem';
import { audioNetwork } from './support/audioModules';
import { isScreenKeptAwake } from './support/keepAwakeModule';
import { getCalendars, getLocales } from './support/localizationModule';
import {
  advanceTime,
  getBlockScreen,
  launchOnboardedApp,
  mountApp,
  openLink,
  pressElement,
  setAppState,
  unmountApp,
} from './support/phoneDriver';

async function startPlayback(ayahPath: string, preferences = {}): Promise<void> {
  await launchOnboardedApp({ preferences });
  await openLink(`reels/${ayahPath}`);
  await pressElement('play-pause');
}

function getHighlightedWord(): string {
  return screen.getByTestId(/^lit-word-/, { includeHiddenElements: true }).props.testID;
}

function getOpenPlayers(): FakeAudioPlayer[] {
  return audioSystem.players.filter(({ isReleased }) => !isReleased);
}

/** Records each read of a property or a method, which on a phone is a synchronous native call. */
function recordMemberReads(player: FakeAudioPlayer): Set<string> {
  const names = new Set<string>();
  const original = Object.assign(Object.create(FakeAudioPlayer.prototype), player);
  for (const name of [
    ...Object.keys(player),
    ...Object.getOwnPropertyNames(FakeAudioPlayer.prototype),
  ]) {
    Object.defineProperty(player, name, {
      get: () => names.add(name) && original[name],
      set: (value) => (original[name] = value),
    });
  }
  return names;
}

test('five minutes of audio from 1:1, without a touch, unblock the app', async () => {
  await startPlayback('1/1');

  await advanceTime(4 * MINUTE_MS);
  expect(getBlockScreen()).toBe('Dhuhr: 1 minute left to read');

  await advanceTime(MINUTE_MS);
  expect(getBlockScreen()).toBeNull();
  expect(getAudiblePlayers()).toHaveLength(1);
});

test('within a piece, the only synchronous native call is the audio position', async () => {
  await startPlayback('2/282');
  await advanceTime(35_000);
  const playerReads = getOpenPlayers().map(recordMemberReads);
  const otherCalls = [getCalendars, getLocales, jest.spyOn(File.prototype, 'exists', 'get')];
  otherCalls.forEach((spy) => spy.mockClear());

  await advanceTime(15_000);

  expect(playerReads.flatMap((names) => [...names])).toEqual(['currentTime']);
  expect(otherCalls.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

describe('while audio plays', () => {
  beforeEach(() => startPlayback('2/255'));

  test('Control Centre does not pause it', async () => {
    await setAppState('inactive');
    expect(getAudiblePlayers()).toHaveLength(1);
  });

  test('the background leaves no player for the system to resume', async () => {
    await setAppState('background');
    expect(getOpenPlayers()).toEqual([]);
  });

  test('a return from the background is paused at the same word', async () => {
    await setAppState('background');
    const word = getHighlightedWord();
    await advanceTime(10_000);
    await setAppState('active');

    expect(screen.getByTestId('play-pause')).toHaveAccessibleName('Play');
    expect(getHighlightedWord()).toBe(word);
  });

  test('an unmount releases every player', async () => {
    await unmountApp();
    expect(getOpenPlayers()).toEqual([]);
  });

  test('a remount resumes from the stored pieces, offline', async () => {
    await unmountApp();
    audioNetwork.mode = 'offline';
    await mountApp();
    await pressElement('tab-Reels');
    await pressElement('play-pause');

    expect(getAudiblePlayers()).toHaveLength(1);
    expect(getHighlightedWord()).toMatch(/^lit-word-2:255:/);
  });

  test("leaving the readers lets the user's music play again", async () => {
    await pressElement('tab-Home');
    expect(audioSystem.activeStates).toEqual([true, false]);
  });

  test('the screen stays awake when the sound runs out before the next piece', async () => {
    audioNetwork.mode = 'stalled';
    while (getAudiblePlayers().length > 0) await advanceTime(1000);
    await advanceTime(10_000);

    expect(screen.getByTestId('play-pause')).toBeBusy();
    expect(isScreenKeptAwake()).toBe(true);
  });
});

test('a reciter change at word 31 of 2:282 resumes at that word', async () => {
  await launchOnboardedApp();
  await openLink('reels/2/282');
  await pressElement(screen.getByTestId('word-2:282:31', { includeHiddenElements: true }));
  await pressElement('play-pause');

  await pressElement('reciter-button');
  await pressElement('reciter-test-fast');

  expect(getHighlightedWord()).toBe('lit-word-2:282:31');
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

    expect(getHighlightedWord()).toBe('lit-word-2:282:7');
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

  expect(getHighlightedWord()).toBe('lit-word-112:2:2');
});
