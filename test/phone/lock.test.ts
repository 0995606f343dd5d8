// The core job, and its survival of the app's lifecycle.
import { screen } from '@testing-library/react-native';

import { getPrayerMs, MINUTE_MS, MONDAY } from '../support/lockFixtures';
import { getCalendars, getLocales } from './support/localizationModule';
import {
  advanceTime,
  getBlockScreen,
  launchOnboardedApp,
  mountApp,
  pressElement,
  setAppState,
  unmountApp,
} from './support/phoneDriver';
import { openDatabaseAsync } from './support/sqliteModule';
import { appStateListeners } from './support/systemEvents';

/** Opening the reader is an interaction, which counts for one minute. */
async function readSilently(minuteCount: number): Promise<void> {
  for (let minute = 0; minute < minuteCount; minute++) {
    await pressElement('tab-Reels');
    await advanceTime(MINUTE_MS);
    await pressElement('tab-Home');
  }
}

beforeEach(() => launchOnboardedApp());

test('five minutes of reading unblock the app', async () => {
  await readSilently(4);
  expect(getBlockScreen()).toBe('Dhuhr: 1 minute left to read');

  await readSilently(1);
  expect(getBlockScreen()).toBeNull();
});

test('the next prayer blocks the app while Mawqut is not running', async () => {
  await readSilently(5);
  await unmountApp();

  jest.setSystemTime(getPrayerMs(MONDAY, 'asr'));

  expect(getBlockScreen()).toBe('Asr: 5 minutes left to read');
});

test('time in the background does not count', async () => {
  await pressElement('tab-Reels');
  await setAppState('background');

  await advanceTime(2 * MINUTE_MS);
  await setAppState('active');

  expect(getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
});

test('reading makes no synchronous call to expo-localization', async () => {
  await pressElement('tab-Reels');
  getCalendars.mockClear();
  getLocales.mockClear();

  await advanceTime(10_000);

  expect([...getCalendars.mock.calls, ...getLocales.mock.calls]).toEqual([]);
});

describe('a remount in the same process, as after a swipe from Recents,', () => {
  async function remountApp(): Promise<void> {
    await unmountApp();
    await mountApp();
  }

  test('keeps the lock and its progress', async () => {
    await readSilently(2);
    await remountApp();

    expect(screen.getByTestId('lock-status')).toHaveTextContent(/3 minutes left to read/);
    expect(getBlockScreen()).toBe('Dhuhr: 3 minutes left to read');
  });

  test('opens no database twice', async () => {
    await remountApp();

    const openedNames = openDatabaseAsync.mock.calls.map(([name]) => name);
    expect(openedNames.sort()).toEqual(['content-test.db', 'mawqut.db']);
  });

  test('leaks no AppState listener', async () => {
    const listenerCount = appStateListeners.size;
    await remountApp();

    expect(appStateListeners.size).toBe(listenerCount);
  });
});
