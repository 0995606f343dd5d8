// Shows, sets and accelerates the simulated clock.
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';

import { Button } from '../../src/components/ui/Button';
import { Text } from '../../src/components/ui/Text';
import { TextField } from '../../src/components/ui/TextField';
import { useTranslator } from '../../src/i18n/TranslatorContext';
import { convertWallTimeToEpochMs, getCalendarDate } from '../../src/prayer/calendar';
import type { Phone } from '../phone/createPhone';
import { useEpochMs, useObservableState } from '../phone/hooks';
import { ControlGroup } from './ControlGroup';
import { OptionGroup } from './OptionGroup';

const CLOCK_JUMPS = [
  { label: '−1 h', offsetMs: -millisecondsInHour },
  { label: '+10 min', offsetMs: 10 * millisecondsInMinute },
  { label: '+1 h', offsetMs: millisecondsInHour },
  { label: '+1 day', offsetMs: millisecondsInDay },
];
const TIME_ZONES = ['America/New_York', 'Europe/London', 'Africa/Cairo', 'Asia/Jakarta'];
const DATE_TIME_PATTERN = /^(?:(\d{4}-\d\d-\d\d)[ T])?([01]?\d|2[0-3]):([0-5]\d)$/;

interface Props {
  phone: Phone;
}

export function ClockControls({ phone }: Props): ReactNode {
  const { clock } = phone;
  const { formatUtcInstant } = useTranslator();
  const { speed, timeZone } = useObservableState(clock.state);
  const nowMs = useEpochMs(clock);
  const wallTimeMs = nowMs + clock.getUtcOffsetMinutes(nowMs) * millisecondsInMinute;
  // Whether the text last submitted could not be parsed.
  const [isInputInvalid, setIsInputInvalid] = useState(false);

  function submitDateTime(text: string): void {
    const today = getCalendarDate(nowMs, timeZone);
    const [, date = today, hours, minutes] = DATE_TIME_PATTERN.exec(text.trim()) ?? [];
    const epochMs = convertWallTimeToEpochMs(date, Number(hours) * 60 + Number(minutes), timeZone);
    setIsInputInvalid(Number.isNaN(epochMs));
    if (!Number.isNaN(epochMs)) phone.setClock(epochMs);
  }

  return (
    <>
      <Text variant="label" testID="phone-clock">
        {formatUtcInstant(wallTimeMs, { dateStyle: 'full', timeStyle: 'medium', hourCycle: 'h23' })}
      </Text>
      <ControlGroup title="Move the clock (earns no reading time)">
        <Button
          testID="phone-next-prayer"
          label="Jump to next prayer"
          onPress={phone.jumpToPrayer}
        />
        {CLOCK_JUMPS.map(({ label, offsetMs }) => (
          <Button
            key={label}
            variant="secondary"
            label={label}
            onPress={() => phone.setClock(clock.getEpochMs() + offsetMs)}
          />
        ))}
      </ControlGroup>
      <TextField
        testID="phone-set-clock"
        label="Set the clock"
        placeholder="13:05 or 2027-01-15 13:05, then Enter"
        error={isInputInvalid ? 'Use HH:MM or YYYY-MM-DD HH:MM.' : undefined}
        onSubmitEditing={(event) => submitDateTime(event.nativeEvent.text)}
      />
      <ControlGroup title="Let time pass (timers run)">
        {[1, 5].map((minuteCount) => (
          <Button
            key={minuteCount}
            variant="secondary"
            label={`Wait ${minuteCount} min`}
            onPress={() => clock.advanceTimeAsync(minuteCount * millisecondsInMinute)}
          />
        ))}
      </ControlGroup>
      <OptionGroup
        title="Clock rate"
        options={[0, 1, 10, 30, 60]}
        value={speed}
        onChange={clock.setSpeed}
      />
      <OptionGroup
        title="Time zone"
        options={[...new Set([...TIME_ZONES, timeZone])]}
        value={timeZone}
        onChange={phone.setTimeZone}
      />
    </>
  );
}
