// The frame of a menu screen: a title on the coloured header, over a rounded sheet.
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useColors } from '../../theme/ColorsContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** An icon button at the end of the title row. */
  headerAction?: ReactNode;
  /** Drawn between the title and the sheet, such as folder tabs. */
  headerContent?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  headerAction,
  headerContent,
  footer,
  isScrollable = true,
  scrollRef,
  testID,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { t } = useTranslator();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[styles.fill, { backgroundColor: colors.header, paddingTop: insets.top }]}
    >
      <View style={styles.titleRow}>
        <View style={styles.titleButton}>
          {onBack && (
            <IconButton
              ignoresDoubleTap
              icon="arrow-back"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
        </View>
        <Text
          role="heading"
          variant="title"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.fill}
        >
          {title}
        </Text>
        <View style={styles.titleButton}>{headerAction}</View>
      </View>
      {headerContent}
      <View style={[styles.sheet, { backgroundColor: colors.sheet }]}>
        <View style={styles.viewport}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              // A keyboard must be able to scroll a screen that has no enabled control.
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleRow: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  titleButton: { minWidth: MIN_TOUCH_SIZE },
  sheet: {
    flex: 1,
    // Separates scrolled cards from the header, which has the same colour.
    paddingTop: SPACING.md,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
  },
  viewport: {
    flex: 1,
    overflow: 'hidden',
    borderTopStartRadius: RADII.sheet + SPACING.md,
    borderTopEndRadius: RADII.sheet + SPACING.md,
  },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
