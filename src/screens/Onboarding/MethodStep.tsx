// Asks for the calculation method, under the times that it gives today.
import type { ReactNode } from 'react';

import { MethodChooser } from '../../components/location/MethodChooser';
import { TimesPreview } from '../../components/prayers/TimesPreview';
import { Card } from '../../components/ui/Card';
import { Intro } from '../../components/ui/Intro';
import { useTranslator } from '../../i18n/TranslatorContext';
import { StepLayout, type StepProps } from './StepLayout';

export function MethodStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslator();

  return (
    <StepLayout flow={flow} title={t('setup.method.title')}>
      <Intro icon="time-outline" message={t('setup.method.body')} />
      <Card>
        <TimesPreview />
      </Card>
      <MethodChooser />
    </StepLayout>
  );
}
