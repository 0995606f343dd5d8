// The six seed colours. A choice recolours the app at once.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Touchable } from '../../components/ui/Touchable';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';
import { SEED_COLOR_NAMES, SEED_COLORS } from '../../theme/colors';
import { useColors } from '../../theme/ColorsContext';
import { SPACING } from '../../theme/metrics';

const SWATCH_SIZE = 38;

export function ColorSwatches(): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { t } = useTranslator();
  const selectedColor = useAppSelector((state) => state.preferences.seedColor);

  return (
    <>
      <ListRow
        icon="color-palette-outline"
        title={t('settings.color')}
        description={t(`settings.colors.${selectedColor}`)}
      />
      <View role="radiogroup" aria-label={t('settings.color')} style={styles.row}>
        {SEED_COLOR_NAMES.map((seedColor) => {
          const isSelected = seedColor === selectedColor;
          const borderColor = isSelected ? colors.accent : colors.textMuted;
          return (
            <Touchable
              key={seedColor}
              role="radio"
              aria-label={t(`settings.colors.${seedColor}`)}
              aria-checked={isSelected}
              onPress={() => dispatch(updatePreferences({ seedColor }))}
            >
              <View
                style={[styles.swatch, { backgroundColor: SEED_COLORS[seedColor], borderColor }]}
              >
                {isSelected && <Icon name="checkmark" color="accent" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin fits six 44 px targets on a 320 px screen.
  row: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -SPACING.sm },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: SWATCH_SIZE / 2,
  },
});
