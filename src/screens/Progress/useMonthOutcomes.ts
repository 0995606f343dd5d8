// Loads the outcome of each day of one month from the user's database.
import { useCallback, useEffect, useState } from 'react';

import type { DayOutcome } from '../../lock/progress/streak';
import type { CalendarDate } from '../../prayer/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNowMs } from '../../store/lock/lockSlice';
import { loadMonth } from '../../store/progress/progress';
import type { CalendarMonth } from './monthLayout';

export type OutcomesByDate = Record<CalendarDate, DayOutcome>;

interface MonthOutcomes {
  outcomesByDate: OutcomesByDate;
  hasFailed: boolean;
  loadOutcomes: () => void;
}

export function useMonthOutcomes(month: CalendarMonth): MonthOutcomes {
  const dispatch = useAppDispatch();
  const nowMs = useAppSelector(selectNowMs);
  // Holds every month loaded so far, so a late result cannot replace the visible month.
  const [outcomesByDate, setOutcomesByDate] = useState<OutcomesByDate>({});
  // Whether the latest read failed.
  const [hasFailed, setHasFailed] = useState(false);

  const loadOutcomes = useCallback(() => {
    dispatch(loadMonth(month)).then(
      (days) => {
        const outcomes = Object.fromEntries(days.map(({ date, outcome }) => [date, outcome]));
        setOutcomesByDate((previous) => ({ ...previous, ...outcomes }));
        setHasFailed(false);
      },
      () => setHasFailed(true),
    );
  }, [dispatch, month]);
  // `nowMs` changes at each prayer and each foreground, when a day can become missed.
  useEffect(loadOutcomes, [loadOutcomes, nowMs]);

  return { outcomesByDate, hasFailed, loadOutcomes };
}
