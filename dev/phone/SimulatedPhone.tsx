// The phone's screen and its control panel. In a browser, public/index.html positions them by id.
import { memo, type ReactNode, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { ControlPanel } from '../panel/ControlPanel';
import { DevicePanel } from '../panel/DevicePanel';
import type { Phone } from './createPhone';
import { useObservableState } from './hooks';
import { PhoneOverlay } from './PhoneOverlay';
import { isMawqutCovered } from './phoneState';
import { SYSTEM_COLORS, SystemTheme } from './SystemTheme';

const MemoizedApp = memo(App);

interface Props {
  phone: Phone;
}

export function SimulatedPhone({ phone }: Props): ReactNode {
  const state = useObservableState(phone.state);
  const isCovered = isMawqutCovered(state);
  // The panel renders at low priority, so that it does not delay Mawqut's first screen.
  const isPanelRendered = useDeferredValue(true, false);

  return (
    <SystemTheme>
      <View id="phone-screen" style={styles.screen}>
        <View id="mawqut" testID="mawqut" aria-hidden={isCovered} style={styles.app}>
          {state.isMawqutRunning && <MemoizedApp services={phone.services} />}
        </View>
        {isCovered && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <PhoneOverlay phone={phone} />
          </View>
        )}
      </View>
      {Platform.OS === 'web' ? (
        <View id="control-panel">{isPanelRendered && <ControlPanel phone={phone} />}</View>
      ) : (
        <DevicePanel phone={phone} />
      )}
    </SystemTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  app: { flex: 1 },
  overlay: {
    backgroundColor: SYSTEM_COLORS.sheet,
    paddingTop: initialWindowMetrics?.insets.top,
    paddingBottom: initialWindowMetrics?.insets.bottom,
  },
});
