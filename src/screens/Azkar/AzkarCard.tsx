// One azkar item: its text, its meaning, its source and its counter.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AzkarItem } from '../../azkar/items';
import { SUPPLICATIONS } from '../../azkar/supplications';
import { TRANSLITERATIONS } from '../../azkar/transliterations';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { localizeDigits } from '../../i18n/digits';
import { useTranslator } from '../../i18n/TranslatorContext';
import { FONT_FAMILIES } from '../../theme/fonts';
import { SPACING } from '../../theme/metrics';
import { Meaning } from './Meaning';
import { QuranPassage } from './QuranPassage';
import { Transliteration } from './Transliteration';
import { useTextSizes } from './useTextSizes';

/** Amiri is set a little smaller than the Quran font, with room for stacked vowel marks. */
const SUPPLICATION_SIZE_RATIO = 0.92;
const SUPPLICATION_LINE_HEIGHT_EM = 2.1;

interface Props {
  item: AzkarItem;
  counter: ReactNode;
}

export function AzkarCard({ item, counter }: Props): ReactNode {
  const { t, language } = useTranslator();
  const fontSize = Math.round(useTextSizes().arabicFontSize * SUPPLICATION_SIZE_RATIO);
  const lineHeight = Math.round(fontSize * SUPPLICATION_LINE_HEIGHT_EM);

  return (
    <Card testID={`azkar-${item.id}`} style={styles.card}>
      {item.kind === 'quran' ? (
        <QuranPassage item={item} counter={counter} />
      ) : (
        <>
          <Text
            accessibilityLanguage="ar"
            isCentered
            allowFontScaling={false}
            style={[styles.supplication, { fontSize, lineHeight }]}
          >
            {SUPPLICATIONS[item.id]}
          </Text>
          <Transliteration>{TRANSLITERATIONS[item.id]}</Transliteration>
          {counter}
          {language !== 'ar' && (
            <Meaning label={t('azkar.approximateMeaning')} text={t(`azkar.meanings.${item.id}`)} />
          )}
        </>
      )}
      <Text variant="caption" color="textMuted" isCentered>
        {t('azkar.source', {
          number: item.hisnNumber,
          collection: t(`azkar.collections.${item.collection}`),
          citation: localizeDigits(item.citation, language),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  supplication: { fontFamily: FONT_FAMILIES.amiri, writingDirection: 'rtl' },
});
