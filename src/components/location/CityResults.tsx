// The cities that match a search text, or a message about why there are none.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_QUERY_LENGTH, searchCities } from '../../places/cities';
import type { City } from '../../places/cityQueries';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { CityList } from './CityList';

interface Props {
  query: string;
  onSelect: (city: City) => void;
}

export function CityResults({ query, onSelect }: Props): ReactNode {
  const { t, language } = useTranslator();
  const { getContentDatabase } = useServices();
  const {
    data: cities = [],
    isFetching,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['cities', query, language],
    // A newer `query` aborts `signal`.
    queryFn: async ({ signal }) =>
      searchCities(await getContentDatabase(), query, language, signal),
    // The list would flicker if it were empty while the next query runs.
    placeholderData: keepPreviousData,
  });

  function renderMessage(): ReactNode {
    if (query.length > MAX_QUERY_LENGTH) {
      const message = t('setup.place.tooLong', { limit: MAX_QUERY_LENGTH });
      return <EmptyState icon="alert-circle-outline" message={message} />;
    }
    if (query.trim() === '') {
      return <EmptyState icon="search-outline" message={t('setup.place.prompt')} />;
    }
    if (isError) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          message={t('setup.place.searchFailed')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      );
    }
    if (isFetching) return <LoadingState />;
    return <EmptyState icon="map-outline" message={t('setup.place.noMatch')} />;
  }

  if (cities.length > 0) return <CityList cities={cities} onSelect={onSelect} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.message}>
      {renderMessage()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
