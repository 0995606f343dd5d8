// A word or an ayah medallion on a page. A word is drawn on gold while it is recited.
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePlayerState } from '../../components/player/PlayerContext';
import { QURAN_LINE_HEIGHT_EM, QuranText } from '../../components/quran/QuranText';
import { getWordTestId } from '../../components/quran/wordTestId';
import type { AyahReference } from '../../quran/ayah';
import type { Token } from '../../quran/pages';
import { isWordHighlighted } from '../../recitation/playerState';
import { useColors } from '../../theme/ColorsContext';

/** Cancels the space that QuranText adds on each side, because the line sets the word gaps. */
const SIDE_MARGIN_EM = -0.22;

interface Props extends Token {
  reference: AyahReference;
  fontSize: number;
}

export const PageToken = memo(function PageToken({
  reference,
  word,
  text,
  fontSize,
}: Props): ReactNode {
  const colors = useColors();
  const isHighlighted = usePlayerState(
    (state) => word !== null && isWordHighlighted(state, reference, word),
  );

  return (
    <QuranText
      fontSize={fontSize}
      color={word === null ? colors.header : colors.ink}
      testID={word === null ? undefined : getWordTestId(reference, word, isHighlighted)}
      style={[
        {
          // The explicit height exceeds the line's, so a native text view clips no mark.
          height: Math.ceil(fontSize * QURAN_LINE_HEIGHT_EM),
          marginHorizontal: fontSize * SIDE_MARGIN_EM,
          flexShrink: 0,
        },
        isHighlighted && [styles.highlight, { backgroundColor: colors.accent }],
      ]}
    >
      {text}
    </QuranText>
  );
});

const styles = StyleSheet.create({
  // Behind the ink of adjacent words.
  highlight: { zIndex: -1, borderRadius: 8 },
});
