// A labelled text input with its hint or error beneath it.
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...inputProps }: Props): ReactNode {
  const colors = useColors();
  const { isRightToLeft } = useTranslator();

  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.note}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        keyboardAppearance="dark"
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.well,
            borderColor: error ? colors.errorText : colors.border,
            textAlign: isRightToLeft ? 'right' : 'left',
          },
          style,
        ]}
      />
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  note: { paddingHorizontal: SPACING.xs },
  input: {
    minHeight: 50,
    borderWidth: 1,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontSize: 17,
  },
  multiline: { minHeight: 130, textAlignVertical: 'top' },
});
