// One banner for each storage or shield error.
import { type ReactNode, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { openBackgroundGuide } from '../../store/blockedApps/blockedAppThunks';
import { type ErrorKind, retryAfterError, selectErrors } from '../../store/errors/errorsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner, type BannerAction } from '../ui/Banner';
import { RecoveryDialog } from './RecoveryDialog';

export function ErrorBanners(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const errors = useAppSelector(selectErrors);
  const { notice, database } = useAppSelector((state) => state.errors.bySource);
  // Whether the offer to replace the database is open.
  const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);

  function openGuide(): void {
    dispatch(retryAfterError());
    void dispatch(openBackgroundGuide());
  }

  /** The main action comes first. */
  function getActions(kind: ErrorKind): BannerAction[] {
    const onPress = () => dispatch(retryAfterError());
    const closeAction = { label: t('common.close'), onPress };
    if (kind === 'serviceRestarted') {
      return [{ label: t('shield.keepRunning'), onPress: openGuide }, closeAction];
    }
    if (kind === notice) return [closeAction];

    const retryAction = { label: t('common.retry'), onPress };
    const isRecoverable =
      kind === database && (kind === 'dataUnreadable' || kind === 'dataDamaged');
    if (!isRecoverable) return [retryAction];
    return [
      retryAction,
      { label: t('recovery.startAgain'), onPress: () => setIsRecoveryOpen(true) },
    ];
  }

  return (
    <>
      {errors.map(({ kind, message }) => {
        const [action, secondaryAction] = getActions(kind);
        return (
          <Banner
            key={kind}
            severity={kind === notice ? 'info' : 'error'}
            message={message}
            action={action}
            secondaryAction={secondaryAction}
            testID={`banner-${kind}`}
          />
        );
      })}
      {isRecoveryOpen && <RecoveryDialog onClose={() => setIsRecoveryOpen(false)} />}
    </>
  );
}
