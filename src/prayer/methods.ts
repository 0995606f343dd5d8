// The calculation methods, and the method that each country's authority uses.
import { CalculationMethod, CalculationParameters } from 'adhan';

import type { MethodId, Prayer } from './types';

interface NationalMethod {
  /** The sun's depression below the horizon at Fajr, in degrees. */
  fajrAngle: number;
  /** The sun's depression below the horizon at Isha, in degrees. */
  ishaAngle: number;
  /** The safety margins that the authority's published tables add. */
  marginMinutes?: Partial<Record<Prayer, number>>;
}

function defineMethod(method: NationalMethod): () => CalculationParameters {
  return () => {
    const parameters = new CalculationParameters('Other', method.fajrAngle, method.ishaAngle);
    parameters.adjustments = { ...parameters.adjustments, ...method.marginMinutes };
    return parameters;
  };
}

const METHODS: Record<MethodId, () => CalculationParameters> = {
  MuslimWorldLeague: CalculationMethod.MuslimWorldLeague,
  UmmAlQura: CalculationMethod.UmmAlQura,
  Egyptian: CalculationMethod.Egyptian,
  Karachi: CalculationMethod.Karachi,
  NorthAmerica: CalculationMethod.NorthAmerica,
  MoonsightingCommittee: CalculationMethod.MoonsightingCommittee,
  Algeria: defineMethod({ fajrAngle: 18, ishaAngle: 17 }),
  Dubai: CalculationMethod.Dubai,
  France: defineMethod({ fajrAngle: 12, ishaAngle: 12 }),
  Indonesia: defineMethod({
    fajrAngle: 20,
    ishaAngle: 18,
    marginMinutes: { fajr: 2, dhuhr: 4, asr: 3, maghrib: 3, isha: 3 },
  }),
  Kuwait: CalculationMethod.Kuwait,
  Malaysia: defineMethod({
    fajrAngle: 18,
    ishaAngle: 18,
    marginMinutes: { fajr: 2, dhuhr: 3, asr: 2, maghrib: 2, isha: 2 },
  }),
  Morocco: defineMethod({ fajrAngle: 19, ishaAngle: 17, marginMinutes: { dhuhr: 5, maghrib: 5 } }),
  Qatar: CalculationMethod.Qatar,
  Russia: defineMethod({ fajrAngle: 16, ishaAngle: 15 }),
  Singapore: CalculationMethod.Singapore,
  Tehran: CalculationMethod.Tehran,
  Tunisia: defineMethod({ fajrAngle: 18, ishaAngle: 18 }),
  Turkey: CalculationMethod.Turkey,
};

export const DEFAULT_METHOD: MethodId = 'MuslimWorldLeague';

/** In display order: the international methods, then the national ones. */
export const METHOD_IDS = Object.keys(METHODS) as MethodId[];

const COUNTRY_CODES: Partial<Record<MethodId, string[]>> = {
  UmmAlQura: ['SA'],
  Egyptian: ['EG'],
  Karachi: ['PK', 'IN', 'BD', 'AF'],
  NorthAmerica: ['US', 'CA'],
  MoonsightingCommittee: ['GB'],
  Algeria: ['DZ'],
  Dubai: ['AE'],
  France: ['FR'],
  Indonesia: ['ID'],
  Kuwait: ['KW'],
  Malaysia: ['MY'],
  Morocco: ['MA'],
  Qatar: ['QA'],
  Russia: ['RU'],
  Singapore: ['SG'],
  Tehran: ['IR'],
  Tunisia: ['TN'],
  Turkey: ['TR'],
};

/** Returns a new object on each call, so the caller may modify it. */
export function createMethodParameters(method: MethodId): CalculationParameters {
  return METHODS[method]();
}

/** The method for an ISO 3166-1 alpha-2 `isoCode`, or `DEFAULT_METHOD` where it has none. */
export function methodForCountry(isoCode: string): MethodId {
  const countryCode = isoCode.trim().toUpperCase();
  return (
    METHOD_IDS.find((method) => COUNTRY_CODES[method]?.includes(countryCode)) ?? DEFAULT_METHOD
  );
}
