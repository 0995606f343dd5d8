// Starts, extends or ends a pause. It asks for no reason.
import { type ReactNode, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { PauseOffer } from '../../lock/pause/pause';
import { addCalendarDays } from '../../prayer/calendar';
import type { AppThunk } from '../../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { endPause, pauseLocks, selectPause } from '../../store/lock/pause';
import { Button } from '../ui/Button';
import { ModalCard } from '../ui/ModalCard';
import { Note } from '../ui/Note';
import { Text } from '../ui/Text';
import { DayCountPicker } from './DayCountPicker';
import { describeExtension, describePauseEnd } from './pauseTexts';

const DEFAULT_DAY_COUNT = 7;

interface Props {
  offer: PauseOffer;
  onClose: () => void;
}

export function PauseDialog({ offer, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const translator = useTranslator();
  const { t } = translator;
  const pause = useAppSelector(selectPause);
  // The days to pause for, or to add to the pause.
  const [chosenDayCount, setChosenDayCount] = useState(pause ? 1 : DEFAULT_DAY_COUNT);
  // Zero when the pause already has its greatest length.
  const dayCount = Math.min(chosenDayCount, offer.maxDayCount);
  const describeEnd = pause && dayCount > 0 ? describeExtension : describePauseEnd;

  function applyChange(thunk: AppThunk): void {
    dispatch(thunk);
    onClose();
  }

  const buttons = (
    <>
      {dayCount > 0 && (
        <Button
          label={t(pause ? 'pause.extend' : 'pause.title')}
          onPress={() => applyChange(pauseLocks(dayCount))}
          testID="confirm-pause"
        />
      )}
      {pause && pause.phase !== 'lastPrayer' && (
        <Button
          variant="secondary"
          label={t('pause.end')}
          onPress={() => applyChange(endPause())}
          testID="end-pause"
        />
      )}
      <Button
        variant="plain"
        label={t(pause ? 'common.close' : 'common.cancel')}
        onPress={onClose}
      />
    </>
  );

  return (
    <ModalCard title={t(pause ? 'pause.yours' : 'pause.title')} onClose={onClose} footer={buttons}>
      {!pause && (
        <Text isCentered>{t(offer.kind === 'delayed' ? 'pause.delayed' : 'pause.body')}</Text>
      )}
      {dayCount > 0 && (
        <DayCountPicker
          label={t(`pause.dayCount.${offer.kind}`)}
          dayCount={dayCount}
          maxDayCount={offer.maxDayCount}
          onChange={setChosenDayCount}
        />
      )}
      <Text variant="label" color="accent" aria-live="polite" isCentered testID="pause-end">
        {describeEnd(addCalendarDays(offer.firstDate, dayCount), translator)}
      </Text>
      {(pause?.phase === 'firstDay' || pause?.phase === 'laterDay') && (
        <Note>{t(`pause.endNotes.${pause.phase}`)}</Note>
      )}
    </ModalCard>
  );
}
