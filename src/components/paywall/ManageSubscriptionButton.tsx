// Takes a subscriber to the app store's page for changing or cancelling the subscription.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useServices } from '../../services/ServicesContext';
import { selectIsPremium } from '../../store/entitlement/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../ui/Button';
import { useLinkOpener } from './useLinkOpener';

export function ManageSubscriptionButton(): ReactNode {
  const { billing } = useServices();
  const { t } = useTranslator();
  const openLink = useLinkOpener();
  const isPremium = useAppSelector(selectIsPremium);

  if (!billing || !isPremium) return null;
  return (
    <Button
      variant="secondary"
      icon="open-outline"
      label={t('paywall.manage')}
      onPress={() => openLink(billing.managementUrl)}
    />
  );
}
