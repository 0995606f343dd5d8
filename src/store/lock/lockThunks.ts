// The actions of Onboarding and Home that affect the lock.
import { enableStartableWindow } from '../../lock/schedule/firstLock';
import { acceptOffsetDifference } from '../../lock/schedule/zoneChange';
import type { AppThunk } from '../createAppStore';
import { updatePreferences } from '../preferences/preferencesSlice';
import { runTick } from './tick';

/** Enables locking from the next enabled prayer on. */
export function finishOnboarding(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(updatePreferences({ onboardedAtMs: clock.getEpochMs() }));
  };
}

/** Locks for the prayer that `selectStartablePrayer` returns, if there is one. */
export function startLockNow(): AppThunk {
  return runTick({ editData: enableStartableWindow });
}

/** Keeps the place although the device is in another time zone. */
export function dismissTimeZoneChange(): AppThunk {
  return runTick({ editData: acceptOffsetDifference });
}
