// A modal card that searches the bundled cities as the user types.
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { City } from '../../places/cities';
import { SPACING } from '../../theme/metrics';
import { ModalCard } from '../ModalCard';
import { TextField } from '../TextField';
import { CityResults } from './CityResults';

interface Props {
  onSelect: (city: City) => void;
  onClose: () => void;
}

/** Holds the text below the modal, so that a keystroke renders only the field at once. */
function SearchForm({ onSelect }: Pick<Props, 'onSelect'>): ReactNode {
  const { t } = useTranslator();
  // The text in the field.
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <>
      <View style={styles.field}>
        <TextField
          label={t('setup.place.cityName')}
          value={query}
          onChangeText={setQuery}
          autoFocus
          autoCorrect={false}
          autoCapitalize="words"
          enterKeyHint="search"
          testID="city-search"
        />
      </View>
      <CityResults query={deferredQuery} onSelect={onSelect} />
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
