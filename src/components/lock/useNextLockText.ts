// The next prayer or rule that will lock, as a sentence.
import { millisecondsInDay } from 'date-fns/constants';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { selectNowMs } from '../../store/lock/lockSlice';
import { selectNextLock } from '../../store/lock/prayerSelectors';
import { useDateFormatter } from '../time/useDateFormatter';
import { useTimeFormatter } from '../time/useTimeFormatter';

/** Null if nothing will lock. A lock that is a day or more away is given by its date. */
export function useNextLockText(): string | null {
  const { t } = useTranslator();
  const formatTime = useTimeFormatter();
  const formatDate = useDateFormatter();
  const nextLock = useAppSelector(selectNextLock);
  const isWithinDay = useAppSelector(
    (state) => nextLock !== null && nextLock.startMs - selectNowMs(state) < millisecondsInDay,
  );

  if (!nextLock) return null;
  const { title, startMs } = nextLock;
  return isWithinDay
    ? t('home.nextLock', { prayer: title, time: formatTime(startMs) })
    : t('home.nextLockOn', { title, date: formatDate(startMs, { day: 'numeric', month: 'long' }) });
}
