// An app's icon and name, with a checkbox that spans the row.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import type { PickedApp } from '../../services/shield';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useAppNamer } from './useAppNamer';

interface Props {
  app: PickedApp;
  /** The app's index in its list. */
  index: number;
  isChecked: boolean;
  isDisabled?: boolean;
  onToggle: () => void;
}

export function AppCheckbox({ app, index, isChecked, isDisabled, onToggle }: Props): ReactNode {
  const colors = useColors();
  const { AppLabel } = useServices();
  const getAppName = useAppNamer();

  // As a sibling of the checkbox, the name that iOS draws stays reachable by VoiceOver.
  return (
    <View style={styles.row}>
      <AppLabel app={app} textColor={colors.text} />
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={getAppName(app, index)}
        disabled={isDisabled}
        onPress={() => onToggle()}
        style={[StyleSheet.absoluteFill, styles.checkbox]}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? 'accent' : 'textMuted'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.xs,
    paddingStart: SPACING.xs,
    paddingEnd: MIN_TOUCH_SIZE,
  },
  checkbox: { alignItems: 'flex-end', paddingEnd: SPACING.xs },
});
