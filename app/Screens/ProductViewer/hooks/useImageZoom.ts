import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@Constants/layout';

import {
  clampTransform,
  IDENTITY_TRANSFORM,
  type Offset,
  type Size,
  zoomAroundPoint,
  type ZoomTransform,
} from '../zoomTransform';

const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 56;

interface ImageZoomOptions {
  content: Size;
  viewport: Size;
  /** Called with 1 or -1 for a horizontal swipe on an image that is not zoomed. */
  onSwipe: (step: number) => void;
}

interface ImageZoom {
  gesture: ComposedGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  isZoomed: boolean;
  toggleZoom: (focus: Offset) => void;
}

export function useImageZoom({ content, viewport, onSwipe }: ImageZoomOptions): ImageZoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isSwiping = useSharedValue(false);
  const [isZoomed, setIsZoomed] = useState(false);

  const getTransform = (): ZoomTransform => {
    'worklet';
    return { scale: scale.get(), x: offsetX.get(), y: offsetY.get() };
  };
  const setTransform = (transform: ZoomTransform, duration = 0): void => {
    'worklet';
    const target = clampTransform(transform, content, viewport);
    scale.set(duration ? withTiming(target.scale, { duration }) : target.scale);
    offsetX.set(duration ? withTiming(target.x, { duration }) : target.x);
    offsetY.set(duration ? withTiming(target.y, { duration }) : target.y);
  };
  const toggleZoom = (focus: Offset): void => {
    'worklet';
    const factor = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
    setTransform(zoomAroundPoint(IDENTITY_TRANSFORM, factor, focus), TRANSITION_DURATION_MS);
    scheduleOnRN(setIsZoomed, factor > 1);
  };

  const pinch = usePinchGesture({
    testID: 'image-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focus = { x: focalX - viewport.width / 2, y: focalY - viewport.height / 2 };
      isSwiping.set(false);
      setTransform(zoomAroundPoint(getTransform(), scaleChange, focus));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setIsZoomed, scale.get() > 1);
    },
  });
  const pan = usePanGesture({
    testID: 'image-pan',
    averageTouches: true,
    onActivate: () => {
      'worklet';
      isSwiping.set(scale.get() === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const x = offsetX.get() + changeX;
      if (isSwiping.get()) offsetX.set(x);
      else setTransform({ scale: scale.get(), x, y: offsetY.get() + changeY });
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      if (!isSwiping.get()) return;
      setTransform(IDENTITY_TRANSFORM, TRANSITION_DURATION_MS);
      const isLongEnough = Math.abs(translationX) >= MIN_SWIPE_DISTANCE;
      if (isLongEnough) scheduleOnRN(onSwipe, -Math.sign(translationX));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      toggleZoom({ x: x - viewport.width / 2, y: y - viewport.height / 2 });
    },
  });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  return { gesture, animatedStyle, isZoomed, toggleZoom };
}
