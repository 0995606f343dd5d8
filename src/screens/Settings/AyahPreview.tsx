// One ayah, drawn with the feed's own sizes and layout.
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AyahTranslation } from '../../components/quran/AyahTranslation';
import { ContentFallback } from '../../components/quran/ContentFallback';
import { useAyahsQuery } from '../../components/quran/quranQueries';
import { QuranText } from '../../components/quran/QuranText';
import { AyahWords } from '../../components/reader/AyahWords';
import { useFeedTypography } from '../../components/reader/useFeedTypography';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getAyahIndex } from '../../quran/ayah';
import type { Ayah } from '../../quran/ayahText';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';

const PREVIEW_AYAH_INDEX = getAyahIndex({ surah: 94, ayah: 6 });

function PreviewContent({ ayah }: { ayah: Ayah }): ReactNode {
  const colors = useColors();
  const { textSize, fontSize, transliterationLayout, transliterationStyle } = useFeedTypography(
    ayah.words.length,
  );

  const renderTransliteration = (text: string) => (
    <Text
      allowFontScaling={false}
      testID="ayah-preview-transliteration"
      style={[transliterationStyle, { color: colors.textMuted }]}
    >
      {text}
    </Text>
  );

  return (
    <>
      <AyahWords ayah={ayah} fontSize={fontSize}>
        {ayah.words.map(({ arabic, transliteration }, index) => (
          <View key={index}>
            <QuranText
              fontSize={fontSize}
              color={colors.text}
              testID={index === 0 ? 'ayah-preview-arabic' : undefined}
            >
              {arabic}
            </QuranText>
            {transliterationLayout === 'underWords' && renderTransliteration(transliteration)}
          </View>
        ))}
      </AyahWords>
      {transliterationLayout === 'line' &&
        renderTransliteration(ayah.words.map((word) => word.transliteration).join(' '))}
      {ayah.translation && <AyahTranslation translation={ayah.translation} textSize={textSize} />}
    </>
  );
}

export function AyahPreview(): ReactNode {
  const colors = useColors();
  const { language } = useTranslator();
  const query = useAyahsQuery(PREVIEW_AYAH_INDEX, PREVIEW_AYAH_INDEX, language);
  const ayah = query.data?.[0];

  return (
    <View style={[styles.preview, { backgroundColor: colors.well }]} testID="ayah-preview">
      {ayah ? <PreviewContent ayah={ayah} /> : <ContentFallback query={query} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 140,
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    padding: SPACING.md,
  },
});
