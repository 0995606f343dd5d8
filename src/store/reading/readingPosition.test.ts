import { array, assert, integer, property, record } from 'fast-check';

import { FRIDAY, getPrayerMs } from '../../../test/support/lockFixtures';
import { TestPhone } from '../../../test/support/TestPhone';
import { formatAyahKey, getAyahCount } from '../../quran/ayah';
import {
  applyJump,
  extendRun,
  movePosition,
  readingPositionSlice,
  selectCurrentAyah,
  selectRecentPositions,
} from './readingPositionSlice';
import { endVisit, jumpToAyah } from './readingPositionThunks';

let phone: TestPhone;

const getCurrentKey = () => formatAyahKey(phone.selectState(selectCurrentAyah));
const getRecentKeys = () => phone.selectState(selectRecentPositions).map(formatAyahKey);
const jumpTo = (surah: number, ayah = 1) => phone.dispatchAction(jumpToAyah({ surah, ayah }));

/** Jumps to the start of `surah` and reads to `lastAyah`. */
async function readSurah(surah: number, lastAyah = getAyahCount(surah)): Promise<void> {
  await jumpTo(surah);
  await phone.hearAyahs(surah, 1, lastAyah);
  await phone.dispatchAction(movePosition({ surah, ayah: lastAyah }));
}

describe('a jump', () => {
  beforeEach(async () => {
    phone = await TestPhone.createOnboarded();
    await readSurah(2, 38);
  });

  test('keeps the position at which the user read', async () => {
    await jumpTo(67);
    expect(getRecentKeys()).toEqual(['2:38']);
  });

  test('does not keep a position at which nothing was read', async () => {
    await jumpTo(67);
    await jumpTo(36);
    expect(getRecentKeys()).toEqual(['2:38']);
  });

  test('to the next ayah continues the run', async () => {
    await jumpTo(2, 39);
    expect(getRecentKeys()).toEqual([]);
  });

  test('drops the oldest of four positions, but never the longest run', async () => {
    for (const surah of [67, 97, 112]) await readSurah(surah);
    await jumpTo(36);
    expect(getRecentKeys()).toEqual(['112:4', '97:5', '2:38']);
  });

  test('back to a recent position continues its run', async () => {
    await readSurah(67);
    await jumpTo(2, 38);
    expect(phone.store.getState().readingPosition.current.readAyahCount).toBe(38);
  });

  test('survives a relaunch', async () => {
    await readSurah(67, 5);
    await phone.setForeground(false);
    await phone.relaunchApp();
    expect([getCurrentKey(), ...getRecentKeys()]).toEqual(['67:5', '2:38']);
  });
});

describe("after Friday's Al-Kahf interrupted 2:38", () => {
  beforeEach(async () => {
    phone = await TestPhone.createOnboarded({
      nowMs: getPrayerMs(FRIDAY, 'dhuhr'),
      doneDayCount: 1,
    });
    await readSurah(2, 38);
  });

  test('the next visit stays in Al-Kahf while the rule is unmet', async () => {
    await readSurah(18, 50);
    await phone.dispatchAction(endVisit());
    expect(getCurrentKey()).toBe('18:50');
  });

  test('the next visit opens at 2:38 once the rule is met', async () => {
    await readSurah(18);
    await phone.dispatchAction(endVisit());
    expect(getCurrentKey()).toBe('2:38');
  });

  test('a jump back to a skipped ayah adds no recent position', async () => {
    await readSurah(18, 3);
    await phone.dispatchAction(movePosition({ surah: 18, ayah: 60 }));
    await jumpTo(18, 4);
    expect(getRecentKeys()).toEqual(['2:38']);
  });

  test("the user's own jump elsewhere cancels the return", async () => {
    await readSurah(18);
    await jumpTo(36);
    await phone.dispatchAction(endVisit());
    expect(getCurrentKey()).toBe('36:1');
  });

  test("its 110 ayahs do not outrank the user's own 38", async () => {
    for (const surah of [18, 97, 108, 112]) await readSurah(surah);
    expect(getRecentKeys()).toEqual(['108:3', '97:5', '2:38']);
  });
});

test('an ayah that stays on screen extends the run once', async () => {
  phone = await TestPhone.createOnboarded();
  phone.openReader().setVisibleAyahs([{ key: '1:1', wordCount: 4 }]);
  await phone.advanceTime(30_000);
  expect(phone.store.getState().readingPosition.current.readAyahCount).toBe(1);
});

test('any sequence of jumps keeps the longest run among at most three distinct positions', () => {
  const { reducer, getInitialState } = readingPositionSlice;
  const visit = record({
    surah: integer({ min: 1, max: 8 }),
    readAyahCount: integer({ min: 0, max: 6 }),
  });
  const keepsLongestRun = property(array(visit, { minLength: 10, maxLength: 30 }), (visits) => {
    let state = getInitialState();
    let longestRun = 0;
    for (const { surah, readAyahCount } of visits) {
      state = reducer(state, applyJump({ target: { surah, ayah: 1 }, ruleId: null }));
      for (let count = 0; count < readAyahCount; count++) state = reducer(state, extendRun());
      longestRun = Math.max(longestRun, state.current.readAyahCount);

      const positions = [state.current, ...state.recent];
      expect(Math.max(...positions.map((position) => position.readAyahCount))).toBe(longestRun);
      expect(new Set(positions.map(formatAyahKey)).size).toBe(positions.length);
      expect(state.recent.length).toBeLessThanOrEqual(3);
    }
  });
  assert(keepsLongestRun, { seed: 4103 });
});
