// The icon and name of a fictional app or category, which the system draws on a real phone.
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { AppLabelProps } from '../../src/services/services';
import { SPACING } from '../../src/theme/metrics';
import { AppIcon } from './AppIcon';
import { findInstalledApp } from './installedApps';

const CATEGORY_ICON = { icon: 'albums', color: '#455a64' } as const;

export function AppLabel({ app, textColor }: AppLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppIcon app={findInstalledApp(app.token) ?? CATEGORY_ICON} size={34} />
      <Text style={[styles.name, { color: textColor }]}>{app.label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flexShrink: 1, fontSize: 16, fontWeight: '600' },
});
