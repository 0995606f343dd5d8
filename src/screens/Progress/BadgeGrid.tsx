// The six badges. An earned badge is a filled star with the date it was earned.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDateFormatter } from '../../components/time/useDateFormatter';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Star } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { BadgeCode } from '../../lock/types';
import { useAppSelector } from '../../store/hooks';
import { selectBadges } from '../../store/progress/progress';
import { SPACING } from '../../theme/metrics';

/** At the system's default font scale. Larger text gets fewer columns. */
const MIN_BADGE_WIDTH = 80;
const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' } as const;

export function BadgeGrid(): ReactNode {
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const formatDate = useDateFormatter();
  const badges = useAppSelector(selectBadges);
  const appearances: Record<BadgeCode, { icon: IconName; name: string }> = {
    streak3: { icon: 'leaf-outline', name: t('progress.streakBadge', { count: 3 }) },
    streak7: { icon: 'flame-outline', name: t('progress.streakBadge', { count: 7 }) },
    streak30: { icon: 'moon-outline', name: t('progress.streakBadge', { count: 30 }) },
    streak100: { icon: 'sunny-outline', name: t('progress.streakBadge', { count: 100 }) },
    firstKahf: { icon: 'book-outline', name: t('progress.badges.firstKahf') },
    tenRules: { icon: 'shield-checkmark-outline', name: t('progress.badges.tenRules') },
  };

  return (
    <Card style={styles.grid}>
      {badges.map(({ code, earnedAtMs }) => {
        const isEarned = earnedAtMs !== null;
        return (
          <View
            key={code}
            accessible
            testID={`badge-${code}`}
            style={[styles.badge, { minWidth: MIN_BADGE_WIDTH * fontScale }]}
          >
            <Star size={64} color={isEarned ? 'accent' : 'border'} isFilled={isEarned}>
              <Icon
                name={appearances[code].icon}
                size={26}
                color={isEarned ? 'onAccent' : 'border'}
              />
            </Star>
            <Text variant="caption" isCentered style={styles.name}>
              {appearances[code].name}
            </Text>
            <Text variant="caption" color={isEarned ? 'accent' : 'textMuted'} isCentered>
              {isEarned ? formatDate(earnedAtMs, DATE_OPTIONS) : t('progress.notEarned')}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg, columnGap: SPACING.xs },
  badge: { flexBasis: '30%', flexGrow: 1, alignItems: 'center' },
  name: { marginTop: SPACING.xs },
});
