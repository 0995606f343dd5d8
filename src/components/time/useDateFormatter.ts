// Formats the date that the device's own calendar shows at an instant.
import { millisecondsInMinute } from 'date-fns/constants';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';

type DateFormatter = (epochMs: number, options: Intl.DateTimeFormatOptions) => string;

export function useDateFormatter(): DateFormatter {
  const { clock } = useServices();
  const { formatUtcInstant } = useTranslator();

  return (epochMs, options) =>
    formatUtcInstant(epochMs + clock.getUtcOffsetMinutes(epochMs) * millisecondsInMinute, options);
}
