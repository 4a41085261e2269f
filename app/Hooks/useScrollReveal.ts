import { createContext, type RefObject, useContext, useEffect, useMemo, useRef } from 'react';
import type { HostInstance, ScrollViewInstance } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';
import { computeRevealDelta, type VerticalRange } from '@Utils/revealDelta';

import { useBottomInset } from './useBottomInset';

interface ScrollReveal {
  /** Scrolls `element` into view, if it is not. */
  revealElement: (element: HostInstance | null) => void;
  /** The container of the focused `TextField`. */
  getFocusedField: () => HostInstance | null;
  setFocusedField: (element: HostInstance | null) => void;
  /** The scroll view's `onLayout`: the keyboard shrinks it without changing its offset. */
  revealFocusedField: () => void;
}

/** Null outside a `ScreenScrollView` or `ScreenList`. */
export const ScrollRevealContext = createContext<ScrollReveal | null>(null);

function measureElement(element: HostInstance): Promise<VerticalRange> {
  return new Promise((resolve) => {
    // eslint-disable-next-line max-params -- React Native defines this callback.
    element.measureInWindow((_left, top, _width, height) => resolve({ top, height }));
  });
}

/** Returns the value of `ScrollRevealContext` for a `ScrollView` or `FlashList`. */
export function useScrollReveal(
  scrollRef: RefObject<{ getNativeScrollRef: () => unknown } | null>,
  hasFooter = false,
): ScrollReveal {
  const { isMotionReduced } = useTheme();
  const bottomInset = useBottomInset();
  const coveredHeight = hasFooter ? 0 : bottomInset;
  const focusedFieldRef = useRef<HostInstance>(null);

  return useMemo(() => {
    async function revealElement(element: HostInstance | null): Promise<void> {
      if (!element) return;
      const target = await measureElement(element);
      // FlashList declares the `ScrollView` component as the type of its instance.
      const scrollView = scrollRef.current?.getNativeScrollRef() as ScrollViewInstance | undefined;
      const contentView = scrollView?.getInnerViewRef();
      // On a hidden screen, every height is 0.
      if (!scrollView || !contentView || target.height === 0) return;

      const { top, height } = await measureElement(scrollView);
      const offset = top - (await measureElement(contentView)).top;
      const delta = computeRevealDelta(target, { top, height: height - coveredHeight });
      if (delta !== 0) scrollView.scrollTo({ y: offset + delta, animated: !isMotionReduced });
    }

    return {
      revealElement,
      getFocusedField: () => focusedFieldRef.current,
      setFocusedField: (element) => {
        focusedFieldRef.current = element;
      },
      revealFocusedField: () => revealElement(focusedFieldRef.current),
    };
  }, [coveredHeight, isMotionReduced, scrollRef]);
}

/** Returns a ref whose element is scrolled into view when `message` appears or changes. */
export function useMessageReveal(message: string | undefined): RefObject<HostInstance | null> {
  const scrollReveal = useContext(ScrollRevealContext);
  const elementRef = useRef<HostInstance>(null);
  useEffect(() => {
    if (message !== undefined) scrollReveal?.revealElement(elementRef.current);
  }, [message, scrollReveal]);
  return elementRef;
}
