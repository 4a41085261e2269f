import {
  type ScrollEventHandlerCallbackType,
  type ScrollEventsHandlersHookType,
  useScrollEventsHandlersDefault,
} from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

function preventReentry(
  handler: ScrollEventHandlerCallbackType | undefined,
  isHandling: SharedValue<boolean>,
): ScrollEventHandlerCallbackType {
  return (event, context) => {
    'worklet';
    if (isHandling.get()) return;
    isHandling.set(true);
    handler?.(event, context);
    isHandling.set(false);
  };
}

/**
 * The library's handlers call `scrollTo` while the sheet moves. On iOS that emits `onScroll` and
 * `onMomentumScrollEnd` synchronously, so the unguarded handlers can recurse without limit.
 */
export const useSheetScrollHandlers: ScrollEventsHandlersHookType = (scrollRef, contentOffsetY) => {
  const { handleOnBeginDrag, handleOnScroll, handleOnEndDrag, handleOnMomentumEnd } =
    useScrollEventsHandlersDefault(scrollRef, contentOffsetY);
  const isHandling = useSharedValue(false);
  return useMemo(
    () => ({
      handleOnBeginDrag,
      handleOnScroll: preventReentry(handleOnScroll, isHandling),
      handleOnEndDrag: preventReentry(handleOnEndDrag, isHandling),
      handleOnMomentumEnd: preventReentry(handleOnMomentumEnd, isHandling),
    }),
    [handleOnBeginDrag, handleOnScroll, handleOnEndDrag, handleOnMomentumEnd, isHandling],
  );
};
