// Says on the first visit that cards swipe and that silent reading counts.
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../components/reader/PillButton';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';

export function FeedHint(): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { t } = useTranslator();
  const hasSeenHint = useAppSelector((state) => state.preferences.hasSeenFeedHint);
  // The hint stays for the whole of the first visit, unless it is dismissed.
  const [isVisible, setIsVisible] = useState(!hasSeenHint);

  useEffect(() => {
    dispatch(updatePreferences({ hasSeenFeedHint: true }));
  }, [dispatch]);

  if (!isVisible) return null;
  return (
    <Touchable
      accessibilityHint={t('common.close')}
      onPress={() => setIsVisible(false)}
      testID="feed-hint"
      style={[styles.hint, { backgroundColor: colors.well }]}
    >
      <Icon name="arrow-up-circle-outline" size={22} color="accent" />
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.text}
      >
        {t('reader.hint')}
      </Text>
      <Icon name="close" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
