// The one navigator. Secondary screens are routes with no tab.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrashBoundary } from './components/errors/CrashBoundary';
import { useTranslator } from './i18n/TranslatorContext';
import { LINKING, type RouteParams, useAppNavigation } from './navigation/routes';
import { TabBar } from './navigation/TabBar';
import { AboutScreen } from './screens/About/AboutScreen';
import { AzkarScreen } from './screens/Azkar/AzkarScreen';
import { BlockedAppsScreen } from './screens/BlockedApps/BlockedAppsScreen';
import { HomeScreen } from './screens/Home/HomeScreen';
import { IntentionScreen } from './screens/Intention/IntentionScreen';
import { LocationScreen } from './screens/Location/LocationScreen';
import { MushafScreen } from './screens/Mushaf/MushafScreen';
import { PaywallScreen } from './screens/Paywall/PaywallScreen';
import { PrayersScreen } from './screens/Prayers/PrayersScreen';
import { ProgressScreen } from './screens/Progress/ProgressScreen';
import { ReelsScreen } from './screens/Reels/ReelsScreen';
import { RuleEditorScreen } from './screens/RuleEditor/RuleEditorScreen';
import { RulesScreen } from './screens/Rules/RulesScreen';
import { SettingsScreen } from './screens/Settings/SettingsScreen';
import { useColors } from './theme/ColorsContext';

const Tab = createBottomTabNavigator<RouteParams>();

/** Every other screen unmounts on blur, which resets its state and stops its subscriptions. */
const ROUTES_KEPT_MOUNTED: (keyof RouteParams)[] = [
  'Home',
  'Reels',
  'Mushaf',
  'Rules',
  'Settings',
  'RuleEditor',
  'Intention',
];

interface RouteLayoutProps {
  routeName: keyof RouteParams;
  children: ReactNode;
}

function RouteLayout({ routeName, children }: RouteLayoutProps): ReactNode {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  if (!isFocused && !ROUTES_KEPT_MOUNTED.includes(routeName)) return null;
  // A phone detaches a blurred screen. A browser needs `inert` to keep keyboard focus out of it.
  const webProps = { inert: !isFocused };
  return (
    <View {...webProps} style={styles.route}>
      <CrashBoundary screenName={routeName} onReset={() => navigation.navigate('Home')}>
        {children}
      </CrashBoundary>
    </View>
  );
}

export function Tabs(): ReactNode {
  const colors = useColors();
  const { isRightToLeft } = useTranslator();

  return (
    <NavigationContainer
      linking={LINKING}
      theme={DarkTheme}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.sheet } }}
        screenLayout={({ route, children }) => (
          <RouteLayout routeName={route.name}>{children}</RouteLayout>
        )}
      >
        <Tab.Screen name="Home" getComponent={() => HomeScreen} />
        <Tab.Screen name="Reels" getComponent={() => ReelsScreen} />
        <Tab.Screen name="Mushaf" getComponent={() => MushafScreen} />
        <Tab.Screen name="Rules" getComponent={() => RulesScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Tab.Screen name="RuleEditor" getComponent={() => RuleEditorScreen} />
        <Tab.Screen name="Azkar" getComponent={() => AzkarScreen} />
        <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
        <Tab.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Tab.Screen name="BlockedApps" getComponent={() => BlockedAppsScreen} />
        <Tab.Screen name="Prayers" getComponent={() => PrayersScreen} />
        <Tab.Screen name="Location" getComponent={() => LocationScreen} />
        <Tab.Screen name="Intention" getComponent={() => IntentionScreen} />
        <Tab.Screen name="About" getComponent={() => AboutScreen} />
      </Tab.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  route: { flex: 1 },
});
