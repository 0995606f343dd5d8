// Asks which apps to block. A pick over the free limit shows the Paywall instead.
import { type ReactNode, useState } from 'react';

import { AddAppsButton } from '../../components/blockedApps/AddAppsButton';
import { BlockedAppList } from '../../components/blockedApps/BlockedAppList';
import { Paywall } from '../../components/paywall/Paywall';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock/lockSlice';
import { StepLayout, type StepProps } from './StepLayout';

export function AppsStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslator();
  const hasApps = useAppSelector((state) => selectBlockedApps(state).length > 0);
  // Whether the Paywall replaces the step.
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);

  if (isPaywallOpen) return <Paywall onClose={() => setIsPaywallOpen(false)} />;

  const addButton = (
    <AddAppsButton
      variant={hasApps ? 'secondary' : 'primary'}
      onLimitReached={() => setIsPaywallOpen(true)}
    />
  );
  return (
    <StepLayout
      flow={flow}
      title={t('setup.apps.title')}
      isIncomplete={!hasApps}
      action={addButton}
    >
      <BlockedAppList />
    </StepLayout>
  );
}
