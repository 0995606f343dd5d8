// A goal's state and progress. While it is armed, a button opens the reader.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Icon, type IconName } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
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
}

export function GoalProgress({ state, progress, target, firstUnreadAyah, unit }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const hasStarted = state === 'armed' || state === 'met';
  const stateColor = hasStarted ? 'accent' : 'textMuted';

  return (
    <View style={styles.container}>
      <View style={styles.progress}>
        <View style={styles.labels}>
          <Icon name={STATE_ICONS[state]} size={16} color={stateColor} />
          <Text variant="caption" color={stateColor} testID="rule-state" style={styles.state}>
            {t(`rules.states.${state}`)}
          </Text>
          {hasStarted && (
            <Text variant="caption" color="textMuted">
              {t(`rules.${unit}Progress`, { done: progress, count: target })}
            </Text>
          )}
        </View>
        {hasStarted && <ProgressBar fraction={progress / target} />}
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
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  progress: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  state: { flexGrow: 1 },
});
