// What blocks apps at the current instant.
import { describeHold, type Description } from '../lock/describe';
import { type Hold, listHolds } from '../lock/holds';
import { findFirstUnreadAyah } from '../lock/rules';
import type { AyahReference } from '../quran/ayah';
import { selectNowMs } from './lock';
import {
  selectActiveRules,
  selectLockData,
  selectLockTranslator,
  selectPrayerLocks,
} from './lockSelectors';
import { createStableSelector } from './stableSelector';

export interface HoldView extends Description, Pick<Hold, 'id' | 'kind' | 'appIds'> {
  /** Null when any reading counts. */
  firstUnreadAyah: AyahReference | null;
}

/** The prayer lock comes first. Empty when every app is open. */
export const selectHolds = createStableSelector(
  [selectLockData, selectPrayerLocks, selectActiveRules, selectNowMs, selectLockTranslator],
  (data, locks, activeRules, nowMs, translator): HoldView[] => {
    if (!data) return [];
    const { apps, occurrences } = data;
    return listHolds({ apps, locks, activeRules, occurrences }, nowMs)
      .filter(({ startMs }) => startMs <= nowMs)
      .map((hold) => ({
        id: hold.id,
        kind: hold.kind,
        appIds: hold.appIds,
        ...describeHold(hold, translator),
        firstUnreadAyah:
          hold.kind === 'rule' ? findFirstUnreadAyah(hold.rule.goal, hold.occurrence) : null,
      }));
  },
);
