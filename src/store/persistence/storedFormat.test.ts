import { readFileSync } from 'node:fs';
import path from 'node:path';

import storedItems from '../../../test/fixtures/storedFormat1.json';
import { FRIDAY, getPrayerMs, MINUTE_MS } from '../../../test/support/lockFixtures';
import { TestPhone } from '../../../test/support/TestPhone';
import { selectErrors } from '../errors/errorsSlice';
import { selectBadges, selectStreak } from '../progress/progress';
import { selectRuleViews } from '../rules/ruleSelectors';

const SQL_PATH = path.join(__dirname, '../../../test/fixtures/storedFormat1.sql');

describe('data stored in format version 1', () => {
  let phone: TestPhone;

  beforeAll(async () => {
    phone = await TestPhone.createEmpty(getPrayerMs(FRIDAY, 'dhuhr') + 10 * MINUTE_MS);
    await phone.database.execAsync(readFileSync(SQL_PATH, 'utf8'));
    phone.storedItems = new Map(Object.entries(storedItems));
    phone.shield.state.updateFields({ permission: 'granted' });
    phone.billing.state.updateFields({ mode: 'failing' });
    await phone.launchApp();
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
