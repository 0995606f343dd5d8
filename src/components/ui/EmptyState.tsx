// Fills a list or a screen that is empty or failed, and says what to do next.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Star } from './Star';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <Star size={76}>
        <Icon name={icon} size={28} color="accent" />
      </Star>
      {title ? (
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
      ) : null}
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
