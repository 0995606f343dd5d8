// Today's time of a prayer as one line of text, for a row's description.
import { useTranslator } from '../../i18n/TranslatorContext';
import type { Calculation, Prayer } from '../../prayer/types';
import { useTimeFormatter } from '../time/useTimeFormatter';
import { useTodayTimes } from './useTodayTimes';

/** The returned function gives undefined when no location is set. */
export function usePrayerTimeDescriber(
  changes?: Partial<Calculation>,
): (prayer: Prayer) => string | undefined {
  const { t } = useTranslator();
  const formatTime = useTimeFormatter();
  const day = useTodayTimes(changes);

  return (prayer) => {
    if (!day) return undefined;
    const time = formatTime(day.times[prayer]);
    return day.isEstimated[prayer] ? t('setup.place.estimatedTime', { time }) : time;
  };
}
