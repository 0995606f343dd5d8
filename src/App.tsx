// The root component: providers and fonts.
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { CrashBoundary } from './components/errors/CrashBoundary';
import { PremiumAnnouncer } from './components/paywall/PremiumAnnouncer';
import { PlayerProvider } from './components/player/PlayerProvider';
import { DirectionView } from './components/ui/DirectionView';
import { ToastHost } from './components/ui/ToastHost';
import { TranslatorContext } from './i18n/TranslatorContext';
import { OnboardingScreen } from './screens/Onboarding/OnboardingScreen';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { createAppStore, selectIsLoaded } from './store/createAppStore';
import { createQueryClient } from './store/createQueryClient';
import { useAppSelector } from './store/hooks';
import { selectIsRehydrated } from './store/lock/lockSelectors';
import { selectColors, selectTranslator } from './store/preferences/preferencesSlice';
import { Tabs } from './Tabs';
import { ColorsContext } from './theme/ColorsContext';
import { FONT_ASSETS } from './theme/fonts';

interface Props {
  services: Services;
}

export function App({ services }: Props): ReactNode {
  const [{ store, startStore }] = useState(() => createAppStore(services));
  const [queryClient] = useState(createQueryClient);
  useEffect(() => startStore(), [startStore]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemedApp />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}

function ThemedApp(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isStoreLoaded = useAppSelector(selectIsLoaded);
  const colors = useAppSelector(selectColors);
  const translator = useAppSelector(selectTranslator);
  const isOnboarded = useAppSelector((state) => state.preferences.onboardedAtMs !== null);
  const isRehydrated = useAppSelector(selectIsRehydrated);
  // The first onboarding steps need only the preferences, so they do not wait for the database.
  const isDataReady = isOnboarded ? isStoreLoaded : isRehydrated;
  const isReady = isDataReady && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ColorsContext value={colors}>
      <TranslatorContext value={translator}>
        <DirectionView
          isRightToLeft={translator.isRightToLeft}
          style={[styles.root, { backgroundColor: colors.sheet }]}
        >
          <StatusBar style="light" />
          <CrashBoundary screenName="App">
            <PlayerProvider>{isOnboarded ? <Tabs /> : <OnboardingScreen />}</PlayerProvider>
          </CrashBoundary>
          <ToastHost />
          <PremiumAnnouncer />
        </DirectionView>
      </TranslatorContext>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
