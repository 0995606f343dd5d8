// The screen shown over a blocked app. Every word and colour comes from the plan.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { DirectionView } from '../../src/components/ui/DirectionView';
import { Logo } from '../../src/components/ui/Logo';
import { Text } from '../../src/components/ui/Text';
import type { LockPlan, PlanReason } from '../../src/lock/plan/planFormat';
import { RADII, SPACING } from '../../src/theme/metrics';
import { SystemTheme } from './SystemTheme';

interface Props {
  plan: LockPlan;
  reason: PlanReason;
  onOpenReader: () => void;
  onClose: () => void;
}

export function BlockScreen({ plan, reason, onOpenReader, onClose }: Props): ReactNode {
  const { colors, labels, isRightToLeft } = plan.appearance;

  return (
    <SystemTheme appearance={plan.appearance}>
      <DirectionView testID="block-screen" isRightToLeft={isRightToLeft} style={styles.screen}>
        <LinearGradient
          colors={[colors.gradientTop, colors.gradientBottom]}
          style={StyleSheet.absoluteFill}
        />
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <Logo size={120} />
          <View>
            <Text role="heading" variant="title" isCentered style={styles.title}>
              {reason.title}
            </Text>
            <Text variant="label" color="accent" isCentered>
              {reason.detail}
            </Text>
          </View>
          {plan.intention !== '' && (
            <Card style={[styles.intention, { backgroundColor: colors.sheet }]}>
              <View style={[styles.pill, { backgroundColor: colors.card }]}>
                <Text variant="caption" isCentered>
                  {labels.intentionHeading}
                </Text>
              </View>
              <Text isCentered style={styles.intentionText}>
                {plan.intention}
              </Text>
            </Card>
          )}
        </ScrollView>
        <View style={styles.actions}>
          <Button testID="open-reader" label={labels.openReader} onPress={onOpenReader} />
          <Button testID="block-close" variant="plain" label={labels.close} onPress={onClose} />
        </View>
      </DirectionView>
    </SystemTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
  title: { fontSize: 38, lineHeight: 60 },
  intention: { gap: SPACING.md, padding: SPACING.xl, paddingTop: 0, marginTop: SPACING.lg },
  pill: {
    alignSelf: 'center',
    marginTop: -SPACING.lg,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  intentionText: { writingDirection: 'auto' },
  actions: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg },
});
