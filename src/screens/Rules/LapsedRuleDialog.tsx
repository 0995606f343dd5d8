// What a lapsed subscriber can do with a paused rule: renew the subscription or delete the rule.
import type { ReactNode } from 'react';

import { Button } from '../../components/ui/Button';
import { ModalCard } from '../../components/ui/ModalCard';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch } from '../../store/hooks';
import type { RuleView } from '../../store/rules/ruleSelectors';
import { deleteRule } from '../../store/rules/ruleThunks';

interface Props {
  view: RuleView;
  onRenew: () => void;
  onClose: () => void;
}

export function LapsedRuleDialog({ view, onRenew, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const buttons = (
    <>
      <Button label={t('rules.renew')} onPress={onRenew} />
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => dispatch(deleteRule(view.rule.id))}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <ModalCard title={view.title} onClose={onClose} footer={buttons}>
      <Text isCentered>{t('rules.lapsed')}</Text>
    </ModalCard>
  );
}
