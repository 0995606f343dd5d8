// Reads a Quranic azkar item from the bundled content.
import type { Language } from '../i18n/languages';
import { getAyahCount, getAyahIndex } from '../quran/ayah';
import { type Ayah, getAyahs } from '../quran/ayahText';
import type { Database } from '../sqlite/database';

interface Passage {
  /** Present before a whole surah. */
  basmala: Ayah | undefined;
  ayahs: Ayah[];
}

/** A null `ayah` selects the whole surah. */
export async function getPassage(
  database: Database,
  surah: number,
  ayah: number | null,
  language: Language,
): Promise<Passage> {
  const firstIndex = getAyahIndex({ surah, ayah: ayah ?? 1 });
  const lastIndex = getAyahIndex({ surah, ayah: ayah ?? getAyahCount(surah) });
  const [basmala] = ayah === null ? await getAyahs(database, 0, 0, language) : [];
  return { basmala, ayahs: await getAyahs(database, firstIndex, lastIndex, language) };
}
