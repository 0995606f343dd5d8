import { createRule, getPrayerMs, MINUTE_MS, MONDAY } from '../../../test/support/lockFixtures';
import { PREMIUM, TestPhone } from '../../../test/support/TestPhone';
import { selectReadingStatus } from '../lock/lockSlice';
import { selectCurrentGoal } from '../lock/prayerSelectors';
import { selectRuleViews } from '../rules/ruleSelectors';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createOnboarded({ entitlement: PREMIUM, rules: [createRule()] });
});

const getSecondsRead = () => phone.selectState(selectCurrentGoal).secondsRead;
const getRuleView = () => phone.selectState(selectRuleViews)[1];

describe('reading time', () => {
  test('stops 60 seconds after the reader opens, with no touch and no audio', async () => {
    phone.openReader();
    await phone.advanceTime(3 * MINUTE_MS);
    expect(getSecondsRead()).toBe(60);
    expect(phone.selectState(selectReadingStatus)).toBe('idle');
  });

  test('resumes at a touch, without the idle time', async () => {
    const reader = phone.openReader();
    await phone.advanceTime(3 * MINUTE_MS);
    reader.recordInteraction();
    expect(phone.selectState(selectReadingStatus)).toBe('counting');
    await phone.advanceTime(10_000);
    expect(getSecondsRead()).toBe(70);
  });

  test('meets the goal by touch alone, so it needs no network', async () => {
    const reader = phone.openReader();
    for (let minute = 0; minute < 5; minute++) {
      reader.recordInteraction();
      await phone.advanceTime(MINUTE_MS);
    }
    expect(phone.selectState(selectCurrentGoal).isMet).toBe(true);
  });

  test('continues while a finger rests on the page, and for 60 seconds after it lifts', async () => {
    const reader = phone.openReader();
    reader.setFingerDown(true);
    await phone.advanceTime(2 * MINUTE_MS);
    reader.setFingerDown(false);
    await phone.advanceTime(2 * MINUTE_MS);
    expect(getSecondsRead()).toBe(180);
  });

  test.each([0.5, 2])('is real time at playback speed %d', async (speed) => {
    phone.openReader(() => phone.clock.getMonotonicMs() * speed);
    await phone.advanceTime(100_000);
    expect(getSecondsRead()).toBe(100);
  });

  test('excludes buffering and resumes with the audio', async () => {
    let isBuffering = true;
    let positionMs = 5000;
    phone.openReader(() => (isBuffering ? positionMs : ++positionMs));
    await phone.advanceTime(3 * MINUTE_MS);
    isBuffering = false;
    await phone.advanceTime(10_000);
    expect(getSecondsRead()).toBe(70);
  });

  test('gains nothing when the clock is moved forward 10 minutes', async () => {
    phone.openReader(phone.clock.getMonotonicMs);
    phone.clock.setEpochMs(phone.clock.getEpochMs() + 10 * MINUTE_MS);
    await phone.advanceTime(5000);
    expect(getSecondsRead()).toBe(5);
  });

  test('excludes time in the background', async () => {
    phone.openReader(phone.clock.getMonotonicMs);
    await phone.changeSystemSetting(() => phone.clock.advanceTime(MINUTE_MS));
    await phone.advanceTime(5000);
    expect(getSecondsRead()).toBe(5);
  });

  test('excludes time after the reader closes', async () => {
    await phone.playAudio(5);
    await phone.advanceTime(MINUTE_MS);
    expect(getSecondsRead()).toBe(5);
  });

  test('counts once when a second reader opens before the first closes', async () => {
    const firstReader = phone.openReader();
    phone.openReader();
    await phone.advanceTime(5000);
    firstReader.stopReading();
    await phone.advanceTime(5000);
    expect(getSecondsRead()).toBe(10);
  });

  test("is split between two windows at a prayer's start", async () => {
    await phone.advanceTo(getPrayerMs(MONDAY, 'asr') - 2400);
    await phone.playAudio(5);
    await phone.setForeground(false);
    expect((await phone.getStoredWindow(`${MONDAY}:dhuhr`)).readMs).toBe(2400);
    expect((await phone.getStoredWindow(`${MONDAY}:asr`)).readMs).toBe(2600);
  });

  test('is never more than 5 seconds ahead of the database', async () => {
    phone.openReader();
    for (let second = 1; second <= 20; second++) {
      await phone.advanceTime(1000);
      const { readMs } = await phone.getStoredWindow(`${MONDAY}:dhuhr`);
      expect(second * 1000 - readMs).toBeLessThan(5000);
    }
  });

  test('is saved as a session on leaving the foreground', async () => {
    phone.openReader().recordAyahHeard('2:255');
    await phone.advanceTime(1500);
    await phone.setForeground(false);
    const rows = await phone.database.getAllAsync(
      'SELECT mode, read_ms, ayahs_read FROM reading_sessions WHERE window_id = ?',
      [`${MONDAY}:dhuhr`],
    );
    expect(rows).toEqual([{ mode: 'reels', read_ms: 1500, ayahs_read: '["2:255"]' }]);
  });
});

describe('an ayah on screen', () => {
  test.each([
    [1, 2],
    [20, 6],
  ])('of %i words is read after %i seconds', async (wordCount, seconds) => {
    phone.openReader().setVisibleAyahs([{ key: '2:1', wordCount }]);
    await phone.advanceTime((seconds - 1) * 1000);
    expect(getRuleView().progress).toBe(0);
    await phone.advanceTime(1000);
    expect(getRuleView().progress).toBe(1);
  });

  test('is not read by flicking past it', async () => {
    const reader = phone.openReader();
    for (let ayah = 1; ayah <= 10; ayah++) {
      reader.setVisibleAyahs([{ key: `2:${ayah}`, wordCount: 1 }]);
      await phone.advanceTime(1900);
    }
    expect(getRuleView().progress).toBe(0);
  });

  test('is not read while the reader is idle', async () => {
    const reader = phone.openReader();
    await phone.advanceTime(MINUTE_MS);
    reader.setVisibleAyahs([{ key: '2:1', wordCount: 1 }]);
    await phone.advanceTime(MINUTE_MS);
    expect(getRuleView().progress).toBe(0);
  });

  test('on a Mushaf page is read after the ayahs before it', async () => {
    const page = ['2:1', '2:2', '2:3', '2:4'].map((key) => ({ key, wordCount: 10 }));
    phone.openReader().setVisibleAyahs(page);
    await phone.advanceTime(7000);
    expect(getRuleView()).toMatchObject({ progress: 2, firstUnreadAyah: { surah: 2, ayah: 3 } });
  });
});
