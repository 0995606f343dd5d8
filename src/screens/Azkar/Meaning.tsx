// A translation under a label that says where it comes from.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';

interface Props {
  label: string;
  text: string;
}

export function Meaning({ label, text }: Props): ReactNode {
  return (
    <View>
      <Text variant="caption" color="accent" isCentered>
        {label}
      </Text>
      <Text color="textMuted" isCentered>
        {text}
      </Text>
    </View>
  );
}
