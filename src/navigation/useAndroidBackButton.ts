// Replaces the action of Android's back button while the calling component is mounted.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** An undefined `onBack` leaves the button to the navigator or the system. */
export function useAndroidBackButton(onBack: (() => void) | undefined): void {
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return onBack !== undefined;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
