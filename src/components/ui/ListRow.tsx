// A row of a list or a card: an icon, a title, a description and something at its end.
import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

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
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} color="textMuted" />}
      {leading}
      <View style={[styles.texts, isLargeText && styles.largeTexts]}>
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
  // A switch or a choice has a role, and can be toggled in quick succession.
  return (
    <Touchable
      {...props}
      ignoresDoubleTap={!props.role}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing ?? <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
  },
  texts: { flex: 1 },
  // Anything wider than a chevron wraps to a line of its own.
  largeTexts: { minWidth: '85%' },
});
