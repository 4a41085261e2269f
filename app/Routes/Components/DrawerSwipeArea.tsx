import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { SPACING } from '@Constants/layout';
import { useDrawer } from '@Contexts/DrawerContext';

/** Opens the drawer on a swipe from the left edge. It covers only the screen margin. */
export function DrawerSwipeArea(): ReactNode {
  const { openDrawer } = useDrawer();
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetX: SPACING.lg,
    onActivate: openDrawer,
  });
  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        style={{ position: 'absolute', top: 0, bottom: 0, left: 0, width: SPACING.md }}
      />
    </GestureDetector>
  );
}
