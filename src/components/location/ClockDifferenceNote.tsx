// Says that times are shown on the device's clock, when its UTC offset differs from the location's.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { getZoneOffsetMinutes } from '../../prayer/calendar';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectNowMs } from '../../store/lock/lockSlice';
import { Note } from '../ui/Note';

export function ClockDifferenceNote(): ReactNode {
  const { clock } = useServices();
  const { t } = useTranslator();
  const location = useAppSelector((state) => state.preferences.location);
  const hasDifferentOffset = useAppSelector((state) => {
    if (!location) return false;
    const nowMs = selectNowMs(state);
    return clock.getUtcOffsetMinutes(nowMs) !== getZoneOffsetMinutes(nowMs, location.timeZone);
  });

  if (!location || !hasDifferentOffset) return null;
  return <Note>{t('setup.place.clockDiffers', { city: location.city })}</Note>;
}
