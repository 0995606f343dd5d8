// The form for jumping to a typed page number.
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import { parseWholeNumber } from '../../i18n/digits';
import { useTranslator } from '../../i18n/TranslatorContext';
import { isValidPage, PAGE_COUNT } from '../../quran/pages';
import { SPACING } from '../../theme/metrics';

interface Props {
  onSubmit: (page: number) => void;
}

export function PageForm({ onSubmit }: Props): ReactNode {
  const { t } = useTranslator();
  // The field's text, in any supported digits.
  const [text, setText] = useState('');
  // Whether `text` was submitted and rejected.
  const [isRejected, setIsRejected] = useState(false);

  function submitPage(): void {
    const page = parseWholeNumber(text);
    if (page !== null && isValidPage(page)) onSubmit(page);
    else setIsRejected(true);
  }

  return (
    <View style={styles.form}>
      <TextField
        autoFocus
        label={t('mushaf.pageNumber')}
        error={isRejected ? t('mushaf.pageOutOfRange', { first: 1, last: PAGE_COUNT }) : undefined}
        inputMode="numeric"
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setIsRejected(false);
        }}
        onSubmitEditing={submitPage}
        testID="page-input"
      />
      <Button label={t('mushaf.openPage')} onPress={submitPage} testID="open-page" />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
});
