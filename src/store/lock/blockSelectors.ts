// What blocks apps at the current instant.
import { describeBlock, type Description } from '../../lock/plan/blockDescription';
import { type Block, listBlocks } from '../../lock/plan/blocks';
import { findFirstUnreadAyah } from '../../lock/rules/rules';
import type { AyahReference } from '../../quran/ayah';
import { createStableSelector } from '../stableSelector';
import {
  selectActiveRules,
  selectLockData,
  selectLockTranslator,
  selectPrayerLocks,
} from './lockSelectors';
import { selectNowMs } from './lockSlice';

export interface BlockView extends Description, Pick<Block, 'id' | 'kind' | 'appIds'> {
  /** Null when any reading counts. */
  firstUnreadAyah: AyahReference | null;
}

/** The prayer lock comes first. Empty when every app is open. */
export const selectBlocks = createStableSelector(
  [selectLockData, selectPrayerLocks, selectActiveRules, selectNowMs, selectLockTranslator],
  (data, locks, activeRules, nowMs, translator): BlockView[] => {
    if (!data) return [];
    const { apps, occurrences } = data;
    return listBlocks({ apps, locks, activeRules, occurrences }, nowMs)
      .filter(({ startMs }) => startMs <= nowMs)
      .map((block) => ({
        id: block.id,
        kind: block.kind,
        appIds: block.appIds,
        ...describeBlock(block, translator),
        firstUnreadAyah:
          block.kind === 'rule' ? findFirstUnreadAyah(block.rule.goal, block.occurrence) : null,
      }));
  },
);
