// Marks a met goal with a haptic and a strip. It covers the header, so the page does not move.
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { RootState } from '../../store/createAppStore';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentGoal, selectIsPrayerUnmet } from '../../store/lock/prayerSelectors';
import { selectTranslator } from '../../store/preferences/preferencesSlice';
import { selectStreak, selectTodayProgress } from '../../store/progress/progress';
import { selectRuleViews } from '../../store/rules/ruleSelectors';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';
import { useNextLockText } from '../lock/useNextLockText';
import { Icon } from '../ui/Icon';
import { Star } from '../ui/Star';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from './PillButton';
import { selectLockLine } from './statusLine';

const DISMISS_TIMEOUT_MS = 20_000;
const SEPARATOR = ' · ';
const TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE } as const;

interface StripProps {
  goalTitle: string;
  onDismiss: () => void;
}

/** Returns the title of the prayer or the rule that became met between the two states. */
function findMetGoalTitle(previousState: RootState, state: RootState): string | undefined {
  const previousGoal = selectCurrentGoal(previousState);
  const goal = selectCurrentGoal(state);
  if (goal?.isMet && previousGoal?.id === goal.id && !previousGoal.isMet) {
    return selectTranslator(state).t(`common.prayers.${goal.prayer}`);
  }

  const armedRuleIds = selectRuleViews(previousState)
    .filter((view) => view.state === 'armed')
    .map((view) => view.rule.id);
  return selectRuleViews(state).find(
    (view) => view.state === 'met' && armedRuleIds.includes(view.rule.id),
  )?.title;
}

function SummaryStrip({ goalTitle, onDismiss }: StripProps): ReactNode {
  const colors = useColors();
  const { t } = useTranslator();
  const lockText = useAppSelector((state) => selectLockLine(state)?.text);
  const isPrayerUnmet = useAppSelector(selectIsPrayerUnmet);
  const { doneCount, goalCount } = useAppSelector(selectTodayProgress);
  const streakDayCount = useAppSelector((state) => selectStreak(state).current);
  const nextLockText = useNextLockText();
  const goalText = t('reader.summary.goal', { goal: goalTitle });
  const headline = lockText ? goalText + SEPARATOR + lockText : goalText;
  const dayTexts = [
    ...(goalCount > 0 ? [t('reader.summary.today', { done: doneCount, total: goalCount })] : []),
    t('reader.summary.streak', { days: t('progress.dayCount', { count: streakDayCount }) }),
  ];
  // An unmet prayer's line changes every second.
  const announcement = isPrayerUnmet ? goalText : headline;

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <View style={[styles.strip, { backgroundColor: colors.well, borderColor: colors.accent }]}>
      <Touchable
        accessibilityHint={t('common.close')}
        onPress={onDismiss}
        testID="goal-summary"
        style={styles.content}
      >
        <Star size={32} color="accent" isFilled>
          <Icon name="checkmark" size={17} color="onAccent" />
        </Star>
        <View style={styles.texts}>
          <Text {...TEXT_PROPS} color="accent">
            {headline}
          </Text>
          <Text {...TEXT_PROPS}>{dayTexts.join(SEPARATOR)}</Text>
          {nextLockText !== null && (
            <Text {...TEXT_PROPS} color="textMuted">
              {nextLockText}
            </Text>
          )}
        </View>
        <Icon name="close" size={18} color="textMuted" />
      </Touchable>
    </View>
  );
}

/** Render it as the last child of the reader's header. */
export function GoalSummary(): ReactNode {
  const store = useStore<RootState>();
  // The goal that was just met, or null while the strip is hidden.
  const [goalTitle, setGoalTitle] = useState<string | null>(null);

  useEffect(() => {
    let previousState = store.getState();
    return store.subscribe(() => {
      const title = findMetGoalTitle(previousState, store.getState());
      previousState = store.getState();
      if (title === undefined) return;
      // A device without haptics rejects.
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
      setGoalTitle(title);
    });
  }, [store]);

  useEffect(() => {
    if (goalTitle === null) return;
    const timerId = setTimeout(() => setGoalTitle(null), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [goalTitle]);

  if (goalTitle === null) return null;
  return <SummaryStrip goalTitle={goalTitle} onDismiss={() => setGoalTitle(null)} />;
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, width: '100%', minHeight: '100%', borderBottomWidth: 3 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  texts: { flex: 1 },
});
