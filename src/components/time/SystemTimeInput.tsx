// The production time input: the system's picker, inline on iOS and as a dialog on Android.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { TimeInputProps } from '../../services/services';
import { useColors } from '../../theme/ColorsContext';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useMinuteOfDayFormatter } from './useMinuteOfDayFormatter';

export function SystemTimeInput({ label, minuteOfDay, onChange }: TimeInputProps): ReactNode {
  const colors = useColors();
  const formatMinuteOfDay = useMinuteOfDayFormatter();
  const [{ uses24hourClock }] = useCalendars();
  // UTC has no daylight saving gap, so every minute of the day is selectable.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(Date.UTC(2000, 0, 1, 0, minuteOfDay)),
    onValueChange: (_event: unknown, time: Date) =>
      onChange(time.getUTCHours() * 60 + time.getUTCMinutes()),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <ListRow
        title={label}
        trailing={
          <Text variant="label" color="accent">
            {formatMinuteOfDay(minuteOfDay)}
          </Text>
        }
        onPress={() =>
          DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24hourClock !== false })
        }
      />
    );
  }
  return (
    <ListRow
      title={label}
      trailing={
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          display="compact"
          themeVariant="dark"
          accentColor={colors.accent}
        />
      }
    />
  );
}
