// The rules that block apps now. Each opens the reader at its first unread ayah.
import type { ReactNode } from 'react';

import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectRuleViews } from '../../store/rules/ruleSelectors';

export function ActiveRules(): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const armedRules = useAppSelector(selectRuleViews).filter(({ state }) => state === 'armed');

  if (armedRules.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('home.activeRules')}</SectionTitle>
      <Card testID="active-rules">
        {armedRules.map(({ rule, title, detail, firstUnreadAyah }) => (
          <ListRow
            key={rule.id}
            icon="shield-checkmark-outline"
            title={title}
            description={detail}
            onPress={() => navigation.navigate('Reels', firstUnreadAyah ?? undefined)}
          />
        ))}
      </Card>
    </>
  );
}
