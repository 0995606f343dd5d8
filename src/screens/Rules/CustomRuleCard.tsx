// A custom rule: its goal, schedule and progress. Its title row opens the editor.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PremiumBadge } from '../../components/paywall/PremiumBadge';
import { useMinuteOfDayFormatter } from '../../components/time/useMinuteOfDayFormatter';
import { useWeekdays } from '../../components/time/useWeekdays';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { RuleView } from '../../store/rules/ruleSelectors';
import { RuleStatus } from './RuleStatus';

interface Props {
  view: RuleView;
  hasPremiumBadge: boolean;
  onEdit: () => void;
}

export function CustomRuleCard({ view, hasPremiumBadge, onEdit }: Props): ReactNode {
  const { t } = useTranslator();
  const { weekdays, formatWeekday } = useWeekdays();
  const formatMinuteOfDay = useMinuteOfDayFormatter();
  const { schedule, days, startMinute, appIds } = view.rule;

  const descriptionParts =
    schedule === 'weekdays'
      ? weekdays.filter((day) => days.includes(day)).map((day) => formatWeekday(day, 'short'))
      : [t(`rules.schedules.${schedule}`)];
  if (startMinute !== null) descriptionParts.push(formatMinuteOfDay(startMinute));
  descriptionParts.push(t('rules.appCount', { count: appIds.length }));

  const editIcon = (
    <View role="img" aria-label={t('rules.editRule')}>
      <Icon name="create-outline" color="textMuted" />
    </View>
  );
  return (
    <Card testID="custom-rule">
      <ListRow
        title={view.title}
        description={descriptionParts.join(' · ')}
        trailing={hasPremiumBadge ? <PremiumBadge /> : editIcon}
        onPress={onEdit}
      />
      <RuleStatus view={view} />
    </Card>
  );
}
