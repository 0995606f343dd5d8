// Asks which apps to block. A pick over the free limit shows the Paywall instead.
import { type ReactNode, useState } from 'react';

import { AddAppsButton } from '../../components/blockedApps/AddAppsButton';
import { BlockedAppList } from '../../components/blockedApps/BlockedAppList';
import { PendingPickDialog } from '../../components/blockedApps/PendingPickDialog';
import { usePermissionMessage } from '../../components/blockedApps/usePermissionMessage';
import { Paywall } from '../../components/paywall/Paywall';
import { Banner } from '../../components/ui/Banner';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { PremiumReason } from '../../store/blockedApps/appPick';
import { selectPermissionFailure } from '../../store/blockedApps/blockedAppsSlice';
import { useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock/lockSlice';
import { StepLayout, type StepProps } from './StepLayout';

export function AppsStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslator();
  const hasApps = useAppSelector((state) => selectBlockedApps(state).length > 0);
  const hasPermissionFailure = useAppSelector(selectPermissionFailure) !== null;
  const permissionMessage = usePermissionMessage();
  // Why the Paywall replaces the step. Null while it does not.
  const [paywallReason, setPaywallReason] = useState<PremiumReason | null>(null);

  if (paywallReason) {
    return <Paywall reason={paywallReason} onClose={() => setPaywallReason(null)} />;
  }

  const addButton = (
    <AddAppsButton variant={hasApps ? 'secondary' : 'primary'} onLimitReached={setPaywallReason} />
  );
  return (
    <StepLayout
      flow={flow}
      title={t('setup.apps.title')}
      isIncomplete={!hasApps}
      action={addButton}
    >
      {hasPermissionFailure && <Banner severity="info" message={permissionMessage} />}
      <BlockedAppList />
      <PendingPickDialog />
    </StepLayout>
  );
}
