// The random commands of the lock's property test.
import {
  type Arbitrary,
  boolean,
  constant,
  constantFrom,
  integer,
  nat,
  oneof,
  option,
  record,
  subarray,
} from 'fast-check';

import { METHOD_IDS } from '../../src/prayer/methods';
import { PRAYERS } from '../../src/prayer/types';
import { pickAndAddApps, removeApp } from '../../src/store/blockedApps/blockedAppThunks';
import { selectBlockedApps } from '../../src/store/lock/lockSlice';
import { startLockNow } from '../../src/store/lock/lockThunks';
import { endPause } from '../../src/store/lock/pause';
import { setPrayerEnabled, updatePreferences } from '../../src/store/preferences/preferencesSlice';
import { deleteRule, saveRule } from '../../src/store/rules/ruleThunks';
import {
  AUCKLAND,
  CAIRO,
  createApps,
  DAY_MS,
  HONOLULU,
  HOUR_MS,
  JAKARTA,
  LONDON,
  LONGYEARBYEN,
} from './lockFixtures';
import type { LockModel } from './LockModel';

export interface LockCommand {
  run(model: LockModel): unknown;
  /** What fast-check prints in a counterexample. */
  toString(): string;
}

const location = constantFrom(CAIRO, LONDON, JAKARTA, AUCKLAND, HONOLULU, LONGYEARBYEN);
const ruleId = constantFrom('rule-0', 'rule-1', 'rule-2', 'rule-3');
const durationMs = oneof(nat(HOUR_MS), nat(8 * HOUR_MS), nat(3 * DAY_MS));
const clockOffsetMs = record({
  distanceMs: oneof(durationMs, nat(40 * DAY_MS)),
  sign: constantFrom(1, -1),
}).map(({ distanceMs, sign }) => sign * distanceMs);
const ruleFields = record({
  goal: constantFrom(
    { type: 'surah', surah: 112 },
    { type: 'ayahs', surah: 18, ayahCount: 5 },
    { type: 'minutes', minutes: 1 },
  ),
  schedule: constantFrom('once', 'daily', 'weekdays'),
  days: subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  startMinute: option(nat(1439), { freq: 3 }),
});

function defineCommand<Input>(
  name: string,
  weight: number,
  input: Arbitrary<Input>,
  runCommand: (model: LockModel, input: Input) => unknown,
) {
  const arbitrary = input.map((value): LockCommand => ({
    run: (model) => runCommand(model, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
  return { weight, arbitrary };
}

export const lockCommand = oneof(
  defineCommand('wait', 24, durationMs, ({ phone }, waitMs) => phone.advanceTime(waitMs)),
  defineCommand('waitKilled', 12, oneof(durationMs, nat(10 * DAY_MS)), (model, waitMs) =>
    model.waitWithAppKilled(waitMs),
  ),
  defineCommand('waitPastPlan', 1, constant(35 * DAY_MS), (model, waitMs) =>
    model.waitWithAppKilled(waitMs),
  ),
  defineCommand('approachLock', 3, nat(20_000), (model, leadMs) => model.approachNextLock(leadMs)),
  defineCommand(
    'read',
    16,
    record({ seconds: oneof(nat(20), nat(90), constant(300)), isPlaying: boolean() }),
    (model, { seconds, isPlaying }) => model.readFor(seconds, isPlaying),
  ),
  defineCommand('hearAyahs', 4, constantFrom([18, 6], [18, 110], [112, 4]), ({ phone }, range) =>
    phone.hearAyahs(range[0], 1, range[1]),
  ),
  defineCommand('killAtWrite', 12, nat(30), ({ phone }, writeCount) => {
    phone.writesUntilKill = writeCount;
  }),
  defineCommand('moveClock', 6, clockOffsetMs, ({ phone }, offsetMs) =>
    phone.setWallClock(phone.clock.getEpochMs() + offsetMs),
  ),
  defineCommand('visitWrongTime', 2, clockOffsetMs, (model, offsetMs) =>
    model.visitWrongTime(offsetMs),
  ),
  defineCommand('restoreBackup', 1, durationMs, (model, ageMs) => model.restoreBackup(ageMs)),
  defineCommand(
    'pause',
    3,
    record({ dayCount: constantFrom(1, 1, 2, 2, 3, 6, 40), waitsForEnd: boolean() }),
    (model, { dayCount, waitsForEnd }) => model.pauseFor(dayCount, waitsForEnd),
  ),
  defineCommand('endPause', 5, constant(null), ({ phone }) => phone.dispatchAction(endPause())),
  defineCommand('setDeviceZone', 3, location, ({ phone }, { timeZone }) =>
    phone.changeSystemSetting(() => phone.clock.setTimeZone(timeZone)),
  ),
  defineCommand(
    'updatePreferences',
    8,
    oneof(
      record({ location }),
      record({ isFridayRuleEnabled: boolean() }),
      record({
        calculation: record({
          method: constantFrom(...METHOD_IDS),
          asrSchool: constantFrom('standard', 'hanafi'),
          adjustmentMinutes: record({
            fajr: integer({ min: -60, max: 60 }),
            maghrib: integer({ min: -60, max: 60 }),
          }),
        }),
      }),
    ),
    (model, preferences) => model.changeSettings(updatePreferences(preferences)),
  ),
  defineCommand(
    'setPrayerEnabled',
    6,
    record({ prayer: constantFrom(...PRAYERS), isEnabled: boolean() }),
    (model, setting) => model.changeSettings(setPrayerEnabled(setting)),
  ),
  defineCommand('startNow', 2, constant(null), ({ phone }) => phone.dispatchAction(startLockNow())),
  defineCommand('setEntitlement', 4, constantFrom('active', 'lapsed'), ({ phone }, status) =>
    phone.billing.state.updateFields({ status }),
  ),
  defineCommand('addApps', 3, subarray(createApps(5)), ({ phone }, apps) => {
    phone.selection = { apps };
    return phone.dispatchAction(pickAndAddApps());
  }),
  defineCommand('removeApp', 2, nat(4), ({ phone }, appIndex) =>
    phone.dispatchAction(removeApp(phone.selectState(selectBlockedApps)[appIndex]?.id)),
  ),
  defineCommand(
    'saveRule',
    8,
    record({ id: ruleId, fields: ruleFields, appIndexes: subarray([0, 1, 2], { minLength: 1 }) }),
    ({ phone }, { id, fields, appIndexes }) => {
      const appIds = appIndexes.map((index) => phone.selectState(selectBlockedApps)[index]?.id);
      return phone.dispatchAction(saveRule({ ...fields, appIds }, id));
    },
  ),
  defineCommand('deleteRule', 1, ruleId, ({ phone }, id) => phone.dispatchAction(deleteRule(id))),
);
