// Formats instants as the device's own clock shows them.
import { useServices } from '../services/ServicesContext';
import { useMinuteOfDayFormatter } from './useMinuteOfDayFormatter';

export function useTimeFormatter(): (epochMs: number) => string {
  const { clock } = useServices();
  const formatMinuteOfDay = useMinuteOfDayFormatter();

  return (epochMs) => formatMinuteOfDay(epochMs / 60_000 + clock.getUtcOffsetMinutes(epochMs));
}
