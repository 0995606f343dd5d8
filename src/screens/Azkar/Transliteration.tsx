// The Latin spelling of an item, for a user who has transliteration on.
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectShowTransliteration } from '../../store/preferences/preferencesSlice';
import { useColors } from '../../theme/ColorsContext';
import { useTextSizes } from './useTextSizes';

const FONT_SIZE = 16;
const LINE_HEIGHT_EM = 1.6;
/** Keeps an article, as in "l-mulku", on the line of its noun. */
const NON_BREAKING_HYPHEN = '\u2011';

interface Props {
  children: string;
}

export function Transliteration({ children }: Props): ReactNode {
  const colors = useColors();
  const isShown = useAppSelector(selectShowTransliteration);
  const fontSize = Math.round(FONT_SIZE * useTextSizes().textScale);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_EM);

  if (!isShown) return null;
  return (
    <Text
      testID="transliteration"
      style={[styles.text, { color: colors.text, fontSize, lineHeight }]}
    >
      {children.replaceAll('-', NON_BREAKING_HYPHEN)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', writingDirection: 'ltr' },
});
