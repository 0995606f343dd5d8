// The coloured bar of tabs. Secondary screens show only its bottom inset.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import type { MessageKey } from '../i18n/catalogs';
import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../services/ServicesContext';
import { useColors } from '../theme/ColorsContext';
import { SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import type { RouteParams } from './routes';

const TABS: { routeName: keyof RouteParams; labelKey: MessageKey; icon: IconName }[] = [
  { routeName: 'Home', labelKey: 'common.tabs.home', icon: 'home-outline' },
  { routeName: 'Reels', labelKey: 'common.tabs.reels', icon: 'play-circle-outline' },
  { routeName: 'Mushaf', labelKey: 'common.tabs.mushaf', icon: 'book-outline' },
  { routeName: 'Rules', labelKey: 'common.tabs.rules', icon: 'shield-checkmark-outline' },
  { routeName: 'Settings', labelKey: 'common.tabs.settings', icon: 'settings-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();
  const { shield, notifier } = useServices();
  const activeRouteName = state.routes[state.index]?.name;

  // The tab bar is mounted exactly while the navigator is ready, on every route.
  useEffect(() => {
    const openReader = () => navigation.navigate('Reels', { source: 'shield' });
    const removeShieldListener = shield.subscribeToReaderRequests?.(openReader);
    const removeTapListener = notifier.addTapListener(openReader);
    return () => {
      removeShieldListener?.();
      removeTapListener();
    };
  }, [shield, notifier, navigation]);

  if (!TABS.some((tab) => tab.routeName === activeRouteName)) {
    return <View style={{ height: insets.bottom, backgroundColor: colors.sheet }} />;
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.header, borderColor: colors.well, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.filter((tab) => state.routeNames.includes(tab.routeName)).map(
        ({ routeName, labelKey, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              testID={`tab-${routeName}`}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={icon} size={26} color={color} />
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: SPACING.xs },
  // Tabs share the spare width, so a long label borrows from its neighbours on a narrow screen.
  tab: { flexGrow: 1, flexShrink: 1, height: TAB_BAR_HEIGHT, alignItems: 'center' },
});
