// Drives a TestPhone for the lock's property test, and checks the lock's invariants.
import { extendStreak, getDayResults, NO_STREAK } from '../../src/lock/progress/streak';
import { getLockState, getPrayerLocks, listWindows } from '../../src/lock/schedule/windows';
import type { LockDay } from '../../src/lock/types';
import { loadDays } from '../../src/storage/loadLockData';
import { selectErrors } from '../../src/store/errors/errorsSlice';
import { selectBlocks } from '../../src/store/lock/blockSelectors';
import { selectBlockedApps } from '../../src/store/lock/lockSlice';
import { finishOnboarding } from '../../src/store/lock/lockThunks';
import { pauseLocks, selectIsPaused, selectPause } from '../../src/store/lock/pause';
import { selectCurrentGoal, selectNextLock } from '../../src/store/lock/prayerSelectors';
import { updatePreferences } from '../../src/store/preferences/preferencesSlice';
import { selectStreak } from '../../src/store/progress/progress';
import type { LockCommand } from './lockCommands';
import { DAY_MS } from './lockFixtures';
import { calculateTimes, checkSchedule, listLoadedWindows } from './lockOracle';
import type { TestPhone } from './TestPhone';

export class LockModel {
  killCount = 0;
  private metWindowIds = new Set<string>();
  /** Per window, the real seconds that could count while it was current. */
  private realSeconds = new Map<string, number>();

  private constructor(readonly phone: TestPhone) {}

  static async createModel(phone: TestPhone): Promise<LockModel> {
    const model = new LockModel(phone);
    // The seeded history was met without reading.
    for (const { id, readMs } of (await model.loadStoredDays()).flatMap(listWindows)) {
      model.realSeconds.set(id, readMs / 1000);
    }
    return model;
  }

  async runCommand(command: LockCommand): Promise<void> {
    await command.run(this);
    await this.phone.waitUntilSettled();
    if (!this.phone.isAppRunning()) await this.recoverFromKill();
    expect(this.getBlockScreens()).toEqual(this.getShownLocks());
    expect(this.phone.selectState(selectErrors)).toEqual([]);
    checkSchedule(this.phone);
    this.checkMetWindows();
    this.checkLapse();
    await this.checkStreak();
  }

  /** Without audio, the reader is left untouched after it opens. */
  async readFor(seconds: number, isPlaying: boolean): Promise<void> {
    const { phone } = this;
    const reader = phone.openReader(() => (isPlaying ? phone.clock.getMonotonicMs() : null));
    for (let second = 0; second < seconds && phone.isAppRunning(); second++) {
      const windowIdBefore = phone.selectState(selectCurrentGoal)?.id;
      await phone.advanceTime(1000);
      if (!isPlaying && second >= 60) continue;
      for (const id of new Set([windowIdBefore, phone.selectState(selectCurrentGoal)?.id])) {
        this.realSeconds.set(id, (this.realSeconds.get(id) ?? 0) + 1);
      }
    }
    if (phone.isAppRunning()) reader.stopReading();
  }

  async approachNextLock(leadMs: number): Promise<void> {
    const startMs = this.phone.selectState(selectNextLock)?.startMs ?? 0;
    await this.phone.advanceTo(Math.max(startMs - leadMs, this.phone.clock.getEpochMs()));
  }

  /** For 30 days, the old plan must block what the app shows when it is opened again. */
  async waitWithAppKilled(waitMs: number): Promise<void> {
    const { phone } = this;
    phone.killApp();
    await phone.advanceTime(waitMs);
    const hasPlanExpired = phone.clock.getEpochMs() >= phone.getPlan()?.expiresAtMs;
    const blockedTokens = phone.shield.getBlockedTokens();
    await phone.launchApp();
    if (waitMs < 30 * DAY_MS) expect(blockedTokens).toEqual(Object.keys(this.getShownLocks()));
    if (hasPlanExpired) expect(blockedTokens).toEqual([]);
  }

  /** Seconds stay with their prayer, and only a prayer that had locked blocks apps afterwards. */
  async changeSettings(action: object): Promise<void> {
    const { phone } = this;
    const nowMs = phone.clock.getEpochMs();
    const goal = phone.selectState(selectCurrentGoal);
    const readTimes = this.listReadTimes();
    const lockedWindows = listLoadedWindows(phone).filter(
      (window) =>
        window.hasLocked || window.readMs > 0 || (window.isEnabled && window.startMs <= nowMs),
    );
    await phone.dispatchAction(action);

    expect(this.listReadTimes()).toEqual(readTimes);
    const newGoal = phone.selectState(selectCurrentGoal);
    if (newGoal) expect(lockedWindows.map(({ id }) => id)).toContain(newGoal.id);
    const latest = lockedWindows.at(-1);
    const wasLatestRunning = goal?.isMet === false && goal.id === latest.id;
    if (wasLatestRunning && calculateTimes(phone, latest.date)[latest.prayer] <= nowMs) {
      expect(newGoal).toEqual(goal);
    }
  }

  /** A pause ends at a Fajr, and waiting for its end never lowers the streak. */
  async pauseFor(dayCount: number, waitsForEnd: boolean): Promise<void> {
    const { phone } = this;
    await phone.dispatchAction(pauseLocks(dayCount));
    if (!phone.isAppRunning() || !phone.selectState(selectIsPaused)) return;
    const { endMs, resumeDate } = phone.selectState(selectPause);
    expect(phone.shield.getBlockedTokens()).toEqual([]);
    expect(endMs).toBe(calculateTimes(phone, resumeDate).fajr);
    if (waitsForEnd) await this.checkNoDayIsLost(() => phone.advanceTo(endMs - 1));
  }

  /** Setting the clock wrong and correcting it turns no day into a missed one. */
  visitWrongTime(offsetMs: number): Promise<void> {
    const correctMs = this.phone.clock.getEpochMs();
    return this.checkNoDayIsLost(async () => {
      await this.phone.setWallClock(correctMs + offsetMs);
      await this.phone.setWallClock(correctMs);
    });
  }

  /** A restored phone has the database but is not onboarded. Finishing onboarding locks nothing. */
  async restoreBackup(ageMs: number): Promise<void> {
    const { phone } = this;
    await this.checkNoDayIsLost(async () => {
      await phone.dispatchAction(updatePreferences({ onboardedAtMs: null }));
      phone.killApp();
      await phone.advanceTime(ageMs);
      await phone.launchApp();
      await phone.dispatchAction(finishOnboarding());
    });
    expect(phone.shield.getBlockedTokens()).toEqual([]);
  }

  /** No stored day on which every lock could still be met has a missed lock after `action`. */
  private async checkNoDayIsLost(action: () => Promise<void>): Promise<void> {
    this.phone.writesUntilKill = Infinity;
    const storedDates = (await this.loadStoredDays()).map(({ date }) => date);
    const lostBefore = await this.listLostDates();
    await action();
    const newlyLost = (await this.listLostDates()).filter((date) => !lostBefore.includes(date));
    expect(newlyLost.filter((date) => storedDates.includes(date))).toEqual([]);
  }

  private async listLostDates(): Promise<string[]> {
    return getPrayerLocks(await this.loadStoredDays())
      .filter((lock) => getLockState(lock, this.phone.clock.getEpochMs()) === 'missed')
      .map(({ window }) => window.date);
  }

  /** Omits the days that a tick can archive. */
  private listReadTimes(): string[] {
    const sinceMs = this.phone.clock.getEpochMs() - 3 * DAY_MS;
    return listLoadedWindows(this.phone)
      .filter(({ date, readMs }) => readMs > 0 && Date.parse(date) > sinceMs)
      .map(({ id, readMs }) => `${id} ${readMs}`);
  }

  private loadStoredDays(): Promise<LockDay[]> {
    return loadDays(this.phone.database, '0000-01-01', '9999-12-31');
  }

  /** By token, the sorted names on its block screen. */
  private getBlockScreens(): Record<string, string[]> {
    const entries = this.phone.shield.getBlockedTokens().map((token) => {
      const lines = this.phone.getBlockScreen(token).split('\n');
      return [token, lines.map((line) => line.split(/: | · /)[0]).sort()];
    });
    return Object.fromEntries(entries);
  }

  /** By token, the sorted names of the blocks that the app shows for it. */
  private getShownLocks(): Record<string, string[]> {
    const blocks = this.phone.selectState(selectBlocks);
    const entries = this.phone.selectState(selectBlockedApps).map(({ id, token }) => {
      const appBlocks = blocks.filter(({ appIds }) => appIds.includes(id));
      return [token, appBlocks.map(({ title }) => title).sort()];
    });
    return Object.fromEntries(entries.filter(([, titles]) => titles.length > 0));
  }

  /** A kill must lose at most 5 seconds. */
  private async recoverFromKill(): Promise<void> {
    const readWindows = listLoadedWindows(this.phone).filter(({ readMs }) => readMs > 0);
    this.killCount += 1;
    await this.phone.launchApp();
    let lostMs = 0;
    for (const { id, readMs } of readWindows) {
      lostMs += readMs - (await this.phone.getStoredWindow(id)).readMs;
    }
    expect(lostMs).toBeLessThanOrEqual(5000);
  }

  /** No window is met on under 300 real seconds, and no met window locks again. */
  private checkMetWindows(): void {
    for (const { id } of listLoadedWindows(this.phone).filter(({ metAtMs }) => metAtMs !== null)) {
      expect(this.realSeconds.get(id)).toBeGreaterThanOrEqual(300);
      this.metWindowIds.add(id);
    }
    const blocks = this.phone.selectState(selectBlocks);
    expect(blocks.filter(({ id }) => this.metWindowIds.has(id))).toEqual([]);
  }

  private checkLapse(): void {
    if (this.phone.billing.state.getSnapshot().status === 'active') return;
    const blocks = this.phone.selectState(selectBlocks);
    expect(blocks.filter(({ id }) => id.startsWith('rule-'))).toEqual([]);
  }

  /** The archived streak must not drift from the stored windows. */
  private async checkStreak(): Promise<void> {
    const { summary } = this.phone.store.getState().lock.data;
    const days = await this.loadStoredDays();
    const results = getDayResults(days, summary, this.phone.clock.getEpochMs());
    expect(this.phone.selectState(selectStreak)).toEqual(extendStreak(NO_STREAK, results));
  }
}
