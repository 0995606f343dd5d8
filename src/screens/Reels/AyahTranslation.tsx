// An ayah's translation under an ornamental divider, with its translator's credit.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Star } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Ayah } from '../../quran/ayahText';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';

const MIN_FONT_SIZE = 16;
/** Sizes are relative to the Quran's. Arabic script needs more of both to be as legible. */
const METRICS = {
  leftToRight: { sizeRatio: 0.54, lineHeightEm: 1.6 },
  rightToLeft: { sizeRatio: 0.64, lineHeightEm: 1.9 },
};

interface Props {
  translation: NonNullable<Ayah['translation']>;
  /** The user's Quran font size. */
  textSize: number;
}

export function AyahTranslation({ translation, textSize }: Props): ReactNode {
  const colors = useColors();
  const { t, isRightToLeft } = useTranslator();
  const { sizeRatio, lineHeightEm } = isRightToLeft ? METRICS.rightToLeft : METRICS.leftToRight;
  const fontSize = Math.max(Math.round(textSize * sizeRatio), MIN_FONT_SIZE);
  const rule = <View style={[styles.rule, { backgroundColor: colors.border }]} />;

  return (
    <View style={styles.container}>
      <View style={styles.divider}>
        {rule}
        <Star size={14} />
        {rule}
      </View>
      {translation.isFallback && (
        <Text variant="caption" color="accent" isCentered>
          {t('reader.fallbackTranslation')}
        </Text>
      )}
      <Text
        isCentered
        accessibilityLanguage={translation.language}
        testID="translation"
        style={{ fontSize, lineHeight: Math.round(fontSize * lineHeightEm) }}
      >
        {translation.text}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {t('reader.translator', { name: translation.translator })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  rule: { width: 48, height: 1, opacity: 0.5 },
});
