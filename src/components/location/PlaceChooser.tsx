// Sets the location from the device's position or from a city search.
import { type ReactNode, useRef, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { findNearestCity } from '../../places/cities';
import type { Location } from '../../prayer/types';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { chooseLocation } from '../../store/location/locationThunks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Hero';
import { showToast } from '../ui/ToastHost';
import { CitySearch } from './CitySearch';
import { PlaceCard } from './PlaceCard';

interface Props {
  /** Drawn in the location's card, under its times. */
  cardFooter?: ReactNode;
}

type LocateFailure = 'denied' | 'unavailable';

export function PlaceChooser({ cardFooter }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { clock, locator, getContentDatabase } = useServices();
  const { t } = useTranslator();
  const location = useAppSelector((state) => state.preferences.location);
  // The action in progress, or why the last position request failed.
  const [status, setStatus] = useState<'idle' | 'locating' | 'searching' | LocateFailure>('idle');
  // Incremented by each action, so that a late position cannot replace a city chosen after it.
  const actionCount = useRef(0);

  function saveLocation(newLocation: Location): void {
    const { areAdjustmentsCleared } = dispatch(chooseLocation(newLocation));
    if (areAdjustmentsCleared) showToast(t('setup.place.adjustmentsCleared'));
    setStatus('idle');
  }

  async function findDeviceLocation(): Promise<Location | LocateFailure> {
    const position = await locator.getPosition();
    if (position.outcome !== 'found') return position.outcome;
    return findNearestCity(await getContentDatabase(), position.coordinates, clock.getTimeZone());
  }

  async function locateDevice(): Promise<void> {
    const actionNumber = ++actionCount.current;
    setStatus('locating');
    const result = await findDeviceLocation().catch((): LocateFailure => 'unavailable');
    if (actionNumber !== actionCount.current) return;
    if (typeof result === 'string') setStatus(result);
    else saveLocation(result);
  }

  function openSearch(): void {
    actionCount.current++;
    setStatus('searching');
  }

  return (
    <>
      {location ? (
        <PlaceCard city={location.city} footer={cardFooter} />
      ) : (
        <Hero icon="location-outline" message={t('setup.place.body')} />
      )}
      {(status === 'denied' || status === 'unavailable') && (
        <Banner severity="info" message={t(`setup.place.${status}`)} />
      )}
      <Button
        variant={location ? 'secondary' : 'primary'}
        icon="navigate-outline"
        label={t('setup.place.locate')}
        isBusy={status === 'locating'}
        onPress={locateDevice}
        testID="locate"
      />
      <Button
        variant="secondary"
        icon="search-outline"
        label={t('setup.place.search')}
        onPress={openSearch}
        testID="open-city-search"
      />
      {status === 'searching' && (
        <CitySearch onSelect={saveLocation} onClose={() => setStatus('idle')} />
      )}
    </>
  );
}
