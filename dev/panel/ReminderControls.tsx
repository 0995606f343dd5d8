// The latest reminder that the simulated phone has delivered, which a press opens.
import type { ReactNode } from 'react';

import { Button } from '../../src/components/ui/Button';
import type { Phone } from '../phone/createPhone';
import { useEpochMs, useObservableState } from '../phone/hooks';
import { ControlGroup } from './ControlGroup';

interface Props {
  phone: Phone;
}

export function ReminderControls({ phone }: Props): ReactNode {
  const { reminders, tapCount } = useObservableState(phone.notifier.state);
  const nowMs = useEpochMs(phone.clock);
  const reminder = reminders.findLast(({ dueAtMs }) => dueAtMs <= nowMs);

  function tapReminder(): void {
    phone.openMawqut();
    phone.notifier.state.updateFields({ tapCount: tapCount + 1 });
  }

  return (
    <ControlGroup title={`Reminders (${reminders.length} scheduled)`}>
      <Button
        variant="secondary"
        testID="phone-reminder"
        label={reminder ? `${reminder.title}: ${reminder.body}` : 'None delivered'}
        isDisabled={!reminder}
        onPress={tapReminder}
      />
    </ControlGroup>
  );
}
