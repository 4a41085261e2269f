import type { HostInstance } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AccessibilityService } from '@Services/AccessibilityService';

export interface FakeAccessibility extends AccessibilityService {
  focusedElement: HostInstance | null;
  setReduceMotion: (isEnabled: boolean) => void;
}

export function createFakeAccessibility(): FakeAccessibility {
  const reduceMotion = createStore<boolean>(() => false);
  const fake: FakeAccessibility = {
    focusedElement: null,
    setReduceMotion: reduceMotion.setState,
    focusElement: (element) => void (fake.focusedElement = element),
    subscribeToReduceMotion: (listener) => {
      listener(reduceMotion.getState());
      return reduceMotion.subscribe(listener);
    },
  };
  return fake;
}
