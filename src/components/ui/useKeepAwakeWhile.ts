// Keeps the screen from locking while a condition holds.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/**
 * Tags whose deactivation was rejected, as it is while Android recreates the Activity. Until they
 * are removed, expo-keep-awake counts as active and does not set the flag on the new window.
 */
const staleTags: string[] = [];

/** The app still works on a device that refuses a wake lock. */
function ignoreRejection(): void {}

export function useKeepAwakeWhile(isActive: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;
    for (const staleTag of staleTags.splice(0)) {
      deactivateKeepAwake(staleTag).catch(ignoreRejection);
    }
    activateKeepAwakeAsync(tag).catch(ignoreRejection);
    return () => void deactivateKeepAwake(tag).catch(() => staleTags.push(tag));
  }, [isActive, tag]);
}
