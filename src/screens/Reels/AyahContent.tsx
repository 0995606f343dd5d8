// What a card shows: the surah's opening where due, the ayah's words and its translation.
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Basmala } from '../../components/quran/Basmala';
import { QuranText } from '../../components/quran/QuranText';
import { SurahHeader } from '../../components/quran/SurahHeader';
import { DirectionView } from '../../components/ui/DirectionView';
import { hasOpeningBasmala } from '../../quran/ayah';
import { type Ayah, formatAyahMedallion } from '../../quran/ayahText';
import { useAppSelector } from '../../store/hooks';
import { selectShowTransliteration } from '../../store/preferences/preferencesSlice';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { AyahTranslation } from './AyahTranslation';
import { FeedWord } from './FeedWord';

/** The largest size at which the longest word fits a 320 px screen. */
const MAX_FONT_SIZE = 56;
/** A very short ayah is enlarged, so that it is not lost on its card. */
const SHORT_AYAH = { maxWordCount: 3, scale: 1.3 };
const SURAH_HEADER_HEIGHT = 46;
const BASMALA_FONT_SIZE = 26;

interface Props {
  ayah: Ayah;
  onWordHighlighted: (wordView: View) => void;
}

export const AyahContent = memo(function AyahContent({
  ayah,
  onWordHighlighted,
}: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const textSize = useAppSelector((state) => state.preferences.textSize);
  const showTransliteration = useAppSelector(selectShowTransliteration);
  const lengthScale = ayah.words.length <= SHORT_AYAH.maxWordCount ? SHORT_AYAH.scale : 1;
  const fontSize = Math.min(Math.round(textSize * fontScale * lengthScale), MAX_FONT_SIZE);

  const words = ayah.words.map(({ arabic, transliteration }, index) => (
    <FeedWord
      key={index}
      reference={ayah}
      word={index + 1}
      arabic={arabic}
      transliteration={showTransliteration ? transliteration : null}
      fontSize={fontSize}
      onHighlighted={onWordHighlighted}
    />
  ));

  return (
    <>
      {ayah.ayah === 1 && (
        <View style={styles.opening}>
          <SurahHeader surah={ayah.surah} height={SURAH_HEADER_HEIGHT} textColor="text" />
          {hasOpeningBasmala(ayah.surah) && (
            <Basmala
              surah={ayah.surah}
              fontSize={BASMALA_FONT_SIZE}
              color={colors.textMuted}
              highlightColor={colors.accent}
            />
          )}
        </View>
      )}
      <DirectionView
        isRightToLeft
        accessible
        role="group"
        accessibilityLanguage="ar"
        aria-label={ayah.words.map(({ arabic }) => arabic).join(' ')}
        style={styles.words}
      >
        {words.slice(0, -1)}
        {/* The medallion wraps together with the last word, never onto a line of its own. */}
        <View style={[styles.words, styles.ending]}>
          {words.at(-1)}
          <QuranText fontSize={fontSize} color={colors.textMuted}>
            {formatAyahMedallion(ayah.ayah)}
          </QuranText>
        </View>
      </DirectionView>
      {ayah.translation && <AyahTranslation translation={ayah.translation} textSize={textSize} />}
    </>
  );
});

const styles = StyleSheet.create({
  opening: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    rowGap: 6,
  },
  ending: { flexShrink: 1 },
});
