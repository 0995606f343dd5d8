// Asks before an action that is hard to undo. Render it only while it is open.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { Button } from './Button';
import { ModalCard } from './ModalCard';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** True while the confirmed action runs. */
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslator();
  const buttons = (
    <>
      <Button label={confirmLabel} isBusy={isBusy} onPress={onConfirm} testID="confirm" />
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </>
  );

  return (
    <ModalCard title={title} onClose={onCancel} footer={buttons}>
      <Text isCentered>{message}</Text>
    </ModalCard>
  );
}
