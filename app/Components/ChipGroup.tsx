import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { Chip } from './Chip';
import type { OptionGroupProps } from './SegmentedControl';

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
