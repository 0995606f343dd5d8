import {
  createRule,
  FRIDAY,
  getPrayerMs,
  MINUTE_MS,
  MONDAY,
  TUESDAY,
} from '../../../test/support/lockFixtures';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import { selectTodayProgress } from '../progress/progress';
import { selectNextLock, selectStartablePrayer, selectTodayPrayers } from './prayerSelectors';

const ISHA_ONLY = { enabledPrayers: ['isha' as const] };

describe('the next lock', () => {
  test('is Al-Kahf when it arms before the next enabled prayer', async () => {
    const startMs = getPrayerMs(FRIDAY, 'fajr');
    const phone = await TestPhone.createOnboarded({
      nowMs: startMs - 9 * MINUTE_MS,
      preferences: ISHA_ONLY,
    });
    expect(phone.selectState(selectNextLock)).toMatchObject({ title: 'Friday Al-Kahf', startMs });
  });

  test('is a custom rule at its start time', async () => {
    const rules = [createRule({ schedule: 'daily', startMinute: 14 * 60 })];
    const phone = await TestPhone.createOnboarded({ entitlement: PREMIUM, rules });
    expect(phone.selectState(selectNextLock).startMs).toBe(Date.parse(`${MONDAY}T14:00+02:00`));
  });

  test('does not exist with no apps', async () => {
    const phone = await TestPhone.createOnboarded({ apps: [] });
    expect(phone.selectState(selectNextLock)).toBeNull();
  });
});

describe("today's prayers", () => {
  test('after midnight are those of the running lock', async () => {
    const phone = await TestPhone.createOnboarded({ nowMs: Date.parse(`${TUESDAY}T02:00+02:00`) });
    expect(phone.selectState(selectTodayPrayers)[4]).toMatchObject({
      state: 'locked',
      startMs: getPrayerMs(MONDAY, 'isha'),
    });
  });

  test('are never locked with no apps', async () => {
    const phone = await TestPhone.createOnboarded({ apps: [] });
    expect(phone.selectState(selectTodayPrayers)[1].state).toBe('ineffective');
  });

  test('are counted without the disabled ones', async () => {
    const phone = await TestPhone.createOnboarded({
      preferences: { enabledPrayers: ['fajr', 'dhuhr', 'isha'] },
    });
    expect(phone.selectState(selectTodayProgress)).toEqual({ doneCount: 1, goalCount: 3 });
  });
});

describe('a disabled prayer that is under way', () => {
  test('can be started until the first lock', async () => {
    const phone = await TestPhone.createOnboarded({ preferences: ISHA_ONLY });
    expect(phone.selectState(selectStartablePrayer)).toBe('dhuhr');
  });

  test("can't be started after the first lock", async () => {
    const phone = await TestPhone.createOnboarded({ preferences: ISHA_ONLY, doneDayCount: 1 });
    expect(phone.selectState(selectStartablePrayer)).toBeNull();
  });
});
