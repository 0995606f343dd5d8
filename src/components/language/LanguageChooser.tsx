// The 15 languages, each under its own name. A choice applies at once.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_CODES, LANGUAGES } from '../../i18n/languages';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../ui/Chip';

interface Props {
  onChoose?: () => void;
}

export function LanguageChooser({ onChoose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { t, language: currentLanguage } = useTranslator();

  return (
    <View role="radiogroup" aria-label={t('setup.language')} style={styles.chips}>
      {LANGUAGE_CODES.map((language) => (
        <Chip
          key={language}
          role="radio"
          label={LANGUAGES[language].nativeName}
          isSelected={language === currentLanguage}
          onPress={() => {
            dispatch(updatePreferences({ language }));
            onChoose?.();
          }}
          testID={`language-${language}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
