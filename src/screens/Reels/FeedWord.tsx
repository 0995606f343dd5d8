// An Arabic word of a card. A tap plays from it.
import { type ReactNode, useRef } from 'react';
import { Pressable, StyleSheet, Text, type View } from 'react-native';

import { QuranText } from '../../components/quran/QuranText';
import { getWordTestId } from '../../components/quran/wordTestId';
import { useReaderActions } from '../../components/reader/ReaderContext';
import type { FeedTypography } from '../../components/reader/useFeedTypography';
import type { AyahReference } from '../../quran/ayah';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { useFollowedWord } from './useFollowedWord';

/** Hexadecimal. The tint marks the word for readers who cannot tell gold from white. */
export const HIGHLIGHT_ALPHA = '1c';

interface Props {
  reference: AyahReference;
  /** Counts from 1 within the ayah. */
  word: number;
  arabic: string;
  transliteration: string;
  typography: FeedTypography;
}

export function FeedWord({
  reference,
  word,
  arabic,
  transliteration,
  typography,
}: Props): ReactNode {
  const colors = useColors();
  const { playFromText } = useReaderActions();
  const viewRef = useRef<View>(null);
  const isHighlighted = useFollowedWord(reference, word, viewRef);

  // The highlight changes only colour, so no line reflows.
  return (
    <Pressable
      ref={viewRef}
      // A screen reader reads the ayah as one element.
      accessible={false}
      importantForAccessibility="no-hide-descendants"
      tabIndex={-1}
      onPress={() => playFromText(reference, word)}
      style={({ pressed }) => [
        styles.word,
        isHighlighted && { backgroundColor: colors.accent + HIGHLIGHT_ALPHA },
        pressed && styles.pressed,
      ]}
    >
      <QuranText
        fontSize={typography.fontSize}
        color={isHighlighted ? colors.accent : colors.text}
        testID={getWordTestId(reference, word, isHighlighted)}
      >
        {arabic}
      </QuranText>
      {typography.transliterationLayout === 'underWords' && (
        <Text
          allowFontScaling={false}
          style={[
            typography.transliterationStyle,
            { color: isHighlighted ? colors.accent : colors.textMuted },
          ]}
        >
          {transliteration}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  word: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', borderRadius: SPACING.md },
  pressed: { opacity: 0.65 },
});
