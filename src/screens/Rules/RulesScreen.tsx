// The Rules tab: the prayer rules, the Friday rule and the user's custom rules.
import { type ReactNode, useState } from 'react';

import { ShieldBanner } from '../../components/blockedApps/ShieldBanner';
import { ErrorBanners } from '../../components/errors/ErrorBanners';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { selectIsPremium } from '../../store/entitlement/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { selectRuleViews } from '../../store/rules/ruleSelectors';
import { CustomRuleCard } from './CustomRuleCard';
import { FridayRuleCard } from './FridayRuleCard';
import { LapsedRuleDialog } from './LapsedRuleDialog';
import { PrayerRulesCard } from './PrayerRulesCard';

export function RulesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const isPremium = useAppSelector(selectIsPremium);
  const ruleViews = useAppSelector(selectRuleViews);
  const fridayView = ruleViews.find((view) => view.rule.isSystem);
  const customViews = ruleViews.filter((view) => !view.rule.isSystem);
  // The rule that a lapsed subscriber tapped.
  const [lapsedRuleId, setLapsedRuleId] = useState<string | null>(null);
  const lapsedView = customViews.find((view) => view.rule.id === lapsedRuleId);

  function openPaywall(): void {
    navigation.navigate('Paywall', { reason: 'customRules' });
  }

  function openRule(ruleId: string): void {
    if (isPremium) navigation.navigate('RuleEditor', { ruleId });
    else setLapsedRuleId(ruleId);
  }

  return (
    <Screen title={t('common.tabs.rules')} testID="screen-Rules">
      <ErrorBanners />
      <ShieldBanner />
      <PrayerRulesCard />
      {fridayView && <FridayRuleCard view={fridayView} />}
      <SectionTitle>{t('rules.customTitle')}</SectionTitle>
      {customViews.length === 0 && <EmptyState icon="flag-outline" message={t('rules.empty')} />}
      {customViews.length > 0 && !isPremium && (
        <Banner severity="info" message={t('rules.lapsed')} />
      )}
      {customViews.map((view) => (
        <CustomRuleCard
          key={view.rule.id}
          view={view}
          hasPremiumBadge={!isPremium}
          onEdit={() => openRule(view.rule.id)}
        />
      ))}
      <Button
        icon="add"
        label={t('rules.newRule')}
        hasPremiumBadge={!isPremium}
        onPress={isPremium ? () => navigation.navigate('RuleEditor', {}) : openPaywall}
        testID="new-rule"
      />
      {lapsedView && !isPremium && (
        <LapsedRuleDialog
          view={lapsedView}
          onRenew={openPaywall}
          onClose={() => setLapsedRuleId(null)}
        />
      )}
    </Screen>
  );
}
