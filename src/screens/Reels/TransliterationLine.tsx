// An ayah's transliteration from left to right, highlighted in step with the Arabic.
import { type ReactNode, useRef } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { DirectionView } from '../../components/ui/DirectionView';
import type { Ayah } from '../../quran/ayahText';
import { useColors } from '../../theme/ColorsContext';
import { HIGHLIGHT_ALPHA } from './FeedWord';
import { useFollowedWord } from './useFollowedWord';

interface Props {
  ayah: Ayah;
  textStyle: TextStyle;
}

interface LatinWordProps extends Props {
  /** Counts from 1 within the ayah. */
  word: number;
  children: string;
}

function LatinWord({ ayah, textStyle, word, children }: LatinWordProps): ReactNode {
  const colors = useColors();
  const textRef = useRef<Text>(null);
  const isHighlighted = useFollowedWord(ayah, word, textRef);

  return (
    <Text
      ref={textRef}
      allowFontScaling={false}
      testID={`transliteration-${ayah.key}:${word}`}
      style={[
        styles.word,
        textStyle,
        isHighlighted
          ? { color: colors.accent, backgroundColor: colors.accent + HIGHLIGHT_ALPHA }
          : { color: colors.textMuted },
      ]}
    >
      {children}
    </Text>
  );
}

export function TransliterationLine({ ayah, textStyle }: Props): ReactNode {
  const texts = ayah.words.map(({ transliteration }) => transliteration);

  return (
    <DirectionView
      isRightToLeft={false}
      accessible
      role="group"
      aria-label={texts.join(' ')}
      style={styles.line}
    >
      {texts.map((text, index) => (
        <LatinWord key={index} ayah={ayah} textStyle={textStyle} word={index + 1}>
          {text}
        </LatinWord>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  word: { maxWidth: '100%', borderRadius: 6 },
});
