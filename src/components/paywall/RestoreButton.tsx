// Restores a subscription from the app store and reports the result.
import { type ReactNode, useState } from 'react';

import type { MessageKey } from '../../i18n/catalogs';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';
import { restorePremium, type RestoreResult } from '../../store/entitlement/entitlementThunks';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../ui/Button';
import { showToast } from '../ui/ToastHost';

const RESULT_MESSAGE_KEYS: Record<RestoreResult, MessageKey> = {
  restored: 'paywall.active',
  notFound: 'paywall.restoreNotFound',
  failed: 'paywall.unreachable',
};

export function RestoreButton(): ReactNode {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { t } = useTranslator();
  // True while the store request is in flight.
  const [isRestoring, setIsRestoring] = useState(false);

  async function restoreSubscription(): Promise<void> {
    setIsRestoring(true);
    const result = await dispatch(restorePremium());
    setIsRestoring(false);
    showToast(t(RESULT_MESSAGE_KEYS[result]));
  }

  if (!billing) return null;
  return (
    <Button
      variant="secondary"
      label={t(isRestoring ? 'paywall.waiting' : 'paywall.restore')}
      isBusy={isRestoring}
      onPress={restoreSubscription}
    />
  );
}
