// The emblem and the sentence that open a setup page.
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

export function Intro({ icon, message }: Props): ReactNode {
  return (
    <View style={styles.intro}>
      <Star size={60} color="accent">
        <Icon name={icon} size={24} color="accent" />
      </Star>
      <Text style={styles.message}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.sm },
  message: { flex: 1 },
});
