// The time left over a thin progress bar, beside the shortcuts to a rule's ayah and to a return.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { selectReadingStatus } from '../../store/lock/lockSlice';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MAX_CONTROL_FONT_SCALE, PillButton, type PillButtonProps } from './PillButton';
import {
  selectProgressFraction,
  selectStatusLine,
  selectTimeLeftText,
  selectTouchPrompt,
} from './statusLine';
import { usePositionShortcuts } from './usePositionShortcuts';

/** At a system font scale of 1. A narrower row shows only its first shortcut. */
const MIN_WIDTH_FOR_TWO_SHORTCUTS = 390;
/** Room for two lines of caption, so that no change of status resizes the page below. */
const ROW_HEIGHT = { leftToRight: MIN_TOUCH_SIZE, rightToLeft: 54 };
const BAR_HEIGHT = 3;

interface Props {
  /** Shown when the shortcuts to a rule and to a return leave room for it. */
  extraShortcut?: PillButtonProps;
}

function StatusText(): ReactNode {
  const line = useAppSelector(selectStatusLine, shallowEqual);
  const timeLeftText = useAppSelector(selectTimeLeftText);
  const textProps = {
    variant: 'caption',
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
    style: styles.text,
  } as const;

  return (
    <View style={[styles.status, line.text !== timeLeftText && styles.shrink]}>
      <Icon name={line.icon} size={16} color={line.color} />
      <View style={styles.shrink}>
        <Text {...textProps} color={line.color} testID="reading-status">
          {line.text}
        </Text>
        {timeLeftText !== null && line.text !== timeLeftText && (
          <Text {...textProps} color="textMuted" testID="time-left">
            {timeLeftText}
          </Text>
        )}
      </View>
    </View>
  );
}

function GoalBar(): ReactNode {
  const colors = useColors();
  const fraction = useAppSelector(selectProgressFraction) ?? 0;
  const isIdle = useAppSelector((state) => selectReadingStatus(state) === 'idle');
  const fillColor = isIdle && fraction < 1 ? colors.border : colors.accent;

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.well }]}>
      <View
        testID="reading-progress"
        style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: fillColor }]}
      />
    </View>
  );
}

export function ReadingStatus({ extraShortcut }: Props): ReactNode {
  const { isRightToLeft } = useTranslator();
  const { fontScale, width } = useWindowDimensions();
  const hasGoal = useAppSelector((state) => selectProgressFraction(state) !== null);
  const hasPrompt = useAppSelector((state) => selectTouchPrompt(state) !== null);
  const rowScale = Math.min(Math.max(fontScale, 1), MAX_CONTROL_FONT_SCALE);
  const minHeight = (isRightToLeft ? ROW_HEIGHT.rightToLeft : ROW_HEIGHT.leftToRight) * rowScale;
  const maxShortcutCount = width >= MIN_WIDTH_FOR_TWO_SHORTCUTS * rowScale ? 2 : 1;
  const shortcuts = usePositionShortcuts()
    .concat(extraShortcut ?? [])
    .slice(0, hasPrompt ? 0 : maxShortcutCount);

  if (!hasGoal && shortcuts.length === 0) return null;
  return (
    <>
      <View style={[styles.row, { minHeight }]}>
        {hasGoal && <StatusText />}
        {shortcuts.map((shortcut) => (
          <PillButton key={shortcut.testID} {...shortcut} />
        ))}
      </View>
      {hasGoal && <GoalBar />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  text: { fontVariant: ['tabular-nums'] },
  bar: { height: BAR_HEIGHT },
});
