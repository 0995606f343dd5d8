// The row that turns reminders on or off.
import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectAreRemindersEnabled,
  setRemindersEnabled,
} from '../../store/reminders/remindersSlice';
import { SwitchRow } from '../ui/SwitchRow';
import { useEnableReminders } from './useEnableReminders';

export function ReminderSwitch(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useTranslator();
  const enableReminders = useEnableReminders();
  const isEnabled = useAppSelector(selectAreRemindersEnabled);

  return (
    <SwitchRow
      icon="notifications-outline"
      title={t('reminders.title')}
      description={t('reminders.summary')}
      isOn={isEnabled}
      onChange={(isOn) => (isOn ? enableReminders() : dispatch(setRemindersEnabled(false)))}
      testID="reminders-switch"
    />
  );
}
