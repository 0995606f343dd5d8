// The part of an ayah that lies on one line. Pressing it plays the ayah.
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { usePlayerState } from '../../components/player/PlayerContext';
import type { AyahReference } from '../../quran/ayah';
import { CENTERED_WORD_GAP_EM, type LineSpan } from '../../quran/pages';
import type { PlayerState } from '../../recitation/playerState';
import { useColors } from '../../theme/ColorsContext';
import { PageToken } from './PageToken';

interface Props {
  span: LineSpan;
  fontSize: number;
  isCentered: boolean;
  /** Whether another span precedes this one on the line. */
  hasLeadingGap: boolean;
  isEnabled: boolean;
  onPress: (reference: AyahReference) => void;
}

/** A page turn moves the player to the page's first ayah. In silent reading, that is not a selection. */
function isSpanSelected(state: PlayerState, span: LineSpan): boolean {
  const isSilentReading = state.status === 'paused' && state.highlightedWord === null;
  return (
    state.surah === span.surah &&
    state.ayah === span.ayah &&
    !(isSilentReading && span.isFirstAyahOfPage)
  );
}

export function AyahSpan({
  span,
  fontSize,
  isCentered,
  hasLeadingGap,
  isEnabled,
  onPress,
}: Props): ReactNode {
  const colors = useColors();
  const isSelected = usePlayerState((state) => isSpanSelected(state, span));
  // Each span grows by its number of gaps, which makes all gaps on a justified line equal.
  const gapCount = hasLeadingGap ? span.tokens.length : span.tokens.length - 1;

  return (
    <Pressable
      role="button"
      accessibilityLanguage="ar"
      disabled={!isEnabled}
      onPress={() => onPress(span)}
      testID={isSelected ? 'selected-ayah' : undefined}
      style={({ pressed }) => [
        styles.span,
        isCentered ? { columnGap: fontSize * CENTERED_WORD_GAP_EM } : { flexGrow: gapCount },
        (isSelected || pressed) && { backgroundColor: colors.paperHighlight },
      ]}
    >
      {hasLeadingGap && <View />}
      {span.tokens.map(({ word, text }) => (
        <PageToken key={word} reference={span} word={word} text={text} fontSize={fontSize} />
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  span: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: 6,
  },
});
