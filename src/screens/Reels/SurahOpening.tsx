// The surah's header and its basmala, above ayah 1.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Basmala } from '../../components/quran/Basmala';
import { QURAN_LINE_HEIGHT_EM } from '../../components/quran/QuranText';
import { SurahHeader } from '../../components/quran/SurahHeader';
import { hasOpeningBasmala } from '../../quran/ayah';
import { useColors } from '../../theme/ColorsContext';

const HEADER_HEIGHT = 46;
/** The largest size at which the basmala is one line on a 320 px screen. */
const MAX_BASMALA_FONT_SIZE = 26;

interface Props {
  surah: number;
  hasHeader: boolean;
  /** Of the ayah below. */
  fontSize: number;
  /** The opening is a whole number of such lines high, so that its pane cuts none of the ayah's. */
  lineHeight: number;
}

export function SurahOpening({ surah, hasHeader, fontSize, lineHeight }: Props): ReactNode {
  const colors = useColors();
  const hasBasmala = hasOpeningBasmala(surah);
  const basmalaFontSize = Math.min(fontSize, MAX_BASMALA_FONT_SIZE);
  const contentHeight =
    (hasHeader ? HEADER_HEIGHT : 0) +
    (hasBasmala ? Math.round(basmalaFontSize * QURAN_LINE_HEIGHT_EM) : 0);
  const minHeight = Math.ceil(contentHeight / lineHeight) * lineHeight;

  return (
    <View style={[styles.opening, { minHeight }]}>
      {hasHeader && <SurahHeader surah={surah} height={HEADER_HEIGHT} textColor="text" />}
      {hasBasmala && (
        <Basmala
          surah={surah}
          fontSize={basmalaFontSize}
          color={colors.textMuted}
          highlightColor={colors.accent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  opening: { justifyContent: 'space-around' },
});
