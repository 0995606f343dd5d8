// Chooses what the readers say about the lock.
import type { RootState } from '../../store/createAppStore';
import { selectBlocks } from '../../store/lock/blockSelectors';
import { selectReadingStatus } from '../../store/lock/lockSlice';
import { selectCurrentGoal } from '../../store/lock/prayerSelectors';
import { selectTranslator } from '../../store/preferences/preferencesSlice';
import type { IconName } from '../ui/Icon';

interface StatusLine {
  icon: IconName;
  color: 'accent' | 'textMuted';
  text: string;
}

export function selectStatusLine(state: RootState): StatusLine | null {
  const { t } = selectTranslator(state);
  const goal = selectCurrentGoal(state);
  const isGoalOpen = goal !== null && !goal.isMet;
  const ruleBlocks = selectBlocks(state).filter(({ kind }) => kind === 'rule');

  if (selectReadingStatus(state) === 'idle' && (isGoalOpen || ruleBlocks.length > 0)) {
    return { icon: 'pause-circle-outline', color: 'accent', text: t('reader.status.idle') };
  }
  if (isGoalOpen) {
    const text = t('reader.status.minutesLeft', { count: Math.ceil(goal.secondsLeft / 60) });
    return { icon: 'hourglass-outline', color: 'textMuted', text };
  }
  if (ruleBlocks.length > 0) {
    const labels = ruleBlocks.flatMap(({ title, detail }) =>
      ruleBlocks.length === 1 ? [title, detail] : title,
    );
    const text = t('reader.status.heldBy', { rules: labels.join(' · ') });
    return { icon: 'lock-closed-outline', color: 'textMuted', text };
  }
  return goal && { icon: 'lock-open-outline', color: 'accent', text: t('reader.status.unlocked') };
}
