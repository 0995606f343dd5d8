// The Rules tab: the prayer rules, the Friday rule and the user's custom rules.
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FaultBanners } from '../../components/FaultBanners';
import { useAppNavigation } from '../../components/navigation';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { ShieldBanner } from '../../components/setup/ShieldBanner';
import { useTranslator } from '../../i18n/TranslatorContext';
import { selectIsPremium } from '../../store/entitlement';
import { useAppSelector } from '../../store/hooks';
import { selectRuleViews } from '../../store/ruleSelectors';
import { CustomRuleCard } from './CustomRuleCard';
import { FridayRuleCard } from './FridayRuleCard';
import { PrayerRulesCard } from './PrayerRulesCard';

export function RulesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const isPremium = useAppSelector(selectIsPremium);
  const ruleViews = useAppSelector(selectRuleViews);
  const fridayView = ruleViews.find((view) => view.rule.isSystem);
  const customViews = ruleViews.filter((view) => !view.rule.isSystem);

  function openEditor(ruleId?: string): void {
    if (isPremium) navigation.navigate('RuleEditor', { ruleId });
    else navigation.navigate('Paywall');
  }

  return (
    <Screen title={t('common.tabs.rules')} testID="screen-Rules">
      <FaultBanners />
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
          onEdit={() => openEditor(view.rule.id)}
        />
      ))}
      <Button
        icon="add"
        label={t('rules.newRule')}
        hasPremiumBadge={!isPremium}
        onPress={() => openEditor()}
        testID="new-rule"
      />
    </Screen>
  );
}
