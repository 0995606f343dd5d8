// A fictional app's icon and name, which the system draws on a real phone.
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { AppLabelProps } from '../../src/services/services';
import { SPACING } from '../../src/theme/metrics';
import { AppIcon } from './AppIcon';
import { findInstalledApp } from './installedApps';

export function AppLabel({ app, textColor }: AppLabelProps): ReactNode {
  const installedApp = findInstalledApp(app.token);

  return (
    <View style={styles.row}>
      {installedApp && <AppIcon app={installedApp} size={34} />}
      <Text style={[styles.name, { color: textColor }]}>{app.label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flexShrink: 1, fontSize: 16, fontWeight: '600' },
});
