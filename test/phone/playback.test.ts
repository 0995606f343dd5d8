// Recitation on the phone's code path: the lock, native calls and the app's lifecycle.
import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { getAyahIndex } from '../../src/quran/ayah';
import { getSurahTimeline } from '../../src/quran/timeline';
import { openContentDatabase } from '../support/contentDatabase';
import { audioSystem, FakeAudioPlayer, getAudiblePlayers } from '../support/fakeExpoAudio';
import { MINUTE_MS } from '../support/lockFixtures';
import { File } from '../support/nodeFileSystem';
import { getHighlightedWord, launchFeed, RECITER_ID, startPlayback } from './support/audioDriver';
import { audioNetwork } from './support/audioModules';
import { isScreenKeptAwake } from './support/keepAwakeModule';
import { getCalendars, getLocales } from './support/localizationModule';
import {
  advanceTime,
  getBlockScreen,
  mountApp,
  openLink,
  pressElement,
  setAppState,
  unmountApp,
} from './support/phoneDriver';
import { getCurrentCardKey, scrollFeedTo } from './support/readerDriver';

/** A recording has 64 kbit/s, and the test audio 8. */
const RECORDING_SIZE_RATIO = 8;
const SAMPLE_INTERVAL_MS = 400;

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

async function listWordKeys(surah: number): Promise<string[]> {
  const { ayahs } = await getSurahTimeline(await openContentDatabase(), RECITER_ID, surah);
  return ayahs.flatMap(({ words }, index) =>
    words.map(({ word }) => `${surah}:${index + 1}:${word}`),
  );
}

/** Jest's ScrollView does not move, so the feed would never mount the card that it scrolls to. */
function emitFeedScroll(this: ScrollView, { y }): void {
  const { testID, data, getItemLayout, onContentSizeChange, onScroll } = this.props;
  if (testID !== 'feed') return;
  const { length } = getItemLayout(data, 0);
  const nativeEvent = {
    contentOffset: { y },
    contentSize: { height: data.length * length },
    layoutMeasurement: { height: length },
  };
  setTimeout(() => {
    onContentSizeChange(0, nativeEvent.contentSize.height);
    onScroll({ nativeEvent });
  });
}

/** Samples the sound and the highlight more often than the shortest word lasts. */
async function observePlayback(durationMs: number) {
  const highlightedWords = new Set([getHighlightedWord()]);
  let silentSampleCount = 0;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
    await advanceTime(SAMPLE_INTERVAL_MS);
    highlightedWords.add(getHighlightedWord());
    if (getAudiblePlayers().length === 0) silentSampleCount += 1;
  }
  return { highlightedWords: [...highlightedWords].filter(Boolean), silentSampleCount };
}

beforeAll(() => void jest.mocked(ScrollView.prototype.scrollTo).mockImplementation(emitFeedScroll));

test("a new user's five minutes at 2 Mbit/s are unbroken, unlock, and cost under 5 MB", async () => {
  audioNetwork.kilobitsPerSecond = 2000 / RECORDING_SIZE_RATIO;
  await startPlayback('1/1');
  expect(getBlockScreen()).not.toBeNull();

  const { highlightedWords, silentSampleCount } = await observePlayback(5 * MINUTE_MS);
  const allWords = [...(await listWordKeys(1)), ...(await listWordKeys(2))];
  expect(silentSampleCount).toBe(0);
  expect(getCurrentCardKey()).toBe('2:26');
  expect(highlightedWords).toEqual(allWords.slice(0, highlightedWords.length));

  for (const ayah of [27, 26, 25]) {
    await scrollFeedTo(getAyahIndex({ surah: 2, ayah }));
    expect(getHighlightedWord()).toMatch(`2:${ayah}:`);
    expect(getAudiblePlayers()).toHaveLength(1);
  }

  expect(getBlockScreen()).toBeNull();
  expect(audioNetwork.byteCount * RECORDING_SIZE_RATIO).toBeLessThan(5_000_000);
});

test('a surah whose timings failed to load plays on a retry', async () => {
  await launchFeed('112/2');
  const query = jest.spyOn(await openContentDatabase(), 'getFirstAsync');
  query.mockRejectedValue(new Error('SQLITE_IOERR'));
  await openLink('reels/97/2');
  await pressElement('play-pause');
  query.mockRestore();
  expect(getAudiblePlayers()).toHaveLength(0);

  await pressElement('play-pause');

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
    expect(getHighlightedWord()).toMatch(/^2:255:/);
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
