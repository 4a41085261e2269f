import type { ReactNode } from 'react';

import { WrapRow } from '@Components/Layout/WrapRow';

import { Chip } from './Chip';
import type { OptionGroupProps } from './SegmentedControl';

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <WrapRow variant="chips" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </WrapRow>
  );
}
