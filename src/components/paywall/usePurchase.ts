// The latest purchase request. It lives in the mutation cache, so it outlasts the Paywall.
import { type MutationState, useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { MessageKey } from '../../i18n/catalogs';
import { useTranslator } from '../../i18n/TranslatorContext';
import { purchasePremium, type PurchaseResult } from '../../store/entitlement/entitlementThunks';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../ui/ToastHost';

const MUTATION_KEY = ['purchase'];

/** `PremiumAnnouncer` reports a completed purchase, and a cancelled one needs no message. */
const RESULT_MESSAGE_KEYS: Partial<Record<PurchaseResult, MessageKey>> = {
  pending: 'paywall.pending',
  timedOut: 'paywall.noAnswer',
  failed: 'paywall.failed',
};

interface Purchase {
  /** The product for which the store has not answered yet. */
  awaitedProductId: string | undefined;
  /** True while the store can still complete the request. */
  isUnresolved: boolean;
  notice: { severity: 'error' | 'info'; message: string } | undefined;
  purchaseProduct: (productId: string) => void;
}

export function usePurchase(): Purchase {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function createNotice(result: PurchaseResult): Purchase['notice'] {
    const messageKey = RESULT_MESSAGE_KEYS[result];
    const severity = result === 'failed' ? 'error' : 'info';
    return messageKey && { severity, message: t(messageKey) };
  }

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (productId: string) => dispatch(purchasePremium(productId)),
    // Runs after an unmount too.
    onSuccess(result) {
      const notice = createNotice(result);
      if (!notice) return;
      // The open Paywall shows `notice` in a banner, which VoiceOver does not announce.
      if (isMountedRef.current) AccessibilityInfo.announceForAccessibility(notice.message);
      else showToast(notice.message);
    },
  });
  const request = useMutationState<MutationState<PurchaseResult, Error, string>>({
    filters: { mutationKey: MUTATION_KEY },
  }).at(-1);
  const isWaiting = request?.status === 'pending';

  return {
    awaitedProductId: isWaiting ? request.variables : undefined,
    isUnresolved: isWaiting || request?.data === 'pending' || request?.data === 'timedOut',
    notice: request?.data && createNotice(request.data),
    purchaseProduct: mutate,
  };
}
