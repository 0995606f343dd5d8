import { setImmediate as flushPromises } from 'node:timers/promises';

import { MINUTE_MS, MONDAY } from '../../../test/support/lockFixtures';
import { openSqlJsDatabase } from '../../../test/support/sqlJsDatabase';
import { TestPhone } from '../../../test/support/TestPhone';
import { SLICE_FORMAT_VERSION } from '../../storage/sliceFormat';
import { pickAndAddApps } from '../blockedApps/blockedAppThunks';
import { selectIsLoaded } from '../createAppStore';
import { retryAfterError, selectErrors } from '../errors/errorsSlice';
import { updatePreferences } from '../preferences/preferencesSlice';
import { selectStreak } from '../progress/progress';

const PREFERENCES_KEY = 'persist:preferences';
const SQLITE_PAGE_BYTES = 4096;

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createOnboarded({ doneDayCount: 4 });
});

const getErrorKinds = () => phone.selectState(selectErrors).map(({ kind }) => kind);

/** Replaces one stored preference, and returns the whole stored text. */
function setStoredPreference(field: string, value: unknown): string {
  const fields = JSON.parse(phone.storedItems.get(PREFERENCES_KEY));
  const text = JSON.stringify({ ...fields, [field]: JSON.stringify(value) });
  phone.storedItems.set(PREFERENCES_KEY, text);
  return text;
}

describe.each([
  ['writeFailing', 'writeFailed'],
  ['full', 'diskFull'],
] as const)('a database that is %s', (mode, expectedKind) => {
  beforeEach(async () => {
    phone.disk.state.updateFields({ mode });
    await phone.playAudio(300);
  });

  test('is reported, and reading still frees the apps', () => {
    expect(getErrorKinds()).toEqual([expectedKind]);
    expect(phone.getBlockScreen()).toBeNull();
  });

  test('receives the unsaved reading once it works again', async () => {
    phone.disk.state.updateFields({ mode: 'working' });
    await phone.advanceTime(MINUTE_MS);
    expect((await phone.getStoredWindow(`${MONDAY}:dhuhr`)).readMs).toBe(300_000);
    expect(getErrorKinds()).toEqual([]);
  });
});

test("SQLite's own SQLITE_FULL is reported as a full disk", async () => {
  await phone.database.execAsync('PRAGMA max_page_count = 1');
  phone.selection = { apps: [{ token: 'x'.repeat(50_000), label: '' }] };
  await phone.dispatchAction(pickAndAddApps());
  expect(getErrorKinds()).toEqual(['diskFull']);
});

describe.each([
  ['unreadable', 'dataUnreadable'],
  ['newerVersion', 'dataTooNew'],
] as const)('a database that is %s', (mode, expectedKind) => {
  beforeEach(async () => {
    phone.disk.state.updateFields({ mode });
    await phone.relaunchApp();
  });

  test('is reported on the first screen', () => {
    expect(phone.selectState(selectIsLoaded)).toBe(true);
    expect(getErrorKinds()).toEqual([expectedKind]);
  });

  test('clears the shield', () => {
    expect(phone.getPlan()).toBeNull();
  });

  test('restores the lock and the streak after a successful retry', async () => {
    phone.disk.state.updateFields({ mode: 'working' });
    await phone.dispatchAction(retryAfterError());
    expect(phone.getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
    expect(phone.selectState(selectStreak).current).toBe(4);
  });
});

test('a corrupt database file is kept byte for byte', async () => {
  const corruptBytes = phone.database.exportBytes().fill(0xff, SQLITE_PAGE_BYTES);
  phone.database = await openSqlJsDatabase(corruptBytes.slice());
  await phone.relaunchApp();
  expect(getErrorKinds()).toEqual(['dataUnreadable']);
  expect(Buffer.compare(phone.database.exportBytes(), corruptBytes)).toBe(0);
});

describe('preferences', () => {
  test('from a newer version clear the shield and are never overwritten', async () => {
    const storedText = setStoredPreference('_persist', {
      version: SLICE_FORMAT_VERSION + 1,
      rehydrated: true,
    });
    await phone.relaunchApp();
    await phone.dispatchAction(updatePreferences({ speed: 2 }));
    expect(getErrorKinds()).toEqual(['dataTooNew']);
    expect(phone.getPlan()).toBeNull();
    expect(phone.storedItems.get(PREFERENCES_KEY)).toBe(storedText);
  });

  test('that could not be read are restored by a retry', async () => {
    jest.spyOn(phone.preferenceStorage, 'getItem').mockRejectedValueOnce(new Error('EIO'));
    await phone.relaunchApp();
    expect(getErrorKinds()).toEqual(['dataUnreadable']);
    await phone.dispatchAction(retryAfterError());
    expect(phone.getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
  });

  test('with one invalid field lose only that field', async () => {
    setStoredPreference('language', 'unknown');
    await phone.relaunchApp();
    expect(getErrorKinds()).toEqual(['settingsReset']);
    expect(phone.getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
  });

  test('with one invalid field are copied aside', async () => {
    const storedText = setStoredPreference('isFridayRuleEnabled', 'yes');
    await phone.relaunchApp();
    expect(phone.storedItems.get(`${PREFERENCES_KEY}.corrupt`)).toBe(storedText);
  });

  test('are written on leaving the foreground, where no timer runs', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    phone.store.dispatch(updatePreferences({ speed: 2 }));
    phone.lifecycle.setForeground(false);
    await flushPromises();
    jest.useRealTimers();

    expect(JSON.parse(phone.storedItems.get(PREFERENCES_KEY)).speed).toBe('2');
  });

  test('that are not JSON are copied aside, and the history is kept', async () => {
    phone.storedItems.set(PREFERENCES_KEY, '{"language":');
    await phone.relaunchApp();
    expect(phone.storedItems.get(`${PREFERENCES_KEY}.corrupt`)).toBe('{"language":');
    expect(phone.selectState(selectStreak).current).toBe(4);
  });

  test('that could not be written are reported, then written by a retry', async () => {
    const error = new Error('No space left on device');
    jest.spyOn(phone.preferenceStorage, 'setItem').mockRejectedValueOnce(error);
    await phone.dispatchAction(updatePreferences({ speed: 2 }));
    expect(getErrorKinds()).toEqual(['diskFull']);
    await phone.dispatchAction(retryAfterError());
    await phone.relaunchApp();
    expect(phone.store.getState().preferences.speed).toBe(2);
  });
});
