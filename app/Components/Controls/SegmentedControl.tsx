import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { IconName } from '@Types/icon';

import { Touchable } from './Touchable';

/** Divided among the segments, so that short labels get segments of equal width. */
const MIN_TOTAL_WIDTH = 180;

export interface OptionGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  getOptionIcon,
  onChange,
}: OptionGroupProps<Value> & { getOptionIcon?: (option: Value) => IconName }): ReactNode {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const segmentSize = {
    minWidth: MIN_TOTAL_WIDTH / options.length,
    paddingHorizontal: isNarrowLayout ? SPACING.xs : SPACING.sm,
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option === value;
        const color = isSelected ? 'onAccent' : 'textPrimary';
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, segmentSize, isSelected && styles.selected]}>
              {getOptionIcon && !isNarrowLayout && (
                <Icon name={getOptionIcon(option)} size={18} color={color} />
              )}
              <AppText variant="label" color={color}>
                {getOptionLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    ...outline,
  },
  touchArea: { maxWidth: '100%', flexGrow: 1, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: SPACING.xs + 2,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.accent, ...outline },
}));
