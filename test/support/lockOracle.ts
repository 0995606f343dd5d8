// Checks Home and the lock plan against prayer times that it calculates itself.
import en from '../../src/i18n/locales/en.json';
import { getActiveReasons } from '../../src/lock/plan/planLookup';
import { listWindows } from '../../src/lock/schedule/windows';
import type { PrayerWindow } from '../../src/lock/types';
import { addCalendarDays, getCalendarDate } from '../../src/prayer/calendar';
import { prayerTimesOn } from '../../src/prayer/prayerTimes';
import { selectPause } from '../../src/store/lock/pause';
import {
  selectNextLock,
  selectToday,
  selectTodayPrayers,
} from '../../src/store/lock/prayerSelectors';
import { selectPlace } from '../../src/store/preferences/preferencesSlice';
import type { TestPhone } from './TestPhone';

const PRAYER_NAMES: string[] = Object.values(en.common.prayers);

export function listLoadedWindows(phone: TestPhone): PrayerWindow[] {
  return phone.store.getState().lock.data.days.flatMap(listWindows);
}

export function calculateTimes(phone: TestPhone, date: string) {
  return prayerTimesOn(date, phone.selectState(selectPlace));
}

/** Each enabled prayer of the next 30 days that is neither met nor paused. */
function calculateComingLocks(phone: TestPhone) {
  const nowMs = phone.clock.getEpochMs();
  const { enabledPrayers, location } = phone.store.getState().preferences;
  const today = getCalendarDate(nowMs, location.timeZone);
  const exemptWindows = listLoadedWindows(phone).filter(
    ({ isPaused, metAtMs }) => isPaused || metAtMs !== null,
  );
  const exemptIds = new Set(exemptWindows.map(({ id }) => id));

  return Array.from({ length: 32 }, (_, index) => addCalendarDays(today, index - 1))
    .flatMap((date) => {
      const times = calculateTimes(phone, date);
      return enabledPrayers
        .filter((prayer) => !exemptIds.has(`${date}:${prayer}`))
        .map((prayer) => ({ title: en.common.prayers[prayer], startMs: times[prayer] }));
    })
    .filter(({ startMs }) => startMs > nowMs);
}

/** Every coming lock starts at its calculated time, and no prayer locks at any other time. */
export function checkPlannedLocks(phone: TestPhone, locks = calculateComingLocks(phone)): void {
  const plan = phone.getPlan();
  const getTitle = (instantMs: number) => getActiveReasons(plan, instantMs)[0]?.title;
  expect(locks.filter(({ title, startMs }) => getTitle(startMs) !== title)).toEqual([]);

  const lockStartsMs = new Set(locks.map(({ startMs }) => startMs));
  const unexpectedIntervals = plan.intervals
    .filter(({ startMs }) => startMs > phone.clock.getEpochMs() && startMs < locks.at(-1)?.startMs)
    .filter(({ startMs }) => !lockStartsMs.has(startMs) && PRAYER_NAMES.includes(getTitle(startMs)))
    .filter(({ startMs }) => getTitle(startMs) !== getTitle(startMs - 1));
  expect(unexpectedIntervals).toEqual([]);
}

/** A card shows the calculated time, and is upcoming exactly when its lock is still to come. */
function checkHomeCards(phone: TestPhone, locks: { startMs: number }[]): void {
  const times = calculateTimes(phone, phone.selectState(selectToday));
  for (const { prayer, startMs, state } of phone.selectState(selectTodayPrayers)) {
    expect(startMs).toBe(times[prayer]);
    expect(state === 'upcoming').toBe(locks.some((lock) => lock.startMs === startMs));
    if (startMs > phone.clock.getEpochMs()) expect(state).toMatch(/upcoming|done|skipped/);
  }
}

function checkNextLock(phone: TestPhone, locks: { startMs: number }[]): void {
  const { title, startMs } = phone.selectState(selectNextLock);
  expect(startMs).toBeLessThanOrEqual(locks[0]?.startMs ?? Infinity);
  expect(getActiveReasons(phone.getPlan(), startMs).map((reason) => reason.title)).toContain(title);
}

/** Nothing is planned for the rest of a pause. */
function checkPause(phone: TestPhone): void {
  const pause = phone.selectState(selectPause);
  if (!pause) return;
  const fromMs = Math.max(pause.startMs, phone.clock.getEpochMs());
  const { intervals } = phone.getPlan();
  expect(intervals.filter(({ startMs, endMs }) => startMs < pause.endMs && endMs > fromMs)).toEqual(
    [],
  );
}

export function checkSchedule(phone: TestPhone): void {
  const locks = calculateComingLocks(phone);
  checkHomeCards(phone, locks);
  if (phone.store.getState().lock.data.apps.length === 0) return;
  checkPlannedLocks(phone, locks);
  checkNextLock(phone, locks);
  checkPause(phone);
}
