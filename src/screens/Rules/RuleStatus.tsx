// A rule's state and progress, with when it next starts or how to resume it.
import type { ReactNode } from 'react';

import { useTimeFormatter } from '../../components/time/useTimeFormatter';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getDeviceDate } from '../../lock/rules/wallTime';
import { addCalendarDays } from '../../prayer/calendar';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectLockSettings } from '../../store/lock/lockSelectors';
import { selectNowMs } from '../../store/lock/lockSlice';
import { type RuleView, selectNextStartMs } from '../../store/rules/ruleSelectors';
import { GoalProgress } from './GoalProgress';

const DATE_FORMAT = { weekday: 'long', day: 'numeric', month: 'long' } as const;

interface Props {
  view: RuleView;
}

export function RuleStatus({ view }: Props): ReactNode {
  const { rule } = view;
  const { clock } = useServices();
  const { t, formatDate } = useTranslator();
  const formatTime = useTimeFormatter();
  const { place, isPremium } = useAppSelector(selectLockSettings);
  const today = useAppSelector((state) => getDeviceDate(selectNowMs(state), clock));
  const nextStartMs = useAppSelector((state) =>
    view.state === 'armed' ? null : selectNextStartMs(state, rule, clock),
  );

  function describeStart(startMs: number): string {
    const time = formatTime(startMs);
    const date = getDeviceDate(startMs, clock);
    if (date === today) return t('rules.starts.today', { time });
    if (date === addCalendarDays(today, 1)) return t('rules.starts.tomorrow', { time });
    return t('rules.starts.onDate', { date: formatDate(date, DATE_FORMAT), time });
  }

  function getNote(): string | undefined {
    if (nextStartMs !== null) return describeStart(nextStartMs);
    // The screen's banner explains a lapse.
    if (!rule.isSystem && !isPremium) return undefined;
    if (!place) return t('rules.resume.noPlace');
    return !rule.isSystem && rule.appIds.length === 0 ? t('rules.resume.noApps') : undefined;
  }

  const unit = rule.goal.type === 'minutes' ? 'minute' : 'ayah';
  return <GoalProgress {...view} unit={unit} note={getNote()} />;
}
