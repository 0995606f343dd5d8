// The sentences that say when a pause begins and ends.
import type { Translator } from '../../i18n/translator';
import type { Pause } from '../../lock/pause/pause';
import type { CalendarDate } from '../../prayer/types';

const DATE_OPTIONS = { weekday: 'long', day: 'numeric', month: 'long' } as const;

export function describePauseStart(pause: Pause, { t, formatDate }: Translator): string {
  return pause.phase === 'scheduled'
    ? t('pause.scheduled', { date: formatDate(pause.firstDate, DATE_OPTIONS) })
    : t('home.status.paused');
}

export function describePauseEnd(resumeDate: CalendarDate, { t, formatDate }: Translator): string {
  return t('pause.resumes', { date: formatDate(resumeDate, DATE_OPTIONS) });
}

export function describeExtension(resumeDate: CalendarDate, { t, formatDate }: Translator): string {
  return t('pause.resumesIfExtended', { date: formatDate(resumeDate, DATE_OPTIONS) });
}
