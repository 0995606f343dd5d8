// Drives a TestPhone for the lock's property test, and checks the lock's invariants.
import { extendStreak, getDayResults, NO_STREAK } from '../../src/lock/progress/streak';
import { listWindows } from '../../src/lock/schedule/windows';
import type { LockDay, PrayerWindow } from '../../src/lock/types';
import { loadDays } from '../../src/storage/loadLockData';
import { selectErrors } from '../../src/store/errors/errorsSlice';
import { selectBlocks } from '../../src/store/lock/blockSelectors';
import { selectBlockedApps } from '../../src/store/lock/lockSlice';
import { selectCurrentGoal, selectNextLock } from '../../src/store/lock/prayerSelectors';
import { selectStreak } from '../../src/store/progress/progress';
import type { LockCommand } from './lockCommands';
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

  /** Until it expires, the old plan must block what the app shows when it is opened again. */
  async waitWithAppKilled(waitMs: number): Promise<void> {
    const { phone } = this;
    phone.killApp();
    await phone.advanceTime(waitMs);
    const isPlanValid = phone.clock.getEpochMs() < phone.getPlan()?.expiresAtMs;
    const blockedTokens = phone.shield.getBlockedTokens();
    await phone.launchApp();
    expect(blockedTokens).toEqual(isPlanValid ? Object.keys(this.getShownLocks()) : []);
  }

  /** A settings change must leave a running lock and its seconds as they are. */
  async changeSettings(action: object): Promise<void> {
    const goal = this.phone.selectState(selectCurrentGoal);
    await this.phone.dispatchAction(action);
    if (goal && !goal.isMet) expect(this.phone.selectState(selectCurrentGoal)).toEqual(goal);
  }

  private listWindows(): PrayerWindow[] {
    return this.phone.store.getState().lock.data.days.flatMap(listWindows);
  }

  private loadStoredDays(): Promise<LockDay[]> {
    return loadDays(this.phone.database, '0000-01-01', '9999-12-31');
  }

  /** By token, the name on its block screen. */
  private getBlockScreens(): Record<string, string> {
    const tokens = this.phone.shield.getBlockedTokens();
    return Object.fromEntries(
      tokens.map((token) => [token, this.phone.getBlockScreen(token).split(':')[0]]),
    );
  }

  /** By token, the name of the first block that the app shows for it. */
  private getShownLocks(): Record<string, string> {
    const blocks = this.phone.selectState(selectBlocks);
    const entries = this.phone
      .selectState(selectBlockedApps)
      .map(({ id, token }) => [token, blocks.find(({ appIds }) => appIds.includes(id))?.title]);
    return Object.fromEntries(entries.filter(([, title]) => title !== undefined));
  }

  /** A kill must lose at most 5 seconds. */
  private async recoverFromKill(): Promise<void> {
    const readWindows = this.listWindows().filter(({ readMs }) => readMs > 0);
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
    for (const { id } of this.listWindows().filter(({ metAtMs }) => metAtMs !== null)) {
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
    const results = getDayResults(
      await this.loadStoredDays(),
      this.phone.store.getState().lock.data.summary,
      this.phone.clock.getEpochMs(),
    );
    expect(this.phone.selectState(selectStreak)).toEqual(extendStreak(NO_STREAK, results));
  }
}
