// Loads the result of each day of one month from the user's database.
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DayResult } from '../../lock/progress/streak';
import { selectRetryCount } from '../../store/errors/errorsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadMonth, selectRecentDayResults } from '../../store/progress/progress';
import type { CalendarMonth } from './monthLayout';

export function useMonthOutcomes(month: CalendarMonth): UseQueryResult<DayResult[]> {
  const dispatch = useAppDispatch();
  // A month changes only when a recent day does, or when the database is recovered.
  const recentResults = useAppSelector(selectRecentDayResults);
  const retryCount = useAppSelector(selectRetryCount);

  return useQuery({
    queryKey: ['monthOutcomes', month, recentResults, retryCount],
    queryFn: () => dispatch(loadMonth(month)),
    placeholderData: keepPreviousData,
  });
}
