import { type RefObject, useContext, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

import { ScrollRevealContext } from '@Hooks/useScrollReveal';

interface FieldContainerProps {
  ref: RefObject<HostInstance | null>;
  onLayout: () => void;
}

/** Keeps a focused field in view as it grows, and scrolls to a new `errorMessage`. */
export function useFieldReveal(
  isFocused: boolean,
  errorMessage: string | undefined,
): FieldContainerProps {
  const scrollReveal = useContext(ScrollRevealContext);
  const ref = useRef<HostInstance>(null);

  useEffect(() => {
    if (!isFocused || !scrollReveal) return;
    const field = ref.current;
    scrollReveal.setFocusedField(field);
    scrollReveal.revealFocusedField();
    return () => {
      if (scrollReveal.getFocusedField() === field) scrollReveal.setFocusedField(null);
    };
  }, [isFocused, scrollReveal]);

  // The focused field has priority, because typing in it can invalidate another field.
  useEffect(() => {
    if (errorMessage === undefined) return;
    scrollReveal?.revealElement(scrollReveal.getFocusedField() ?? ref.current);
  }, [errorMessage, scrollReveal]);

  return {
    ref,
    onLayout: () => {
      if (isFocused) scrollReveal?.revealFocusedField();
    },
  };
}
