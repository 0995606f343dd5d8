// What blocks apps at the current instant.
import { describeBlock, type Description } from '../../lock/plan/blockDescription';
import { type Block, listBlocks } from '../../lock/plan/blocks';
import { findFirstUnreadAyah } from '../../lock/rules/rules';
import type { AyahReference } from '../../quran/ayah';
import { createStableSelector } from '../stableSelector';
import { selectLockData, selectLockSettings, selectLockTranslator } from './lockSelectors';
import { selectNowMs } from './lockSlice';

export interface BlockView extends Description, Pick<Block, 'id' | 'kind' | 'appIds'> {
  /** Null when any reading counts. */
  firstUnreadAyah: AyahReference | null;
}

/** The prayer lock comes first. Empty when every app is open. */
export const selectBlocks = createStableSelector(
  [selectLockData, selectLockSettings, selectNowMs, selectLockTranslator],
  (data, settings, nowMs, translator): BlockView[] => {
    if (!data) return [];
    return listBlocks(data, settings, nowMs)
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
