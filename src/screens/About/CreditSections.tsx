// Credits for the bundled content, its translators and reciters, and the app's other sources.
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ContentFallback } from '../../components/quran/ContentFallback';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { LANGUAGES } from '../../i18n/languages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { formatEditionCredit, getCredits } from '../../quran/credits';
import { getReciterName } from '../../quran/reciters';
import { useServices } from '../../services/ServicesContext';

/** The sources that are not part of the content database. */
const OTHER_SOURCES = [
  { subject: 'prayerTimes', name: 'Adhan, Batoul Apps', license: 'MIT' },
  { subject: 'azkar', name: 'Hisn al-Muslim, Sa‘id ibn Wahf al-Qahtani', license: null },
  { subject: 'interfaceFont', name: 'Amiri, Khaled Hosny', license: 'SIL OFL 1.1' },
] as const;

export function CreditSections(): ReactNode {
  const { t, language } = useTranslator();
  const { getContentDatabase } = useServices();
  const creditsQuery = useQuery({
    queryKey: ['credits'],
    queryFn: async () => getCredits(await getContentDatabase()),
  });
  const credits = creditsQuery.data;

  if (!credits) return <ContentFallback query={creditsQuery} />;

  return (
    <>
      <SectionTitle>{t('about.credits.title')}</SectionTitle>
      <Card testID="credits-sources">
        {[...credits.sources, ...OTHER_SOURCES].map(({ subject, name, license }) => (
          <ListRow
            key={subject}
            title={t(`about.credits.${subject}`)}
            description={license ? `${name} · ${license}` : name}
          />
        ))}
      </Card>

      <SectionTitle>{t('about.credits.translators')}</SectionTitle>
      <Card>
        {credits.translations.map((translation) => (
          <ListRow
            key={translation.language}
            title={LANGUAGES[translation.language].nativeName}
            description={formatEditionCredit(translation)}
            testID={`translator-${translation.language}`}
          />
        ))}
      </Card>

      {credits.reciters.length > 0 && (
        <>
          <SectionTitle>{t('about.credits.reciters')}</SectionTitle>
          <Card>
            {credits.reciters.map((reciter) => (
              <ListRow key={reciter.id} title={getReciterName(reciter, language)} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
