// The frame of an onboarding step: its title, the progress through the flow, and the way on.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanners } from '../../components/errors/ErrorBanners';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Star } from '../../components/ui/Star';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAndroidBackButton } from '../../navigation/useAndroidBackButton';
import { SPACING } from '../../theme/metrics';

export interface StepFlow {
  /** Counts from 1. */
  stepNumber: number;
  stepCount: number;
  /** Undefined on the first step. */
  goBack: (() => void) | undefined;
  goForward: () => void;
}

export interface StepProps {
  flow: StepFlow;
}

interface Props extends StepProps {
  title: string;
  /** True while the step's choice is not made. The forward button then offers to skip it. */
  isIncomplete?: boolean;
  /** Pinned above the forward button. */
  action?: ReactNode;
  forwardLabel?: string;
  children: ReactNode;
}

export function StepLayout({
  flow,
  title,
  isIncomplete,
  action,
  forwardLabel,
  children,
}: Props): ReactNode {
  const { t } = useTranslator();
  const { stepNumber, stepCount, goBack, goForward } = flow;
  useAndroidBackButton(goBack);

  const progress = (
    <View
      accessible
      role="img"
      aria-label={t('setup.step', { step: stepNumber, total: stepCount })}
      style={styles.progress}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <Star
          key={index}
          size={14}
          color={index < stepNumber ? 'accent' : 'border'}
          isFilled={index < stepNumber}
        />
      ))}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {action}
      <Button
        variant={isIncomplete ? 'plain' : 'primary'}
        label={forwardLabel ?? t(isIncomplete ? 'setup.skip' : 'common.continue')}
        onPress={goForward}
        testID="onboarding-next"
      />
    </View>
  );

  return (
    <Screen
      title={title}
      onBack={goBack}
      headerContent={progress}
      footer={footer}
      testID="screen-Onboarding"
    >
      <ErrorBanners />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  progress: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
