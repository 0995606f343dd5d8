// A decorative icon from the app's one icon font.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Colors } from '../../theme/colors';
import { useColors } from '../../theme/ColorsContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  /** Names that start with "chevron" or "arrow" are mirrored in right-to-left layouts. */
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

export const Icon = memo(function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const colors = useColors();
  const { isRightToLeft } = useTranslator();
  const isMirrored = isRightToLeft && /^(chevron|arrow)/.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
