// Lays out an ayah's words from right to left, ending in its medallion.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Ayah, formatAyahMedallion } from '../../quran/ayahText';
import { useColors } from '../../theme/ColorsContext';
import { QuranText } from '../quran/QuranText';
import { DirectionView } from '../ui/DirectionView';

interface Props {
  ayah: Ayah;
  fontSize: number;
  /** One element for each of `ayah.words`. */
  children: ReactNode[];
}

export function AyahWords({ ayah, fontSize, children }: Props): ReactNode {
  const colors = useColors();

  return (
    <DirectionView
      isRightToLeft
      accessible
      role="group"
      accessibilityLanguage="ar"
      aria-label={ayah.words.map(({ arabic }) => arabic).join(' ')}
      style={styles.words}
    >
      {children.slice(0, -1)}
      {/* The medallion wraps together with the last word, never onto a line of its own. */}
      <View style={[styles.words, styles.ending]}>
        {children.at(-1)}
        <QuranText fontSize={fontSize} color={colors.textMuted}>
          {formatAyahMedallion(ayah.ayah)}
        </QuranText>
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  ending: { flexShrink: 1 },
});
