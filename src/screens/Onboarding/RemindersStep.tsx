// Offers reminders.
import type { ReactNode } from 'react';

import { ReminderSwitch } from '../../components/reminders/ReminderSwitch';
import { useEnableReminders } from '../../components/reminders/useEnableReminders';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Hero } from '../../components/ui/Hero';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useAppSelector } from '../../store/hooks';
import { selectAreRemindersEnabled } from '../../store/reminders/remindersSlice';
import { StepLayout, type StepProps } from './StepLayout';

export function RemindersStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslator();
  const enableReminders = useEnableReminders();
  const isEnabled = useAppSelector(selectAreRemindersEnabled);

  async function acceptReminders(): Promise<void> {
    if (await enableReminders()) flow.goForward();
  }

  const acceptButton = (
    <Button label={t('reminders.turnOn')} onPress={acceptReminders} testID="enable-reminders" />
  );
  return (
    <StepLayout
      flow={flow}
      title={t('reminders.title')}
      isIncomplete={!isEnabled}
      action={!isEnabled && acceptButton}
    >
      <Hero icon="notifications-outline" message={t('reminders.body')} />
      {isEnabled && (
        <Card>
          <ReminderSwitch />
        </Card>
      )}
    </StepLayout>
  );
}
