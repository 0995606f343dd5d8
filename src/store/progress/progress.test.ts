import {
  AUCKLAND,
  createRule,
  DAY_MS,
  FRIDAY,
  getPrayerMs,
  HONOLULU,
  HOUR_MS,
  LONDON,
  MONDAY,
  RIYADH,
  TUESDAY,
} from '../../../test/support/lockFixtures';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import { setPrayerEnabled, updatePreferences } from '../preferences/preferencesSlice';
import { loadMonth, selectBadges, selectStreak } from './progress';

const DHUHR_ONLY = { enabledPrayers: ['dhuhr' as const] };

const getStreak = (phone: TestPhone) => phone.selectState(selectStreak);

function getEarnedBadges(phone: TestPhone): string[] {
  const badges = phone.selectState(selectBadges);
  return badges.filter(({ earnedAtMs }) => earnedAtMs !== null).map(({ code }) => code);
}

async function getOutcomes(phone: TestPhone, month: string): Promise<string[]> {
  return (await phone.dispatchAction(loadMonth(month))).map(({ outcome }) => outcome);
}

describe('the streak', () => {
  test("grows when the day's last enabled window is met", async () => {
    const phone = await TestPhone.createOnboarded({ doneDayCount: 4, preferences: DHUHR_ONLY });
    await phone.playAudio(300);
    expect(getStreak(phone)).toEqual({ current: 5, best: 5, lastDoneDate: MONDAY });
  });

  test('resets when a date with a missed window has passed', async () => {
    const phone = await TestPhone.createOnboarded({ doneDayCount: 4 });
    await phone.advanceTo(Date.parse(`${TUESDAY}T00:00+02:00`) - 1);
    expect(getStreak(phone).current).toBe(4);
    await phone.advanceTime(1);
    expect(getStreak(phone)).toMatchObject({ current: 0, best: 4 });
  });

  test('counts Isha read at 01:00 for the day before', async () => {
    const nowMs = Date.parse(`${TUESDAY}T01:00+02:00`);
    const phone = await TestPhone.createOnboarded({ nowMs, doneDayCount: 4 });
    await phone.playAudio(300);
    expect(getStreak(phone)).toMatchObject({ current: 5, lastDoneDate: MONDAY });
  });

  test.each([2, 29, 400])('resets after %i days with the app closed', async (dayCount) => {
    const phone = await TestPhone.createOnboarded({ doneDayCount: 4, preferences: DHUHR_ONLY });
    await phone.playAudio(300);
    phone.killApp();
    await phone.advanceTime(dayCount * DAY_MS);
    await phone.launchApp();
    expect(getStreak(phone)).toMatchObject({ current: 0, best: 5 });
  });

  test('is unchanged by a flight three zones west after midnight', async () => {
    const nowMs = Date.parse(`${TUESDAY}T00:30+03:00`);
    const preferences = { location: RIYADH };
    const phone = await TestPhone.createOnboarded({ nowMs, doneDayCount: 4, preferences });
    await phone.playAudio(300);
    await phone.changeSystemSetting(() => phone.clock.setTimeZone(LONDON.timeZone));
    await phone.dispatchAction(updatePreferences({ location: LONDON }));
    await phone.playAudio(300);
    await phone.advanceTime(4 * HOUR_MS);
    expect(getStreak(phone)).toEqual({ current: 5, best: 5, lastDoneDate: MONDAY });
  });

  test('counts the 25-hour day on which summer time ends once', async () => {
    const nowMs = getPrayerMs('2027-10-30', 'dhuhr', LONDON);
    const preferences = { ...DHUHR_ONLY, location: LONDON };
    const phone = await TestPhone.createOnboarded({ nowMs, preferences });
    for (const date of ['2027-10-30', '2027-10-31', '2027-11-01']) {
      await phone.advanceTo(getPrayerMs(date, 'dhuhr', LONDON));
      await phone.playAudio(300);
    }
    expect(getStreak(phone).current).toBe(3);
  });

  test('survives a prayer lost by crossing the date line', async () => {
    const nowMs = getPrayerMs(MONDAY, 'isha', HONOLULU);
    const preferences = { ...DHUHR_ONLY, location: HONOLULU };
    const phone = await TestPhone.createOnboarded({ nowMs, doneDayCount: 4, preferences });
    await phone.playAudio(300);
    await phone.dispatchAction(updatePreferences({ location: AUCKLAND }));
    await phone.advanceTo(getPrayerMs('2027-03-03', 'dhuhr', AUCKLAND));
    await phone.playAudio(300);
    expect(getStreak(phone).current).toBe(6);
  });

  test.each([400, -400])('survives a settings change with the clock %i days off', async (days) => {
    const phone = await TestPhone.createOnboarded({ doneDayCount: 20, preferences: DHUHR_ONLY });
    const correctMs = phone.clock.getEpochMs();
    await phone.setWallClock(correctMs + days * DAY_MS);
    await phone.dispatchAction(setPrayerEnabled({ prayer: 'isha', isEnabled: true }));
    await phone.relaunchApp();
    await phone.setWallClock(correctMs);
    expect(getStreak(phone).current).toBe(20);
  });

  test('of ten years needs no more days in memory than a streak of a week', async () => {
    const week = await TestPhone.createOnboarded({ doneDayCount: 7 });
    const decade = await TestPhone.createOnboarded({ doneDayCount: 3650 });
    const countDays = (phone: TestPhone) => phone.store.getState().lock.data.days.length;
    expect(getStreak(decade).current).toBe(3650);
    expect(countDays(decade)).toBe(countDays(week));
  });
});

describe('the calendar', () => {
  test('marks done days, and nothing before onboarding', async () => {
    const phone = await TestPhone.createOnboarded({ doneDayCount: 10 });
    const expected = [...Array(18).fill('none'), ...Array(10).fill('done')];
    expect(await getOutcomes(phone, '2027-02')).toEqual(expected);
  });

  test('marks a missed day and leaves today pending', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.advanceTime(DAY_MS);
    expect((await getOutcomes(phone, '2027-03')).slice(0, 2)).toEqual(['missed', 'pending']);
  });

  test('marks the days after the generated 30 as missed', async () => {
    const phone = await TestPhone.createOnboarded();
    phone.killApp();
    await phone.advanceTime(400 * DAY_MS);
    await phone.launchApp();
    expect(await getOutcomes(phone, '2027-09')).toEqual(Array(30).fill('missed'));
  });
});

describe('badges', () => {
  test.each([
    [2, []],
    [3, ['streak3']],
    [7, ['streak3', 'streak7']],
    [30, ['streak3', 'streak7', 'streak30']],
    [100, ['streak3', 'streak7', 'streak30', 'streak100']],
  ])('a streak of %i earns %j', async (doneDayCount, expectedBadges) => {
    const phone = await TestPhone.createOnboarded({ doneDayCount });
    expect(getEarnedBadges(phone)).toEqual(expectedBadges);
  });

  test('the first Al-Kahf earns one that stays', async () => {
    const phone = await TestPhone.createOnboarded({ nowMs: getPrayerMs(FRIDAY, 'dhuhr') });
    await phone.hearAyahs(18, 1, 110);
    await phone.advanceTime(10 * DAY_MS);
    await phone.relaunchApp();
    expect(getEarnedBadges(phone)).toEqual(['firstKahf']);
  });

  test('a streak badge is not earned by switching the later prayers off and on', async () => {
    const phone = await TestPhone.createOnboarded({ doneDayCount: 2 });
    await phone.playAudio(300);
    for (const isEnabled of [false, true]) {
      for (const prayer of ['asr', 'maghrib', 'isha'] as const) {
        await phone.dispatchAction(setPrayerEnabled({ prayer, isEnabled }));
      }
    }
    expect(getEarnedBadges(phone)).toEqual([]);
  });

  test('a streak badge is earned at the Fajr that ends its last day', async () => {
    const phone = await TestPhone.createOnboarded({ doneDayCount: 2, preferences: DHUHR_ONLY });
    await phone.playAudio(300);
    await phone.advanceTo(getPrayerMs(TUESDAY, 'fajr'));
    expect(getEarnedBadges(phone)).toEqual(['streak3']);
  });

  test('a streak badge is earned at once when all five prayers are met', async () => {
    const phone = await TestPhone.createOnboarded({
      nowMs: getPrayerMs(MONDAY, 'isha'),
      doneDayCount: 2,
    });
    await phone.playAudio(300);
    expect(getEarnedBadges(phone)).toEqual(['streak3']);
  });

  test('Al-Kahf read on Thursday night earns one, across midnight and a relaunch', async () => {
    const phone = await TestPhone.createOnboarded({ nowMs: getPrayerMs('2027-03-04', 'isha') });
    await phone.hearAyahs(18, 1, 50);
    await phone.advanceTime(6 * HOUR_MS);
    await phone.relaunchApp();
    await phone.hearAyahs(18, 51, 110);
    expect(getEarnedBadges(phone)).toEqual(['firstKahf']);
  });

  test('Al-Kahf begun on Thursday night and finished after Fajr earns one', async () => {
    const phone = await TestPhone.createOnboarded({ nowMs: getPrayerMs('2027-03-04', 'isha') });
    await phone.hearAyahs(18, 1, 50);
    await phone.advanceTo(getPrayerMs(FRIDAY, 'dhuhr'));
    await phone.hearAyahs(18, 51, 110);
    expect(getEarnedBadges(phone)).toEqual(['firstKahf']);
  });

  test('Al-Kahf read over two days earns none', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.hearAyahs(18, 1, 50);
    await phone.advanceTime(DAY_MS);
    await phone.hearAyahs(18, 51, 110);
    expect(getEarnedBadges(phone)).toEqual([]);
  });

  test('the Friday rule is not one of the ten custom rules', async () => {
    const rules = Array.from({ length: 9 }, () => createRule());
    const nowMs = getPrayerMs(FRIDAY, 'dhuhr');
    const phone = await TestPhone.createOnboarded({ nowMs, entitlement: PREMIUM, rules });
    await phone.hearAyahs(2, 1, 10);
    await phone.hearAyahs(18, 1, 110);
    expect(getEarnedBadges(phone)).toEqual(['firstKahf']);
  });

  test('the tenth custom rule met earns one', async () => {
    const rules = Array.from({ length: 10 }, (_, index) =>
      createRule({ goal: { type: 'ayahs', surah: 2, ayahCount: index + 1 } }),
    );
    const phone = await TestPhone.createOnboarded({ entitlement: PREMIUM, rules });
    await phone.hearAyahs(2, 1, 9);
    expect(getEarnedBadges(phone)).toEqual([]);
    await phone.hearAyahs(2, 10, 10);
    expect(getEarnedBadges(phone)).toEqual(['tenRules']);
  });
});
