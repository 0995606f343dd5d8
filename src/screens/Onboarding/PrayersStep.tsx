// Asks which prayers start a lock.
import type { ReactNode } from 'react';

import { PrayerChooser } from '../../components/prayers/PrayerChooser';
import { useTranslator } from '../../i18n/TranslatorContext';
import { StepLayout, type StepProps } from './StepLayout';

export function PrayersStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslator();

  return (
    <StepLayout flow={flow} title={t('setup.prayers.title')}>
      <PrayerChooser />
    </StepLayout>
  );
}
