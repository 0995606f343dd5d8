// The dev entry: the app on a simulated phone, with a stand-in for each service.
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { connectBrowserPage, consumeScenarioQuery } from './phone/browserPage';
import { createPhone } from './phone/createPhone';
import { SimulatedPhone } from './phone/SimulatedPhone';

const phone = createPhone();

if (Platform.OS === 'web') {
  connectBrowserPage(phone);
  void phone.startPhone(consumeScenarioQuery());
} else {
  void phone.startPhone(null);
}

function DevEntry(): ReactNode {
  return <SimulatedPhone phone={phone} />;
}

registerRootComponent(DevEntry);
