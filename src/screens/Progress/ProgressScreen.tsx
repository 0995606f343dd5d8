// The streaks, the calendar of done and missed days, and the badges.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useGoBack } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectStreak } from '../../store/progress/progress';
import { SPACING } from '../../theme/metrics';
import { BadgeGrid } from './BadgeGrid';
import { Calendar } from './Calendar';

interface Props {
  label: string;
  dayCount: number;
  testID: string;
}

function StreakCard({ label, dayCount, testID }: Props): ReactNode {
  const { t } = useTranslator();

  return (
    <Card accessible style={styles.streakCard}>
      <Text variant="caption" color="textMuted" isCentered>
        {label}
      </Text>
      <Text variant="title" color="accent" isCentered maxFontSizeMultiplier={1.4} testID={testID}>
        {t('progress.dayCount', { count: dayCount })}
      </Text>
    </Card>
  );
}

export function ProgressScreen(): ReactNode {
  const goBack = useGoBack();
  const { t } = useTranslator();
  const { current, best } = useAppSelector(selectStreak);

  return (
    <Screen title={t('progress.title')} onBack={goBack} testID="screen-Progress">
      <View style={styles.streaks}>
        <StreakCard
          label={t('progress.currentStreak')}
          dayCount={current}
          testID="current-streak"
        />
        <StreakCard label={t('progress.bestStreak')} dayCount={best} testID="best-streak" />
      </View>
      <Calendar />
      <Text variant="caption" color="textMuted" isCentered>
        {t('progress.explanation')}
      </Text>
      <SectionTitle>{t('progress.badgesTitle')}</SectionTitle>
      <BadgeGrid />
    </Screen>
  );
}

const styles = StyleSheet.create({
  streaks: { flexDirection: 'row', gap: SPACING.md },
  streakCard: { flex: 1, gap: 0, justifyContent: 'space-between' },
});
