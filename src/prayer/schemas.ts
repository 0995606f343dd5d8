// Validates a stored location and calculation.
import * as v from 'valibot';

import { isKnownTimeZone } from './calendar';
import { METHOD_IDS } from './methods';
import { PRAYERS } from './types';

export const LOCATION_SCHEMA = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  city: v.string(),
  countryCode: v.string(),
  timeZone: v.pipe(v.string(), v.check(isKnownTimeZone)),
});

export const CALCULATION_SCHEMA = v.object({
  method: v.picklist(METHOD_IDS),
  asrSchool: v.picklist(['standard', 'hanafi']),
  adjustmentMinutes: v.optional(v.record(v.picklist(PRAYERS), v.number())),
});
