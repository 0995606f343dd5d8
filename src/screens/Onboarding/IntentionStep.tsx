// Offers to write an intention, and finishes onboarding.
import type { ReactNode } from 'react';

import { IntentionField } from '../../components/intention/IntentionField';
import { useIntentionDraft } from '../../components/intention/useIntentionDraft';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateOnboarding } from '../../store/onboarding/onboardingSlice';
import { StepLayout, type StepProps } from './StepLayout';

export function IntentionStep({ flow }: StepProps): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const draft = useIntentionDraft(
    useAppSelector((state) => state.onboarding.intentionInput),
    (intentionInput) => dispatch(updateOnboarding({ intentionInput })),
  );

  function submitStep(): void {
    const isSkipped = draft.length === 0;
    if (isSkipped || draft.saveDraft()) flow.goForward();
  }

  return (
    <StepLayout
      flow={{ ...flow, goForward: submitStep }}
      title={t('setup.intention.title')}
      forwardLabel={t('setup.finish')}
    >
      <IntentionField label={t('setup.intention.optionalLabel')} draft={draft} />
    </StepLayout>
  );
}
