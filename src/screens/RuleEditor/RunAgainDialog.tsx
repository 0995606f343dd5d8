// Offers to restart a saved `once` rule whose goal is already met.
import type { ReactNode } from 'react';

import { Button } from '../../components/ui/Button';
import { ModalCard } from '../../components/ui/ModalCard';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch } from '../../store/hooks';
import { restartRule } from '../../store/rules/ruleThunks';

interface Props {
  ruleId: string;
  onClose: () => void;
}

export function RunAgainDialog({ ruleId, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();

  function confirmRestart(): void {
    dispatch(restartRule(ruleId));
    onClose();
  }

  const buttons = (
    <>
      <Button label={t('rules.runAgain.action')} onPress={confirmRestart} />
      <Button variant="plain" label={t('setup.skip')} onPress={onClose} />
    </>
  );
  return (
    <ModalCard title={t('rules.runAgain.title')} onClose={onClose} footer={buttons}>
      <Text isCentered>{t('rules.runAgain.message')}</Text>
    </ModalCard>
  );
}
