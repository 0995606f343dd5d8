// The fixed rule of each prayer, and the progress of the current one.
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrayerStar } from '../../components/prayers/PrayerStar';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { GOAL_SECONDS } from '../../lock/schedule/windows';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock/lockSlice';
import { selectPause } from '../../store/lock/pause';
import { selectCurrentGoal, selectTodayPrayers } from '../../store/lock/prayerSelectors';
import { SPACING } from '../../theme/metrics';
import { GoalProgress } from './GoalProgress';

export function PrayerRulesCard(): ReactNode {
  const navigation = useAppNavigation();
  const { t, formatDate } = useTranslator();
  const prayers = useAppSelector(selectTodayPrayers);
  const goal = useAppSelector(selectCurrentGoal);
  const pause = useAppSelector(selectPause);
  const hasApps = useAppSelector((state) => selectBlockedApps(state).length > 0);
  const hasLocation = prayers.length > 0;

  function getDescription(): string {
    if (!hasLocation) return t('home.noPlace');
    if (pause && pause.phase !== 'scheduled') {
      return t('pause.resumes', {
        date: formatDate(pause.resumeDate, { day: 'numeric', month: 'long' }),
      });
    }
    return t(hasApps ? 'rules.prayers.description' : 'home.noApps');
  }

  return (
    <Card testID="prayer-rules">
      <ListRow
        title={t('rules.prayers.title')}
        description={getDescription()}
        onPress={() => navigation.navigate(hasLocation ? 'Prayers' : 'Location')}
      />
      <View style={styles.prayers}>
        {prayers.map(({ prayer, state }) => {
          const name = t(`common.prayers.${prayer}`);
          return (
            <View
              key={prayer}
              accessible
              role="img"
              aria-label={t('rules.prayers.status', {
                prayer: name,
                state: t(`home.states.${state}`),
              })}
              style={styles.prayer}
            >
              <PrayerStar prayer={prayer} state={state} />
              <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
            </View>
          );
        })}
      </View>
      {goal && (
        <GoalProgress
          state={goal.isMet ? 'met' : 'armed'}
          progress={secondsToMinutes(goal.secondsRead)}
          target={secondsToMinutes(GOAL_SECONDS)}
          firstUnreadAyah={null}
          unit="minute"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  prayers: { flexDirection: 'row', flexWrap: 'wrap' },
  prayer: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
