// When a rule arms: its schedule, its days and its optional start time.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWeekdays } from '../../components/time/useWeekdays';
import { Card } from '../../components/ui/Card';
import { FieldError } from '../../components/ui/FieldError';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { ChipGroup } from './ChipGroup';
import { FieldAnchor } from './FieldAnchor';
import { SCHEDULES, toggleValue } from './ruleFormSchema';
import { useRuleField } from './useRuleField';

const DEFAULT_START_MINUTE = 9 * 60;

function DaysField(): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();
  const { weekdays, formatWeekday } = useWeekdays();
  const { field, fieldState } = useRuleField('days');

  return (
    <View style={[styles.days, { borderColor: colors.sheet }]}>
      <FieldAnchor name="days">
        {fieldState.invalid && <FieldError message={t('rules.errors.days')} />}
        <ChipGroup
          label={t('rules.schedules.weekdays')}
          chipRole="checkbox"
          values={weekdays}
          selectedValues={field.value}
          formatValue={(weekday) => formatWeekday(weekday, 'short')}
          onPress={(weekday) => field.onChange(toggleValue(field.value, weekday))}
        />
      </FieldAnchor>
    </View>
  );
}

export function ScheduleFields(): ReactNode {
  const { TimeInput } = useServices();
  const { t } = useTranslator();
  const { field: schedule } = useRuleField('schedule', ['days']);
  const { field: startMinute } = useRuleField('startMinute');
  const defaultStart = t(
    schedule.value === 'once' ? 'rules.fields.startsOnSave' : 'rules.fields.startsAtFajr',
  );

  return (
    <Card>
      <ChipGroup
        label={t('rules.fields.schedule')}
        chipRole="radio"
        values={SCHEDULES}
        selectedValues={[schedule.value]}
        formatValue={(value) => t(`rules.schedules.${value}`)}
        onPress={schedule.onChange}
      />
      {schedule.value === 'weekdays' && <DaysField />}
      <SwitchRow
        title={t('rules.fields.hasStartTime')}
        description={startMinute.value === null ? defaultStart : undefined}
        isOn={startMinute.value !== null}
        onChange={(isOn) => startMinute.onChange(isOn ? DEFAULT_START_MINUTE : null)}
      />
      {startMinute.value !== null && (
        <TimeInput
          label={t('rules.fields.startTime')}
          minuteOfDay={startMinute.value}
          onChange={startMinute.onChange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { borderTopWidth: 1, paddingTop: SPACING.md },
});
