// Queries on the bundled Quran.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Language } from '../../i18n/languages';
import { type Ayah, getAyahs } from '../../quran/ayahText';
import { type Divisions, getDivisions } from '../../quran/divisions';
import { getPage, type Page } from '../../quran/pages';
import { getReciters, type Reciter } from '../../quran/reciters';
import { getSurahs, type Surah } from '../../quran/surahs';
import { useServices } from '../../services/ServicesContext';

export function useAyahsQuery(
  firstIndex: number,
  lastIndex: number,
  language: Language,
): UseQueryResult<Ayah[]> {
  const { getContentDatabase } = useServices();
  return useQuery({
    queryKey: ['ayahs', firstIndex, lastIndex, language],
    queryFn: async () => getAyahs(await getContentDatabase(), firstIndex, lastIndex, language),
  });
}

export function usePageQuery(pageNumber: number): UseQueryResult<Page> {
  const { getContentDatabase } = useServices();
  return useQuery({
    queryKey: ['page', pageNumber],
    queryFn: async () => getPage(await getContentDatabase(), pageNumber),
  });
}

export function useSurahsQuery(): UseQueryResult<Surah[]> {
  const { getContentDatabase } = useServices();
  return useQuery({
    queryKey: ['surahs'],
    queryFn: async () => getSurahs(await getContentDatabase()),
  });
}

export function useDivisionsQuery(): UseQueryResult<Divisions> {
  const { getContentDatabase } = useServices();
  return useQuery({
    queryKey: ['divisions'],
    queryFn: async () => getDivisions(await getContentDatabase()),
  });
}

export function useRecitersQuery(): UseQueryResult<Reciter[]> {
  const { getContentDatabase } = useServices();
  return useQuery({
    queryKey: ['reciters'],
    queryFn: async () => getReciters(await getContentDatabase()),
  });
}
