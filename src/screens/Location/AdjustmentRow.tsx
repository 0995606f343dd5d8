// One prayer's adjusted time, beside the stepper that moves it.
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePrayerTimeDescriber } from '../../components/prayers/usePrayerTimeDescriber';
import { Icon } from '../../components/ui/Icon';
import { Stepper } from '../../components/ui/Stepper';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../components/ui/useIsLargeText';
import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_ADJUSTMENT_MINUTES } from '../../prayer/adjustments';
import type { Place, Prayer } from '../../prayer/types';
import { useAppDispatch } from '../../store/hooks';
import { setAdjustment } from '../../store/location/locationThunks';
import { SPACING } from '../../theme/metrics';

interface Props {
  prayer: Prayer;
  place: Place;
  onEdit: () => void;
}

/** Fits "+60 min", so that the buttons do not move under a finger as the value changes. */
const MIN_VALUE_WIDTH = 72;

export function AdjustmentRow({ prayer, place, onEdit }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { t, formatNumber } = useTranslator();
  const isLargeText = useIsLargeText();
  // The unsaved adjustment during a long press. Saving each step would rebuild the lock plan.
  const [previewMinutes, setPreviewMinutes] = useState<number | null>(null);
  const savedMinutes = place.adjustmentMinutes?.[prayer] ?? 0;
  const describePrayerTime = usePrayerTimeDescriber({
    adjustmentMinutes: { ...place.adjustmentMinutes, [prayer]: previewMinutes ?? savedMinutes },
  });
  const prayerName = t(`common.prayers.${prayer}`);

  function formatMinutes(minutes: number): string {
    const sign = minutes < 0 ? '−' : '+';
    const signedNumber = (minutes === 0 ? '' : sign) + formatNumber(Math.abs(minutes));
    return t('settings.adjustment.minutes', { minutes: signedNumber });
  }

  function saveMinutes(minutes: number): void {
    dispatch(setAdjustment(prayer, minutes));
    setPreviewMinutes(null);
  }

  return (
    <View style={[styles.container, !isLargeText && styles.row]} testID={`adjustment-${prayer}`}>
      <Touchable
        ignoresDoubleTap
        onPress={onEdit}
        style={!isLargeText && styles.texts}
        testID={`edit-time-${prayer}`}
      >
        <Text variant="label">{prayerName}</Text>
        <View style={styles.row}>
          <Text variant="caption" color="accent" style={styles.time}>
            {describePrayerTime(prayer)}
          </Text>
          <Icon name="create-outline" size={16} color="accent" />
        </View>
      </Touchable>
      <Stepper
        name={prayerName}
        value={savedMinutes}
        min={-MAX_ADJUSTMENT_MINUTES}
        max={MAX_ADJUSTMENT_MINUTES}
        formatValue={formatMinutes}
        minValueWidth={MIN_VALUE_WIDTH}
        onPreview={setPreviewMinutes}
        onChange={saveMinutes}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1 },
  time: { flexShrink: 1 },
});
