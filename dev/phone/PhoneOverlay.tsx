// Whatever covers Mawqut: a system dialog, the launcher or another app.
import type { ReactNode } from 'react';

import { Button } from '../../src/components/ui/Button';
import { AppPicker } from './AppPicker';
import type { Phone } from './createPhone';
import { useObservableState } from './hooks';
import { OtherApp } from './OtherApp';
import { SystemMessage } from './SystemMessage';

interface Props {
  phone: Phone;
}

export function PhoneOverlay({ phone }: Props): ReactNode {
  const { isMawqutRunning, foreground, dialog, startupError } = useObservableState(phone.state);

  if (startupError) {
    return (
      <SystemMessage
        testID="phone-startup-error"
        title="The simulated phone could not start"
        message={startupError}
      />
    );
  }
  if (dialog?.type === 'permission') {
    return (
      <SystemMessage
        testID="permission-prompt"
        title="Let Mawqut block apps?"
        message="This simulates the phone’s own permission request."
      >
        <Button testID="permission-allow" label="Allow" onPress={() => dialog.onAnswer(true)} />
        <Button
          testID="permission-deny"
          variant="secondary"
          label="Deny"
          onPress={() => dialog.onAnswer(false)}
        />
      </SystemMessage>
    );
  }
  if (dialog?.type === 'appPicker') {
    return <AppPicker appearance={dialog.appearance} onAnswer={dialog.onAnswer} />;
  }
  if (typeof foreground === 'object') {
    return <OtherApp key={foreground.token} phone={phone} app={foreground} />;
  }
  return (
    <SystemMessage
      testID="phone-launcher"
      title={isMawqutRunning ? 'Mawqut is in the background' : 'Mawqut is not running'}
      message="The phone keeps blocking apps by the last plan it was given."
    >
      <Button label="Open Mawqut" onPress={phone.openMawqut} />
    </SystemMessage>
  );
}
