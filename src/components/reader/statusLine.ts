// Chooses what the readers say about the lock.
import type { RootState } from '../../store/createAppStore';
import { selectHolds } from '../../store/holdSelectors';
import { selectReadingStatus } from '../../store/lock';
import { selectCurrentGoal } from '../../store/prayerSelectors';
import { selectTranslator } from '../../store/preferences';
import type { IconName } from '../Icon';

interface StatusLine {
  icon: IconName;
  color: 'accent' | 'textMuted';
  text: string;
}

export function selectStatusLine(state: RootState): StatusLine | null {
  const { t } = selectTranslator(state);
  const goal = selectCurrentGoal(state);
  const isGoalOpen = goal !== null && !goal.isMet;
  const ruleHolds = selectHolds(state).filter(({ kind }) => kind === 'rule');

  if (selectReadingStatus(state) === 'idle' && (isGoalOpen || ruleHolds.length > 0)) {
    return { icon: 'pause-circle-outline', color: 'accent', text: t('reader.status.idle') };
  }
  if (isGoalOpen) {
    const text = t('reader.status.minutesLeft', { count: Math.ceil(goal.secondsLeft / 60) });
    return { icon: 'hourglass-outline', color: 'textMuted', text };
  }
  if (ruleHolds.length > 0) {
    const labels = ruleHolds.flatMap(({ title, detail }) =>
      ruleHolds.length === 1 ? [title, detail] : title,
    );
    const text = t('reader.status.heldBy', { rules: labels.join(' · ') });
    return { icon: 'lock-closed-outline', color: 'textMuted', text };
  }
  return goal && { icon: 'lock-open-outline', color: 'accent', text: t('reader.status.unlocked') };
}
