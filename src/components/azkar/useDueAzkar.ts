// The azkar list for the current hour.
import { shallowEqual } from 'react-redux';

import { type DueAzkar, getDueAzkar } from '../../azkar/dueAzkar';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectNowMs } from '../../store/lock/lockSlice';
import { selectCurrentPrayerDay } from '../../store/lock/prayerSelectors';

export function useDueAzkar(): DueAzkar {
  const { clock } = useServices();

  return useAppSelector((state) => {
    const nowMs = selectNowMs(state);
    return getDueAzkar(nowMs, selectCurrentPrayerDay(state), clock.getUtcOffsetMinutes(nowMs));
  }, shallowEqual);
}
