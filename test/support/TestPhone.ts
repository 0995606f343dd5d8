// The real store on real SQLite, with stand-ins for the platform. The app can be killed and relaunched.
import { setImmediate as flushPromises } from 'node:timers/promises';

import { FLUSH } from 'redux-persist';

import { seedStoredState, type StoredStateSeed } from '../../dev/seedStoredState';
import { createSimulatedBilling } from '../../dev/standIns/billing';
import { getBlockReason } from '../../dev/standIns/blockReason';
import { createSimulatedClock } from '../../dev/standIns/clock';
import { createSimulatedDisk } from '../../dev/standIns/disk';
import { createSimulatedLifecycle } from '../../dev/standIns/lifecycle';
import { createSimulatedNotifier } from '../../dev/standIns/notifier';
import { createSimulatedShield } from '../../dev/standIns/shield';
import { createSimulatedTelemetry } from '../../dev/standIns/telemetry';
import type { AppSelection } from '../../src/services/shield';
import { loadDays } from '../../src/storage/loadLockData';
import { type AppStore, createAppStore, type RootState } from '../../src/store/createAppStore';
import { startReading } from '../../src/store/reading/readingThunks';
import { CAIRO, createApps, getPrayerMs, MONDAY } from './lockFixtures';
import { openSqlJsDatabase, type TestDatabase } from './sqlJsDatabase';

export const PREMIUM = { premium: true, expiresAt: null, status: 'active' } as const;

type PhoneOptions = Omit<StoredStateSeed, 'preferences'> & {
  nowMs?: number;
  preferences?: Partial<StoredStateSeed['preferences']>;
};

export class TestPhone {
  clock = createSimulatedClock({ epochMs: 0, speed: 0, timeZone: CAIRO.timeZone });
  lifecycle = createSimulatedLifecycle();
  billing = createSimulatedBilling(this.clock);
  disk = createSimulatedDisk();
  telemetry = createSimulatedTelemetry();
  notifier = createSimulatedNotifier();
  /** What the app picker returns. */
  selection: AppSelection | null = null;
  shield = createSimulatedShield(this.clock, {
    showPermissionPrompt: async () => true,
    showAppPicker: async () => this.selection,
  });
  storedItems = new Map<string, string>();
  preferenceStorage = {
    getItem: async (key: string) => this.storedItems.get(key) ?? null,
    setItem: async (key: string, value: string) => void this.storedItems.set(key, value),
    removeItem: async (key: string) => void this.storedItems.delete(key),
  };
  /** The app is killed in place of the write that brings this below zero. */
  writesUntilKill = Infinity;
  database: TestDatabase;
  /** After a kill, the store as it was at that moment. */
  store: AppStore;
  private stopStore: (() => void) | null = null;

  /** A phone on which the app has never run. */
  static async createEmpty(nowMs = getPrayerMs(MONDAY, 'dhuhr')): Promise<TestPhone> {
    const phone = new TestPhone();
    phone.database = await openSqlJsDatabase();
    phone.clock.setEpochMs(nowMs);
    return phone;
  }

  /** A running app. By default: free, in Cairo, one app, and Monday's Dhuhr has just locked. */
  static async createOnboarded({ nowMs, ...seed }: PhoneOptions = {}): Promise<TestPhone> {
    const phone = await TestPhone.createEmpty(nowMs);
    const preferences = { location: CAIRO, ...seed.preferences };
    phone.clock.setTimeZone(preferences.location.timeZone);
    phone.shield.state.updateFields({ permission: 'granted' });
    phone.billing.state.updateFields({ status: seed.entitlement?.status ?? 'none' });
    const { clock, preferenceStorage } = phone;
    await seedStoredState(
      { clock, preferenceStorage, openUserDatabase: async () => phone.database },
      { apps: createApps(1), ...seed, preferences },
    );
    await phone.launchApp();
    return phone;
  }

  isAppRunning(): boolean {
    return this.stopStore !== null;
  }

  /** Counts each call of `methodNames` as a write. A killed process's writes never complete. */
  private interceptWrites<Service>(service: Service, methodNames: string[]): Service {
    const intercepted = { ...service };
    for (const methodName of methodNames) {
      intercepted[methodName] = async (...parameters) => {
        // redux-persist's flush writes from inside a reducer, where the store cannot be stopped.
        await Promise.resolve();
        if (--this.writesUntilKill < 0) this.killApp();
        return this.isAppRunning() ? service[methodName](...parameters) : new Promise(() => {});
      };
    }
    return intercepted;
  }

  async launchApp(): Promise<void> {
    // SQLite rolls back the open transaction of a killed process.
    await this.database.execAsync('ROLLBACK').catch(() => undefined);
    let database = this.disk.wrapDatabase(this.database);
    const { store, startStore } = createAppStore({
      clock: this.clock,
      lifecycle: this.lifecycle,
      billing: this.billing,
      telemetry: this.telemetry,
      notifier: this.notifier,
      shield: this.interceptWrites(this.shield, ['schedulePlan', 'applyTokens', 'clearBlocks']),
      preferenceStorage: this.interceptWrites(this.preferenceStorage, ['setItem']),
      openUserDatabase: async () => this.interceptWrites(database, ['execAsync', 'runAsync']),
      replaceUserDatabase: async (fillDatabase) => {
        const replacement = await openSqlJsDatabase();
        await fillDatabase(replacement);
        this.database = replacement;
        database = this.disk.wrapDatabase(replacement);
      },
      getContentDatabase: () => Promise.reject(new Error('TestPhone has no content database.')),
    });
    this.store = store;
    this.stopStore = startStore();
    await this.waitUntilSettled();
  }

  killApp(): void {
    this.stopStore?.();
    this.stopStore = null;
    this.writesUntilKill = Infinity;
  }

  async relaunchApp(): Promise<void> {
    this.killApp();
    await this.launchApp();
  }

  async waitUntilSettled(): Promise<void> {
    await flushPromises();
    this.store.dispatch({ type: FLUSH, result: () => undefined });
    await flushPromises();
  }

  selectState<Result>(selector: (state: RootState) => Result): Result {
    return selector(this.store.getState());
  }

  async dispatchAction(action) {
    const result = await this.store.dispatch(action);
    await this.waitUntilSettled();
    return result;
  }

  /** Lets time pass, firing each timer when it is due. */
  async advanceTime(durationMs: number): Promise<void> {
    this.clock.advanceTime(durationMs);
    await flushPromises();
  }

  advanceTo(epochMs: number): Promise<void> {
    return this.advanceTime(epochMs - this.clock.getEpochMs());
  }

  async setForeground(isForeground: boolean): Promise<void> {
    this.lifecycle.setForeground(isForeground);
    await this.waitUntilSettled();
  }

  /** Leaves the app, runs `changeSetting` and returns, as a visit to the system settings does. */
  async changeSystemSetting(changeSetting: () => void): Promise<void> {
    await this.setForeground(false);
    changeSetting();
    await this.setForeground(true);
  }

  setWallClock(epochMs: number): Promise<void> {
    return this.changeSystemSetting(() => this.clock.setEpochMs(epochMs));
  }

  openReader(getAudioPositionMs: () => number | null = () => null) {
    return this.store.dispatch(startReading({ mode: 'reels', getAudioPositionMs }));
  }

  /** Opens the reader, plays audio for `seconds` and closes the reader. */
  async playAudio(seconds: number): Promise<void> {
    const reader = this.openReader(this.clock.getMonotonicMs);
    await this.advanceTime(seconds * 1000);
    reader.stopReading();
    await flushPromises();
  }

  /** Hears the ayahs of `surah` from `firstAyah` to `lastAyah`, in no time. */
  async hearAyahs(surah: number, firstAyah: number, lastAyah: number): Promise<void> {
    const reader = this.openReader();
    for (let ayah = firstAyah; ayah <= lastAyah; ayah++) reader.recordAyahHeard(`${surah}:${ayah}`);
    reader.stopReading();
    await flushPromises();
  }

  /** The text of the block screen, from the stored plan alone. Null if the app opens. */
  getBlockScreen(token = 'app-0'): string | null {
    const reason = getBlockReason(this.getPlan(), token, this.clock.getEpochMs());
    return reason && `${reason.title}: ${reason.detail}`;
  }

  getPlan() {
    return this.shield.state.getSnapshot().plan;
  }

  async getStoredWindow(windowId: string) {
    const [date, prayer] = windowId.split(':');
    const [day] = await loadDays(this.database, date, date);
    return day.windows[prayer];
  }
}
