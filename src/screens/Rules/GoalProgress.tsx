// A goal's state and progress. While it is armed, a button opens the reader.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Icon, type IconName } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useIsLargeText } from '../../components/ui/useIsLargeText';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import type { RuleView } from '../../store/rules/ruleSelectors';
import { SPACING } from '../../theme/metrics';

const STATE_ICONS: Record<RuleView['state'], IconName> = {
  armed: 'lock-closed',
  met: 'checkmark-circle',
  paused: 'pause-circle-outline',
  scheduled: 'time-outline',
};

interface Props extends Pick<RuleView, 'state' | 'progress' | 'target' | 'firstUnreadAyah'> {
  /** The unit of `progress` and `target`. */
  unit: 'ayah' | 'minute';
  note?: string;
}

export function GoalProgress({
  state,
  progress,
  target,
  firstUnreadAyah,
  unit,
  note,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const isLargeText = useIsLargeText();
  const stateColor = state === 'armed' || state === 'met' ? 'accent' : 'textMuted';
  // A met rule stays met when an edit raises its target.
  const isProgressShown = state === 'met' ? progress === target : state === 'armed' || progress > 0;

  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <View style={[styles.progress, !isLargeText && styles.fill]}>
        <View style={styles.labels}>
          <Icon name={STATE_ICONS[state]} size={16} color={stateColor} />
          <Text variant="caption" color={stateColor} testID="rule-state" style={styles.state}>
            {t(`rules.states.${state}`)}
          </Text>
          {isProgressShown && (
            <Text variant="caption" color="textMuted">
              {t(`rules.${unit}Progress`, { done: progress, count: target })}
            </Text>
          )}
        </View>
        {isProgressShown && <ProgressBar fraction={progress / target} />}
        {note && (
          <Text variant="caption" testID="rule-note">
            {note}
          </Text>
        )}
      </View>
      {state === 'armed' && (
        <Button
          variant="secondary"
          label={t('rules.read')}
          onPress={() => navigation.navigate('Reels', { ...firstUnreadAyah })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  progress: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  state: { flexGrow: 1 },
});
