// The only code that changes what the shield blocks. Updates run one at a time, in order.
import { createLockPlan } from '../../lock/plan/plan';
import type { LockPlan } from '../../lock/plan/planFormat';
import { getBlockedTokens } from '../../lock/plan/planLookup';
import { callWithTimeout } from '../../services/timeout';
import { recordShieldStatus } from '../blockedApps/blockedAppThunks';
import type { AppStore, RootState } from '../createAppStore';
import { recordError, selectHasReadError, selectRetryCount } from '../errors/errorsSlice';
import { addAppListener, matchChange } from '../listeners';
import { selectBlocks } from '../lock/blockSelectors';
import { selectLockData, selectLockSettings } from '../lock/lockSelectors';
import { setShieldClear } from '../lock/lockSlice';
import { getLockContext } from '../lock/tick';
import { createSerialTask } from '../serialTask';
import type { StoreScope } from '../storeScope';
import { selectPlanPresentation } from './shieldSelectors';

export const SHIELD_TIMEOUT_MS = 8000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** False while stored data is loading, when the shield keeps its previous plan. */
function selectIsPlanKnown(state: RootState): boolean {
  return selectLockData(state) !== null || selectHasReadError(state);
}

/** Omits a rule's remainder, which changes every few seconds and is sent on leaving the app. */
function selectBlocksKey(state: RootState): string {
  return selectBlocks(state)
    .map(({ id, kind, detail }) => (kind === 'prayer' ? `${id} ${detail}` : id))
    .join();
}

export function startShieldListener(
  store: AppStore,
  scope: StoreScope,
  saveChanges: () => Promise<void>,
): void {
  const { clock, lifecycle, shield } = scope.services;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let cancelRetry: (() => void) | undefined;
  let commandCount = 0;

  /** Resolves to whether `command` succeeded within the timeout. */
  async function sendCommand(command: () => Promise<void>): Promise<boolean> {
    if (!scope.isActive()) return false;
    const commandNumber = ++commandCount;
    const result = await callWithTimeout(clock, SHIELD_TIMEOUT_MS, async () => {
      await command();
      // A command that completes after its timeout may have overwritten a newer one.
      if (commandNumber !== commandCount) void syncShield();
      return true;
    });
    return result !== null;
  }

  /**
   * Keeps the present moment right when the plan cannot be stored, as on a full disk. Resolves to
   * whether the shield accepted that.
   */
  async function sendFallback(plan: LockPlan | null, tokens: string[]): Promise<boolean> {
    if (await sendCommand(() => shield.applyTokens(tokens))) return true;
    return plan !== null && tokens.length === 0 && sendCommand(() => shield.clearBlocks());
  }

  async function sendPlan(plan: LockPlan | null): Promise<void> {
    const getStatus = () => callWithTimeout(clock, SHIELD_TIMEOUT_MS, () => shield.getStatus());
    // The status is requested first, because scheduling restarts a stopped service.
    const [initialStatus, isSent] = await Promise.all([
      getStatus(),
      sendCommand(() => (plan ? shield.schedulePlan(plan) : shield.clearBlocks())),
    ]);
    const status = initialStatus?.isServiceStopped ? await getStatus() : initialStatus;
    if (status) store.dispatch(recordShieldStatus(status));
    if (plan && initialStatus?.isServiceStopped && status?.isServiceStopped === false) {
      store.dispatch(recordError('notice', 'serviceRestarted'));
    }

    // Without permission a rejection is expected, and Home already shows the permission banner.
    const hasFailed = !status || (!isSent && status.permission === 'granted');
    store.dispatch(recordError('shield', hasFailed ? 'shieldFailed' : null));
    const tokens = getBlockedTokens(plan, clock.getEpochMs());
    const isAccepted = isSent || (await sendFallback(plan, tokens));
    store.dispatch(setShieldClear(isAccepted && tokens.length === 0));
    if (hasFailed) cancelRetry = clock.startTimer(syncShield, retryDelayMs);
    retryDelayMs = hasFailed ? Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS) : MIN_RETRY_DELAY_MS;
  }

  const syncShield = createSerialTask(async () => {
    cancelRetry?.();
    // Read before saving, so that the plan contains no unlock that the save did not include.
    const state = store.getState();
    // A failed save does not delay the update: reading must always free the apps.
    await saveChanges();
    if (!scope.isActive() || !selectIsPlanKnown(state)) return;
    const data = selectLockData(state);
    const context = getLockContext(state, clock);
    await sendPlan(data && createLockPlan(data, context, selectPlanPresentation(state)));
  });

  const predicate = matchChange(
    (state: RootState) => state.lock.revision,
    selectIsPlanKnown,
    selectHasReadError,
    selectBlocksKey,
    selectLockSettings,
    selectPlanPresentation,
    selectRetryCount,
  );
  store.dispatch(addAppListener({ predicate, effect: syncShield }));
  // Entering repairs a lost system callback; leaving refreshes the remainder on the block screen.
  lifecycle.addChangeListener(syncShield);
}
