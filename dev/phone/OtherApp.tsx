// A fictional app, or the block screen while the shield covers it.
import type { ReactNode } from 'react';

import { Button } from '../../src/components/ui/Button';
import { AppIcon } from '../standIns/AppIcon';
import { getBlockReason } from '../standIns/blockReason';
import { findBlockingToken, type InstalledApp } from '../standIns/installedApps';
import { BlockScreen } from './BlockScreen';
import type { Phone } from './createPhone';
import { useEpochMs, useObservableState } from './hooks';
import { SystemMessage } from './SystemMessage';

interface Props {
  phone: Phone;
  app: InstalledApp;
}

export function OtherApp({ phone, app }: Props): ReactNode {
  const { plan } = useObservableState(phone.shield.state);
  const nowMs = useEpochMs(phone.clock);
  const token = findBlockingToken(app, phone.shield.getBlockedTokens());
  const isBlocked = token !== undefined;
  const reason = getBlockReason(plan, token ?? app.token, nowMs);

  if (isBlocked && plan && reason) {
    return (
      <BlockScreen
        plan={plan}
        reason={reason}
        onOpenReader={() => phone.openMawqut('/reels?source=shield')}
        onClose={phone.showLauncher}
      />
    );
  }
  return (
    <SystemMessage
      testID={isBlocked ? 'block-screen' : 'phone-app-open'}
      illustration={<AppIcon app={app} size={96} />}
      title={isBlocked ? `${app.label} is restricted` : `${app.label} is open`}
      message="This is a made-up app on the simulated phone."
    >
      <Button label="Back to Mawqut" onPress={phone.openMawqut} />
    </SystemMessage>
  );
}
