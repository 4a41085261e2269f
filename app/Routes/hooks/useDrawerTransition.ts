import { useEffect, useState } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@Constants/layout';
import { useDrawer } from '@Contexts/DrawerContext';

const TIMING = { duration: TRANSITION_DURATION_MS };
const DRAG_THRESHOLD = 12;
const MOMENTUM_SECONDS = 0.2;

interface DrawerTransition {
  /** Stays true until the closing transition ends. */
  isMounted: boolean;
  openFraction: SharedValue<number>;
  dragGesture: PanGesture;
}

export function useDrawerTransition(width: number): DrawerTransition {
  const { isOpen, closeDrawer } = useDrawer();
  const openFraction = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, TIMING));
    const timer = setTimeout(() => setIsMounted(isOpen), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, openFraction]);

  const dragGesture = usePanGesture({
    activeOffsetX: -DRAG_THRESHOLD,
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ translationX }) => {
      'worklet';
      openFraction.set(clamp(1 + translationX / width, 0, 1));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      if (translationX + velocityX * MOMENTUM_SECONDS < -width / 2) scheduleOnRN(closeDrawer);
      else openFraction.set(withTiming(1, TIMING));
    },
  });

  return { isMounted, openFraction, dragGesture };
}
