// The list on screen. It follows the hour, but never changes while it is in use.
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import type { DueAzkar } from '../../azkar/dueAzkar';
import type { AzkarPeriod } from '../../azkar/items';
import { useDueAzkar } from '../../components/azkar/useDueAzkar';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNowMs } from '../../store/lock/lockSlice';
import { startMinuteTicks } from '../../store/lock/tick';

const IDLE_TIMEOUT_MS = 10 * millisecondsInMinute;

interface OpenList extends DueAzkar {
  selectPeriod: (period: AzkarPeriod) => void;
  /** Restarts the idle timeout, after which the due list replaces this one. */
  recordInteraction: () => void;
}

export function useOpenList(): OpenList {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const nowMs = useAppSelector(selectNowMs);
  const dueList = useDueAzkar();
  // The list of the latest interaction. Opening the screen is one.
  const [interaction, setInteraction] = useState(() => ({
    list: dueList,
    atMs: clock.getEpochMs(),
  }));
  const list = Math.abs(nowMs - interaction.atMs) < IDLE_TIMEOUT_MS ? interaction.list : dueList;

  useEffect(() => dispatch(startMinuteTicks()), [dispatch]);

  return {
    ...list,
    selectPeriod(period) {
      if (period !== list.period) setInteraction({ list: { ...dueList, period }, atMs: nowMs });
    },
    recordInteraction() {
      if (interaction.atMs !== nowMs) setInteraction({ list, atMs: nowMs });
    },
  };
}
