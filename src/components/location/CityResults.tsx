// The cities that match a search text, or a message about why there are none.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { LANGUAGES } from '../../i18n/languages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_QUERY_LENGTH, searchCities } from '../../places/cities';
import type { City } from '../../places/cityQueries';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { LoadingState } from '../ui/LoadingState';

interface Props {
  query: string;
  onSelect: (city: City) => void;
}

interface CityRowProps extends Pick<Props, 'onSelect'> {
  city: City;
  description: string;
}

/** Each query returns new objects, also for the cities that it shares with the previous one. */
function areRowPropsEqual(previous: CityRowProps, next: CityRowProps): boolean {
  return (
    previous.onSelect === next.onSelect &&
    previous.description === next.description &&
    shallowEqual(previous.city, next.city)
  );
}

const CityRow = memo(function CityRow({ city, description, onSelect }: CityRowProps): ReactNode {
  return (
    <ListRow
      title={city.city}
      description={description}
      onPress={() => onSelect(city)}
      testID="city-result"
    />
  );
}, areRowPropsEqual);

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

  /** Region names are English, so other scripts show one only to tell namesakes apart. */
  function describeCity({ id, city, region, countryName }: City): string {
    const hasNamesake = cities.some(
      (other) => other.id !== id && other.city === city && other.countryName === countryName,
    );
    const showsRegion = hasNamesake || LANGUAGES[language].script === 'latin';
    return region && showsRegion ? `${region} · ${countryName}` : countryName;
  }

  function renderContent(): ReactNode {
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
    if (cities.length > 0) {
      // Keyed by index, so that a keystroke updates the rows instead of remounting them.
      return cities.map((city, index) => (
        <CityRow key={index} city={city} description={describeCity(city)} onSelect={onSelect} />
      ));
    }
    if (isFetching) return <LoadingState />;
    return <EmptyState icon="map-outline" message={t('setup.place.noMatch')} />;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.results}
    >
      {renderContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
