// Restores a subscription from the app store and reports the result.
import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { MessageKey } from '../../i18n/catalogs';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';
import { restorePremium, type RestoreResult } from '../../store/entitlement/entitlementThunks';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../ui/Button';
import { showToast } from '../ui/ToastHost';

const MUTATION_KEY = ['restore'];

const RESULT_MESSAGE_KEYS: Record<RestoreResult, MessageKey> = {
  restored: 'paywall.active',
  notFound: 'paywall.restoreNotFound',
  failed: 'paywall.unreachable',
};

export function RestoreButton(): ReactNode {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { t } = useTranslator();
  const { mutate: restoreSubscription } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () => dispatch(restorePremium()),
    onSuccess: (result) => showToast(t(RESULT_MESSAGE_KEYS[result])),
  });
  // Also true for a request that was started on another screen.
  const isRestoring = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;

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
