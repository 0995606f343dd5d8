// Today's five times side by side, under the pending suggestion if there is one.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { PRAYERS } from '../../prayer/types';
import { useAppSelector } from '../../store/hooks';
import { selectPendingSuggestion } from '../../store/location/locationSelectors';
import { SPACING } from '../../theme/metrics';
import { ClockDifferenceNote } from '../location/ClockDifferenceNote';
import { Icon } from '../ui/Icon';
import { Note } from '../ui/Note';
import { Text } from '../ui/Text';
import { PRAYER_ICONS } from './prayerIcons';
import { PrayerTime } from './PrayerTime';
import { useTodayTimes } from './useTodayTimes';

export function TimesPreview(): ReactNode {
  const { t } = useTranslator();
  const day = useTodayTimes(useAppSelector(selectPendingSuggestion));

  if (!day) return null;
  return (
    <>
      <View style={styles.columns}>
        {PRAYERS.map((prayer) => (
          <View key={prayer} accessible style={styles.column} testID={`preview-${prayer}`}>
            <Icon name={PRAYER_ICONS[prayer]} size={20} color="accent" />
            <Text variant="caption" color="textMuted">
              {t(`common.prayers.${prayer}`)}
            </Text>
            <PrayerTime
              startMs={day.times[prayer]}
              isEstimated={day.isEstimated[prayer]}
              isCompact
            />
          </View>
        ))}
      </View>
      {PRAYERS.some((prayer) => day.isEstimated[prayer]) && (
        <Note>{t('setup.place.estimatedNote')}</Note>
      )}
      <ClockDifferenceNote />
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: SPACING.xs,
    marginHorizontal: -SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  column: { alignItems: 'center' },
});
