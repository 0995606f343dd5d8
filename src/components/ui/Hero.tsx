// A large emblem over a sentence. It fills a setup page on which nothing is chosen yet.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Star } from './Star';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
}

export function Hero({ icon, message }: Props): ReactNode {
  return (
    <View style={styles.hero}>
      <Star size={112}>
        <Star size={88} color="accent" isFilled>
          <Icon name={icon} size={38} color="onAccent" />
        </Star>
      </Star>
      <Text isCentered>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
});
