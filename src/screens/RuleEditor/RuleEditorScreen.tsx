// The Rule Editor route: finds the rule that its parameter names.
import { type RouteProp, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import { type RouteParams, useAppNavigation, useGoBack } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectRuleViews } from '../../store/rules/ruleSelectors';
import { RuleForm } from './RuleForm';

export function RuleEditorScreen(): ReactNode {
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const { t } = useTranslator();
  const ruleId = useRoute<RouteProp<RouteParams, 'RuleEditor'>>().params?.ruleId;
  const rule = useAppSelector(
    (state) =>
      selectRuleViews(state).find((view) => view.rule.id === ruleId && !view.rule.isSystem)?.rule,
  );
  // Part of the form's key. The route stays mounted, so only closing it resets the form.
  const [closeCount, setCloseCount] = useState(0);

  function closeForm(): void {
    setCloseCount(closeCount + 1);
    // A deep link also closes the form's dialog, and must not be undone.
    if (navigation.isFocused()) goBack();
  }

  if (ruleId !== undefined && !rule) {
    return (
      <Screen title={t('rules.editRule')} onBack={goBack} testID="screen-RuleEditor">
        <EmptyState icon="search-outline" message={t('rules.notFound')} />
      </Screen>
    );
  }
  return <RuleForm key={`${ruleId}:${closeCount}`} rule={rule} onClose={closeForm} />;
}
