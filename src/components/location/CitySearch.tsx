// A modal card that searches the bundled cities as the user types.
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { City } from '../../places/cityQueries';
import { SPACING } from '../../theme/metrics';
import { ModalCard } from '../ui/ModalCard';
import { TextField } from '../ui/TextField';
import { CityResults } from './CityResults';

interface Props {
  onSelect: (city: City) => void;
  onClose: () => void;
}

interface CityFieldProps {
  onChangeText: (text: string) => void;
}

/** Uncontrolled, so that a keystroke does not render it. */
const CityField = memo(function CityField({ onChangeText }: CityFieldProps): ReactNode {
  const { t } = useTranslator();

  return (
    <View style={styles.field}>
      <TextField
        label={t('setup.place.cityName')}
        onChangeText={onChangeText}
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        testID="city-search"
      />
    </View>
  );
});

/** Holds the text below the modal, so that a keystroke does not render the modal. */
function SearchForm({ onSelect }: Pick<Props, 'onSelect'>): ReactNode {
  // The text in the field.
  const [query, setQuery] = useState('');

  return (
    <>
      <CityField onChangeText={setQuery} />
      <CityResults query={query} onSelect={onSelect} />
    </>
  );
}

export function CitySearch({ onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslator();

  return (
    <ModalCard title={t('setup.place.search')} onClose={onClose} isScrollable={false}>
      <SearchForm onSelect={onSelect} />
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
