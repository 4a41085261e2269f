import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import Animated, { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';

import { useTheme } from '@Contexts/ThemeContext';

import type { QuestionForm } from './useQuestionForm';

type SectionName = 'prompt' | 'answer' | 'explanation';

export interface ErrorScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** The section must be a direct child of the scroll view. */
  recordLayout: (sectionName: SectionName, event: LayoutChangeEvent) => void;
  scrollToError: (errors: QuestionForm['errors']) => void;
}

function findInvalidSection(errors: QuestionForm['errors']): SectionName {
  if (errors.prompt) return 'prompt';
  return errors.choices || errors.answerIndex || errors.answer ? 'answer' : 'explanation';
}

/** Scrolls to the first invalid section, which can be outside the viewport. */
export function useErrorScroll(): ErrorScroll {
  const { isMotionReduced } = useTheme();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offsetsRef = useRef({ prompt: 0, answer: 0, explanation: 0 });
  return {
    scrollRef,
    recordLayout: (sectionName, { nativeEvent }) => {
      offsetsRef.current[sectionName] = nativeEvent.layout.y;
    },
    scrollToError: (errors) =>
      scrollRef.current?.scrollTo({
        y: offsetsRef.current[findInvalidSection(errors)],
        animated: !isMotionReduced,
      }),
  };
}
