// The browser's time field, in place of the native picker, which has no web version.
import { millisecondsInMinute } from 'date-fns/constants';
import type { ChangeEvent, CSSProperties, ReactNode } from 'react';

import { ListRow } from '../../src/components/ui/ListRow';
import type { TimeInputProps } from '../../src/services/services';
import { useColors } from '../../src/theme/ColorsContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../src/theme/metrics';

export function BrowserTimeInput({ label, minuteOfDay, onChange }: TimeInputProps): ReactNode {
  const colors = useColors();

  function reportTime(event: ChangeEvent<HTMLInputElement>): void {
    const timeOfDayMs = event.target.valueAsNumber;
    if (!Number.isNaN(timeOfDayMs)) onChange(timeOfDayMs / millisecondsInMinute);
  }

  const input = (
    <input
      type="time"
      aria-label={label}
      data-testid="time-input"
      value={new Date(minuteOfDay * millisecondsInMinute).toISOString().slice(11, 16)}
      onChange={reportTime}
      style={{ ...inputStyle, color: colors.text, background: colors.well }}
    />
  );
  return <ListRow title={label} trailing={input} />;
}

const inputStyle: CSSProperties = {
  height: MIN_TOUCH_SIZE,
  border: 'none',
  borderRadius: RADII.pill,
  paddingInline: SPACING.md,
  font: '600 16px system-ui, sans-serif',
  colorScheme: 'dark',
};
