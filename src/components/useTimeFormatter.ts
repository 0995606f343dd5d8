// Formats instants as the device's own clock shows them.
import { useCalendars } from 'expo-localization';

import { useTranslator } from '../i18n/TranslatorContext';
import { useServices } from '../services/ServicesContext';

export function useTimeFormatter(): (epochMs: number) => string {
  const { clock } = useServices();
  const { formatUtcInstant } = useTranslator();
  const [{ uses24hourClock }] = useCalendars();
  const hourCycle = uses24hourClock === false ? 'h12' : 'h23';

  return (epochMs) => {
    const offsetMs = clock.getUtcOffsetMinutes(epochMs) * 60_000;
    return formatUtcInstant(epochMs + offsetMs, { hour: 'numeric', minute: '2-digit', hourCycle });
  };
}
