// The stored format of the preferences.
import * as v from 'valibot';

import { LANGUAGE_CODES } from '../../i18n/languages';
import { CALCULATION_SCHEMA, LOCATION_SCHEMA } from '../../prayer/schemas';
import { PRAYERS } from '../../prayer/types';
import type { SliceFormat } from '../../storage/sliceFormat';
import { SEED_COLOR_NAMES } from '../../theme/colors';
import { migrateCalculation } from '../location/calculationMigration';
import type { Preferences } from './preferencesSlice';

export const PREFERENCES_FORMAT: SliceFormat<Preferences> = {
  fieldSchemas: {
    language: v.picklist(LANGUAGE_CODES),
    seedColor: v.picklist(SEED_COLOR_NAMES),
    reciterId: v.nullable(v.string()),
    speed: v.number(),
    isSoundEnabled: v.boolean(),
    showTransliteration: v.nullable(v.boolean()),
    isTransliterationUnderWords: v.boolean(),
    showWordMeanings: v.nullable(v.boolean()),
    hasSeenFeedHint: v.boolean(),
    textSize: v.number(),
    location: v.nullable(LOCATION_SCHEMA),
    calculation: CALCULATION_SCHEMA,
    isSuggestionPending: v.boolean(),
    enabledPrayers: v.pipe(v.array(v.picklist(PRAYERS)), v.nonEmpty()),
    isFridayRuleEnabled: v.boolean(),
    intention: v.nullable(v.object({ text: v.string(), updatedAtMs: v.number() })),
    onboardedAtMs: v.nullable(v.number()),
  },
  migrations: { 2: migrateCalculation },
};
