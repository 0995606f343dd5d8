// Shows the playback speed and opens the choice of speeds.
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { localizeDigits } from '../../i18n/digits';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';
import { SPACING } from '../../theme/metrics';
import { Chip } from '../ui/Chip';
import { ModalCard } from '../ui/ModalCard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 2];

export function SpeedButton(): ReactNode {
  const dispatch = useAppDispatch();
  const { t, language } = useTranslator();
  const currentSpeed = useAppSelector((state) => state.preferences.speed);
  // Whether the choice of speeds is shown.
  const [isOpen, setIsOpen] = useState(false);
  const formatSpeed = (speed: number) =>
    `${localizeDigits(speed.toLocaleString(`${language}-u-nu-latn`), language)}×`;

  function selectSpeed(speed: number): void {
    dispatch(updatePreferences({ speed }));
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('reader.speedValue', { speed: formatSpeed(currentSpeed) })}
        onPress={() => setIsOpen(true)}
        testID="speed-button"
      >
        <Text variant="label" color="textMuted" isCentered maxFontSizeMultiplier={1.2}>
          {formatSpeed(currentSpeed)}
        </Text>
      </Touchable>
      {isOpen && (
        <ModalCard title={t('reader.speed')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('reader.speed')} style={styles.speeds}>
            {SPEEDS.map((speed) => (
              <View key={speed} style={styles.speed}>
                <Chip
                  role="radio"
                  label={formatSpeed(speed)}
                  isSelected={speed === currentSpeed}
                  onPress={() => selectSpeed(speed)}
                  testID={`speed-${speed}`}
                />
              </View>
            ))}
          </View>
        </ModalCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  speeds: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  speed: { flexGrow: 1, minWidth: '30%' },
});
