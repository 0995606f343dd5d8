// Sets the location from the device's position or from a city search.
import { type ReactNode, useRef, useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { findNearestCity } from '../../places/cities';
import { isKnownTimeZone } from '../../prayer/calendar';
import type { Location } from '../../prayer/types';
import { getDeviceTimeZone } from '../../services/clock';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';
import { TimesPreview } from '../prayers/TimesPreview';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Hero } from '../ui/Hero';
import { Text } from '../ui/Text';
import { CitySearch } from './CitySearch';

type LocateFailure = 'denied' | 'unavailable';

/** An older device may not know a renamed zone, such as Europe/Kyiv. */
function resolveTimeZone(timeZone: string): string {
  return isKnownTimeZone(timeZone) ? timeZone : getDeviceTimeZone();
}

export function PlaceChooser(): ReactNode {
  const dispatch = useAppDispatch();
  const { locator, getContentDatabase } = useServices();
  const { t, language } = useTranslator();
  const location = useAppSelector((state) => state.preferences.location);
  // The action in progress, or why the last position request failed.
  const [status, setStatus] = useState<'idle' | 'locating' | 'searching' | LocateFailure>('idle');
  // Incremented by each action, so that a late position cannot replace a city chosen after it.
  const actionCount = useRef(0);

  function saveLocation({ lat, lng, city, countryCode, timeZone }: Location): void {
    const newLocation = { lat, lng, city, countryCode, timeZone: resolveTimeZone(timeZone) };
    dispatch(updatePreferences({ location: newLocation }));
    setStatus('idle');
  }

  async function findDeviceLocation(): Promise<Location | LocateFailure> {
    const position = await locator.getPosition();
    if (position.outcome !== 'found') return position.outcome;
    return findNearestCity(await getContentDatabase(), position.coordinates, language);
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
        <Card testID="chosen-place">
          <Text variant="title" isCentered aria-live="polite">
            {location.city}
          </Text>
          <TimesPreview />
        </Card>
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
