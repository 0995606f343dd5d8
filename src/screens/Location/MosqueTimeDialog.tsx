// Asks for today's time of one prayer at the user's mosque, and saves it as an adjustment.
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';

import { ClockDifferenceNote } from '../../components/location/ClockDifferenceNote';
import { useTimeFormatter } from '../../components/time/useTimeFormatter';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { ModalCard } from '../../components/ui/ModalCard';
import { Note } from '../../components/ui/Note';
import { useTranslator } from '../../i18n/TranslatorContext';
import { findAdjustmentMinutes, getAdjustmentRange } from '../../prayer/mosqueTime';
import { prayerTimesOn } from '../../prayer/prayerTimes';
import type { Place, Prayer } from '../../prayer/types';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setAdjustment } from '../../store/location/locationThunks';
import { selectToday } from '../../store/lock/prayerSelectors';

interface Props {
  prayer: Prayer;
  place: Place;
  onClose: () => void;
}

export function MosqueTimeDialog({ prayer, place, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { clock, TimeInput } = useServices();
  const { t } = useTranslator();
  const formatTime = useTimeFormatter();
  const today = useAppSelector(selectToday);
  const range = getAdjustmentRange(today, place, prayer);
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(range.calculatedMs);
  // The time in the input, on the device's clock.
  const [minuteOfDay, setMinuteOfDay] = useState(() => {
    const epochMinutes = prayerTimesOn(today, place)[prayer] / millisecondsInMinute;
    return (epochMinutes + utcOffsetMinutes) % minutesInDay;
  });
  const enteredMinutes = findAdjustmentMinutes(range, minuteOfDay - utcOffsetMinutes);

  function saveAdjustment(minutes: number): void {
    dispatch(setAdjustment(prayer, minutes));
    onClose();
  }

  const buttons = (
    <>
      <Button
        label={t('common.save')}
        isDisabled={enteredMinutes === null}
        onPress={() => enteredMinutes !== null && saveAdjustment(enteredMinutes)}
        testID="save-mosque-time"
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <ModalCard title={t(`common.prayers.${prayer}`)} onClose={onClose} footer={buttons}>
      <Note>{t('settings.adjustment.calculated', { time: formatTime(range.calculatedMs) })}</Note>
      <TimeInput
        label={t('settings.adjustment.mosqueTime')}
        minuteOfDay={minuteOfDay}
        onChange={setMinuteOfDay}
      />
      {enteredMinutes === null && (
        <FieldError
          message={t('settings.adjustment.outOfRange', {
            earliest: formatTime(range.earliestMs),
            latest: formatTime(range.latestMs),
          })}
        />
      )}
      <ClockDifferenceNote />
      {Boolean(place.adjustmentMinutes?.[prayer]) && (
        <Button
          variant="secondary"
          label={t('settings.adjustment.reset')}
          onPress={() => saveAdjustment(0)}
          testID="reset-adjustment"
        />
      )}
    </ModalCard>
  );
}
