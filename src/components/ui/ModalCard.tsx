// A modal card with a title pill across its top edge. Render it only while it is open.
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect } from 'react';
import {
  type GestureResponderEvent,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';
import { Button } from './Button';
import { DirectionView } from './DirectionView';
import { isSecondTap } from './doubleTap';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Replaces the Close button. */
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** False makes the card take the full height. Defaults to `isScrollable`. */
  fitsContent?: boolean;
  children: ReactNode;
}

export function ModalCard({
  title,
  onClose,
  footer,
  isScrollable = true,
  fitsContent = isScrollable,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { t, isRightToLeft } = useTranslator();
  const heightStyle = fitsContent ? styles.shrink : styles.fill;
  // Undefined during onboarding, which has no navigator.
  const navigation = useContext(NavigationContext);

  // A tab stays mounted, so its modal would cover the screen that a deep link opens.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  function handleBackdropPress(event: GestureResponderEvent): void {
    if (!isSecondTap(event)) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <DirectionView
          isRightToLeft={isRightToLeft}
          style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.card, heightStyle, { backgroundColor: colors.card }]}>
            <View style={[styles.titlePill, { backgroundColor: colors.well }]}>
              <Text role="heading" variant="heading" isCentered maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
            </View>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={heightStyle}>{children}</View>
            )}
            <View style={styles.footer}>
              {footer ?? <Button variant="secondary" label={t('common.close')} onPress={onClose} />}
            </View>
          </View>
        </DirectionView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  container: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
    paddingTop: SPACING.lg + SPACING.xl,
  },
  card: { borderRadius: RADII.card },
  titlePill: {
    alignSelf: 'center',
    maxWidth: '88%',
    marginTop: -SPACING.xl,
    marginBottom: SPACING.sm,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  footer: { gap: SPACING.xs, padding: SPACING.lg },
});
