// The types shared by prayer time calculation and its callers.

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** A calendar date in the place's time zone, formatted `YYYY-MM-DD`. */
export type CalendarDate = string;

/** Each prayer's start in epoch milliseconds, rounded to a whole minute. */
export type PrayerTimes = Record<Prayer, number>;

export type AsrSchool = 'standard' | 'hanafi';

/** These ids are stored. Those of adhan's methods are adhan's own names. */
export type MethodId =
  | 'MuslimWorldLeague'
  | 'Egyptian'
  | 'Karachi'
  | 'UmmAlQura'
  | 'Dubai'
  | 'MoonsightingCommittee'
  | 'NorthAmerica'
  | 'Kuwait'
  | 'Qatar'
  | 'Singapore'
  | 'Tehran'
  | 'Turkey'
  | 'Malaysia'
  | 'Indonesia'
  | 'Morocco'
  | 'Algeria'
  | 'Tunisia'
  | 'France'
  | 'FranceGrandeMosquee'
  | 'Russia'
  | 'RussiaDum'
  | 'Bangladesh'
  | 'DiyanetEurope'
  | 'Iraq'
  | 'Jordan'
  | 'Kazakhstan'
  | 'Kyrgyzstan'
  | 'Oman'
  | 'Uzbekistan';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Location extends Coordinates {
  /** Display name, from the bundled city list. */
  city: string;
  /** ISO 3166-1 alpha-2 code. */
  countryCode: string;
  /** IANA time zone id. */
  timeZone: string;
}

export interface MethodChoice {
  method: MethodId;
  asrSchool: AsrSchool;
}

export interface Calculation extends MethodChoice {
  /** Offset per prayer, from -60 to 60. An absent prayer is not adjusted. */
  adjustmentMinutes?: Partial<Record<Prayer, number>>;
}

/** Every input that prayer times depend on, apart from the date. */
export type Place = Coordinates & Pick<Location, 'timeZone'> & Calculation;

export interface PrayerDay {
  times: PrayerTimes;
  /** True for each time that a high-latitude rule supplied instead of the sun's position. */
  isEstimated: Record<Prayer, boolean>;
}

/** Builds a record with one value per prayer. */
export function mapPrayers<Value>(getValue: (prayer: Prayer) => Value): Record<Prayer, Value> {
  return {
    fajr: getValue('fajr'),
    dhuhr: getValue('dhuhr'),
    asr: getValue('asr'),
    maghrib: getValue('maghrib'),
    isha: getValue('isha'),
  };
}
