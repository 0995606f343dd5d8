// Route names, their parameters and their deep links.
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type LinkingOptions, useNavigation } from '@react-navigation/native';

/** Parameters can come from a deep link, so a screen must validate them. */
export type RouteParams = {
  Home: undefined;
  /** The block screen sends `source`, to open the reading that releases the blocked apps. */
  Reels: { surah?: number; ayah?: number; source?: 'shield' } | undefined;
  Mushaf: { page?: number } | undefined;
  Rules: undefined;
  Settings: undefined;
  RuleEditor: { ruleId?: string } | undefined;
  Azkar: undefined;
  Progress: undefined;
  /** `reason` names the premium feature that the user asked for. */
  Paywall: { reason?: 'appLimit' | 'wholeCategory' | 'customRules' } | undefined;
  BlockedApps: undefined;
  Prayers: undefined;
  Location: undefined;
  Intention: undefined;
  About: undefined;
};

export const LINKING: LinkingOptions<RouteParams> = {
  prefixes: ['mawqut://'],
  config: {
    screens: {
      Home: '',
      Reels: { path: 'reels/:surah?/:ayah?', parse: { surah: Number, ayah: Number } },
      Mushaf: { path: 'mushaf/:page?', parse: { page: Number } },
      Rules: 'rules',
      Settings: 'settings',
      RuleEditor: 'rules/edit/:ruleId?',
      Azkar: 'azkar',
      Progress: 'progress',
      Paywall: 'premium',
      BlockedApps: 'settings/apps',
      Prayers: 'settings/prayers',
      Location: 'settings/location',
      Intention: 'settings/intention',
      About: 'about',
    },
  },
};

export function useAppNavigation(): BottomTabNavigationProp<RouteParams> {
  return useNavigation<BottomTabNavigationProp<RouteParams>>();
}

/** Returns a function that goes back, or to Home after a cold deep link, which has no history. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home'));
}
