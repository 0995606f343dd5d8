// Validates the URL parameters that select a scenario.
import * as v from 'valibot';

import { LANGUAGE_CODES } from '../../src/i18n/languages';
import { SEED_COLORS, type SeedColorName } from '../../src/theme/colors';
import { INSTALLED_APPS } from '../standIns/installedApps';
import { SCENARIO_NAMES } from './scenarios';

const MAX_HISTORY_DAYS = 36_500;

function createCountSchema(maxCount: number) {
  return v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(maxCount));
}

const optionsSchema = v.object({
  scenario: v.picklist(SCENARIO_NAMES),
  language: v.optional(v.picklist(LANGUAGE_CODES)),
  reciter: v.optional(v.string()),
  color: v.optional(v.picklist(Object.keys(SEED_COLORS) as SeedColorName[])),
  historyDays: v.optional(createCountSchema(MAX_HISTORY_DAYS)),
  appCount: v.optional(createCountSchema(INSTALLED_APPS.length)),
  now: v.optional(v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse))),
});

export type ScenarioQuery = Record<string, string>;
export type ScenarioOptions = v.InferOutput<typeof optionsSchema>;

export const SCENARIO_PARAMETER_NAMES = Object.keys(optionsSchema.entries);

export function parseScenarioQuery(query: ScenarioQuery): ScenarioOptions {
  const result = v.safeParse(optionsSchema, query);
  if (!result.success) throw new Error(`Invalid scenario URL.\n${v.summarize(result.issues)}`);
  return result.output;
}
