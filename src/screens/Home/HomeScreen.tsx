// Says whether apps are locked, why, what is left to read, and when the next prayer is.
import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';

import { ClockDifferenceNote } from '../../components/location/ClockDifferenceNote';
import { PauseRow } from '../../components/pause/PauseRow';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPauseOffer } from '../../store/lock/pause';
import { startMinuteTicks } from '../../store/lock/tick';
import { ActiveRules } from './ActiveRules';
import { HomeBanners } from './HomeBanners';
import { PlaceAndDate } from './PlaceAndDate';
import { PrayerList } from './PrayerList';
import { Shortcuts } from './Shortcuts';
import { StatusCard } from './StatusCard';

export function HomeScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const canPause = useAppSelector((state) => selectPauseOffer(state) !== null);
  useFocusEffect(useCallback(() => dispatch(startMinuteTicks()), [dispatch]));

  return (
    <Screen title={t('common.appName')} headerContent={<PlaceAndDate />} testID="screen-Home">
      <HomeBanners />
      <StatusCard />
      <ActiveRules />
      <Shortcuts />
      <PrayerList />
      <ClockDifferenceNote />
      {canPause && (
        <Card>
          <PauseRow />
        </Card>
      )}
    </Screen>
  );
}
