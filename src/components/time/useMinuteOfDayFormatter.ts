// Formats a time of day in the device's 12-hour or 24-hour style.
import { useCalendars } from 'expo-localization';

import { useTranslator } from '../../i18n/TranslatorContext';

export function useMinuteOfDayFormatter(): (minuteOfDay: number) => string {
  const { formatUtcInstant } = useTranslator();
  const [{ uses24hourClock }] = useCalendars();
  const hourCycle = uses24hourClock === false ? 'h12' : 'h23';

  return (minuteOfDay) =>
    formatUtcInstant(minuteOfDay * 60_000, { hour: 'numeric', minute: '2-digit', hourCycle });
}
