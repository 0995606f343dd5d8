// Plans written by the real planner, with the answers that every plan lookup must give.
import { getBlockReason } from '../../dev/standIns/blockReason';
import type { LockPlan } from '../../src/lock/plan/planFormat';
import { getBlockedTokens } from '../../src/lock/plan/planLookup';
import {
  createApps,
  createLargeRuleSet,
  createRule,
  createTestPlan,
  DAY_MS,
  getPrayerMs,
  MINUTE_MS,
  MONDAY,
} from './lockFixtures';

export interface PlanCheck {
  nowMs: number;
  /** In the order of `plan.tokens`. Every other token is not blocked. */
  blocked: { token: string; title: string; detail: string }[];
}

export interface PlanCase {
  name: string;
  /** The stored plan, which can be invalid. Null if none is stored. */
  planJson: string | null;
  checks: PlanCheck[];
}

const FAJR_MS = getPrayerMs(MONDAY, 'fajr');
const PLANNED_AT_MS = FAJR_MS - 30 * MINUTE_MS;

/** Checks both sides of each boundary of the first `intervalCount` intervals, and of the expiry. */
function createValidCase(name: string, plan: LockPlan, intervalCount = Infinity): PlanCase {
  const boundariesMs = plan.intervals
    .slice(0, intervalCount)
    .flatMap(({ startMs, endMs }) => [startMs, endMs]);
  const instantsMs = [...new Set([...boundariesMs, plan.expiresAtMs])].flatMap((boundaryMs) => [
    boundaryMs - 1,
    boundaryMs,
  ]);
  const checks = instantsMs.map((nowMs) => ({
    nowMs,
    blocked: getBlockedTokens(plan, nowMs).map((token) => {
      const { title, detail } = getBlockReason(plan, token, nowMs);
      return { token, title, detail };
    }),
  }));
  return { name, planJson: JSON.stringify(plan), checks };
}

function createUnblockedCase(name: string, planJson: string | null, nowMs = FAJR_MS): PlanCase {
  return { name, planJson, checks: [{ nowMs, blocked: [] }] };
}

/** Only Isha is enabled, because a prayer lock hides the intervals of the rules under it. */
export function createLargePlan(): LockPlan {
  const options = { nowMs: PLANNED_AT_MS, intention: 'ن'.repeat(280) };
  return createTestPlan({ ...options, ...createLargeRuleSet(), enabledPrayers: ['isha'] });
}

export function createPlanCases(): PlanCase[] {
  const options = { nowMs: PLANNED_AT_MS, apps: createApps(3) };
  const fullPlan = createTestPlan({ ...options, intention: 'To start each day with the Quran' });
  const fullPlanJson = JSON.stringify(fullPlan);
  const overlappingRules = [
    createRule({ appIds: ['app-0', 'app-1'], schedule: 'daily', startMinute: 8 * 60 }),
    createRule({
      goal: { type: 'minutes', minutes: 20 },
      appIds: ['app-1', 'app-2'],
      schedule: 'daily',
      startMinute: 8 * 60 + 5,
    }),
  ];

  return [
    createValidCase('30 days', fullPlan),
    createValidCase('one prayer a day', createTestPlan({ ...options, enabledPrayers: ['dhuhr'] })),
    createValidCase(
      'overlapping rules',
      createTestPlan({ ...options, rules: overlappingRules, enabledPrayers: ['isha'] }),
    ),
    createValidCase(
      'right to left',
      createTestPlan({ ...options, language: 'ur', intention: '"نیت" \\ %s %{count}\n🌙' }),
      1,
    ),
    ...[50, 51, 120].map((appCount) =>
      createValidCase(
        `${appCount} apps`,
        createTestPlan({ ...options, apps: createApps(appCount) }),
        1,
      ),
    ),
    createValidCase('100 apps and 50 rules', createLargePlan(), 3),
    createUnblockedCase('expired', fullPlanJson, fullPlan.expiresAtMs + DAY_MS),
    createUnblockedCase('expired early', JSON.stringify({ ...fullPlan, expiresAtMs: FAJR_MS })),
    createUnblockedCase('newer version', JSON.stringify({ ...fullPlan, version: 2 })),
    createUnblockedCase('truncated', fullPlanJson.slice(0, -100)),
    createUnblockedCase('empty', ''),
    createUnblockedCase('missing', null),
  ];
}
