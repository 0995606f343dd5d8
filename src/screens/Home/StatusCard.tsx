// The lock's state, its reason, the reading that is left, and the way into the reader.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Note } from '../../components/ui/Note';
import { Star } from '../../components/ui/Star';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { startLockNow } from '../../store/lock/lockThunks';
import { selectIsPaused, selectPause } from '../../store/lock/pause';
import { selectCanBlockApps, selectStartablePrayer } from '../../store/lock/prayerSelectors';
import { SPACING } from '../../theme/metrics';
import { MinutesRing } from './MinutesRing';
import { PauseButton } from './PauseButton';
import { StatusTexts } from './StatusTexts';

/** With less room than this, at the system's font scale, the texts wrap below the ring. */
const MIN_TEXT_WIDTH = 128;

export function StatusCard(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const pause = useAppSelector(selectPause);
  const isPaused = useAppSelector(selectIsPaused);
  const startablePrayer = useAppSelector(selectStartablePrayer);
  const canBlockApps = useAppSelector(selectCanBlockApps);

  function openReader(): void {
    dispatch(startLockNow());
    navigation.navigate('Reels', { source: 'shield' });
  }

  return (
    <Card style={styles.card} testID="lock-status">
      <View style={styles.summary}>
        {isPaused ? (
          <Star size={96} color="accent">
            <Icon name="pause" size={34} color="accent" />
          </Star>
        ) : (
          <MinutesRing />
        )}
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <StatusTexts />
        </View>
      </View>
      <Button
        icon="book-outline"
        label={t('home.readNow')}
        onPress={openReader}
        testID="read-now"
      />
      {startablePrayer && canBlockApps && (
        <Note>{t('home.startNote', { prayer: t(`common.prayers.${startablePrayer}`) })}</Note>
      )}
      {pause && <PauseButton pause={pause} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
