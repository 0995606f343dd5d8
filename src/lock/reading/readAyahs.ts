// The distinct ayah numbers read in one surah.
import { type AyahKey, parseAyahKey } from '../../quran/ayah';

/** Adds the ayahs of `surah` among `ayahKeys`. Returns `ayahs` itself if none is new. */
export function addReadAyahs(ayahs: number[], surah: number, ayahKeys: AyahKey[]): number[] {
  const newAyahs = ayahKeys
    .flatMap((key) => parseAyahKey(key) ?? [])
    .filter((reference) => reference.surah === surah && !ayahs.includes(reference.ayah))
    .map(({ ayah }) => ayah);
  return newAyahs.length > 0 ? [...ayahs, ...new Set(newAyahs)] : ayahs;
}
