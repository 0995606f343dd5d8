// Changes of place and method that move the present day's prayers.
import {
  AUCKLAND,
  createRule,
  getPrayerMs,
  HONOLULU,
  JAKARTA,
  LONDON,
  MINUTE_MS,
  MONDAY,
  NEW_YORK,
  TUESDAY,
} from '../../../test/support/lockFixtures';
import { checkPlannedLocks } from '../../../test/support/lockOracle';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import type { AsrSchool } from '../../prayer/types';
import { updatePreferences } from '../preferences/preferencesSlice';
import { selectStreak } from '../progress/progress';
import { selectBlocks } from './blockSelectors';
import { selectToday, selectTodayPrayers } from './prayerSelectors';

let phone: TestPhone;

const getPrayerStates = () => phone.selectState(selectTodayPrayers).map(({ state }) => state);

describe('landing in New York after reading Dhuhr in London', () => {
  const DATE = '2027-01-13';

  beforeEach(async () => {
    const nowMs = getPrayerMs(DATE, 'dhuhr', LONDON);
    phone = await TestPhone.createOnboarded({
      nowMs,
      doneDayCount: 4,
      preferences: { location: LONDON },
    });
    await phone.playAudio(300);
    await phone.setWallClock(Date.parse(`${DATE}T18:50Z`));
    await phone.changeSystemSetting(() => phone.clock.setTimeZone(NEW_YORK.timeZone));
    await phone.dispatchAction(updatePreferences({ location: NEW_YORK }));
  });

  test('shows Asr, Maghrib and Isha as upcoming', () => {
    expect(getPrayerStates()).toEqual(['done', 'done', 'upcoming', 'upcoming', 'upcoming']);
  });

  test('locks at the times of New York, and not before', () => {
    expect(phone.getBlockScreen()).toBeNull();
    checkPlannedLocks(phone);
  });

  test('lets the day be done', async () => {
    for (const prayer of ['asr', 'maghrib', 'isha'] as const) {
      await phone.advanceTo(getPrayerMs(DATE, prayer, NEW_YORK));
      await phone.playAudio(300);
    }
    expect(phone.selectState(selectStreak).current).toBe(5);
  });
});

describe('switching to Hanafi during an Asr lock', () => {
  function setAsrSchool(asrSchool: AsrSchool): Promise<void> {
    const calculation = { method: 'MuslimWorldLeague', asrSchool } as const;
    return phone.dispatchAction(updatePreferences({ calculation }));
  }

  async function switchDuringAsr(dhuhrSeconds: number): Promise<void> {
    phone = await TestPhone.createOnboarded();
    await phone.playAudio(dhuhrSeconds);
    await phone.advanceTo(getPrayerMs(MONDAY, 'asr'));
    await phone.playAudio(60);
    await setAsrSchool('hanafi');
  }

  test('frees the apps if Dhuhr was met', async () => {
    await switchDuringAsr(300);
    expect(phone.getBlockScreen()).toBeNull();
  });

  test('returns to the lock of an unmet Dhuhr', async () => {
    await switchDuringAsr(120);
    expect(phone.getBlockScreen()).toBe('Dhuhr: 3 minutes left to read');
  });

  test('locks at the later Asr, with the seconds already read', async () => {
    await switchDuringAsr(300);
    await phone.advanceTo(phone.selectState(selectTodayPrayers)[2].startMs);
    expect(phone.getBlockScreen()).toBe('Asr: 4 minutes left to read');
  });

  test('and back locks again, after a relaunch too', async () => {
    await switchDuringAsr(300);
    await phone.relaunchApp();
    await setAsrSchool('standard');
    expect(phone.getBlockScreen()).toBe('Asr: 4 minutes left to read');
  });
});

test('travel east skips the prayers that it moves into the past', async () => {
  phone = await TestPhone.createOnboarded({ isCurrentPrayerMet: true });
  await phone.dispatchAction(updatePreferences({ location: JAKARTA }));
  expect(getPrayerStates()).toEqual(['done', 'done', 'skipped', 'upcoming', 'upcoming']);
});

test('travel west does not bring back a missed prayer that a met one has replaced', async () => {
  phone = await TestPhone.createOnboarded({ nowMs: getPrayerMs(MONDAY, 'fajr') });
  await phone.advanceTo(getPrayerMs(MONDAY, 'dhuhr'));
  await phone.playAudio(300);
  await phone.dispatchAction(updatePreferences({ location: LONDON }));
  expect(phone.getBlockScreen()).toBeNull();
});

test("travel west into the night before lets that day's Isha be met", async () => {
  phone = await TestPhone.createOnboarded({ nowMs: getPrayerMs(MONDAY, 'isha'), doneDayCount: 4 });
  await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr') + MINUTE_MS);
  await phone.dispatchAction(updatePreferences({ location: NEW_YORK }));
  await phone.playAudio(300);
  expect(phone.selectState(selectStreak)).toMatchObject({ current: 5, lastDoneDate: MONDAY });
});

test("a Fajr lock goes on where Fajr precedes the old place's last Isha", async () => {
  phone = await TestPhone.createOnboarded({ nowMs: getPrayerMs(MONDAY, 'fajr'), doneDayCount: 1 });
  await phone.dispatchAction(updatePreferences({ location: AUCKLAND }));
  expect(phone.getBlockScreen()).toBe('Fajr: 5 minutes left to read');
});

test('across the date line, the screens show the day of the running lock until it is met', async () => {
  const nowMs = getPrayerMs(MONDAY, 'isha', HONOLULU);
  phone = await TestPhone.createOnboarded({ nowMs, preferences: { location: HONOLULU } });
  await phone.dispatchAction(updatePreferences({ location: AUCKLAND }));
  expect(phone.selectState(selectToday)).toBe(MONDAY);
  await phone.playAudio(300);
  expect(phone.selectState(selectToday)).toBe(TUESDAY);
});

test('travel west across the date line leaves no old time on the last planned day', async () => {
  const nowMs = getPrayerMs(MONDAY, 'dhuhr', AUCKLAND);
  phone = await TestPhone.createOnboarded({ nowMs, preferences: { location: AUCKLAND } });
  await phone.dispatchAction(updatePreferences({ location: HONOLULU }));
  checkPlannedLocks(phone);
});

test("travel east past Fajr does not prolong yesterday's rule by a day", async () => {
  const rules = [createRule({ schedule: 'daily' })];
  phone = await TestPhone.createOnboarded({
    nowMs: getPrayerMs(MONDAY, 'isha'),
    entitlement: PREMIUM,
    rules,
  });
  await phone.dispatchAction(updatePreferences({ location: AUCKLAND }));
  await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr'));
  const ruleBlocks = phone.selectState(selectBlocks).filter(({ kind }) => kind === 'rule');
  expect(ruleBlocks.map(({ id }) => id)).toEqual([`rule-0:${TUESDAY}`]);
});
