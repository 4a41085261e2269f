import { NavigationContext } from '@react-navigation/native';
import { useContext, useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '@Constants/doubleTap';
import { type Tap, useOverlayStore } from '@Contexts/OverlayContext';

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timeMs - first.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Wraps `onPress` to ignore the second tap of a double tap, unless both taps hit the same control,
 * with the same `actionKey`, and its screen is still focused.
 */
export function useDoubleTapGuard(
  onPress: (event: GestureResponderEvent) => void,
  actionKey = '',
): (event: GestureResponderEvent) => void {
  const overlayStore = useOverlayStore();
  // Undefined in a sheet, which renders outside its screen.
  const navigation = useContext(NavigationContext);
  const actionId = useId() + actionKey;

  return (event) => {
    const { pageX: x, pageY: y } = event.nativeEvent;
    // An activation by keyboard or screen reader has no position.
    if (!x && !y) return onPress(event);

    // `timeStamp` is the time of the touch, so a slow render between the taps does not affect it.
    const tap = { actionId, x, y, timeMs: event.timeStamp };
    const { lastTap } = overlayStore.getState();
    const isRepetition = lastTap?.actionId === actionId && navigation?.isFocused() !== false;
    if (lastTap && isDoubleTap(lastTap, tap) && !isRepetition) return;

    overlayStore.setState({ lastTap: tap });
    onPress(event);
  };
}
