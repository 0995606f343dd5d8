// The first-launch flow. It is rendered outside the navigator, and saves each choice as it is made.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { finishOnboarding } from '../../store/lock/lockThunks';
import {
  ONBOARDING_STEPS,
  resetOnboarding,
  updateOnboarding,
} from '../../store/onboarding/onboardingSlice';
import { AppsStep } from './AppsStep';
import { IntentionStep } from './IntentionStep';
import { MethodStep } from './MethodStep';
import { PermissionStep } from './PermissionStep';
import { PlaceStep } from './PlaceStep';
import { PrayersStep } from './PrayersStep';
import { RemindersStep } from './RemindersStep';
import type { StepFlow } from './StepLayout';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasLocation = useAppSelector((state) => state.preferences.location !== null);
  const step = useAppSelector((state) => state.onboarding.step);

  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const isApplicable = (name: string) => name !== 'method' || hasLocation;
  const previousStep = ONBOARDING_STEPS.slice(0, stepIndex).findLast(isApplicable);
  const nextStep = ONBOARDING_STEPS.slice(stepIndex + 1).find(isApplicable);

  function goForward(): void {
    if (nextStep) {
      dispatch(updateOnboarding({ step: nextStep }));
      return;
    }
    dispatch(finishOnboarding());
    dispatch(resetOnboarding());
  }

  const flow: StepFlow = {
    stepNumber: stepIndex + 1,
    stepCount: ONBOARDING_STEPS.length,
    goBack: previousStep && (() => dispatch(updateOnboarding({ step: previousStep }))),
    goForward,
  };

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      {step === 'welcome' && <WelcomeStep flow={flow} />}
      {step === 'place' && <PlaceStep flow={flow} />}
      {step === 'method' && <MethodStep flow={flow} />}
      {step === 'permission' && <PermissionStep flow={flow} />}
      {step === 'apps' && <AppsStep flow={flow} />}
      {step === 'prayers' && <PrayersStep flow={flow} />}
      {step === 'reminders' && <RemindersStep flow={flow} />}
      {step === 'intention' && <IntentionStep flow={flow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
