import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING, TRANSITION_DURATION_MS } from '@Constants/layout';

const TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.quad) };
const SWIPE_THRESHOLD = 16;
const SCROLL_THRESHOLD = 12;
const MOMENTUM_SECONDS = 0.2;
/** How far, in pages, a drag can pass the first or last page. */
const MAX_OVERSCROLL = 0.06;

interface PagerOptions {
  pageCount: number;
  selectedIndex: number;
  /** Returns false if the selection could not be saved. */
  onSelect: (index: number) => boolean;
}

interface PagerSwipe {
  /** The fractional index of the page that is on the screen. */
  position: SharedValue<number>;
  gesture: PanGesture;
}

/** A swipe moves by at most one page, and calls `onSelect` when that page has settled. */
export function usePagerSwipe({ pageCount, selectedIndex, onSelect }: PagerOptions): PagerSwipe {
  const { width } = useWindowDimensions();
  const position = useSharedValue(selectedIndex);
  const startPosition = useSharedValue(selectedIndex);
  const minIndex = Math.max(0, selectedIndex - 1);
  const maxIndex = Math.min(pageCount - 1, selectedIndex + 1);

  useLayoutEffect(() => position.set(selectedIndex), [position, selectedIndex]);

  function settleOnPage(index: number): void {
    if (index !== selectedIndex && !onSelect(index)) position.set(selectedIndex);
  }

  const gesture = usePanGesture({
    testID: 'place-swipe',
    enabled: pageCount > 1,
    // The left margin belongs to the drawer and to the system's back gesture.
    hitSlop: { left: -SPACING.lg },
    activeOffsetX: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    onActivate: () => {
      'worklet';
      cancelAnimation(position);
      startPosition.set(position.get());
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      const draggedPosition = startPosition.get() - translationX / width;
      position.set(clamp(draggedPosition, minIndex - MAX_OVERSCROLL, maxIndex + MAX_OVERSCROLL));
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const restingPosition = position.get() - (velocityX * MOMENTUM_SECONDS) / width;
      const index = clamp(Math.round(restingPosition), minIndex, maxIndex);
      position.set(
        withTiming(index, TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(settleOnPage, index);
        }),
      );
    },
  });

  return { position, gesture };
}
