// A star that shows the state of one prayer's lock.
import type { ReactNode } from 'react';

import type { TodayPrayer } from '../../store/lock/prayerSelectors';
import { Icon, type IconName } from '../ui/Icon';
import { Star } from '../ui/Star';
import { PRAYER_ICONS } from './prayerIcons';

/** Any other state shows the prayer's own icon. */
const STATE_ICONS: Partial<Record<TodayPrayer['state'], IconName>> = {
  locked: 'lock-closed',
  done: 'checkmark',
  missed: 'ellipse-outline',
  skipped: 'remove',
  ineffective: 'lock-open-outline',
};

type Props = Pick<TodayPrayer, 'prayer' | 'state'>;

export function PrayerStar({ prayer, state }: Props): ReactNode {
  const isLocked = state === 'locked';
  const color = isLocked || state === 'done' ? 'accent' : 'border';

  return (
    <Star size={40} color={color} isFilled={isLocked}>
      <Icon
        name={STATE_ICONS[state] ?? PRAYER_ICONS[prayer]}
        size={18}
        color={isLocked ? 'onAccent' : color}
      />
    </Star>
  );
}
