// On a real phone, a button at the screen's edge opens the control panel over the app.
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../../src/components/ui/IconButton';
import { RADII } from '../../src/theme/metrics';
import type { Phone } from '../phone/createPhone';
import { SYSTEM_COLORS } from '../phone/SystemTheme';
import { ControlPanel } from './ControlPanel';

interface Props {
  phone: Phone;
}

export function DevicePanel({ phone }: Props): ReactNode {
  // Whether the panel covers the app.
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {isOpen && (
        <SafeAreaView style={[StyleSheet.absoluteFill, styles.panel]}>
          <ScrollView automaticallyAdjustKeyboardInsets>
            <ControlPanel phone={phone} />
          </ScrollView>
        </SafeAreaView>
      )}
      <View style={styles.toggle}>
        <IconButton
          icon={isOpen ? 'close' : 'construct-outline'}
          label="Simulated phone"
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: SYSTEM_COLORS.sheet },
  toggle: {
    position: 'absolute',
    top: '40%',
    end: 0,
    borderRadius: RADII.pill,
    backgroundColor: SYSTEM_COLORS.well,
  },
});
