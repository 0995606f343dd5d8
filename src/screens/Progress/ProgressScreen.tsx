// The streaks, the calendar of done and missed days, and the badges.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanners } from '../../components/errors/ErrorBanners';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { useIsLargeText } from '../../components/ui/useIsLargeText';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useGoBack } from '../../navigation/routes';
import { selectHasReadError } from '../../store/errors/errorsSlice';
import { useAppSelector } from '../../store/hooks';
import { selectHasLockData } from '../../store/lock/lockSelectors';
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

function ProgressContent(): ReactNode {
  const { t } = useTranslator();
  const isLargeText = useIsLargeText();
  const { current, best } = useAppSelector(selectStreak);

  return (
    <>
      <View style={[styles.streaks, !isLargeText && styles.row]}>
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
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const goBack = useGoBack();
  const { t } = useTranslator();
  const hasLockData = useAppSelector(selectHasLockData);
  const hasReadError = useAppSelector(selectHasReadError);

  return (
    <Screen title={t('progress.title')} onBack={goBack} testID="screen-Progress">
      {hasLockData && <ProgressContent />}
      {!hasLockData && !hasReadError && <LoadingState />}
      {hasReadError && (
        <>
          <ErrorBanners />
          <EmptyState icon="flame-outline" message={t('progress.unreadable')} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  streaks: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  streakCard: { width: '100%', flexShrink: 1, gap: 0, justifyContent: 'space-between' },
});
