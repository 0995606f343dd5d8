// One ayah from the bundled content, at the chosen size and in the chosen language.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ContentFallback } from '../../components/quran/ContentFallback';
import { useAyahsQuery } from '../../components/quran/quranQueries';
import { QuranText } from '../../components/quran/QuranText';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getAyahIndex } from '../../quran/ayah';
import { formatAyahMedallion } from '../../quran/ayahText';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';

const PREVIEW_AYAH_INDEX = getAyahIndex({ surah: 94, ayah: 6 });

interface Props {
  textSize: number;
  showTransliteration: boolean;
}

export function AyahPreview({ textSize, showTransliteration }: Props): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { language } = useTranslator();
  const query = useAyahsQuery(PREVIEW_AYAH_INDEX, PREVIEW_AYAH_INDEX, language);
  const ayah = query.data?.[0];

  return (
    <View style={[styles.preview, { backgroundColor: colors.well }]} testID="ayah-preview">
      {!ayah && <ContentFallback query={query} />}
      {ayah && (
        <QuranText
          fontSize={textSize * fontScale}
          color={colors.text}
          accessibilityLanguage="ar"
          testID="ayah-preview-arabic"
        >
          {`${ayah.words.map((word) => word.arabic).join(' ')}\u00a0${formatAyahMedallion(ayah.ayah)}`}
        </QuranText>
      )}
      {ayah && showTransliteration && (
        <Text variant="caption" color="accent" isCentered testID="ayah-preview-transliteration">
          {ayah.words.map((word) => word.transliteration).join(' ')}
        </Text>
      )}
      {ayah?.translation && (
        <Text color="textMuted" isCentered testID="ayah-preview-translation">
          {ayah.translation.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 140,
    justifyContent: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
    padding: SPACING.md,
  },
});
