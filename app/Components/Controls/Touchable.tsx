import { type ReactNode, useRef } from 'react';
import {
  type GestureResponderEvent,
  type HostInstance,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@Constants/layout';
import { useOverlayStore } from '@Contexts/OverlayContext';
import { useDoubleTapGuard } from '@Hooks/useDoubleTapGuard';

const MIN_SIZE = { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE };

type TouchableProps = Omit<PressableProps, 'style' | 'onPressIn'> & {
  /** Distinguishes the actions of a control that is reused for another action. */
  actionKey?: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role, the minimum touch size and pressed feedback. */
export function Touchable({
  actionKey,
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const overlayStore = useOverlayStore();
  const controlRef = useRef<HostInstance>(null);
  const handlePress = useDoubleTapGuard((event) => {
    overlayStore.setState({ pressedControlRef: controlRef });
    onPress?.(event);
  }, actionKey);
  const pressInXRef = useRef(0);

  // `Pressable` also reports a horizontal swipe that ends inside a wide control as a press.
  function handleRelease(event: GestureResponderEvent): void {
    const { pageX } = event.nativeEvent;
    // An activation by keyboard or screen reader has no position.
    const isSwipe =
      pageX > 0 &&
      pressInXRef.current > 0 &&
      Math.abs(pageX - pressInXRef.current) > MIN_TOUCH_SIZE;
    pressInXRef.current = 0;
    if (!isSwipe) handlePress(event);
  }

  return (
    <Pressable
      ref={controlRef}
      role="button"
      {...pressableProps}
      onPressIn={({ nativeEvent }) => void (pressInXRef.current = nativeEvent.pageX)}
      onPress={handleRelease}
      style={({ pressed }) => [
        MIN_SIZE,
        style,
        (pressed || pressableProps.disabled) && { opacity: 0.6 },
      ]}
    />
  );
}
