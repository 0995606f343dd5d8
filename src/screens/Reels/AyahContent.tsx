// What a card shows: the surah's opening where due, the words, their sound and their translation.
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlayer } from '../../components/player/PlayerContext';
import { AyahTranslation, getTranslationMetrics } from '../../components/quran/AyahTranslation';
import { QURAN_LINE_HEIGHT_EM } from '../../components/quran/QuranText';
import { AyahWords } from '../../components/reader/AyahWords';
import { useFeedTypography } from '../../components/reader/useFeedTypography';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Ayah } from '../../quran/ayahText';
import { useAppSelector } from '../../store/hooks';
import { selectShowWordMeanings } from '../../store/preferences/preferencesSlice';
import { CardDivider } from './CardDivider';
import { type CardContent, getCardLayout } from './cardLayout';
import { CardPane } from './CardPane';
import { FeedWord } from './FeedWord';
import { SurahOpening } from './SurahOpening';
import { TransliterationLine } from './TransliterationLine';

interface Props {
  ayah: Ayah;
  cardHeight: number;
}

export const AyahContent = memo(function AyahContent({ ayah, cardHeight }: Props): ReactNode {
  const player = usePlayer();
  const { isRightToLeft } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const showMeaning = useAppSelector(selectShowWordMeanings);
  const typography = useFeedTypography(ayah.words.length);
  const { textSize, fontSize, transliterationLayout, transliterationStyle } = typography;
  const content: CardContent = {
    arabicLineHeight:
      Math.round(fontSize * QURAN_LINE_HEIGHT_EM) +
      (transliterationLayout === 'underWords' ? transliterationStyle.lineHeight : 0),
    transliterationLineHeight:
      transliterationLayout === 'line' ? transliterationStyle.lineHeight : 0,
    translationLineHeight: ayah.translation
      ? getTranslationMetrics(textSize, isRightToLeft).lineHeight * fontScale
      : 0,
    hasDivider: ayah.translation !== null || showMeaning,
  };
  const layout = getCardLayout(cardHeight, content);
  const { gap } = layout;

  // Each column has only one child that shrinks. Yoga can leave several unshrunk if one has a limit.
  return (
    <View style={[styles.content, { gap, paddingVertical: gap }]}>
      <View style={{ gap, maxHeight: layout.maxRecitedTextHeight }}>
        <CardPane
          lineHeight={content.arabicLineHeight}
          style={{ maxHeight: layout.maxArabicHeight }}
          testID="arabic-pane"
        >
          {ayah.ayah === 1 && (
            <SurahOpening
              surah={ayah.surah}
              hasHeader={layout.isSpacious}
              fontSize={fontSize}
              lineHeight={content.arabicLineHeight}
            />
          )}
          <AyahWords ayah={ayah} fontSize={fontSize}>
            {ayah.words.map(({ arabic, transliteration }, index) => (
              <FeedWord
                key={index}
                reference={ayah}
                word={index + 1}
                arabic={arabic}
                transliteration={transliteration}
                typography={typography}
              />
            ))}
          </AyahWords>
        </CardPane>
        {transliterationLayout === 'line' && (
          <CardPane
            lineHeight={content.transliterationLineHeight}
            style={styles.shrink}
            testID="transliteration-pane"
          >
            <TransliterationLine ayah={ayah} textStyle={transliterationStyle} />
          </CardPane>
        )}
      </View>
      {content.hasDivider && <CardDivider ayah={ayah} showMeaning={showMeaning} />}
      {ayah.translation && (
        <CardPane
          lineHeight={content.translationLineHeight}
          style={styles.shrink}
          testID="translation-pane"
        >
          <AyahTranslation
            translation={ayah.translation}
            textSize={textSize}
            onOpenNotes={player.pausePlayback}
          />
        </CardPane>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
  shrink: { flexShrink: 1 },
});
