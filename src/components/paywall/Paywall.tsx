// The premium offer. It needs no navigator, so Onboarding can show it too.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { FREE_APP_LIMIT } from '../../lock/apps';
import { useAndroidBackButton } from '../../navigation/useAndroidBackButton';
import { useServices } from '../../services/ServicesContext';
import { selectIsPremium } from '../../store/entitlement/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Benefits } from './Benefits';
import { LegalLinks } from './LegalLinks';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';
import { PlanList } from './PlanList';
import { RestoreButton } from './RestoreButton';
import { usePremiumStart } from './usePremiumStart';

export const PAYWALL_REASONS = ['appLimit', 'wholeCategory', 'customRules'] as const;

interface Props {
  /** The premium feature that the user asked for, if any. */
  reason?: (typeof PAYWALL_REASONS)[number];
  /** Called by the back button, and when a purchase or a restore grants premium. */
  onClose: () => void;
}

export function Paywall({ reason, onClose }: Props): ReactNode {
  const { billing } = useServices();
  const { t } = useTranslator();
  const isPremium = useAppSelector(selectIsPremium);

  useAndroidBackButton(onClose);
  usePremiumStart(onClose);

  return (
    <Screen title={t('paywall.title')} onBack={onClose} testID="screen-Paywall">
      {reason && !isPremium && (
        <Text
          variant="label"
          color="accent"
          isCentered
          style={styles.reason}
          testID="paywall-reason"
        >
          {t(`paywall.reasons.${reason}`, { max: FREE_APP_LIMIT })}
        </Text>
      )}
      <Benefits />
      <Text color="textMuted" isCentered style={styles.freeNote}>
        {t('paywall.freeNote')}
      </Text>
      {isPremium && <Banner severity="info" message={t('paywall.active')} />}
      <ManageSubscriptionButton />
      {!isPremium && !billing && <Banner severity="info" message={t('paywall.unavailable')} />}
      {!isPremium && billing && (
        <>
          <PlanList />
          <RestoreButton />
        </>
      )}
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  freeNote: { marginBottom: SPACING.sm },
});
