// Moves each prayer by whole minutes, and shows the resulting time.
import type { ReactNode } from 'react';

import { usePrayerTimeDescriber } from '../../components/prayers/usePrayerTimeDescriber';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Note } from '../../components/ui/Note';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Stepper } from '../../components/ui/Stepper';
import { useTranslator } from '../../i18n/TranslatorContext';
import { MAX_ADJUSTMENT_MINUTES } from '../../prayer/adjustments';
import { type Prayer, PRAYERS } from '../../prayer/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences/preferencesSlice';

export function AdjustmentList(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const describePrayerTime = usePrayerTimeDescriber();
  const calculation = useAppSelector((state) => state.preferences.calculation);

  function setAdjustment(prayer: Prayer, minutes: number): void {
    const adjustmentMinutes = { ...calculation.adjustmentMinutes, [prayer]: minutes };
    dispatch(updatePreferences({ calculation: { ...calculation, adjustmentMinutes } }));
  }

  return (
    <>
      <SectionTitle>{t('settings.adjustments')}</SectionTitle>
      <Card>
        {PRAYERS.map((prayer) => (
          <ListRow
            key={prayer}
            title={t(`common.prayers.${prayer}`)}
            description={describePrayerTime(prayer)}
            testID={`adjustment-${prayer}`}
            trailing={
              <Stepper
                name={t(`common.prayers.${prayer}`)}
                value={calculation.adjustmentMinutes?.[prayer] ?? 0}
                min={-MAX_ADJUSTMENT_MINUTES}
                max={MAX_ADJUSTMENT_MINUTES}
                onChange={(minutes) => setAdjustment(prayer, minutes)}
              />
            }
          />
        ))}
      </Card>
      <Note>{t('settings.adjustmentsNote')}</Note>
    </>
  );
}
