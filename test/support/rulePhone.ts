// A subscriber's TestPhone, for the tests of custom rules.
import type { RuleDraft } from '../../src/lock/types';
import { selectNextStartMs, selectRuleViews } from '../../src/store/rules/ruleSelectors';
import { CAIRO, createApps } from './lockFixtures';
import { PREMIUM, TestPhone } from './TestPhone';

/** Only Isha locks, so that until then only rules block. */
function createPhone({ location = CAIRO, ...options }): Promise<TestPhone> {
  return TestPhone.createOnboarded({
    entitlement: PREMIUM,
    apps: createApps(3),
    preferences: { location, enabledPrayers: ['isha'], isFridayRuleEnabled: false },
    ...options,
  });
}

/** At Monday's Dhuhr in Cairo. The rules have the ids `rule-0`, `rule-1` and so on. */
export function createPhoneWithRules(...rules: RuleDraft[]): Promise<TestPhone> {
  return createPhone({ rules });
}

/** `timestamp` is in ISO 8601. */
export function createPhoneAt(timestamp: string, location = CAIRO): Promise<TestPhone> {
  return createPhone({ nowMs: Date.parse(timestamp), location });
}

/** The view of the first custom rule, with its next start. */
export function getCustomRule(phone: TestPhone) {
  const view = phone.selectState(selectRuleViews)[1];
  const nextStartMs = phone.selectState((state) =>
    selectNextStartMs(state, view.rule, phone.clock),
  );
  return { ...view, nextStartMs };
}
