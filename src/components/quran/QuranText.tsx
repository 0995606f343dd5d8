// Text in the Quran font, with room around it for every mark.
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { replaceMedallions } from '../../quran/ayahText';
import { FONT_FAMILIES } from '../../theme/fonts';

/** The font's marks reach 1.22 em above the baseline and 0.62 em below it. */
export const QURAN_LINE_HEIGHT_EM = 1.9;

/**
 * Ink overhangs a word by up to 0.22 em, and a native text view clips it at the text's own
 * bounds whatever its padding. A space on each side widens those bounds and separates the words.
 */
const INK_MARGIN = '\u00a0';

interface Props extends TextProps {
  /** Final: the caller applies the system's font scale, within what its layout allows. */
  fontSize: number;
  color: string;
  children: string;
}

export function QuranText({ fontSize, color, style, children, ...props }: Props): ReactNode {
  const lineHeight = Math.round(fontSize * QURAN_LINE_HEIGHT_EM);
  const spokenText = replaceMedallions(children);

  return (
    <Text
      aria-label={spokenText === children ? undefined : spokenText}
      {...props}
      allowFontScaling={false}
      style={[styles.text, { fontSize, lineHeight, color }, style]}
    >
      {INK_MARGIN + children + INK_MARGIN}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILIES.quran, writingDirection: 'rtl', textAlign: 'center' },
});
