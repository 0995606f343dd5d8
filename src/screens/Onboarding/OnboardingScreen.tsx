// The first-launch flow. It is rendered outside the navigator, and saves each choice as it is made.
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIntentionDraft } from '../../components/intention/useIntentionDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { finishOnboarding } from '../../store/lock/lockThunks';
import { AppsStep } from './AppsStep';
import { IntentionStep } from './IntentionStep';
import { MethodStep } from './MethodStep';
import { PermissionStep } from './PermissionStep';
import { PlaceStep } from './PlaceStep';
import { PrayersStep } from './PrayersStep';
import type { StepFlow } from './StepLayout';
import { WelcomeStep } from './WelcomeStep';

const STEPS = ['welcome', 'place', 'method', 'permission', 'apps', 'prayers', 'intention'] as const;
type Step = (typeof STEPS)[number];

export function OnboardingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasLocation = useAppSelector((state) => state.preferences.location !== null);
  // Held here, so that typed text survives going back to an earlier step.
  const intentionDraft = useIntentionDraft();
  // The step on screen.
  const [step, setStep] = useState<Step>('welcome');

  const steps = STEPS.filter((name) => name !== 'method' || hasLocation);
  const previousStep = steps[steps.indexOf(step) - 1];
  const nextStep = steps[steps.indexOf(step) + 1];
  const flow: StepFlow = {
    stepNumber: STEPS.indexOf(step) + 1,
    stepCount: STEPS.length,
    goBack: previousStep && (() => setStep(previousStep)),
    goForward: () => (nextStep ? setStep(nextStep) : dispatch(finishOnboarding())),
  };

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      {step === 'welcome' && <WelcomeStep flow={flow} />}
      {step === 'place' && <PlaceStep flow={flow} />}
      {step === 'method' && <MethodStep flow={flow} />}
      {step === 'permission' && <PermissionStep flow={flow} />}
      {step === 'apps' && <AppsStep flow={flow} />}
      {step === 'prayers' && <PrayersStep flow={flow} />}
      {step === 'intention' && <IntentionStep flow={flow} draft={intentionDraft} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
