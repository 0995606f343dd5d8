// Tabs that stand on the top edge of the sheet.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ColorsContext';
import { RADII } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Id extends string> {
  tabs: { id: Id; label: string }[];
  selectedId: Id;
  onSelect: (id: Id) => void;
}

export function FolderTabs<Id extends string>({
  tabs,
  selectedId,
  onSelect,
}: Props<Id>): ReactNode {
  const colors = useColors();

  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ id, label }) => (
        <Touchable
          key={id}
          role="tab"
          aria-selected={id === selectedId}
          onPress={() => onSelect(id)}
          testID={`folder-tab-${id}`}
          style={[styles.tab, id === selectedId && { backgroundColor: colors.sheet }]}
        >
          <Text
            variant="label"
            color={id === selectedId ? 'accent' : 'textMuted'}
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: RADII.sheet },
  tab: { flex: 1, borderTopStartRadius: RADII.pill, borderTopEndRadius: RADII.pill },
});
