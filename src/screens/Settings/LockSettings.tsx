// The rows that open each lock setting, with its current value.
import type { ReactNode } from 'react';

import { PauseRow } from '../../components/pause/PauseRow';
import { ReminderSwitch } from '../../components/reminders/ReminderSwitch';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useTranslator } from '../../i18n/TranslatorContext';
import { sanitizeIntention } from '../../lock/intention';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { openBackgroundGuide } from '../../store/blockedApps/blockedAppThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBlockedApps } from '../../store/lock/lockSlice';

export function LockSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const { shield } = useServices();
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const appCount = useAppSelector((state) => selectBlockedApps(state).length);
  const { location, calculation, enabledPrayers, intention } = useAppSelector(
    (state) => state.preferences,
  );
  const method = t(`setup.methods.${calculation.method}`);

  return (
    <Card>
      <ListRow
        icon="apps-outline"
        title={t('setup.apps.title')}
        description={t('rules.appCount', { count: appCount })}
        onPress={() => navigation.navigate('BlockedApps')}
        testID="open-BlockedApps"
      />
      <ListRow
        icon="moon-outline"
        title={t('setup.prayers.title')}
        description={t('settings.prayerCount', { count: enabledPrayers.length })}
        onPress={() => navigation.navigate('Prayers')}
        testID="open-Prayers"
      />
      <ListRow
        icon="location-outline"
        title={t('settings.location')}
        description={
          location
            ? t('settings.locationSummary', { city: location.city, method })
            : t('settings.notSet')
        }
        onPress={() => navigation.navigate('Location')}
        testID="open-Location"
      />
      <ListRow
        icon="heart-outline"
        title={t('setup.intention.title')}
        description={
          intention
            ? t('settings.intentionQuote', {
                text: sanitizeIntention(intention.text).replace(/\s+/g, ' '),
              })
            : t('settings.notSet')
        }
        onPress={() => navigation.navigate('Intention')}
        testID="open-Intention"
      />
      <ReminderSwitch />
      <PauseRow />
      {shield.openBackgroundGuide && (
        <ListRow
          icon="battery-charging-outline"
          title={t('shield.keepRunning')}
          onPress={() => dispatch(openBackgroundGuide())}
          testID="open-background-guide"
        />
      )}
    </Card>
  );
}
