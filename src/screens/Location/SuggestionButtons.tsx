// The choice after a move: take the country's suggested settings, or keep the present ones.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KeepMethodButton } from '../../components/location/KeepMethodButton';
import { Button } from '../../components/ui/Button';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingSuggestion } from '../../store/location/locationSelectors';
import { chooseMethod } from '../../store/location/locationThunks';
import { SPACING } from '../../theme/metrics';

export function SuggestionButtons(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const suggestion = useAppSelector(selectPendingSuggestion);

  if (!suggestion) return null;
  return (
    <>
      <Button
        label={t('setup.method.useSuggested')}
        onPress={() => dispatch(chooseMethod(suggestion))}
        style={styles.mainButton}
        testID="use-suggestion"
      />
      <KeepMethodButton suggestion={suggestion} />
    </>
  );
}

const styles = StyleSheet.create({
  mainButton: { marginTop: SPACING.sm },
});
