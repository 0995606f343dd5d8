// The calculation methods, and the settings that reproduce each country's timetable.
import { CalculationMethod, CalculationParameters, HighLatitudeRule } from 'adhan';

import type { MethodChoice, MethodId } from './types';

/**
 * Where a method's comment names a table, its values were fitted to that table with adhan 4.4.6.
 * docs/prayer-times.md gives the remaining error.
 */
interface NationalMethod {
  /** The sun's depression below the horizon, in degrees. */
  angles: [fajr: number, isha: number];
  /** The safety margins that the published table adds. */
  marginMinutes?: [fajr: number, dhuhr: number, asr: number, maghrib: number, isha: number];
  /** Applies at every latitude. */
  highLatitudeRule?: CalculationParameters['highLatitudeRule'];
}

function defineMethod(method: NationalMethod): () => CalculationParameters {
  const [fajr, dhuhr, asr, maghrib, isha] = method.marginMinutes ?? [0, 0, 0, 0, 0];
  return () => {
    const parameters = new CalculationParameters('Other', ...method.angles);
    parameters.methodAdjustments = { fajr, sunrise: 0, dhuhr, asr, maghrib, isha };
    if (method.highLatitudeRule) parameters.highLatitudeRule = method.highLatitudeRule;
    return parameters;
  };
}

/** The Grande Mosquée de Paris: the Moonsighting Committee, with Isha 90 minutes after Maghrib. */
function createGrandeMosqueeParameters(): CalculationParameters {
  const parameters = CalculationMethod.MoonsightingCommittee();
  parameters.ishaInterval = 90;
  // adhan counts `ishaInterval` from sunset, which excludes Maghrib's margin.
  parameters.methodAdjustments.isha = parameters.methodAdjustments.maghrib;
  return parameters;
}

const METHODS: Record<MethodId, () => CalculationParameters> = {
  // adhan's presets. Its METHODS.md gives their sources.
  MuslimWorldLeague: CalculationMethod.MuslimWorldLeague,
  UmmAlQura: CalculationMethod.UmmAlQura,
  Egyptian: CalculationMethod.Egyptian,
  Karachi: CalculationMethod.Karachi,
  NorthAmerica: CalculationMethod.NorthAmerica,
  MoonsightingCommittee: CalculationMethod.MoonsightingCommittee,
  Dubai: CalculationMethod.Dubai,
  Kuwait: CalculationMethod.Kuwait,
  Qatar: CalculationMethod.Qatar,
  Singapore: CalculationMethod.Singapore,
  Tehran: CalculationMethod.Tehran,
  Turkey: CalculationMethod.Turkey,

  // The table of the Ministry of Religious Affairs for Algiers, 1442 AH.
  Algeria: defineMethod({ angles: [18, 17], marginMinutes: [0, 1, 1, 4, 1] }),
  // The Islamic Foundation's perpetual table for Dhaka.
  Bangladesh: defineMethod({ angles: [18, 18], marginMinutes: [2, 4, 0, 4, 2] }),
  // Diyanet's tables for six European cities, 2026. diyanetEurope.ts has their summer rule.
  DiyanetEurope: defineMethod({ angles: [18, 16], marginMinutes: [0, 5, 4, 7, 0] }),
  // The angles of Musulmans de France, formerly UOIF. France has no single authority.
  France: defineMethod({ angles: [12, 12], marginMinutes: [0, 5, 0, 3, 0] }),
  FranceGrandeMosquee: createGrandeMosqueeParameters,
  // Kemenag's table for Jakarta, 2026.
  Indonesia: defineMethod({ angles: [20, 18], marginMinutes: [2, 4, 3, 3, 3] }),
  // The Sunni Endowment's table for Baghdad.
  Iraq: defineMethod({ angles: [18, 17], marginMinutes: [0, 5, 3, 3, 0] }),
  // The table of the Ministry of Awqaf for Amman, and al-Aqsa's perpetual table.
  Jordan: defineMethod({ angles: [18, 18], marginMinutes: [0, 0, 0, 7, 0] }),
  // The Muftyat's tables for three cities, 2026.
  Kazakhstan: defineMethod({
    angles: [15, 15],
    marginMinutes: [0, 5, 5, 5, 0],
    highLatitudeRule: HighLatitudeRule.TwilightAngle,
  }),
  // The Muftiyat's table for Bishkek, 2027.
  Kyrgyzstan: defineMethod({ angles: [18, 16], marginMinutes: [0, 0, 1, 7, 0] }),
  // JAKIM's tables for Kuala Lumpur and Melaka, 2026.
  Malaysia: defineMethod({ angles: [18, 18], marginMinutes: [2, 3, 2, 2, 2] }),
  // The table of the Ministry of Habous for Casablanca, 2019.
  Morocco: defineMethod({ angles: [19, 17], marginMinutes: [0, 5, 0, 5, 0] }),
  // The table of the Ministry of Endowments for Muscat.
  Oman: defineMethod({ angles: [18, 18], marginMinutes: [0, 5, 5, 5, 0] }),
  // Russia's second convention, which is compared with no table.
  Russia: defineMethod({ angles: [16, 15] }),
  // The table of the Spiritual Administration of Muslims (DUM) for Moscow, 2025.
  RussiaDum: defineMethod({ angles: [18, 15], marginMinutes: [0, 5, 0, 5, 0] }),
  // The table of the National Institute of Meteorology for Tunis, 2026.
  Tunisia: defineMethod({ angles: [18, 18], marginMinutes: [0, 7, 0, 2, 0] }),
  // The Muslim Board's table for Tashkent, November to February.
  Uzbekistan: defineMethod({ angles: [15.5, 15.5], marginMinutes: [0, 0, 0, 4, 0] }),
};

export const DEFAULT_METHOD: MethodId = 'MuslimWorldLeague';

export const METHOD_IDS = Object.keys(METHODS) as MethodId[];

/** The methods that mosques follow in many countries. */
export const COMMON_METHODS: MethodId[] = [
  'MuslimWorldLeague',
  'UmmAlQura',
  'Egyptian',
  'Karachi',
  'NorthAmerica',
  'MoonsightingCommittee',
];

/** By ISO 3166-1 alpha-2 code. The first method is the suggestion. */
const METHODS_BY_COUNTRY: Record<string, MethodId[]> = {
  AE: ['Dubai'],
  AF: ['Karachi'],
  AT: ['DiyanetEurope'],
  BD: ['Bangladesh'],
  BN: ['Singapore'],
  CA: ['NorthAmerica'],
  DE: ['DiyanetEurope'],
  DZ: ['Algeria'],
  EG: ['Egyptian'],
  FR: ['France', 'FranceGrandeMosquee'],
  GB: ['MoonsightingCommittee'],
  ID: ['Indonesia'],
  // GeoNames lists Jerusalem, the city of al-Aqsa's table, under this code.
  IL: ['Jordan'],
  IN: ['Karachi'],
  IQ: ['Iraq'],
  IR: ['Tehran'],
  JO: ['Jordan'],
  KG: ['Kyrgyzstan'],
  KW: ['Kuwait'],
  KZ: ['Kazakhstan'],
  MA: ['Morocco'],
  MY: ['Malaysia'],
  NL: ['DiyanetEurope'],
  OM: ['Oman'],
  PK: ['Karachi'],
  PS: ['Jordan'],
  QA: ['Qatar'],
  RU: ['RussiaDum', 'Russia'],
  SA: ['UmmAlQura'],
  SD: ['Egyptian'],
  SG: ['Singapore'],
  TJ: ['MuslimWorldLeague'],
  TM: ['MuslimWorldLeague'],
  TN: ['Tunisia'],
  TR: ['Turkey'],
  US: ['NorthAmerica'],
  UZ: ['Uzbekistan'],
};

/** The countries whose timetables print the Hanafi Asr. For IN, TJ and TM this is by report. */
const HANAFI_COUNTRY_CODES = ['AF', 'BD', 'IN', 'KG', 'KZ', 'PK', 'TJ', 'TM', 'UZ'];

function normalizeCountryCode(isoCode: string): string {
  return isoCode.trim().toUpperCase();
}

/** Returns a new object on each call, so the caller may modify it. */
export function createMethodParameters(method: MethodId): CalculationParameters {
  return METHODS[method]();
}

/** The suggestion for `isoCode`, then its alternatives. Empty for a country with no suggestion. */
export function listCountryMethods(isoCode: string): readonly MethodId[] {
  return METHODS_BY_COUNTRY[normalizeCountryCode(isoCode)] ?? [];
}

/** The method for an ISO 3166-1 alpha-2 `isoCode`, or `DEFAULT_METHOD` where it has none. */
export function methodForCountry(isoCode: string): MethodId {
  return listCountryMethods(isoCode)[0] ?? DEFAULT_METHOD;
}

/** `methodForCountry`, with the Asr school of that country's timetable. */
export function getSuggestedCalculation(isoCode: string): MethodChoice {
  const isHanafi = HANAFI_COUNTRY_CODES.includes(normalizeCountryCode(isoCode));
  return { method: methodForCountry(isoCode), asrSchool: isHanafi ? 'hanafi' : 'standard' };
}
