// The rows of a city search's results.
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { LANGUAGES } from '../../i18n/languages';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { City } from '../../places/cityQueries';
import { SPACING } from '../../theme/metrics';
import { ListRow } from '../ui/ListRow';

interface Props {
  cities: City[];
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

/** Memoised, because each keystroke first renders the previous query's `cities` again. */
export const CityList = memo(function CityList({ cities, onSelect }: Props): ReactNode {
  const { language } = useTranslator();

  /** Region names are English, so other scripts show one only to tell namesakes apart. */
  function describeCity({ id, city, region, countryName }: City): string {
    const hasNamesake = cities.some(
      (other) => other.id !== id && other.city === city && other.countryName === countryName,
    );
    const showsRegion = hasNamesake || LANGUAGES[language].script === 'latin';
    return region && showsRegion ? `${region} · ${countryName}` : countryName;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.rows}
    >
      {cities.map((city, index) => (
        // Keyed by index, so that a keystroke updates the rows instead of remounting them.
        <CityRow key={index} city={city} description={describeCity(city)} onSelect={onSelect} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACING.lg },
});
