import {
  createApps,
  DAY_MS,
  FRIDAY,
  getPrayerMs,
  HOUR_MS,
  CAIRO,
  MONDAY,
  TUESDAY,
} from '../../../test/support/lockFixtures';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import { addCalendarDays } from '../../prayer/calendar';
import { PRAYERS } from '../../prayer/types';
import { pickAndAddApps, requestShieldPermission } from '../blockedApps/blockedAppThunks';
import { updatePreferences } from '../preferences/preferencesSlice';
import { selectBlocks } from './blockSelectors';
import { selectNowMs } from './lockSlice';
import { finishOnboarding, startLockNow } from './lockThunks';
import {
  selectCurrentGoal,
  selectCurrentPrayerDay,
  selectNextLock,
  selectNextPrayer,
  selectStartablePrayer,
  selectTodayPrayers,
} from './prayerSelectors';
import { startMinuteTicks } from './tick';

function getPrayerStates(phone: TestPhone): string[] {
  return phone.selectState(selectTodayPrayers).map(({ state }) => state);
}

describe('a prayer lock', () => {
  test('starts at the prayer time and not before', async () => {
    const phone = await TestPhone.createOnboarded({ preferences: { enabledPrayers: ['asr'] } });
    await phone.advanceTo(getPrayerMs(MONDAY, 'asr') - 1);
    expect(phone.selectState(selectBlocks)).toEqual([]);
    await phone.advanceTime(1);
    expect(phone.selectState(selectBlocks)).toMatchObject([{ title: 'Asr', appIds: ['app-0'] }]);
  });

  test('blocks at 299 seconds and ends at 300', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.playAudio(299);
    expect(phone.getBlockScreen()).toBe('Dhuhr: 1 minute left to read');
    await phone.playAudio(1);
    expect(phone.getBlockScreen()).toBeNull();
  });

  test('stays met after a relaunch', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.playAudio(300);
    await phone.relaunchApp();
    expect(getPrayerStates(phone)).toEqual(['done', 'done', 'upcoming', 'upcoming', 'upcoming']);
  });

  test.each([
    ['unmet', 200],
    ['exceeded', 400],
  ])('is replaced by a fresh five minutes when the last goal was %s', async (_name, seconds) => {
    const phone = await TestPhone.createOnboarded();
    await phone.playAudio(seconds);
    await phone.advanceTo(getPrayerMs(MONDAY, 'asr'));
    expect(phone.selectState(selectCurrentGoal)).toMatchObject({ prayer: 'asr', secondsLeft: 300 });
  });

  test('is shown as missed once it has been replaced', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.advanceTo(getPrayerMs(MONDAY, 'asr'));
    expect(getPrayerStates(phone)).toEqual(['done', 'missed', 'locked', 'upcoming', 'upcoming']);
  });

  test('lasts through disabled prayers and can be met there', async () => {
    const phone = await TestPhone.createOnboarded({ preferences: { enabledPrayers: ['dhuhr'] } });
    await phone.advanceTo(getPrayerMs(MONDAY, 'isha'));
    expect(phone.getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
    await phone.playAudio(300);
    expect(getPrayerStates(phone)).toEqual(['skipped', 'done', 'skipped', 'skipped', 'skipped']);
  });

  test('ends at the next Fajr even if Fajr is disabled', async () => {
    const phone = await TestPhone.createOnboarded({ preferences: { enabledPrayers: ['dhuhr'] } });
    await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr'));
    expect(phone.getBlockScreen()).toBeNull();
  });

  test("at 02:00, yesterday's unmet Isha still blocks and can be met", async () => {
    const phone = await TestPhone.createOnboarded({ nowMs: Date.parse(`${TUESDAY}T02:00+02:00`) });
    expect(phone.getBlockScreen()).toBe('Isha: 5 minutes left to read');
    await phone.playAudio(300);
    expect(phone.getBlockScreen()).toBeNull();
  });

  test.each([50, 51, 120])('blocks all of %i apps', async (appCount) => {
    const apps = createApps(appCount);
    const phone = await TestPhone.createOnboarded({ apps, entitlement: PREMIUM });
    expect(phone.shield.getBlockedTokens()).toEqual(apps.map(({ token }) => token));
  });
});

describe('onboarding', () => {
  async function onboardAt(nowMs: number, location = CAIRO): Promise<TestPhone> {
    const phone = await TestPhone.createEmpty(nowMs);
    await phone.launchApp();
    phone.selection = { apps: createApps(1) };
    await phone.dispatchAction(updatePreferences({ location }));
    await phone.dispatchAction(requestShieldPermission());
    await phone.dispatchAction(pickAndAddApps());
    await phone.dispatchAction(finishOnboarding());
    return phone;
  }

  test.each([MONDAY, FRIDAY])('on %s, locks nothing until the next prayer', async (date) => {
    const phone = await onboardAt(getPrayerMs(date, 'dhuhr') + HOUR_MS);
    expect(phone.getPlan().intervals[0].startMs).toBe(getPrayerMs(date, 'asr'));
  });

  test('offers to start the prayer under way', async () => {
    const phone = await onboardAt(getPrayerMs(MONDAY, 'dhuhr') + HOUR_MS);
    expect(phone.selectState(selectStartablePrayer)).toBe('dhuhr');
    await phone.dispatchAction(startLockNow());
    expect(phone.getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
    expect(phone.selectState(selectStartablePrayer)).toBeNull();
  });

  test("after midnight, offers yesterday's Isha", async () => {
    const phone = await onboardAt(getPrayerMs(MONDAY, 'fajr') - HOUR_MS);
    expect(phone.selectState(selectStartablePrayer)).toBe('isha');
  });

  test('without a location, leaves locking disabled', async () => {
    const phone = await onboardAt(getPrayerMs(MONDAY, 'dhuhr'), null);
    expect(phone.getPlan()).toBeNull();
  });
});

describe('with the app killed', () => {
  test('each prayer of the next 30 days locks under its own name', async () => {
    const phone = await TestPhone.createOnboarded({ preferences: { isFridayRuleEnabled: false } });
    phone.killApp();
    for (let dayCount = 1; dayCount <= 30; dayCount++) {
      for (const prayer of PRAYERS) {
        phone.clock.setEpochMs(getPrayerMs(addCalendarDays(MONDAY, dayCount), prayer));
        expect(phone.getBlockScreen().toLowerCase()).toBe(`${prayer}: 5 minutes left to read`);
      }
    }
  });

  test('nothing stays blocked after the 30 days', async () => {
    const phone = await TestPhone.createOnboarded();
    phone.killApp();
    await phone.advanceTo(getPrayerMs(addCalendarDays(MONDAY, 31), 'fajr'));
    expect(phone.getBlockScreen()).toBeNull();
  });

  test.each([1, 29, 400])('a return after %i days locks and plans 30 more', async (dayCount) => {
    const phone = await TestPhone.createOnboarded();
    const date = addCalendarDays(MONDAY, dayCount);
    phone.killApp();
    await phone.advanceTo(getPrayerMs(date, 'asr'));
    await phone.launchApp();
    expect(phone.getBlockScreen()).toBe('Asr: 5 minutes left to read');
    expect(phone.getPlan().expiresAtMs).toBe(getPrayerMs(addCalendarDays(date, 31), 'fajr'));
  });
});

describe('time', () => {
  test("at 23:00 the next prayer is tomorrow's Fajr", async () => {
    const phone = await TestPhone.createOnboarded({ nowMs: Date.parse(`${MONDAY}T23:00+02:00`) });
    expect(phone.selectState(selectNextPrayer).startMs).toBe(getPrayerMs(TUESDAY, 'fajr'));
  });

  test('the next lock passes over disabled prayers', async () => {
    const phone = await TestPhone.createOnboarded({ preferences: { enabledPrayers: ['isha'] } });
    expect(phone.selectState(selectNextLock).prayer).toBe('isha');
  });

  test('the prayer day changes at Fajr, not at midnight', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr') - 1);
    expect(phone.selectState(selectCurrentPrayerDay).date).toBe(MONDAY);
    await phone.advanceTime(1);
    expect(phone.selectState(selectCurrentPrayerDay).date).toBe(TUESDAY);
  });

  test('midnight extends the plan by one day', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.advanceTo(Date.parse(`${TUESDAY}T00:00+02:00`));
    expect(phone.getPlan().expiresAtMs).toBe(getPrayerMs(addCalendarDays(TUESDAY, 31), 'fajr'));
  });

  test('with no reading, a day has one tick per prayer and one at midnight', async () => {
    const phone = await TestPhone.createOnboarded();
    const tickInstants = new Set<number>();
    phone.store.subscribe(() => tickInstants.add(phone.selectState(selectNowMs)));
    await phone.advanceTo(getPrayerMs(TUESDAY, 'dhuhr'));
    expect(tickInstants.size).toBe(6);
  });

  test('minute ticks keep the current instant fresh until they are stopped', async () => {
    const phone = await TestPhone.createOnboarded();
    const stopTicks = await phone.dispatchAction(startMinuteTicks());
    await phone.advanceTime(150_000);
    stopTicks();
    await phone.advanceTime(150_000);
    expect(phone.selectState(selectNowMs)).toBe(getPrayerMs(MONDAY, 'dhuhr') + 120_000);
  });

  test.each([400, -400])('a clock that is %i days off for a while loses nothing', async (days) => {
    const phone = await TestPhone.createOnboarded();
    await phone.playAudio(120);
    const correctMs = phone.clock.getEpochMs();
    await phone.setWallClock(correctMs + days * DAY_MS);
    await phone.relaunchApp();
    await phone.setWallClock(correctMs);
    expect(phone.getBlockScreen()).toBe('Dhuhr: 3 minutes left to read');
  });

  test('stopping the store ends every timer and listener', async () => {
    const phone = await TestPhone.createOnboarded();
    phone.openReader(phone.clock.getMonotonicMs);
    await phone.dispatchAction(startMinuteTicks());
    phone.killApp();
    const stateAtStop = phone.store.getState();
    await phone.advanceTime(DAY_MS);
    await phone.changeSystemSetting(() => phone.billing.state.updateFields({ status: 'active' }));
    expect(phone.store.getState().lock).toBe(stateAtStop.lock);
    expect(phone.store.getState().entitlement.premium).toBe(false);
  });
});
