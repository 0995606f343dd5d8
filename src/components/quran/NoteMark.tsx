// The number of a note, as a span inside a translation.
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useColors } from '../../theme/ColorsContext';

/** A native text view cannot raise a span, so Latin digits are replaced with these. */
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** Other digits have no superscript characters, so they are only made smaller. */
const SMALL_DIGIT_SCALE = 0.7;
const NARROW_NO_BREAK_SPACE = '\u202f';

interface Props {
  noteNumber: number;
  /** Of the surrounding text. */
  fontSize: number;
}

export function NoteMark({ noteNumber, fontSize }: Props): ReactNode {
  const colors = useColors();
  const digits = useTranslator().formatNumber(noteNumber);
  const mark = digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  const scale = mark === digits ? SMALL_DIGIT_SCALE : 1;

  return (
    <Text style={{ color: colors.accent, fontSize: fontSize * scale }}>
      {NARROW_NO_BREAK_SPACE + mark}
    </Text>
  );
}
