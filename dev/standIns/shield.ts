// An app blocker that records its calls and blocks by the stored plan alone.
import type { LockPlan, ShieldAppearance } from '../../src/lock/plan/planFormat';
import { getBlockedTokens } from '../../src/lock/plan/planLookup';
import type { Clock } from '../../src/services/clock';
import type { AppSelection, Shield, ShieldStatus } from '../../src/services/shield';
import { expandCategories } from './installedApps';
import { createObservableState, type ObservableState } from './observableState';

interface ShieldState extends ShieldStatus {
  /** Whether each call succeeds, rejects or never settles. */
  mode: 'working' | 'rejecting' | 'hanging';
  /** The plan last scheduled. */
  plan: LockPlan | null;
  /** Set by `applyTokens`. Replaces the plan until `endMs`. */
  override: { tokens: string[]; endMs: number } | null;
}

/** The system dialogs, answered by the simulated phone's user or by a test. */
export interface ShieldDialogs {
  /** Resolves to whether permission was granted. */
  showPermissionPrompt(): Promise<boolean>;
  showAppPicker(appearance: ShieldAppearance): Promise<AppSelection | null>;
}

export interface SimulatedShield extends Shield {
  state: ObservableState<ShieldState>;
  /** The name of each method called, oldest first. */
  calls: (keyof Shield)[];
  /** What is blocked now. Nothing is without permission or with a stopped service. */
  getBlockedTokens(): string[];
}

export const INITIAL_SHIELD_STATE: ShieldState = {
  permission: 'undetermined',
  isServiceStopped: false,
  mode: 'working',
  plan: null,
  override: null,
};

export function createSimulatedShield(clock: Clock, dialogs: ShieldDialogs): SimulatedShield {
  const state = createObservableState(INITIAL_SHIELD_STATE);
  const calls: (keyof Shield)[] = [];

  async function handleCall<Result>(
    methodName: keyof Shield,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    calls.push(methodName);
    const { mode } = state.getSnapshot();
    if (mode === 'rejecting') throw new Error(`Simulated rejection of Shield.${methodName}.`);
    if (mode === 'hanging') return new Promise<never>(() => {});
    return operation();
  }

  function findNextBoundaryMs(): number {
    const { plan } = state.getSnapshot();
    const nowMs = clock.getEpochMs();
    if (!plan || nowMs >= plan.expiresAtMs) throw new Error('No unexpired plan is stored.');
    const boundariesMs = plan.intervals.flatMap(({ startMs, endMs }) => [startMs, endMs]);
    return boundariesMs.find((boundaryMs) => boundaryMs > nowMs) ?? plan.expiresAtMs;
  }

  return {
    state,
    calls,
    revocationInvalidatesTokens: false,
    maxTokensPerKind: null,
    requestPermission: () =>
      handleCall('requestPermission', async () => {
        const isGranted =
          state.getSnapshot().permission === 'granted' || (await dialogs.showPermissionPrompt());
        const permission = isGranted ? 'granted' : 'denied';
        state.updateFields({ permission });
        return permission;
      }),
    pickApps: (appearance, { expandsCategories }) =>
      handleCall('pickApps', async () => {
        const selection = await dialogs.showAppPicker(appearance);
        return selection && expandsCategories
          ? { apps: expandCategories(selection.apps) }
          : selection;
      }),
    applyTokens: (tokens) =>
      handleCall('applyTokens', () =>
        state.updateFields({ override: { tokens, endMs: findNextBoundaryMs() } }),
      ),
    clearBlocks: () =>
      handleCall('clearBlocks', () => state.updateFields({ plan: null, override: null })),
    getStatus: () =>
      handleCall('getStatus', () => {
        const { permission, isServiceStopped, plan } = state.getSnapshot();
        return { permission, isServiceStopped: isServiceStopped && plan !== null };
      }),
    schedulePlan: (plan) =>
      handleCall('schedulePlan', () =>
        state.updateFields({ plan, override: null, isServiceStopped: false }),
      ),
    openBackgroundGuide: () => handleCall('openBackgroundGuide', () => {}),
    getBlockedTokens() {
      const { permission, isServiceStopped, plan, override } = state.getSnapshot();
      const nowMs = clock.getEpochMs();
      if (permission !== 'granted' || isServiceStopped) return [];
      if (override && nowMs < override.endMs) return override.tokens;
      return getBlockedTokens(plan, nowMs);
    },
  };
}
