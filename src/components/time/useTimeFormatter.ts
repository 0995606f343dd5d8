// Formats instants as the device's own clock shows them.
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectNowMs } from '../../store/lock/lockSlice';
import { useMinuteOfDayFormatter } from './useMinuteOfDayFormatter';

export function useTimeFormatter(): (epochMs: number) => string {
  const { clock } = useServices();
  const formatMinuteOfDay = useMinuteOfDayFormatter();
  // Re-renders the caller when the device's UTC offset changes.
  useAppSelector((state) => clock.getUtcOffsetMinutes(selectNowMs(state)));

  return (epochMs) => formatMinuteOfDay(epochMs / 60_000 + clock.getUtcOffsetMinutes(epochMs));
}
