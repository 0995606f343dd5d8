// Drives the production entry as a phone's user and operating system would.
import { setImmediate as flushPromises } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { seedStoredState } from '../../../dev/seedStoredState';
import { getBlockReason } from '../../../dev/standIns/blockReason';
import { getZoneOffsetMinutes } from '../../../src/prayer/calendar';
import { openContentDatabase } from '../../support/contentDatabase';
import { ACTIVE_SUBSCRIPTION } from '../../support/iapFixtures';
import { iapNativeModule, resetIapNativeModule } from '../../support/iapNativeModule';
import { CAIRO, createApps, getPrayerMs, MONDAY } from '../../support/lockFixtures';
import { resetNotificationsModule } from './notificationsModule';
import { resetShieldModule, shield } from './shieldModule';
import { getDatabase, userDatabases } from './sqliteModule';
import { emitAppState, emitBackPress, emitLink } from './systemEvents';
import '../../../index';

const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;
const LAYOUT = { x: 0, y: 0, width: 390, height: 600 };
/** The time that each action of the user takes. */
const ACTION_DURATION_MS = 500;
const measuredViews = new WeakSet();

beforeAll(openContentDatabase);

beforeEach(async () => {
  // Not clearAllTimers, which moves performance.now() backwards.
  jest.advanceTimersByTime(ACTION_DURATION_MS);
  jest.setSystemTime(getPrayerMs(MONDAY, 'dhuhr'));
  emitAppState('active');
  resetShieldModule();
  resetIapNativeModule();
  resetNotificationsModule();
  userDatabases.clear();
  await AsyncStorage.clear();
});

/** Jest does no layout, so each view that asks for its size receives `LAYOUT` once. */
function measureNewViews(): void {
  const views = screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && view.props.onLayout && !measuredViews.has(view),
  );
  for (const view of views) {
    measuredViews.add(view);
    view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist() {} });
  }
}

/** Lets time pass. React renders at least every `ACTION_DURATION_MS`. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += ACTION_DURATION_MS) {
    const stepMs = Math.min(ACTION_DURATION_MS, durationMs - elapsedMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}

/** Runs `action`, then lets the app query, render and measure what results from it. */
export async function performAction(action: () => unknown): Promise<void> {
  const phases = [action, measureNewViews, measureNewViews, measureNewViews];
  for (const runPhase of phases) {
    await act(async () => {
      runPhase();
      await flushPromises();
    });
    await advanceTime(ACTION_DURATION_MS / phases.length);
  }
}

/** Mounts the app on whatever is stored. After `unmountApp`, it is a remount in the same process. */
export async function mountApp(): Promise<void> {
  render(createElement(RootComponent));
  await performAction(() => {});
}

export function unmountApp(): Promise<void> {
  return screen.unmountAsync();
}

/** By default: free, in Cairo, one app, and Monday's Dhuhr has just locked. */
export async function launchOnboardedApp({ preferences = {}, ...seed } = {}): Promise<void> {
  shield.state.updateFields({ permission: 'granted' });
  if (seed.entitlement?.premium) {
    iapNativeModule.getActiveSubscriptions.mockResolvedValue([ACTIVE_SUBSCRIPTION]);
  }
  await seedStoredState(
    {
      clock: {
        getEpochMs: () => Date.now(),
        getUtcOffsetMinutes: (epochMs) => getZoneOffsetMinutes(epochMs, CAIRO.timeZone),
      },
      preferenceStorage: AsyncStorage,
      openUserDatabase: () => getDatabase('mawqut.db'),
    },
    { apps: createApps(1), ...seed, preferences: { location: CAIRO, ...preferences } },
  );
  await mountApp();
}

/** `target` is a test id or an element. */
export function pressElement(target): Promise<void> {
  const element = typeof target === 'string' ? screen.getByTestId(target) : target;
  return performAction(() => fireEvent.press(element));
}

/** Opens `mawqut://<path>` in the running app. */
export function openLink(path: string): Promise<void> {
  return performAction(() => emitLink(`mawqut://${path}`));
}

export function setAppState(state: Parameters<typeof emitAppState>[0]): Promise<void> {
  return performAction(() => emitAppState(state));
}

/** Resolves to false when Android would leave the app. */
export async function pressBack(): Promise<boolean> {
  let isHandled = false;
  await performAction(() => (isHandled = emitBackPress()));
  return isHandled;
}

/** The text of the block screen, from the stored plan alone. Null if the app opens. */
export function getBlockScreen(token = 'app-0'): string | null {
  const reason = getBlockReason(shield.state.getSnapshot().plan, token, Date.now());
  return reason && `${reason.title}: ${reason.detail}`;
}
