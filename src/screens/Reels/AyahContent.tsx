// What a card shows: the surah's opening where due, the words, their sound and their translation.
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayer } from '../../components/player/PlayerContext';
import { AyahTranslation } from '../../components/quran/AyahTranslation';
import { Basmala } from '../../components/quran/Basmala';
import { SurahHeader } from '../../components/quran/SurahHeader';
import { AyahWords } from '../../components/reader/AyahWords';
import { useFeedTypography } from '../../components/reader/useFeedTypography';
import { hasOpeningBasmala } from '../../quran/ayah';
import type { Ayah } from '../../quran/ayahText';
import { useAppSelector } from '../../store/hooks';
import { selectShowWordMeanings } from '../../store/preferences/preferencesSlice';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { CardDivider } from './CardDivider';
import { CardPane } from './CardPane';
import { FeedWord } from './FeedWord';
import { TransliterationLine } from './TransliterationLine';

const SURAH_HEADER_HEIGHT = 46;
const BASMALA_FONT_SIZE = 26;
/** A shorter card has tighter spacing, and omits the surah header, which the title repeats. */
const MIN_SPACIOUS_HEIGHT = 420;
/** A pane with this `flexShrink` reaches its `minHeight` before the Arabic loses any height. */
const SHRINK_FIRST = 10_000;
/** The share of the card that a translation keeps. It grows with the length of the ayah. */
const TRANSLATION_SHARE = { base: 0.08, perWord: 0.012, max: 0.34 };
/** One line and the translator's credit. */
const MIN_TRANSLATION_HEIGHT = 56;
/** A longer ayah keeps two lines of transliteration on a spacious card. */
const MAX_SINGLE_LINE_WORD_COUNT = 8;

interface Props {
  ayah: Ayah;
  cardHeight: number;
}

function getMinTranslationHeight(wordCount: number, cardHeight: number): number {
  const { base, perWord, max } = TRANSLATION_SHARE;
  const share = Math.min(base + perWord * wordCount, max);
  return Math.max(Math.round(share * cardHeight), MIN_TRANSLATION_HEIGHT);
}

/** Flexbox alone shares the height, so a card's first frame is already its final layout. */
export const AyahContent = memo(function AyahContent({ ayah, cardHeight }: Props): ReactNode {
  const colors = useColors();
  const player = usePlayer();
  const textSize = useAppSelector((state) => state.preferences.textSize);
  const showMeaning = useAppSelector(selectShowWordMeanings);
  const wordCount = ayah.words.length;
  const typography = useFeedTypography(wordCount);
  const { transliterationStyle } = typography;
  const isSpacious = cardHeight >= MIN_SPACIOUS_HEIGHT;
  const gap = isSpacious ? SPACING.md : SPACING.xs;
  const minLineCount = isSpacious && wordCount > MAX_SINGLE_LINE_WORD_COUNT ? 2 : 1;

  return (
    <View style={[styles.content, { gap, paddingVertical: gap }]}>
      <View style={[styles.shrink, { gap }]}>
        <CardPane style={styles.shrink} testID="arabic-pane">
          {ayah.ayah === 1 && isSpacious && (
            <View style={styles.surahHeader}>
              <SurahHeader surah={ayah.surah} height={SURAH_HEADER_HEIGHT} textColor="text" />
            </View>
          )}
          {ayah.ayah === 1 && hasOpeningBasmala(ayah.surah) && (
            <Basmala
              surah={ayah.surah}
              fontSize={BASMALA_FONT_SIZE}
              color={colors.textMuted}
              highlightColor={colors.accent}
            />
          )}
          <AyahWords ayah={ayah} fontSize={typography.fontSize}>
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
        {typography.transliterationLayout === 'line' && (
          <CardPane
            style={{
              flexShrink: SHRINK_FIRST,
              minHeight: minLineCount * transliterationStyle.lineHeight,
            }}
            testID="transliteration-pane"
          >
            <TransliterationLine ayah={ayah} textStyle={transliterationStyle} />
          </CardPane>
        )}
      </View>
      {(ayah.translation || showMeaning) && <CardDivider ayah={ayah} showMeaning={showMeaning} />}
      {ayah.translation && (
        <CardPane
          style={{
            flexShrink: SHRINK_FIRST,
            minHeight: getMinTranslationHeight(wordCount, cardHeight),
          }}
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
  surahHeader: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
