// The ornament above the translation. The highlighted word's meaning replaces its star.
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { usePlayerState } from '../../components/player/PlayerContext';
import { Star } from '../../components/ui/Star';
import type { Ayah } from '../../quran/ayahText';
import { isWordHighlighted, type PlayerState } from '../../recitation/playerState';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { DIVIDER_HEIGHT } from './cardLayout';

const STAR_SIZE = 14;
/** Keeps the line's height while there is no meaning. */
const EMPTY_TEXT = '\u00a0';

interface Props {
  ayah: Ayah;
  showMeaning: boolean;
}

function findHighlightedMeaning(state: PlayerState, ayah: Ayah): string | undefined {
  const word = state.highlightedWord;
  const isInAyah = typeof word === 'number' && isWordHighlighted(state, ayah, word);
  return isInAyah ? ayah.words[word - 1]?.meaning : undefined;
}

export function CardDivider({ ayah, showMeaning }: Props): ReactNode {
  const colors = useColors();
  const meaning = usePlayerState((state) =>
    showMeaning ? findHighlightedMeaning(state, ayah) : undefined,
  );
  const rule = <View style={[styles.rule, { backgroundColor: colors.border }]} />;

  // The star and the text both stay mounted, so that a highlight creates no native view.
  return (
    <View style={styles.divider}>
      <View collapsable={false} style={[styles.star, { opacity: meaning ? 0 : 1 }]}>
        <Star size={STAR_SIZE} />
      </View>
      {rule}
      <Text
        aria-hidden={!meaning}
        accessibilityLanguage="en"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        testID="meaning"
        style={[styles.meaning, { color: colors.accent }]}
      >
        {meaning ?? EMPTY_TEXT}
      </Text>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  star: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  rule: { flex: 1, maxWidth: 48, height: 1, opacity: 0.5 },
  meaning: {
    flexShrink: 1,
    minWidth: STAR_SIZE,
    fontSize: 15,
    lineHeight: DIVIDER_HEIGHT,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
});
