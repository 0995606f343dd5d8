// Runs a tick at each boundary, on each settings change and on entering or leaving the foreground.
import { findNextBoundaryMs } from '../../lock/advance';
import type { AppStore } from '../createAppStore';
import { addAppListener, matchChange } from '../listeners';
import type { StoreScope } from '../storeScope';
import { selectHasLockData, selectLockData, selectLockSettings } from './lockSelectors';
import { applyTick, selectNowMs } from './lockSlice';
import { getLockContext, runTick } from './tick';

export function startTickListener(store: AppStore, scope: StoreScope): void {
  const { clock, lifecycle } = scope.services;
  let cancelTimer: (() => void) | undefined;

  function handleTrigger(): void {
    store.dispatch(runTick());
  }

  function scheduleBoundaryTick(): void {
    cancelTimer?.();
    const state = store.getState();
    const data = selectLockData(state);
    if (!data) return;
    const boundaryMs = findNextBoundaryMs(data, getLockContext(state, clock));
    cancelTimer = clock.startTimer(handleTrigger, boundaryMs - selectNowMs(state));
  }

  store.dispatch(
    addAppListener({
      predicate: matchChange(selectLockSettings, selectHasLockData),
      effect: handleTrigger,
    }),
  );
  store.dispatch(addAppListener({ actionCreator: applyTick, effect: scheduleBoundaryTick }));
  lifecycle.addChangeListener(handleTrigger);
  handleTrigger();
}
