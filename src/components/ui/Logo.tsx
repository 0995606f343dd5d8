// Mawqut's mark, rendered from assets/mark.svg. Decorative: screen readers skip it.
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

interface Props {
  size?: number;
}

export function Logo({ size = 96 }: Props): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/mark.png')}
      style={[styles.logo, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center' },
});
