// One option of a single-choice list.
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'description' | 'leading' | 'testID'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function ChoiceRow({ isSelected, onSelect, ...rowProps }: Props): ReactNode {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textMuted" />
  );

  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      trailing={indicator}
    />
  );
}
