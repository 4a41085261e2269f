import type { HostInstance } from 'react-native';

export interface AccessibilityService {
  /** Moves the screen reader's focus. Keyboard focus is not affected. */
  focusElement: (element: HostInstance) => void;
  /** Calls `listener` with the system setting and on each change. Returns the unsubscriber. */
  subscribeToReduceMotion: (listener: (isEnabled: boolean) => void) => () => void;
}
