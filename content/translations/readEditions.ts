// Selects each language's edition: the publisher's, or else a packaged one.
import { describeDefects } from './defects';
import { type Edition, TRANSLATION_LANGUAGES } from './edition';
import { readMediaEditions } from './mediaEditions';
import { correctPackagedEdition, readPackagedEdition } from './packagedEditions';

/** Prints the defects of each source. The publisher's text is never corrected. */
export function readEditions(mediaDirectory: string | null): Edition[] {
  const mediaEditions = mediaDirectory ? readMediaEditions(mediaDirectory) : [];

  return TRANSLATION_LANGUAGES.flatMap((language) => {
    const edition =
      mediaEditions.find((candidate) => candidate.language === language) ??
      readPackagedEdition(language);
    if (!edition) return [];

    const origin = edition.isPackaged ? 'packaged' : 'supplied';
    for (const defect of describeDefects(edition.ayahs)) {
      console.log(`Defect in the ${origin} ${language} translation: ${defect}`);
    }
    return edition.isPackaged ? correctPackagedEdition(edition) : edition;
  });
}
