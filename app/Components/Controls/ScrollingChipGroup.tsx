import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollViewInstance, type ScrollViewProps, View } from 'react-native';

import { ScrollRow } from '@Components/Layout/ScrollRow';
import { useTheme } from '@Contexts/ThemeContext';

import { Chip } from './Chip';
import type { OptionGroupProps } from './SegmentedControl';

interface ScrollingChipGroupProps<Value extends string>
  extends OptionGroupProps<Value>, Pick<ScrollViewProps, 'style' | 'contentContainerStyle'> {
  /** The width that stays visible before the selected chip. */
  leadingWidth: number;
}

/** A single row of chips that scrolls to `value`. */
export function ScrollingChipGroup<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  leadingWidth,
  ...styleProps
}: ScrollingChipGroupProps<Value>): ReactNode {
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const scrollX = Math.max(0, (chipOffsets[value] ?? 0) - leadingWidth);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX, animated: !isMotionReduced });
  }, [scrollX, isMotionReduced]);

  return (
    <ScrollRow ref={scrollRef} role="radiogroup" aria-label={label} {...styleProps}>
      {options.map((option) => (
        <View
          key={option}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [option]: layout.x }))
          }
        >
          <Chip
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        </View>
      ))}
    </ScrollRow>
  );
}
