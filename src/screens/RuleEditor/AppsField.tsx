// Chooses which of the blocked apps a rule covers.
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { AddAppsButton } from '../../components/blockedApps/AddAppsButton';
import { AppCheckbox } from '../../components/blockedApps/AppCheckbox';
import { Card } from '../../components/ui/Card';
import { FieldError } from '../../components/ui/FieldError';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock/lockSlice';
import { FieldAnchor } from './FieldAnchor';
import { type RuleFormValues, toggleValue } from './ruleFormSchema';
import { useRuleField } from './useRuleField';

export function AppsField(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const blockedApps = useAppSelector(selectBlockedApps);
  const { getValues } = useFormContext<RuleFormValues>();
  const { field, fieldState } = useRuleField('appIds');

  function checkApps(appIds: string[]): void {
    field.onChange([...new Set([...getValues('appIds'), ...appIds])]);
  }

  return (
    <FieldAnchor name="appIds">
      <Card role="group" aria-label={t('rules.fields.apps')}>
        {fieldState.invalid && <FieldError message={t('rules.errors.apps')} />}
        {blockedApps.map((app, index) => (
          <AppCheckbox
            key={app.id}
            app={app}
            index={index}
            isChecked={field.value.includes(app.id)}
            onToggle={() => field.onChange(toggleValue(field.value, app.id))}
          />
        ))}
        <AddAppsButton
          variant="secondary"
          onAdded={checkApps}
          onLimitReached={(reason) => navigation.navigate('Paywall', { reason })}
        />
        <Text variant="caption" color="textMuted" isCentered>
          {t('rules.fields.appsNote')}
        </Text>
      </Card>
    </FieldAnchor>
  );
}
