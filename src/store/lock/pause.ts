// The pause's selectors and actions.
import { addPausedDays, findPause, getPauseOffer, removePause } from '../../lock/pause/pause';
import type { AppThunk, RootState } from '../createAppStore';
import { createStableSelector } from '../stableSelector';
import { selectLockData, selectLockSettings } from './lockSelectors';
import { selectNowMs } from './lockSlice';
import { runTick } from './tick';

/** The running pause, or else the one that begins at a later Fajr. */
export const selectPause = createStableSelector(
  [selectLockData, selectLockSettings, selectNowMs],
  (data, { place }, nowMs) => data && place && findPause(data.days, nowMs),
);

export function selectIsPaused(state: RootState): boolean {
  const pause = selectPause(state);
  return pause !== null && pause.phase !== 'scheduled';
}

/** Null while locking is off. */
export const selectPauseOffer = createStableSelector(
  [selectLockData, selectLockSettings, selectNowMs],
  (data, { place }, nowMs) => data && place && getPauseOffer(data, nowMs),
);

/** Starts a pause of `dayCount` days, or extends the existing one by that many. */
export function pauseLocks(dayCount: number): AppThunk {
  return runTick({ editData: (data, context) => addPausedDays(data, context, dayCount) });
}

export function endPause(): AppThunk {
  return runTick({ editData: removePause });
}
