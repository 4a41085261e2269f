import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import { useIsSkyMoving } from '../../hooks/useIsSkyMoving';

interface MovingLayerProps extends PropsWithChildren {
  /** Limited to the properties that the UI thread animates without a layout pass. */
  keyframes: CSSAnimationKeyframes<Pick<ViewStyle, 'transform' | 'opacity'>>;
  durationMs: number;
  /** Eases back and forth instead of restarting. */
  isAlternating?: boolean;
  style: ViewStyle;
}

export function MovingLayer({
  keyframes,
  durationMs,
  isAlternating,
  style,
  children,
}: MovingLayerProps): ReactNode {
  const isMoving = useIsSkyMoving();
  return (
    <Animated.View
      testID="sky-layer"
      style={[
        style,
        {
          position: 'absolute',
          animationName: keyframes,
          animationDuration: durationMs,
          animationIterationCount: 'infinite',
          animationDirection: isAlternating ? 'alternate' : 'normal',
          animationTimingFunction: isAlternating ? 'ease-in-out' : 'linear',
          animationPlayState: isMoving ? 'running' : 'paused',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
