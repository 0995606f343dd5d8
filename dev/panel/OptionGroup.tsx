// A single choice among a switch's values.
import type { ReactNode } from 'react';

import { Chip } from '../../src/components/ui/Chip';
import { ControlGroup } from './ControlGroup';

interface Props<Value> {
  title: string;
  options: Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value extends string | number>({
  title,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <ControlGroup title={title}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={String(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ControlGroup>
  );
}
