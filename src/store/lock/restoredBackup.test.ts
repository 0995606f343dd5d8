// An iOS backup contains the database, but neither AsyncStorage nor a usable lock plan.
import {
  CAIRO,
  createRule,
  DAY_MS,
  FRIDAY,
  getPrayerMs,
  HOUR_MS,
  MONDAY,
  TUESDAY,
} from '../../../test/support/lockFixtures';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import { updatePreferences } from '../preferences/preferencesSlice';
import { loadMonth, selectStreak } from '../progress/progress';
import { finishOnboarding, startLockNow } from './lockThunks';

async function restoreAfter(phone: TestPhone, ageMs: number): Promise<void> {
  phone.killApp();
  phone.storedItems.clear();
  phone.shield.state.updateFields({ plan: null });
  await phone.advanceTime(ageMs);
  await phone.launchApp();
  await phone.dispatchAction(updatePreferences({ location: CAIRO }));
  await phone.dispatchAction(finishOnboarding());
}

test('the first lock is at the next prayer, with an armed rule too', async () => {
  const phone = await TestPhone.createOnboarded({ entitlement: PREMIUM, rules: [createRule()] });
  await restoreAfter(phone, 14 * HOUR_MS);
  expect(phone.getPlan().intervals[0].startMs).toBe(getPrayerMs(TUESDAY, 'fajr'));
});

test('on a Friday, Al-Kahf does not lock before the next prayer', async () => {
  const phone = await TestPhone.createOnboarded({ nowMs: getPrayerMs('2027-03-04', 'isha') });
  await restoreAfter(phone, 14 * HOUR_MS);
  expect(phone.getPlan().intervals[0].startMs).toBe(getPrayerMs(FRIDAY, 'dhuhr'));
});

test("the backup's earlier unmet prayer does not lock", async () => {
  const phone = await TestPhone.createOnboarded();
  await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr') - 2 * HOUR_MS);
  await restoreAfter(phone, HOUR_MS);
  expect(phone.getBlockScreen()).toBeNull();
});

test('the prayer under way can be started', async () => {
  const phone = await TestPhone.createOnboarded();
  await restoreAfter(phone, 14 * HOUR_MS);
  await phone.dispatchAction(startLockNow());
  expect(phone.getBlockScreen()).toBe('Isha: 5 minutes left to read');
});

test('a prayer that is started and left unmet breaks no streak', async () => {
  const phone = await TestPhone.createOnboarded({ doneDayCount: 4 });
  await restoreAfter(phone, 14 * HOUR_MS);
  await phone.dispatchAction(startLockNow());
  await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr'));
  expect(phone.selectState(selectStreak).current).toBe(5);
});

test.each([14, 240, 1440])('a backup that is %i hours old keeps the streak', async (hourCount) => {
  const nowMs = getPrayerMs(MONDAY, 'isha') + HOUR_MS;
  const phone = await TestPhone.createOnboarded({
    nowMs,
    doneDayCount: 4,
    isCurrentPrayerMet: true,
  });
  await restoreAfter(phone, hourCount * HOUR_MS);
  await phone.relaunchApp();
  expect(phone.selectState(selectStreak).current).toBe(5);
});

test('only the days missed before the backup are missed in the calendar', async () => {
  const phone = await TestPhone.createOnboarded();
  await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr'));
  await restoreAfter(phone, 60 * DAY_MS);
  const results = await phone.dispatchAction(loadMonth('2027-03'));
  expect(results.map(({ outcome }) => outcome)).toEqual(['missed', ...Array(30).fill('none')]);
});
