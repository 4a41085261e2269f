import { AccessibilityInfo } from 'react-native';

import type { AccessibilityService } from '../AccessibilityService';

export function createNativeAccessibility(): AccessibilityService {
  return {
    focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    subscribeToReduceMotion: (listener) => {
      void AccessibilityInfo.isReduceMotionEnabled().then(listener);
      const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
      return () => subscription.remove();
    },
  };
}
