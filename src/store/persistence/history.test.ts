// History neither slows the lock nor keeps it from being saved or loaded.
import {
  createApps,
  createRule,
  DAY_MS,
  FRIDAY,
  getPrayerMs,
  MONDAY,
} from '../../../test/support/lockFixtures';
import { checkPlannedLocks } from '../../../test/support/lockOracle';
import { openSqlJsDatabase } from '../../../test/support/sqlJsDatabase';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import { addCalendarDays } from '../../prayer/calendar';
import { selectErrors } from '../errors/errorsSlice';
import { selectTodayPrayers } from '../lock/prayerSelectors';
import { selectStreak } from '../progress/progress';

const SQLITE_PAGE_BYTES = 4096;

async function countRows(phone: TestPhone, table: string): Promise<number> {
  return (await phone.database.getAllAsync(`SELECT 1 FROM ${table}`, [])).length;
}

describe('after 90 days without a kill', () => {
  let phone: TestPhone;

  beforeAll(async () => {
    phone = await TestPhone.createOnboarded({
      preferences: { enabledPrayers: ['dhuhr'], isFridayRuleEnabled: false },
      entitlement: PREMIUM,
      rules: [createRule({ schedule: 'daily' })],
    });
    for (let dayIndex = 0; dayIndex < 90; dayIndex++) {
      await phone.advanceTo(getPrayerMs(addCalendarDays(MONDAY, dayIndex), 'dhuhr'));
      await phone.playAudio(dayIndex < 82 ? 1 : 300);
    }
  }, 60_000);

  test('memory contains only the last six days and the next 30', () => {
    const { days, occurrences, sessions } = phone.store.getState().lock.data;
    expect([days.length, occurrences.length, sessions.length]).toEqual([36, 6, 6]);
  });

  test('the streak includes the archived days', () => {
    expect(phone.selectState(selectStreak).current).toBe(8);
  });

  test('the database still has every session and occurrence', async () => {
    expect(await countRows(phone, 'reading_sessions')).toBe(90);
    expect(await countRows(phone, `rule_occurrences WHERE date >= '${MONDAY}'`)).toBe(90);
  });
});

test('archiving does not delay the next lock', async () => {
  const phone = await TestPhone.createOnboarded();
  await phone.advanceTo(getPrayerMs(FRIDAY, 'dhuhr') - 1);
  await phone.advanceTime(1);
  expect(phone.selectState(selectTodayPrayers)[1].state).toBe('locked');
});

test('a day is not archived before its reading is saved', async () => {
  const phone = await TestPhone.createOnboarded();
  phone.disk.state.updateFields({ mode: 'full' });
  await phone.playAudio(300);
  await phone.advanceTime(10 * DAY_MS);
  await phone.changeSystemSetting(() => phone.disk.state.updateFields({ mode: 'working' }));
  expect((await phone.getStoredWindow(`${MONDAY}:dhuhr`)).readMs).toBe(300_000);
});

test.each(['reading_sessions', 'sqlite_autoindex_rule_occurrences_1'])(
  'with a zeroed page in %s, a met prayer stays met after a relaunch',
  async (name) => {
    const phone = await TestPhone.createOnboarded({ nowMs: getPrayerMs(FRIDAY, 'dhuhr') });
    const { rootpage } = await phone.database.getFirstAsync<{ rootpage: number }>(
      'SELECT rootpage FROM sqlite_schema WHERE name = ?',
      [name],
    );
    const bytes = phone.database.exportBytes();
    bytes.fill(0, (rootpage - 1) * SQLITE_PAGE_BYTES, rootpage * SQLITE_PAGE_BYTES);
    phone.database = await openSqlJsDatabase(bytes);
    await phone.relaunchApp();

    await phone.hearAyahs(18, 1, 1);
    await phone.playAudio(300);
    await phone.relaunchApp();

    expect(phone.selectState(selectTodayPrayers)[1].state).toBe('done');
  },
);

describe('a recovered database', () => {
  async function launchWithout(deletedRows: string): Promise<TestPhone> {
    const rules = [createRule({ appIds: ['app-1'] })];
    const phone = await TestPhone.createOnboarded({
      doneDayCount: 10,
      apps: createApps(2),
      entitlement: PREMIUM,
      rules,
    });
    phone.killApp();
    await phone.database.execAsync(
      `DELETE FROM ${deletedRows}; UPDATE summary SET settings_key = NULL`,
    );
    await phone.launchApp();
    return phone;
  }

  describe.each([
    'summary',
    'prayer_days',
    `prayer_windows WHERE date >= '${MONDAY}'`,
    "prayer_windows WHERE prayer IN ('fajr', 'isha')",
    'rules',
    'rule_occurrences',
  ])('without the rows of %s', (deletedRows) => {
    let phone: TestPhone;

    beforeAll(async () => {
      phone = await launchWithout(deletedRows);
    });

    test('plans every coming lock', () => {
      expect(phone.selectState(selectErrors)).toEqual([]);
      checkPlannedLocks(phone);
    });

    test('keeps the streak', () => {
      expect(phone.selectState(selectStreak).current).toBe(10);
    });
  });

  test("without an app's row removes that app from its rules", async () => {
    const phone = await launchWithout("blocked_apps WHERE id = 'app-1'");
    expect(phone.store.getState().lock.data.rules[0].appIds).toEqual([]);
  });
});
