// The lock's state, its reason, the reading that is left, and the way into the reader.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useNextLockText } from '../../components/lock/useNextLockText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBlocks } from '../../store/lock/blockSelectors';
import { startLockNow } from '../../store/lock/lockThunks';
import { selectStartablePrayer } from '../../store/lock/prayerSelectors';
import { SPACING } from '../../theme/metrics';
import { selectLockStatus } from './lockStatus';
import { MinutesRing } from './MinutesRing';

/** With less room than this, at the system's font scale, the texts wrap below the ring. */
const MIN_TEXT_WIDTH = 128;

export function StatusCard(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const status = useAppSelector(selectLockStatus);
  const [firstBlock] = useAppSelector(selectBlocks);
  const nextLock = useNextLockText();
  const startablePrayer = useAppSelector(selectStartablePrayer);

  return (
    <Card style={styles.card} testID="lock-status">
      <View style={styles.summary}>
        <MinutesRing />
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text role="heading" variant="heading">
            {t(`home.status.${status}`)}
          </Text>
          {firstBlock && (
            <View>
              <Text variant="label" color="accent">
                {firstBlock.title}
              </Text>
              <Text color="textMuted">{firstBlock.detail}</Text>
            </View>
          )}
          {status === 'unlocked' && nextLock && <Text color="textMuted">{nextLock}</Text>}
        </View>
      </View>
      <Button
        icon="book-outline"
        label={t('home.readNow')}
        onPress={() => navigation.navigate('Reels', firstBlock?.firstUnreadAyah ?? undefined)}
        testID="read-now"
      />
      {startablePrayer && (
        <>
          <Text variant="caption" color="textMuted" isCentered>
            {t('home.startNote', { prayer: t(`common.prayers.${startablePrayer}`) })}
          </Text>
          <Button
            variant="secondary"
            icon="lock-closed-outline"
            label={t('home.startNow')}
            onPress={() => dispatch(startLockNow())}
            testID="start-now"
          />
        </>
      )}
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
