import {
  AUCKLAND,
  getPrayerMs,
  JAKARTA,
  LONDON,
  MINUTE_MS,
  MONDAY,
} from '../../../test/support/lockFixtures';
import { TestPhone } from '../../../test/support/TestPhone';
import { setPrayerEnabled, updatePreferences } from '../preferences/preferencesSlice';
import { dismissTimeZoneChange } from './lockThunks';
import {
  selectHasTimeZoneChanged,
  selectNextPrayer,
  selectStartablePrayer,
  selectTodayPrayers,
} from './prayerSelectors';

const CALCULATION = { method: 'MuslimWorldLeague', asrSchool: 'standard' } as const;

describe('a settings change', () => {
  test.each([
    ['place', { location: { ...LONDON, lng: 20 } }],
    ['method', { calculation: { ...CALCULATION, method: 'Turkey' } }],
    ['Asr school', { calculation: { ...CALCULATION, asrSchool: 'hanafi' } }],
    ['adjustment', { calculation: { ...CALCULATION, adjustmentMinutes: { asr: 7 } } }],
  ])('of %s changes the times and the plan at once', async (_name, preferences) => {
    const phone = await TestPhone.createOnboarded();
    await phone.dispatchAction(updatePreferences(preferences));
    const asrMs = phone.selectState(selectTodayPrayers)[2].startMs;
    expect(asrMs).not.toBe(getPrayerMs(MONDAY, 'asr'));
    expect(phone.getPlan().intervals[1].startMs).toBe(asrMs);
  });

  test.each([
    ['travel east', updatePreferences({ location: JAKARTA })],
    ['travel to the far east', updatePreferences({ location: AUCKLAND })],
    ['disabling the prayer', setPrayerEnabled({ prayer: 'dhuhr', isEnabled: false })],
  ])('keeps the running lock and its seconds: %s', async (_name, action) => {
    const phone = await TestPhone.createOnboarded();
    await phone.playAudio(120);
    await phone.dispatchAction(action);
    expect(phone.getBlockScreen()).toBe('Dhuhr: 3 minutes left to read');
  });

  test('does not lock a second time for a prayer met on that date', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.playAudio(300);
    await phone.dispatchAction(updatePreferences({ location: LONDON }));
    await phone.advanceTo(getPrayerMs(MONDAY, 'dhuhr', LONDON) + MINUTE_MS);
    expect(phone.getBlockScreen()).toBeNull();
  });

  test("shows the new place's time for a prayer that has already locked", async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.dispatchAction(updatePreferences({ location: LONDON }));
    expect(phone.selectState(selectNextPrayer).startMs).toBe(getPrayerMs(MONDAY, 'dhuhr', LONDON));
  });

  test('that enables the prayer under way offers it and does not lock', async () => {
    const phone = await TestPhone.createOnboarded({ preferences: { enabledPrayers: ['isha'] } });
    await phone.dispatchAction(setPrayerEnabled({ prayer: 'dhuhr', isEnabled: true }));
    expect(phone.getBlockScreen()).toBeNull();
    expect(phone.selectState(selectStartablePrayer)).toBe('dhuhr');
  });

  test('of intention reaches the block screen as literal text', async () => {
    const phone = await TestPhone.createOnboarded();
    const text = `%{count} "quoted" '); DROP TABLE rules; --`;
    await phone.dispatchAction(updatePreferences({ intention: { text, updatedAtMs: 0 } }));
    expect(phone.getPlan().intention).toBe(text);
  });

  test('of language reaches the block screen', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.dispatchAction(updatePreferences({ language: 'ur' }));
    expect(phone.getPlan().appearance.isRightToLeft).toBe(true);
  });
});

describe('the offer to update the location', () => {
  async function flyToLondon(): Promise<TestPhone> {
    const phone = await TestPhone.createOnboarded();
    await phone.changeSystemSetting(() => phone.clock.setTimeZone(LONDON.timeZone));
    return phone;
  }

  test("appears when the device's offset comes to differ from the place's", async () => {
    const phone = await flyToLondon();
    expect(phone.selectState(selectHasTimeZoneChanged)).toBe(true);
  });

  test('ends when the location is updated', async () => {
    const phone = await flyToLondon();
    await phone.dispatchAction(updatePreferences({ location: LONDON }));
    expect(phone.selectState(selectHasTimeZoneChanged)).toBe(false);
  });

  test('stays dismissed after a relaunch', async () => {
    const phone = await flyToLondon();
    await phone.dispatchAction(dismissTimeZoneChange());
    await phone.relaunchApp();
    expect(phone.selectState(selectHasTimeZoneChanged)).toBe(false);
  });

  test('does not appear for a distant place that the user chose', async () => {
    const phone = await TestPhone.createOnboarded();
    await phone.dispatchAction(updatePreferences({ location: JAKARTA }));
    expect(phone.selectState(selectHasTimeZoneChanged)).toBe(false);
  });
});
