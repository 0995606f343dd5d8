// A modal card that searches the bundled cities as the user types.
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { type City, searchCities } from '../../places/cities';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { LoadingState } from '../LoadingState';
import { ModalCard } from '../ModalCard';
import { TextField } from '../TextField';
import { useContentQuery } from '../useContentQuery';

interface Props {
  onSelect: (city: City) => void;
  onClose: () => void;
}

export function CitySearch({ onSelect, onClose }: Props): ReactNode {
  const { t, language } = useTranslator();
  // The text in the field.
  const [query, setQuery] = useState('');
  // Shown while the next query runs, so that the list does not flicker on each keystroke.
  const [previousCities, setPreviousCities] = useState<City[]>([]);
  const { data, isLoading, hasFailed, retryQuery } = useContentQuery(searchCities, query, language);
  const cities = isLoading ? previousCities : (data ?? []);

  function changeQuery(text: string): void {
    setPreviousCities(cities);
    setQuery(text);
  }

  function renderEmptyList(): ReactNode {
    if (query.trim() === '') {
      return <EmptyState icon="search-outline" message={t('setup.place.prompt')} />;
    }
    if (isLoading) return <LoadingState />;
    if (!hasFailed) return <EmptyState icon="map-outline" message={t('setup.place.noMatch')} />;
    return (
      <EmptyState
        icon="alert-circle-outline"
        message={t('setup.place.searchFailed')}
        action={{ label: t('common.retry'), onPress: retryQuery }}
      />
    );
  }

  return (
    <ModalCard title={t('setup.place.search')} onClose={onClose} isScrollable={false}>
      <View style={styles.field}>
        <TextField
          label={t('setup.place.cityName')}
          value={query}
          onChangeText={changeQuery}
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          enterKeyHint="search"
          testID="city-search"
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.results}
      >
        {cities.length === 0 && renderEmptyList()}
        {cities.map((city, index) => (
          // Keyed by index, so that a keystroke updates the rows instead of remounting them.
          <ListRow
            key={index}
            title={city.city}
            description={city.region ? `${city.region} · ${city.countryName}` : city.countryName}
            onPress={() => onSelect(city)}
            testID="city-result"
          />
        ))}
      </ScrollView>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  results: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
