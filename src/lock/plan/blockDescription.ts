// Names a prayer lock or a rule and says what is left, for the screens and the block screen alike.
import { millisecondsInMinute } from 'date-fns/constants';

import type { Translator } from '../../i18n/translator';
import { getGoalRemainder, type RuleProgress } from '../rules/rules';
import { GOAL_MS } from '../schedule/windows';
import type { Rule } from '../types';
import type { Block } from './blocks';

export interface LockTranslator {
  t: Translator['t'];
  getSurahName: (surah: number) => string;
}

export interface Description {
  title: string;
  /** What is left to read. */
  detail: string;
}

function getRuleTitle({ goal, isSystem }: Rule, { t, getSurahName }: LockTranslator): string {
  if (isSystem) return t('lock.ruleTitle.friday');
  if (goal.type === 'minutes') return t('lock.ruleTitle.minutes', { count: goal.minutes });
  const surah = getSurahName(goal.surah);
  return goal.type === 'ayahs'
    ? t('lock.ruleTitle.ayahs', { count: goal.ayahCount, surah })
    : t('lock.ruleTitle.surah', { surah });
}

export function describeRule(
  rule: Rule,
  progress: RuleProgress,
  translator: LockTranslator,
): Description {
  const count = getGoalRemainder(rule.goal, progress);
  const remainderKey = rule.goal.type === 'minutes' ? 'lock.minutesLeft' : 'lock.ayahsLeft';
  const detail = count === 0 ? translator.t('lock.goalMet') : translator.t(remainderKey, { count });
  return { title: getRuleTitle(rule, translator), detail };
}

export function describeBlock(block: Block, translator: LockTranslator): Description {
  if (block.kind === 'rule') return describeRule(block.rule, block.occurrence, translator);
  const count = Math.ceil((GOAL_MS - block.window.readMs) / millisecondsInMinute);
  return {
    title: translator.t(`common.prayers.${block.window.prayer}`),
    detail: translator.t('lock.minutesLeft', { count }),
  };
}
