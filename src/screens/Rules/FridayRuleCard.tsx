// The Friday Al-Kahf rule, with its switch.
import type { ReactNode } from 'react';

import { Card } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';
import type { RuleView } from '../../store/rules/ruleSelectors';
import { RuleStatus } from './RuleStatus';

interface Props {
  view: RuleView;
}

export function FridayRuleCard({ view }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const isEnabled = useAppSelector((state) => state.preferences.isFridayRuleEnabled);

  return (
    <Card testID="friday-rule">
      <SwitchRow
        title={view.title}
        description={t('rules.fridaySchedule')}
        isOn={isEnabled}
        onChange={(isFridayRuleEnabled) => dispatch(updatePreferences({ isFridayRuleEnabled }))}
      />
      {isEnabled && <RuleStatus view={view} />}
    </Card>
  );
}
