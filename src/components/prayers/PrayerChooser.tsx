// Chooses the prayers that start a lock, and whether the Friday rule arms.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { type Prayer, PRAYERS } from '../../prayer/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setPrayerEnabled, updatePreferences } from '../../store/preferences/preferencesSlice';
import { Card } from '../ui/Card';
import { Intro } from '../ui/Intro';
import { SwitchRow } from '../ui/SwitchRow';
import { showToast } from '../ui/ToastHost';
import { PRAYER_ICONS } from './prayerIcons';
import { usePrayerTimeDescriber } from './usePrayerTimeDescriber';

export function PrayerChooser(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const describePrayerTime = usePrayerTimeDescriber();
  const enabledPrayers = useAppSelector((state) => state.preferences.enabledPrayers);
  const isFridayRuleEnabled = useAppSelector((state) => state.preferences.isFridayRuleEnabled);

  function togglePrayer(prayer: Prayer, isEnabled: boolean): void {
    if (!isEnabled && enabledPrayers.length === 1) showToast(t('setup.prayers.atLeastOne'));
    else dispatch(setPrayerEnabled({ prayer, isEnabled }));
  }

  return (
    <>
      <Intro icon="moon-outline" message={t('setup.prayers.body')} />
      <Card>
        {PRAYERS.map((prayer) => (
          <SwitchRow
            key={prayer}
            icon={PRAYER_ICONS[prayer]}
            title={t(`common.prayers.${prayer}`)}
            description={describePrayerTime(prayer)}
            isOn={enabledPrayers.includes(prayer)}
            onChange={(isOn) => togglePrayer(prayer, isOn)}
          />
        ))}
      </Card>
      <Card>
        <SwitchRow
          icon="book-outline"
          title={t('lock.ruleTitle.friday')}
          description={t('setup.prayers.friday')}
          isOn={isFridayRuleEnabled}
          onChange={(isOn) => dispatch(updatePreferences({ isFridayRuleEnabled: isOn }))}
        />
      </Card>
    </>
  );
}
