// The compact encodings of the city tables, shared by the content build and the queries.

/** Coordinates are stored as integers of this many units to a degree, which is exact to 11 m. */
export const COORDINATE_SCALE = 10_000;

/** GeoNames separates names with it, so no alternate name contains it. */
const SPELLING_SEPARATOR = ',';

function capitalizeKey(searchKey: string): string {
  return searchKey.charAt(0).toUpperCase() + searchKey.slice(1);
}

/** Most spellings are just their capitalised `searchKey`, and are stored as an empty string. */
export function encodeSpellings(spellings: string[], searchKey: string): string {
  return spellings
    .map((spelling) => (spelling === capitalizeKey(searchKey) ? '' : spelling))
    .join(SPELLING_SEPARATOR);
}

export function decodeSpellings(encodedSpellings: string, searchKey: string): string[] {
  return encodedSpellings
    .split(SPELLING_SEPARATOR)
    .map((spelling) => spelling || capitalizeKey(searchKey));
}
