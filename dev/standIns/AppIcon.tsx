// A fictional app's icon.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../src/components/ui/Icon';
import type { InstalledApp } from './installedApps';

interface Props {
  app: Pick<InstalledApp, 'icon' | 'color'>;
  size: number;
}

export function AppIcon({ app, size }: Props): ReactNode {
  const shape = { width: size, height: size, borderRadius: size / 4 };

  return (
    <View style={[styles.icon, shape, { backgroundColor: app.color }]}>
      <Icon name={app.icon} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});
