import type { ReactNode } from 'react';

import { Icon } from '@Components/Icon';

import { RowFrame } from './RowFrame';
import type { RowLabelProps } from './RowLabel';

interface ListRowProps extends RowLabelProps {
  onPress: () => void;
  /** When defined, the row is one option of a radio group. */
  isSelected?: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  onPress,
  isSelected,
  accessory,
  ...labelProps
}: ListRowProps): ReactNode {
  const isOption = isSelected !== undefined;
  return (
    <RowFrame
      {...labelProps}
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      isHighlighted={isSelected}
      onPress={() => onPress()}
    >
      {accessory}
      {isSelected && <Icon name="checkmark-circle" size={22} color="accentText" />}
      {!isOption && !accessory && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </RowFrame>
  );
}
