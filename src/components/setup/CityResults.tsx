// The cities that match a search text, or a message about why there are none.
import { memo, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { type City, searchCities } from '../../places/cities';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { LoadingState } from '../LoadingState';
import { useContentQuery } from '../useContentQuery';

interface Props {
  query: string;
  onSelect: (city: City) => void;
}

interface CityRowsProps extends Pick<Props, 'onSelect'> {
  cities: City[];
}

const CityRows = memo(function CityRows({ cities, onSelect }: CityRowsProps): ReactNode {
  return cities.map((city, index) => (
    // Keyed by index, so that a keystroke updates the rows instead of remounting them.
    <ListRow
      key={index}
      title={city.city}
      description={city.region ? `${city.region} · ${city.countryName}` : city.countryName}
      onPress={() => onSelect(city)}
      testID="city-result"
    />
  ));
});

export const CityResults = memo(function CityResults({ query, onSelect }: Props): ReactNode {
  const { t, language } = useTranslator();
  const { data, isLoading, hasFailed, retryQuery } = useContentQuery(searchCities, query, language);
  // The latest result. It stays while the next query runs, so that the list does not flicker.
  const [cities, setCities] = useState<City[]>([]);
  if (data && data !== cities) setCities(data);

  function renderContent(): ReactNode {
    if (query.trim() === '') {
      return <EmptyState icon="search-outline" message={t('setup.place.prompt')} />;
    }
    if (hasFailed) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          message={t('setup.place.searchFailed')}
          action={{ label: t('common.retry'), onPress: retryQuery }}
        />
      );
    }
    if (cities.length > 0) return <CityRows cities={cities} onSelect={onSelect} />;
    if (isLoading) return <LoadingState />;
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
});

const styles = StyleSheet.create({
  results: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
