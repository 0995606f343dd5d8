// The icon that stands for each prayer's time of day.
import type { Prayer } from '../../prayer/types';
import type { IconName } from '../ui/Icon';

export const PRAYER_ICONS: Record<Prayer, IconName> = {
  fajr: 'sparkles-outline',
  dhuhr: 'sunny-outline',
  asr: 'partly-sunny-outline',
  maghrib: 'cloudy-night-outline',
  isha: 'moon-outline',
};
