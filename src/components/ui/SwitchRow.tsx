// A row that turns a setting on or off. The whole row is the target.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ColorsContext';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'leading' | 'testID'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const colors = useColors();
  // React Native's Switch follows the system's layout direction, not the app language's.
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.accent : colors.well },
      ]}
    >
      <View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.textMuted }]}
      />
    </View>
  );

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={indicator}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, borderRadius: 14, padding: 4, flexDirection: 'row' },
  trackOn: { justifyContent: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
