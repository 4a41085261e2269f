import { createContext } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';

/** The swipe of the enclosing pager. A control with its own horizontal drag passes it as `block`. */
export const PagerGestureContext = createContext<PanGesture | undefined>(undefined);
