// Whether the user's apps are locked, as Home's headline states it.
import type { RootState } from '../../store/createAppStore';
import { selectBlocks } from '../../store/lock/blockSelectors';
import { selectBlockedApps } from '../../store/lock/lockSlice';
import { selectIsPaused } from '../../store/lock/pause';
import { selectCanBlockApps } from '../../store/lock/prayerSelectors';

/** `off` means that no lock can block an app, now or later. A banner gives the reason. */
type LockStatus = 'locked' | 'partlyLocked' | 'unlocked' | 'paused' | 'off';

export function selectLockStatus(state: RootState): LockStatus {
  if (selectIsPaused(state)) return 'paused';
  if (!selectCanBlockApps(state)) return 'off';

  const appCount = selectBlockedApps(state).length;
  const lockedAppCount = new Set(selectBlocks(state).flatMap(({ appIds }) => appIds)).size;
  if (lockedAppCount > 0) return lockedAppCount === appCount ? 'locked' : 'partlyLocked';
  return state.preferences.location ? 'unlocked' : 'off';
}
