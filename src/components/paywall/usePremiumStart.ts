// Reacts to a free or lapsed user becoming a subscriber.
import { useEffect, useEffectEvent, useRef } from 'react';

import { selectIsPremium } from '../../store/entitlement/entitlementSlice';
import { useAppSelector } from '../../store/hooks';

/** Does not call `onStart` for a user who is already premium on mount. */
export function usePremiumStart(onStart: () => void): void {
  const isPremium = useAppSelector(selectIsPremium);
  const wasPremiumRef = useRef(isPremium);
  const handleStart = useEffectEvent(onStart);

  useEffect(() => {
    if (isPremium && !wasPremiumRef.current) handleStart();
    wasPremiumRef.current = isPremium;
  }, [isPremium]);
}
