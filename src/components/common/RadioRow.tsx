import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  icon?: IconName;
  title: string;
  value?: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a radio group. */
export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      }
    />
  );
}
