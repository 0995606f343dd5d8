import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FRIDAY, getPrayerMs, MINUTE_MS } from '../../../test/support/lockFixtures';
import { TestPhone } from '../../../test/support/TestPhone';
import { SLICE_FORMAT_VERSION } from '../../storage/sliceFormat';
import { selectErrors } from '../errors/errorsSlice';
import { selectPause } from '../lock/pause';
import { selectBadges, selectStreak } from '../progress/progress';
import { selectRuleViews } from '../rules/ruleSelectors';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures');
const FORMAT_VERSIONS = [1, 2];

function readFixture(version: number, extension: 'sql' | 'json'): string {
  return readFileSync(path.join(FIXTURE_DIRECTORY, `storedFormat${version}.${extension}`), 'utf8');
}

async function launchOnFixture(version: number): Promise<TestPhone> {
  const phone = await TestPhone.createEmpty(getPrayerMs(FRIDAY, 'dhuhr') + 10 * MINUTE_MS);
  await phone.database.execAsync(readFixture(version, 'sql'));
  phone.storedItems = new Map(Object.entries(JSON.parse(readFixture(version, 'json'))));
  phone.shield.state.updateFields({ permission: 'granted' });
  phone.billing.state.updateFields({ mode: 'failing' });
  await phone.launchApp();
  return phone;
}

describe.each(FORMAT_VERSIONS)('data stored in format version %i', (version) => {
  let phone: TestPhone;

  beforeAll(async () => {
    phone = await launchOnFixture(version);
  });

  test('opens without an error', () => {
    expect(phone.selectState(selectErrors)).toEqual([]);
  });

  test('keeps the apps and the running lock', () => {
    expect(phone.shield.getBlockedTokens()).toEqual(['app-0', 'app-1']);
    expect(phone.getBlockScreen().split('\n')).toEqual([
      'Dhuhr: 3 minutes left to read',
      'Friday Al-Kahf · 108 ayahs left',
      'Read for 10 minutes · 8 minutes left to read',
      '10 ayahs of Surah 2 · 9 ayahs left',
    ]);
  });

  test('keeps the rules and their progress', () => {
    expect(phone.selectState(selectRuleViews)).toMatchObject([
      { state: 'armed', progress: 2, target: 110 },
      { state: 'armed', progress: 1, target: 10 },
      { state: 'armed', progress: 2, target: 10, rule: { days: [1, 5], startMinute: 600 } },
      { state: 'met', progress: 3, target: 3 },
    ]);
  });

  test('keeps the streak and the badges', () => {
    expect(phone.selectState(selectStreak).current).toBe(5);
    expect(phone.selectState(selectBadges)[0].earnedAtMs).toBe(
      getPrayerMs('2027-03-02', 'dhuhr') + 5 * MINUTE_MS,
    );
  });

  test('keeps the slices in AsyncStorage', () => {
    expect(phone.store.getState()).toMatchObject({
      preferences: { seedColor: 'plum', speed: 1.25, intention: { text: 'نيتي 🌙' } },
      entitlement: { premium: true, status: 'active' },
      azkar: { talliesByDate: { [FRIDAY]: { 'morning.ikhlas': 1 } } },
    });
  });
});

describe('the additions of format version 2', () => {
  let phone: TestPhone;

  beforeAll(async () => {
    phone = await launchOnFixture(2);
  });

  test('keep the pause', () => {
    expect(phone.selectState(selectPause)).toMatchObject({
      firstDate: '2027-03-06',
      resumeDate: '2027-03-08',
    });
  });

  test('keep the new slices and fields', () => {
    expect(phone.store.getState()).toMatchObject({
      preferences: { isSoundEnabled: false, showWordMeanings: true, hasSeenFeedHint: true },
      readingPosition: {
        current: { surah: 18, ayah: 3 },
        recent: [
          { surah: 2, ayah: 255 },
          { surah: 17, ayah: 105 },
        ],
        interruption: { ruleId: 'friday' },
      },
      onboarding: { step: 'intention', intentionInput: 'نيتي' },
      reminders: { isEnabled: true },
    });
  });
});

test('the newest fixture has the current version and every persisted slice', async () => {
  const phone = await TestPhone.createOnboarded();
  const row = await phone.database.getFirstAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  const newestVersion = FORMAT_VERSIONS.at(-1);

  expect(Math.max(row.user_version, SLICE_FORMAT_VERSION)).toBe(newestVersion);
  expect(Object.keys(JSON.parse(readFixture(newestVersion, 'json'))).sort()).toEqual(
    [...phone.storedItems.keys()].sort(),
  );
});

test.each([0, 1, 2, 3])(
  'a first launch killed at write %i completes on the next',
  async (count) => {
    const phone = await TestPhone.createEmpty();
    phone.writesUntilKill = count;
    await phone.launchApp();
    expect(phone.isAppRunning()).toBe(false);
    await phone.launchApp();
    expect(phone.selectState(selectErrors)).toEqual([]);
  },
);
