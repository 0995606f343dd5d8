// Asks where to calculate prayer times for.
import type { ReactNode } from 'react';

import { PlaceChooser } from '../../components/location/PlaceChooser';
import { Intro } from '../../components/ui/Intro';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { StepLayout, type StepProps } from './StepLayout';

export function PlaceStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslator();
  const hasLocation = useAppSelector((state) => state.preferences.location !== null);

  return (
    <StepLayout flow={flow} title={t('setup.place.title')} isIncomplete={!hasLocation}>
      {hasLocation && <Intro icon="location-outline" message={t('setup.place.body')} />}
      <PlaceChooser />
    </StepLayout>
  );
}
