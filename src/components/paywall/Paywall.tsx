// The premium offer. It needs no navigator, so Onboarding can show it too.
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useAndroidBackButton } from '../../navigation/useAndroidBackButton';
import { useServices } from '../../services/ServicesContext';
import { selectIsPremium } from '../../store/entitlement/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { Star } from '../ui/Star';
import { Text } from '../ui/Text';
import { showToast } from '../ui/ToastHost';
import { LegalLinks } from './LegalLinks';
import { PlanList } from './PlanList';
import { RestoreButton } from './RestoreButton';

const BENEFITS = [
  { icon: 'infinite', messageKey: 'paywall.appsBenefit' },
  { icon: 'book-outline', messageKey: 'paywall.rulesBenefit' },
] as const;

interface Props {
  /** Called by the back button, and when a purchase or a restore grants premium. */
  onClose: () => void;
}

export function Paywall({ onClose }: Props): ReactNode {
  const { billing } = useServices();
  const { t } = useTranslator();
  const isPremium = useAppSelector(selectIsPremium);
  // A subscriber who opens the Paywall sees their status instead of an immediate close.
  const [wasPremiumOnMount] = useState(isPremium);

  useAndroidBackButton(onClose);

  const finishUpgrade = useEffectEvent(() => {
    showToast(t('paywall.active'));
    onClose();
  });
  useEffect(() => {
    if (isPremium && !wasPremiumOnMount) finishUpgrade();
  }, [isPremium, wasPremiumOnMount]);

  return (
    <Screen title={t('paywall.title')} onBack={onClose} testID="screen-Paywall">
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, messageKey }) => (
          <View key={messageKey} style={styles.benefit}>
            <Star size={76} color="accent">
              <Icon name={icon} size={30} color="accent" />
            </Star>
            <Text variant="label" isCentered>
              {t(messageKey)}
            </Text>
          </View>
        ))}
      </View>
      <Text color="textMuted" isCentered style={styles.freeNote}>
        {t('paywall.freeNote')}
      </Text>
      {isPremium && <Banner severity="info" message={t('paywall.active')} />}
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
  benefits: { flexDirection: 'row', gap: SPACING.lg, paddingTop: SPACING.md },
  benefit: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  freeNote: { marginBottom: SPACING.sm },
});
