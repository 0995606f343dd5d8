// The switches of the stand-ins.
import type { ReactNode } from 'react';

import type { Phone } from '../phone/createPhone';
import { useObservableState } from '../phone/hooks';
import { OptionGroup } from './OptionGroup';

interface Props {
  phone: Phone;
}

export function SwitchControls({ phone }: Props): ReactNode {
  const shield = useObservableState(phone.shield.state);
  const billing = useObservableState(phone.billing.state);
  const audioHost = useObservableState(phone.audioHost.state);
  const locator = useObservableState(phone.locator.state);
  const disk = useObservableState(phone.disk.state);

  return (
    <>
      <OptionGroup
        title="Block permission"
        options={['granted', 'denied', 'undetermined']}
        value={shield.permission}
        onChange={(permission) => phone.setSwitches({ shield: { permission } })}
      />
      <OptionGroup
        title="Blocking service"
        options={['running', 'stopped']}
        value={shield.isServiceStopped ? 'stopped' : 'running'}
        onChange={(value) =>
          phone.setSwitches({ shield: { isServiceStopped: value === 'stopped' } })
        }
      />
      <OptionGroup
        title="Shield calls"
        options={['working', 'rejecting', 'hanging']}
        value={shield.mode}
        onChange={(mode) => phone.setSwitches({ shield: { mode } })}
      />
      <OptionGroup
        title="Entitlement"
        options={['none', 'active', 'lapsed']}
        value={billing.status}
        onChange={(status) => phone.setSwitches({ billing: { status } })}
      />
      <OptionGroup
        title="App store"
        options={['working', 'slow', 'failing', 'pending', 'cancelled']}
        value={billing.mode}
        onChange={(mode) => phone.setSwitches({ billing: { mode } })}
      />
      <OptionGroup
        title="Audio host"
        options={['working', 'slow', 'stalled', 'failing', 'offline']}
        value={audioHost.mode}
        onChange={(mode) => phone.setSwitches({ audioHost: { mode } })}
      />
      <OptionGroup
        title="Network speed (kbit/s)"
        options={['unlimited', 2000, 300, 50]}
        value={audioHost.kilobitsPerSecond}
        onChange={(kilobitsPerSecond) => phone.setSwitches({ audioHost: { kilobitsPerSecond } })}
      />
      <OptionGroup
        title="Position"
        options={['found', 'denied', 'unavailable']}
        value={locator.outcome}
        onChange={(outcome) => phone.setSwitches({ locator: { outcome } })}
      />
      <OptionGroup
        title="Database (the last two apply at launch)"
        options={['working', 'writeFailing', 'full', 'unreadable', 'newerVersion']}
        value={disk.mode}
        onChange={(mode) => phone.setSwitches({ disk: { mode } })}
      />
    </>
  );
}
