import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, which is 0 before the first layout, and its `onLayout` handler. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, handleLayout];
}
