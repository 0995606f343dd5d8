// Offers to write an intention, and finishes onboarding.
import type { ReactNode } from 'react';

import { IntentionField } from '../../components/intention/IntentionField';
import type { IntentionDraft } from '../../components/intention/useIntentionDraft';
import { useTranslator } from '../../i18n/TranslatorContext';
import { StepLayout, type StepProps } from './StepLayout';

interface Props extends StepProps {
  draft: IntentionDraft;
}

export function IntentionStep({ flow, draft }: Props): ReactNode {
  const { t } = useTranslator();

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
