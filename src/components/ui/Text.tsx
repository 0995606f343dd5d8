// Interface text in the theme's type, colour and writing direction.
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { LANGUAGES } from '../../i18n/languages';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Colors } from '../../theme/colors';
import { useColors } from '../../theme/ColorsContext';
import { FONT_FAMILIES } from '../../theme/fonts';

interface Props extends TextProps {
  variant?: keyof typeof systemStyles;
  color?: keyof Colors;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  'aria-live': ariaLive,
  style,
  ...props
}: Props): ReactNode {
  const colors = useColors();
  const { language, isRightToLeft } = useTranslator();
  const variantStyles = STYLES_BY_SCRIPT[LANGUAGES[language].script];

  return (
    <NativeText
      {...props}
      // React Native's Text, unlike its View, ignores aria-live.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      style={[
        variantStyles[variant],
        { color: colors[color], writingDirection: isRightToLeft ? 'rtl' : 'ltr' },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const systemStyles = StyleSheet.create({
  title: { fontSize: 23, lineHeight: 36, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 28, fontWeight: '600' },
  label: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  caption: { fontSize: 13, lineHeight: 20 },
});

const latinStyles = StyleSheet.create({
  ...systemStyles,
  title: { fontFamily: FONT_FAMILIES.amiriBold, fontSize: 27, lineHeight: 40 },
  heading: { fontFamily: FONT_FAMILIES.amiriBold, fontSize: 21, lineHeight: 32 },
});

const arabicStyles = StyleSheet.create({
  title: { fontFamily: FONT_FAMILIES.amiriBold, fontSize: 27, lineHeight: 48 },
  heading: { fontFamily: FONT_FAMILIES.amiriBold, fontSize: 21, lineHeight: 38 },
  label: { fontFamily: FONT_FAMILIES.amiriBold, fontSize: 18, lineHeight: 32 },
  body: { fontFamily: FONT_FAMILIES.amiri, fontSize: 18, lineHeight: 32 },
  caption: { fontFamily: FONT_FAMILIES.amiri, fontSize: 15, lineHeight: 26 },
});

/** Amiri has glyphs for Latin and Arabic only. */
const STYLES_BY_SCRIPT = {
  latin: latinStyles,
  arabic: arabicStyles,
  cyrillic: systemStyles,
  devanagari: systemStyles,
  bengali: systemStyles,
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
