// Settings: the place, the calculation method and the per-prayer adjustments.
import type { ReactNode } from 'react';

import { MethodChooser } from '../../components/location/MethodChooser';
import { PlaceChooser } from '../../components/location/PlaceChooser';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useGoBack } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPlace } from '../../store/preferences/preferencesSlice';
import { AdjustmentList } from './AdjustmentList';
import { SuggestionButtons } from './SuggestionButtons';

export function LocationScreen(): ReactNode {
  const goBack = useGoBack();
  const { t } = useTranslator();
  const place = useAppSelector(selectPlace);

  return (
    <Screen title={t('setup.method.title')} onBack={goBack} testID="screen-Location">
      <PlaceChooser cardFooter={<SuggestionButtons />} />
      <MethodChooser />
      {place && <AdjustmentList place={place} />}
    </Screen>
  );
}
