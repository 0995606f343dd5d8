// The header's second line: where and for which date the times are shown.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/lock/prayerSelectors';
import { SPACING } from '../../theme/metrics';

export function PlaceAndDate(): ReactNode {
  const { t, formatDate } = useTranslator();
  const location = useAppSelector((state) => state.preferences.location);
  const today = useAppSelector(selectToday);

  if (!location) return null;
  const date = formatDate(today, { weekday: 'long', day: 'numeric', month: 'long' });
  return (
    <Text
      variant="caption"
      color="textMuted"
      isCentered
      maxFontSizeMultiplier={1.4}
      style={styles.line}
    >
      {t('home.placeAndDate', { city: location.city, date })}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: -SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
