// One quiet line about the lock: minutes left, a paused count, or what is now unlocked.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { selectStatusLine } from './statusLine';

/** Draws nothing when no lock is running and none was just met. */
export function ReadingStatus(): ReactNode {
  const line = useAppSelector(selectStatusLine, shallowEqual);

  if (!line) return null;
  return (
    <View style={styles.line}>
      <Icon name={line.icon} size={15} color={line.color} />
      <Text
        variant="caption"
        color={line.color}
        isCentered
        maxFontSizeMultiplier={1.2}
        testID="reading-status"
        style={styles.text}
      >
        {line.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
