// A translation under a label that says where it comes from.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { SPACING } from '../../theme/metrics';
import { useTextSizes } from './useTextSizes';

/** At the default Text size. */
const LEFT_TO_RIGHT_METRICS = { fontSize: 16, lineHeight: 24 };
const RIGHT_TO_LEFT_METRICS = { fontSize: 18, lineHeight: 32 };

interface Props {
  label: string;
  text: string;
}

export function Meaning({ label, text }: Props): ReactNode {
  const { isRightToLeft } = useTranslator();
  const { textScale } = useTextSizes();
  const { fontSize, lineHeight } = isRightToLeft ? RIGHT_TO_LEFT_METRICS : LEFT_TO_RIGHT_METRICS;

  return (
    <View style={styles.meaning}>
      <Text variant="caption" color="accent">
        {label}
      </Text>
      <Text
        color="textMuted"
        testID="meaning"
        style={{ fontSize: fontSize * textScale, lineHeight: lineHeight * textScale }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meaning: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
