// Validates the persisted fields that would crash the app or mistime a lock if they were corrupt.
import * as v from 'valibot';

import { LANGUAGE_CODES } from '../../i18n/languages';
import { isKnownTimeZone } from '../../prayer/calendar';
import { METHOD_IDS } from '../../prayer/methods';
import { PRAYERS } from '../../prayer/types';
import { isValidAyah } from '../../quran/ayah';
import { SEED_COLORS } from '../../theme/colors';

function createRangeSchema(limit: number): v.GenericSchema {
  return v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));
}

/** Keyed by AsyncStorage key, then by field. */
const FIELD_SCHEMAS: Record<string, Record<string, v.GenericSchema>> = {
  'persist:preferences': {
    language: v.picklist(LANGUAGE_CODES),
    seedColor: v.picklist(Object.keys(SEED_COLORS)),
    speed: v.number(),
    textSize: v.number(),
    location: v.nullable(
      v.object({
        lat: createRangeSchema(90),
        lng: createRangeSchema(180),
        city: v.string(),
        countryCode: v.string(),
        timeZone: v.pipe(v.string(), v.check(isKnownTimeZone)),
      }),
    ),
    calculation: v.object({
      method: v.picklist(METHOD_IDS),
      asrSchool: v.picklist(['standard', 'hanafi']),
      adjustmentMinutes: v.optional(v.record(v.picklist(PRAYERS), v.number())),
    }),
    enabledPrayers: v.pipe(v.array(v.picklist(PRAYERS)), v.nonEmpty()),
    intention: v.nullable(v.object({ text: v.string() })),
  },
  'persist:readingPosition': {
    reelsAyah: v.pipe(
      v.object({ surah: v.number(), ayah: v.number() }),
      v.check(({ surah, ayah }) => isValidAyah(surah, ayah)),
    ),
    mushafPage: v.number(),
  },
  'persist:azkar': {
    talliesByDate: v.record(v.string(), v.record(v.string(), v.number())),
  },
};

export function isStoredFieldValid(key: string, field: string, value: unknown): boolean {
  const schema = FIELD_SCHEMAS[key]?.[field];
  return !schema || v.is(schema, value);
}
