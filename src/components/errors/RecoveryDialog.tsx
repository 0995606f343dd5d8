// Confirms and runs the replacement of a damaged database.
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch } from '../../store/hooks';
import { recoverDatabase } from '../../store/persistence/recoveryThunks';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { showToast } from '../ui/ToastHost';

interface Props {
  onClose: () => void;
}

export function RecoveryDialog({ onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const recovery = useMutation({
    mutationFn: () => dispatch(recoverDatabase()),
    onError: () => showToast(t('recovery.failed')),
    onSettled: onClose,
  });

  return (
    <ConfirmDialog
      title={t('recovery.startAgain')}
      message={t('recovery.confirmation')}
      confirmLabel={t('recovery.startAgain')}
      isBusy={recovery.isPending}
      onConfirm={recovery.mutate}
      onCancel={onClose}
    />
  );
}
