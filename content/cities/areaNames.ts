// The names and abbreviations of countries and regions.
import { type Language, LANGUAGE_CODES } from '../../src/i18n/languages';
import { createBoundedCache } from '../../src/prayer/boundedCache';

/** What people type that neither CLDR nor GeoNames lists, by country code or region code. */
const ALIASES: Record<string, string[]> = {
  AE: ['UAE', 'Emirates', 'الإمارات', 'امارات'],
  CD: ['DRC'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['Britain', 'Great Britain', 'بريطانيا', 'برطانیہ'],
  MM: ['Burma'],
  NL: ['Holland'],
  SA: ['KSA', 'Saudi', 'السعودية'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'أمريكا', 'امریکہ'],
  'AU.01': ['ACT'],
  'AU.02': ['NSW'],
  'AU.03': ['NT'],
  'AU.04': ['QLD'],
  'AU.05': ['SA'],
  'AU.06': ['TAS'],
  'AU.07': ['VIC'],
  'AU.08': ['WA'],
  'CA.01': ['AB'],
  'CA.02': ['BC'],
  'CA.03': ['MB'],
  'CA.04': ['NB'],
  'CA.05': ['NL'],
  'CA.07': ['NS'],
  'CA.08': ['ON'],
  'CA.09': ['PE', 'PEI'],
  'CA.10': ['QC'],
  'CA.11': ['SK'],
  'CA.12': ['YT'],
  'CA.13': ['NT'],
  'CA.14': ['NU'],
  'IN.35': ['MP'],
  'IN.36': ['UP'],
  'PK.03': ['KP', 'KPK'],
  'PK.06': ['AJK'],
};

/** A region code in letters, such as "US.TX", ends in the region's usual abbreviation. */
const REGION_ABBREVIATION = /(?<=\.)[A-Z]{2,}$/;

const getCachedDisplayNames = createBoundedCache<Intl.DisplayNames>();

/** Hermes has no Intl.DisplayNames, so the names come from Node's CLDR data. */
export function getCountryName(
  countryCode: string,
  language: Language,
  style: 'long' | 'short' = 'long',
): string {
  const displayNames = getCachedDisplayNames(
    `${language} ${style}`,
    () => new Intl.DisplayNames(language, { type: 'region', style }),
  );
  return displayNames.of(countryCode) ?? countryCode;
}

/** In every language, because people often type in another language than the interface's. */
export function listCountryNames(countryCode: string): string[] {
  const names = LANGUAGE_CODES.flatMap((language) => [
    getCountryName(countryCode, language),
    getCountryName(countryCode, language, 'short'),
  ]);
  return [countryCode, ...names, ...(ALIASES[countryCode] ?? [])];
}

export function listRegionNames(regionCode: string, regionName: string): string[] {
  const abbreviations = REGION_ABBREVIATION.exec(regionCode) ?? [];
  return [regionName, ...abbreviations, ...(ALIASES[regionCode] ?? [])];
}
