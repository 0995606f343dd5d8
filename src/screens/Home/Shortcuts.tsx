// The tiles that open Progress and Azkar.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDueAzkar } from '../../components/azkar/useDueAzkar';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Star } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectHasLockData } from '../../store/lock/lockSelectors';
import { selectStreak } from '../../store/progress/progress';
import { useColors } from '../../theme/ColorsContext';
import { RADII, SPACING } from '../../theme/metrics';

interface TileProps {
  routeName: 'Progress' | 'Azkar';
  icon: IconName;
  title: string;
  value: string;
}

function Tile({ routeName, icon, title, value }: TileProps): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();

  return (
    <Touchable
      onPress={() => navigation.navigate(routeName)}
      testID={`open-${routeName}`}
      style={[styles.tile, { backgroundColor: colors.card }]}
    >
      <Star size={40} color="accent">
        <Icon name={icon} size={18} color="accent" />
      </Star>
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {title}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
    </Touchable>
  );
}

export function Shortcuts(): ReactNode {
  const { t } = useTranslator();
  const streakDayCount = useAppSelector((state) => selectStreak(state).current);
  const isStreakKnown = useAppSelector(selectHasLockData);
  const azkarPeriod = useDueAzkar().period;

  return (
    <View style={styles.row}>
      <Tile
        routeName="Progress"
        icon="flame-outline"
        title={t('home.streak')}
        value={
          isStreakKnown
            ? t('progress.dayCount', { count: streakDayCount })
            : t('progress.unavailable')
        }
      />
      <Tile
        routeName="Azkar"
        icon="leaf-outline"
        title={t('azkar.title')}
        value={t(`azkar.periods.${azkarPeriod}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '46%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    borderRadius: RADII.card,
    padding: SPACING.md,
  },
  texts: { flexShrink: 1 },
});
