import {
  createRule,
  DAY_MS,
  FRIDAY,
  getPrayerMs,
  HONOLULU,
  HOUR_MS,
  AUCKLAND,
  LONDON,
  MONDAY,
  TUESDAY,
} from '../../../test/support/lockFixtures';
import { checkPlannedLocks } from '../../../test/support/lockOracle';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import { addCalendarDays } from '../../prayer/calendar';
import { updatePreferences } from '../preferences/preferencesSlice';
import { loadMonth, selectBadges, selectStreak } from '../progress/progress';
import { endPause, pauseLocks, selectPause, selectPauseOffer } from './pause';
import { selectNextLock, selectStartablePrayer, selectTodayPrayers } from './prayerSelectors';

const DHUHR_ONLY = { enabledPrayers: ['dhuhr' as const], isFridayRuleEnabled: false };

const getFajrMs = (dayCount: number) => getPrayerMs(addCalendarDays(MONDAY, dayCount), 'fajr');

async function createPausedPhone(dayCount: number, options = {}): Promise<TestPhone> {
  const phone = await TestPhone.createOnboarded(options);
  await phone.dispatchAction(pauseLocks(dayCount));
  return phone;
}

async function getMarchOutcomes(phone: TestPhone, dayCount: number): Promise<string[]> {
  const results = await phone.dispatchAction(loadMonth('2027-03'));
  return results.slice(0, dayCount).map(({ outcome }) => outcome);
}

describe('a pause', () => {
  test('lifts the running lock of a free user', async () => {
    const phone = await createPausedPhone(6);
    expect(phone.shield.getBlockedTokens()).toEqual([]);
  });

  test('lifts every rule, the Friday rule included', async () => {
    const rules = [createRule(), createRule({ schedule: 'daily', startMinute: 600 })];
    const phone = await createPausedPhone(6, { entitlement: PREMIUM, rules });
    expect(phone.getPlan().intervals[0].startMs).toBe(getFajrMs(6));
  });

  test('leaves an unmet "once" rule and its progress for afterwards', async () => {
    const options = { entitlement: PREMIUM, rules: [createRule()], preferences: DHUHR_ONLY };
    const phone = await TestPhone.createOnboarded(options);
    await phone.hearAyahs(2, 1, 4);
    await phone.dispatchAction(pauseLocks(1));
    await phone.hearAyahs(2, 5, 6);
    await phone.advanceTo(getFajrMs(1));
    expect(phone.getBlockScreen()).toBe('10 ayahs of Surah 2: 6 ayahs left');
  });

  test('shows unmet prayers as skipped and met ones as done', async () => {
    const phone = await createPausedPhone(1);
    const states = phone.selectState(selectTodayPrayers).map(({ state }) => state);
    expect(states).toEqual(['done', 'skipped', 'skipped', 'skipped', 'skipped']);
  });

  test('offers no prayer to start', async () => {
    const phone = await createPausedPhone(1, { preferences: { enabledPrayers: ['isha'] } });
    expect(phone.selectState(selectStartablePrayer)).toBeNull();
  });

  test.each([1, 6, 40])('of %i days ends at Fajr with the app closed', async (dayCount) => {
    const phone = await createPausedPhone(dayCount);
    phone.killApp();
    await phone.advanceTo(getFajrMs(dayCount) - 1);
    expect(phone.getBlockScreen()).toBeNull();
    await phone.advanceTime(1);
    expect(phone.getBlockScreen()).toBe('Fajr: 5 minutes left to read');
  });

  test('is followed by 30 planned days', async () => {
    const phone = await createPausedPhone(40);
    expect(phone.getPlan().expiresAtMs).toBe(getFajrMs(71));
  });

  test('moves the next lock to its end', async () => {
    const phone = await createPausedPhone(40);
    expect(phone.selectState(selectNextLock)).toMatchObject({
      title: 'Fajr',
      startMs: getFajrMs(40),
    });
  });

  test.each([0, -1, 41, 1.5, NaN])('of %d days is refused', async (dayCount) => {
    const phone = await createPausedPhone(dayCount);
    expect(phone.getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
  });

  test('survives a relaunch after its first days were archived', async () => {
    const phone = await createPausedPhone(40);
    await phone.advanceTime(20 * DAY_MS);
    await phone.relaunchApp();
    expect(phone.selectState(selectPause)).toMatchObject({
      phase: 'laterDay',
      endMs: getFajrMs(40),
    });
  });

  test("ends at the new place's Fajr after travel", async () => {
    const phone = await createPausedPhone(2);
    await phone.dispatchAction(updatePreferences({ location: LONDON }));
    expect(phone.getPlan().intervals[0].startMs).toBe(getPrayerMs('2027-03-03', 'fajr', LONDON));
  });

  test('is over after travel east past its last Fajr', async () => {
    const phone = await createPausedPhone(1, { nowMs: getPrayerMs(MONDAY, 'isha') });
    await phone.dispatchAction(updatePreferences({ location: AUCKLAND }));
    expect(phone.selectState(selectPause)).toBeNull();
  });

  test('goes on after travel west into the date before its first', async () => {
    const phone = await createPausedPhone(2, { entitlement: PREMIUM, rules: [createRule()] });
    await phone.dispatchAction(updatePreferences({ location: HONOLULU }));
    expect(phone.getPlan().intervals[0].startMs).toBe(getPrayerMs('2027-03-03', 'fajr', HONOLULU));
  });

  test('lifts a lock that was carried east across the date line', async () => {
    const nowMs = getPrayerMs(MONDAY, 'isha', HONOLULU);
    const phone = await TestPhone.createOnboarded({ nowMs, preferences: { location: HONOLULU } });
    await phone.dispatchAction(updatePreferences({ location: AUCKLAND }));
    await phone.dispatchAction(pauseLocks(1));
    expect(phone.getBlockScreen()).toBeNull();
  });
});

describe('a paused day', () => {
  test('neither counts nor breaks the streak', async () => {
    const phone = await createPausedPhone(6, { doneDayCount: 23, preferences: DHUHR_ONLY });
    phone.killApp();
    await phone.advanceTo(getPrayerMs('2027-03-07', 'dhuhr'));
    await phone.launchApp();
    await phone.playAudio(300);
    expect(phone.selectState(selectStreak).current).toBe(24);
  });

  test('does not prevent the 30-day badge', async () => {
    const phone = await createPausedPhone(6, { doneDayCount: 29, preferences: DHUHR_ONLY });
    await phone.advanceTo(getPrayerMs('2027-03-07', 'dhuhr'));
    await phone.playAudio(300);
    await phone.advanceTo(getFajrMs(7));
    expect(phone.selectState(selectBadges)).toContainEqual({
      code: 'streak30',
      earnedAtMs: getFajrMs(7),
    });
  });

  test('counts if it was already done', async () => {
    const phone = await createPausedPhone(2, { preferences: DHUHR_ONLY, isCurrentPrayerMet: true });
    expect(await getMarchOutcomes(phone, 3)).toEqual(['done', 'paused', 'pending']);
  });

  test('is never an earlier day', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.advanceTo(getFajrMs(1));
    await phone.dispatchAction(pauseLocks(1));
    expect(await getMarchOutcomes(phone, 2)).toEqual(['missed', 'paused']);
  });

  test('runs from Fajr to Fajr, so a pause at 02:00 includes the date before', async () => {
    const phone = await createPausedPhone(1, { nowMs: Date.parse(`${TUESDAY}T02:00+02:00`) });
    expect(await getMarchOutcomes(phone, 2)).toEqual(['paused', 'pending']);
  });
});

describe('ending a pause', () => {
  test('on its first day restores the running lock and its seconds', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.playAudio(120);
    await phone.dispatchAction(pauseLocks(6));
    await phone.dispatchAction(endPause());
    expect(phone.getBlockScreen()).toBe('Dhuhr: 3 minutes left to read');
  });

  test('on its first day leaves that day to be judged', async () => {
    const phone = await createPausedPhone(6);
    await phone.dispatchAction(endPause());
    await phone.advanceTo(getFajrMs(1));
    expect(await getMarchOutcomes(phone, 2)).toEqual(['missed', 'pending']);
  });

  test('on a later day resumes prayers and rules at the next prayer', async () => {
    const phone = await createPausedPhone(6);
    await phone.advanceTo(getPrayerMs(FRIDAY, 'dhuhr') + HOUR_MS);
    await phone.dispatchAction(endPause());
    expect(phone.getPlan().intervals[0].startMs).toBe(getPrayerMs(FRIDAY, 'asr'));
    checkPlannedLocks(phone);
  });

  test.each([0, 300])(
    'on a later day leaves that day neutral, with %i seconds read',
    async (seconds) => {
      const phone = await createPausedPhone(6, { preferences: DHUHR_ONLY });
      await phone.advanceTo(getFajrMs(1));
      await phone.dispatchAction(endPause());
      await phone.advanceTo(getPrayerMs(TUESDAY, 'dhuhr'));
      await phone.playAudio(seconds);
      await phone.advanceTo(getFajrMs(2));
      expect(await getMarchOutcomes(phone, 3)).toEqual(['paused', 'paused', 'pending']);
    },
  );
});

describe('extending a pause', () => {
  test('adds days to its end', async () => {
    const phone = await createPausedPhone(2);
    await phone.advanceTime(DAY_MS);
    await phone.dispatchAction(pauseLocks(3));
    expect(phone.getPlan().intervals[0].startMs).toBe(getFajrMs(5));
  });

  test('reaches at most 40 days from today', async () => {
    const phone = await createPausedPhone(40);
    await phone.advanceTime(3 * DAY_MS);
    expect(phone.selectState(selectPauseOffer).maxDayCount).toBe(3);
  });
});

describe('a second pause', () => {
  test('after an undone one leaves the running lock and begins at the next Fajr', async () => {
    const phone = await createPausedPhone(1);
    await phone.dispatchAction(endPause());
    await phone.dispatchAction(pauseLocks(2));
    expect(phone.getBlockScreen()).toBe('Dhuhr: 5 minutes left to read');
    expect(phone.selectState(selectPause)).toMatchObject({
      startMs: getFajrMs(1),
      endMs: getFajrMs(3),
    });
  });

  test.each([
    [47, 'scheduled'],
    [48, 'firstDay'],
  ])('%i hours after the first ran out is in the phase %s', async (hourCount, phase) => {
    const phone = await createPausedPhone(1);
    await phone.advanceTo(getFajrMs(1) + hourCount * HOUR_MS);
    await phone.relaunchApp();
    await phone.dispatchAction(pauseLocks(1));
    expect(phone.selectState(selectPause).phase).toBe(phase);
  });

  test('can be cancelled before it begins', async () => {
    const phone = await createPausedPhone(1);
    await phone.dispatchAction(endPause());
    await phone.dispatchAction(pauseLocks(2));
    await phone.dispatchAction(endPause());
    await phone.advanceTo(getFajrMs(1));
    expect(phone.getBlockScreen()).toBe('Fajr: 5 minutes left to read');
  });
});
