import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { type RowContent, RowFrame } from './RowFrame';

interface ListRowProps extends RowContent {
  onPress: () => void;
  /** When defined, the row is one option of a radio group. */
  isSelected?: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function ListRow({ onPress, isSelected, accessory, ...content }: ListRowProps): ReactNode {
  const isOption = isSelected !== undefined;
  return (
    <RowFrame
      {...content}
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
