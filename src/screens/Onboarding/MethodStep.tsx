// Asks for the calculation method. The main button takes the suggestion for the chosen country.
import type { ReactNode } from 'react';

import { KeepMethodButton } from '../../components/location/KeepMethodButton';
import { MethodChooser } from '../../components/location/MethodChooser';
import { TimesPreview } from '../../components/prayers/TimesPreview';
import { Card } from '../../components/ui/Card';
import { Intro } from '../../components/ui/Intro';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingSuggestion } from '../../store/location/locationSelectors';
import { chooseMethod } from '../../store/location/locationThunks';
import { StepLayout, type StepProps } from './StepLayout';

export function MethodStep({ flow }: StepProps): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const suggestion = useAppSelector(selectPendingSuggestion);

  function goForward(): void {
    if (suggestion) dispatch(chooseMethod(suggestion));
    flow.goForward();
  }

  return (
    <StepLayout
      flow={{ ...flow, goForward }}
      title={t('setup.method.title')}
      forwardLabel={suggestion ? t('setup.method.useSuggested') : undefined}
      action={suggestion && <KeepMethodButton suggestion={suggestion} onKept={flow.goForward} />}
    >
      <Intro icon="time-outline" message={t('setup.method.body')} />
      <Card>
        <TimesPreview />
      </Card>
      <MethodChooser preselection={suggestion} />
    </StepLayout>
  );
}
