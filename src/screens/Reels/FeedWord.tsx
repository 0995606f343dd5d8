// An Arabic word above its transliteration. Both light up together, and a tap plays from them.
import { type ReactNode, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, Text, type View } from 'react-native';

import { useIsWordHighlighted, usePlayer } from '../../components/player/PlayerContext';
import { QuranText } from '../../components/quran/QuranText';
import { getWordTestId } from '../../components/quran/wordTestId';
import type { AyahReference } from '../../quran/ayah';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

const TRANSLITERATION = { sizeRatio: 0.4, minFontSize: 13, lineHeightEm: 1.4 };
/** Hexadecimal. The tint marks the word for readers who cannot tell gold from white. */
const LIT_BACKGROUND_ALPHA = '1c';

interface Props {
  reference: AyahReference;
  /** Counts from 1 within the ayah. */
  word: number;
  arabic: string;
  transliteration: string | null;
  /** The Arabic font size, with the system's font scale applied. */
  fontSize: number;
  onHighlighted: (wordView: View) => void;
}

export function FeedWord({
  reference,
  word,
  arabic,
  transliteration,
  fontSize,
  onHighlighted,
}: Props): ReactNode {
  const colors = useColors();
  const player = usePlayer();
  const isHighlighted = useIsWordHighlighted(reference, word);
  const viewRef = useRef<View>(null);
  const latinSize = Math.max(
    Math.round(fontSize * TRANSLITERATION.sizeRatio),
    TRANSLITERATION.minFontSize,
  );

  useEffect(() => {
    const isOnlyHighlightedWord = isHighlighted && player.getState().highlightedWord === word;
    if (isOnlyHighlightedWord && viewRef.current) onHighlighted(viewRef.current);
  }, [isHighlighted, onHighlighted, player, word]);

  // The highlight changes only colour, so no line reflows.
  return (
    <Pressable
      ref={viewRef}
      // A screen reader reads the ayah as one element.
      accessible={false}
      importantForAccessibility="no-hide-descendants"
      tabIndex={-1}
      onPress={() => player.playFrom(reference, word)}
      style={({ pressed }) => [
        styles.word,
        isHighlighted && { backgroundColor: colors.accent + LIT_BACKGROUND_ALPHA },
        pressed && styles.pressed,
      ]}
    >
      <QuranText
        fontSize={fontSize}
        color={isHighlighted ? colors.accent : colors.text}
        testID={getWordTestId(reference, word, isHighlighted)}
      >
        {arabic}
      </QuranText>
      {transliteration !== null && (
        <Text
          allowFontScaling={false}
          style={[
            styles.transliteration,
            {
              color: isHighlighted ? colors.accent : colors.textMuted,
              fontSize: latinSize,
              lineHeight: Math.round(latinSize * TRANSLITERATION.lineHeightEm),
            },
          ]}
        >
          {transliteration}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  word: { minWidth: MIN_TOUCH_SIZE, borderRadius: SPACING.md },
  pressed: { opacity: 0.65 },
  transliteration: {
    paddingHorizontal: 6,
    paddingBottom: 6,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
});
