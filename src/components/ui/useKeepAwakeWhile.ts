// Keeps the screen from locking while a condition holds.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** The app still works on a device that refuses a wake lock. */
function ignoreRejection(): void {}

export function useKeepAwakeWhile(isActive: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;
    activateKeepAwakeAsync(tag).catch(ignoreRejection);
    return () => void deactivateKeepAwake(tag).catch(ignoreRejection);
  }, [isActive, tag]);
}
