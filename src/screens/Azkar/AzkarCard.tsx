// One azkar item: its text, its meaning, its source and its counter.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type AzkarItem, type AzkarPeriod, getTallyId } from '../../azkar/items';
import { SUPPLICATIONS } from '../../azkar/supplications';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { localizeDigits } from '../../i18n/digits';
import { useTranslator } from '../../i18n/TranslatorContext';
import { FONT_FAMILIES } from '../../theme/fonts';
import { SPACING } from '../../theme/metrics';
import { Meaning } from './Meaning';
import { QuranPassage } from './QuranPassage';
import { TapCounter } from './TapCounter';

interface Props {
  item: AzkarItem;
  period: AzkarPeriod;
}

export function AzkarCard({ item, period }: Props): ReactNode {
  const { t, language } = useTranslator();
  const counter = <TapCounter itemId={getTallyId(period, item)} repeatCount={item.repeatCount} />;

  return (
    <Card testID={`azkar-${item.id}`} style={styles.card}>
      {item.kind === 'quran' ? (
        <QuranPassage item={item} counter={counter} />
      ) : (
        <>
          <Text accessibilityLanguage="ar" isCentered style={styles.supplication}>
            {SUPPLICATIONS[item.id]}
          </Text>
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
  supplication: {
    fontFamily: FONT_FAMILIES.amiri,
    fontSize: 24,
    lineHeight: 50,
    writingDirection: 'rtl',
  },
});
