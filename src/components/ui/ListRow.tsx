// A row of a list or a card: an icon, a title, a description and something at its end.
import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'testID'> {
  title: string;
  description?: string;
  icon?: IconName;
  /** Drawn at the start, such as a star number. */
  leading?: ReactNode;
  /** Drawn at the end. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color="textMuted" />}
      {leading}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View {...props} style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable {...props} onPress={() => onPress()} style={styles.row}>
      {content}
      {trailing ?? <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
  },
  texts: { flex: 1 },
});
