// Everything that keeps locks from working, each with the action that resolves it.
import type { ReactNode } from 'react';

import { ShieldBanner } from '../../components/blockedApps/ShieldBanner';
import { ErrorBanners } from '../../components/errors/ErrorBanners';
import { Banner } from '../../components/ui/Banner';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLockData } from '../../store/lock/lockSelectors';
import { dismissTimeZoneChange } from '../../store/lock/lockThunks';
import { selectHasTimeZoneChanged } from '../../store/lock/prayerSelectors';

export function HomeBanners(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { t } = useTranslator();
  const location = useAppSelector((state) => state.preferences.location);
  // False while the stored data is unreadable, because the list is then unknown.
  const hasNoApps = useAppSelector((state) => selectLockData(state)?.apps.length === 0);
  const hasTimeZoneChanged = useAppSelector(selectHasTimeZoneChanged);
  const openLocation = () => navigation.navigate('Location');

  return (
    <>
      <ErrorBanners />
      <ShieldBanner />
      {!location && (
        <Banner
          severity="info"
          message={t('home.noPlace')}
          action={{ label: t('rules.prayers.chooseLocation'), onPress: openLocation }}
          testID="banner-noPlace"
        />
      )}
      {hasNoApps && (
        <Banner
          severity="info"
          message={t('home.noApps')}
          action={{
            label: t('setup.apps.choose'),
            onPress: () => navigation.navigate('BlockedApps'),
          }}
          testID="banner-noApps"
        />
      )}
      {location && hasTimeZoneChanged && (
        <Banner
          severity="info"
          message={t('home.zoneChanged', { city: location.city })}
          action={{ label: t('home.updateLocation'), onPress: openLocation }}
          secondaryAction={{
            label: t('home.keepLocation', { city: location.city }),
            onPress: () => dispatch(dismissTimeZoneChange()),
          }}
          testID="banner-zoneChanged"
        />
      )}
    </>
  );
}
