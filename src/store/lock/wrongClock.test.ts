import {
  DAY_MS,
  getPrayerMs,
  HOUR_MS,
  JAKARTA,
  MONDAY,
  TUESDAY,
} from '../../../test/support/lockFixtures';
import { checkPlannedLocks } from '../../../test/support/lockOracle';
import { TestPhone } from '../../../test/support/TestPhone';
import { setPrayerEnabled, updatePreferences } from '../preferences/preferencesSlice';
import { loadMonth, selectStreak } from '../progress/progress';

const CORRECT_MS = getPrayerMs(MONDAY, 'dhuhr');
const WRONG_TIMES: [string, number][] = [
  ['in 2000', Date.parse('2000-01-01')],
  ['10 days behind', CORRECT_MS - 10 * DAY_MS],
  ['10 days ahead', CORRECT_MS + 10 * DAY_MS],
  ['400 days ahead', CORRECT_MS + 400 * DAY_MS],
];

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createOnboarded({ doneDayCount: 4 });
});

describe.each(WRONG_TIMES)('with the clock %s', (_name, wrongMs) => {
  beforeEach(() => phone.setWallClock(wrongMs));

  test("that time's locks apply", () => {
    checkPlannedLocks(phone);
  });

  test('a change of place still applies after the clock is corrected', async () => {
    await phone.dispatchAction(updatePreferences({ location: JAKARTA }));
    await phone.setWallClock(CORRECT_MS);
    checkPlannedLocks(phone);
  });

  test('the real month still locks if the clock is corrected while the app is closed', async () => {
    await phone.advanceTime(2 * DAY_MS);
    await phone.relaunchApp();
    phone.killApp();
    phone.clock.setEpochMs(CORRECT_MS);
    expect(phone.getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
    checkPlannedLocks(phone);
  });

  test('correcting the clock restores the plan', async () => {
    await phone.setWallClock(CORRECT_MS);
    const untouchedPhone = await TestPhone.createOnboarded({ doneDayCount: 4 });
    expect(phone.getPlan()).toEqual(untouchedPhone.getPlan());
  });

  test('the calendar gains no missed day', async () => {
    await phone.setWallClock(CORRECT_MS);
    const results = await phone.dispatchAction(loadMonth('2027-02'));
    expect(results.filter(({ outcome }) => outcome === 'missed')).toEqual([]);
  });
});

test('the real month survives a second wrong time', async () => {
  await phone.setWallClock(Date.parse('2000-01-01'));
  await phone.setWallClock(Date.parse('2035-01-01'));
  phone.killApp();
  phone.clock.setEpochMs(CORRECT_MS);
  checkPlannedLocks(phone);
});

test('a prayer that a change skipped under a clock hours ahead locks at its real time', async () => {
  await phone.setWallClock(CORRECT_MS + 4 * HOUR_MS);
  await phone.dispatchAction(updatePreferences({ location: JAKARTA }));
  await phone.setWallClock(CORRECT_MS);
  checkPlannedLocks(phone);
});

test('a prayer enabled while the clock is back in the history breaks no streak', async () => {
  const preferences = { enabledPrayers: ['dhuhr' as const] };
  phone = await TestPhone.createOnboarded({ doneDayCount: 20, preferences });
  await phone.setWallClock(CORRECT_MS - 10 * DAY_MS);
  await phone.dispatchAction(setPrayerEnabled({ prayer: 'isha', isEnabled: true }));
  await phone.setWallClock(CORRECT_MS);
  expect(phone.selectState(selectStreak).current).toBe(20);
});

test('a week after a real absence, the plan has no past days', async () => {
  await phone.setWallClock(getPrayerMs(TUESDAY, 'dhuhr') + 60 * DAY_MS);
  await phone.advanceTime(9 * DAY_MS);
  expect(phone.getPlan().intervals[0].endMs).toBeGreaterThan(phone.clock.getEpochMs());
});
