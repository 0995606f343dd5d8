// The simulated phone's apps, clock, switches and scenarios.
import { type ReactNode, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/ui/Button';
import { Text } from '../../src/components/ui/Text';
import { Touchable } from '../../src/components/ui/Touchable';
import { SPACING } from '../../src/theme/metrics';
import type { Phone } from '../phone/createPhone';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import { AppIcon } from '../standIns/AppIcon';
import { INSTALLED_APPS } from '../standIns/installedApps';
import { AudioNotice } from './AudioNotice';
import { ClockControls } from './ClockControls';
import { ControlGroup } from './ControlGroup';
import { ReminderControls } from './ReminderControls';
import { SwitchControls } from './SwitchControls';

/** The width from which public/index.html places the panel beside the phone. */
const SIDE_PANEL_MIN_WIDTH = 900;

interface Props {
  phone: Phone;
}

export function ControlPanel({ phone }: Props): ReactNode {
  // Whether the controls below the apps are rendered. Off-screen, they would only slow start-up.
  const [isExpanded, setIsExpanded] = useState(
    () => Dimensions.get('window').width >= SIDE_PANEL_MIN_WIDTH,
  );

  return (
    <View style={styles.panel}>
      <Text variant="label">Simulated phone</Text>
      <AudioNotice audioSource={phone.audioSource} />
      <View style={styles.apps}>
        {INSTALLED_APPS.map((app, index) => (
          <Touchable
            key={app.token}
            testID={`phone-app-${index}`}
            onPress={() => phone.openApp(app)}
            style={styles.app}
          >
            <AppIcon app={app} size={48} />
            <Text variant="caption">{app.label}</Text>
          </Touchable>
        ))}
      </View>
      <ControlGroup title="Mawqut’s process">
        <Button
          variant="secondary"
          testID="phone-mawqut"
          label="Foreground"
          onPress={phone.openMawqut}
        />
        <Button
          variant="secondary"
          testID="phone-background"
          label="Background"
          onPress={phone.showLauncher}
        />
        <Button variant="secondary" testID="phone-kill" label="Kill" onPress={phone.killMawqut} />
      </ControlGroup>
      {isExpanded ? (
        <>
          <ClockControls phone={phone} />
          <ReminderControls phone={phone} />
          <SwitchControls phone={phone} />
          <ControlGroup title="Scenario (replaces all stored data)">
            {SCENARIO_NAMES.map((scenario) => (
              <Button
                key={scenario}
                variant="secondary"
                testID={`phone-scenario-${scenario}`}
                label={scenario}
                onPress={() => phone.startPhone({ scenario })}
              />
            ))}
          </ControlGroup>
        </>
      ) : (
        <Button
          testID="phone-expand"
          label="Clock and switches"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.lg },
  apps: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  app: { width: '25%', alignItems: 'center', gap: SPACING.xs },
});
