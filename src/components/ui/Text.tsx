// Interface text in the theme's type, colour and writing direction.
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { LANGUAGES } from '../../i18n/languages';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Colors } from '../../theme/colors';
import { useColors } from '../../theme/ColorsContext';
import { FONT_FAMILIES } from '../../theme/fonts';

type Variant = keyof typeof systemStyles;

interface Props extends TextProps {
  variant?: Variant;
  color?: keyof Colors;
  isCentered?: boolean;
}

/** Headings grow less than body text, as they do in both systems' own type scales. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = { title: 1.4, heading: 1.6 };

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      // React Native's Text, unlike its View, ignores aria-live.
      accessibilityLiveRegion={ariaLive === 'off' ? 'none' : ariaLive}
      style={[
        variantStyles[variant],
        { color: colors[color], writingDirection: isRightToLeft ? 'rtl' : 'ltr' },
        isCentered && styles.centered,
        style,
        props.adjustsFontSizeToFit && styles.fitted,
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

/** iOS centres text in its line only when the line is at least as high as the font's own. */
const AMIRI_LINE_HEIGHT_EM = 1.758;

function createAmiriStyle(fontFamily: string, fontSize: number): TextStyle {
  return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * AMIRI_LINE_HEIGHT_EM) };
}

const latinStyles = StyleSheet.create({
  ...systemStyles,
  title: createAmiriStyle(FONT_FAMILIES.amiriBold, 27),
  heading: createAmiriStyle(FONT_FAMILIES.amiriBold, 21),
});

const arabicStyles = StyleSheet.create({
  ...latinStyles,
  label: createAmiriStyle(FONT_FAMILIES.amiriBold, 18),
  body: createAmiriStyle(FONT_FAMILIES.amiri, 18),
  caption: createAmiriStyle(FONT_FAMILIES.amiri, 15),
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
  // With a fixed line height, iOS can shrink fitted text to 4 pt.
  fitted: { lineHeight: undefined },
});
