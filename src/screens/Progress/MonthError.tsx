// Replaces a month that could not be read, and offers to retry or to recover a damaged database.
import { type ReactNode, useState } from 'react';

import { RecoveryDialog } from '../../components/errors/RecoveryDialog';
import { Banner } from '../../components/ui/Banner';
import { useTranslator } from '../../i18n/TranslatorContext';
import { classifyWriteError } from '../../storage/storageErrors';

interface Props {
  error: Error;
  onRetry: () => void;
}

export function MonthError({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslator();
  // Whether the offer to replace the database is open.
  const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);
  const recoveryAction = {
    label: t('recovery.startAgain'),
    onPress: () => setIsRecoveryOpen(true),
  };

  return (
    <>
      <Banner
        severity="info"
        message={t('progress.loadFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
        secondaryAction={classifyWriteError(error) === 'dataDamaged' ? recoveryAction : undefined}
      />
      {isRecoveryOpen && <RecoveryDialog onClose={() => setIsRecoveryOpen(false)} />}
    </>
  );
}
