// The one-word answer to whether the user's apps are locked.
import type { RootState } from '../../store/createAppStore';
import { selectHolds } from '../../store/holdSelectors';
import { selectBlockedApps, selectShieldStatus } from '../../store/lock';

/** `off` means that no lock can block an app, now or later. A banner gives the reason. */
export function selectLockStatus(state: RootState): 'locked' | 'unlocked' | 'off' {
  if ((selectShieldStatus(state)?.permission ?? 'granted') !== 'granted') return 'off';
  if (selectHolds(state).length > 0) return 'locked';
  const canLock = state.preferences.location !== null && selectBlockedApps(state).length > 0;
  return canLock ? 'unlocked' : 'off';
}
