// Chooses what the readers say about the count and the lock.
import { localizeDigits } from '../../i18n/digits';
import type { RootState } from '../../store/createAppStore';
import { selectIsShieldClear, selectReadingStatus } from '../../store/lock/lockSlice';
import {
  selectCanBlockApps,
  selectCurrentGoal,
  selectIsPrayerUnmet,
} from '../../store/lock/prayerSelectors';
import { selectTranslator } from '../../store/preferences/preferencesSlice';
import { selectGoalProgress, selectShownRuleBlock } from '../../store/reading/readingSelectors';
import { formatPlaybackTime } from '../player/formatPlaybackTime';
import type { IconName } from '../ui/Icon';

interface StatusLine {
  icon: IconName;
  color: 'accent' | 'textMuted';
  text: string;
}

/** Null unless a goal in minutes is unmet. */
export function selectTimeLeftText(state: RootState): string | null {
  const { t, language } = selectTranslator(state);
  const secondsLeft = selectGoalProgress(state)?.secondsLeft;
  if (!secondsLeft) return null;
  const time = localizeDigits(formatPlaybackTime(secondsLeft * 1000), language);
  return t('reader.status.timeLeft', { time });
}

/**
 * What is left to read, or the state of the apps once nothing is. Null when no app was blocked,
 * and until the shield has answered.
 */
export function selectLockLine(state: RootState): StatusLine | null {
  const { t } = selectTranslator(state);
  const timeLeftText = selectTimeLeftText(state);
  const ruleTitle = selectShownRuleBlock(state)?.title;
  const canBlock = selectCanBlockApps(state);

  if (timeLeftText && selectIsPrayerUnmet(state)) {
    return { icon: 'hourglass-outline', color: 'textMuted', text: timeLeftText };
  }
  if (ruleTitle) {
    const text = canBlock ? t('reader.status.blockedBy', { rules: ruleTitle }) : ruleTitle;
    return { icon: 'lock-closed-outline', color: 'textMuted', text };
  }
  if (canBlock && selectIsShieldClear(state)) {
    return { icon: 'lock-open-outline', color: 'accent', text: t('reader.status.unlocked') };
  }
  if (canBlock && state.errors.bySource.shield) {
    return { icon: 'alert-circle-outline', color: 'accent', text: t('reader.status.shieldFailed') };
  }
  return null;
}

/** The request for a touch. Null while the count is safe, and when no goal needs the time. */
export function selectTouchPrompt(state: RootState): StatusLine | null {
  const { t } = selectTranslator(state);
  const status = selectGoalProgress(state) && selectReadingStatus(state);

  if (status === 'idle') {
    return { icon: 'pause-circle-outline', color: 'accent', text: t('reader.status.idle') };
  }
  if (status === 'expiring') {
    return { icon: 'hand-left-outline', color: 'accent', text: t('reader.status.expiring') };
  }
  return null;
}

export function selectStatusLine(state: RootState): StatusLine {
  const line = selectTouchPrompt(state) ?? selectLockLine(state);
  if (line) return line;
  const text = selectTranslator(state).t('reader.status.done');
  return { icon: 'checkmark-circle-outline', color: 'accent', text };
}

/** From 0 to 1. Null when no lock is running and none was just met. */
export function selectProgressFraction(state: RootState): number | null {
  return selectGoalProgress(state)?.fraction ?? (selectCurrentGoal(state) ? 1 : null);
}
