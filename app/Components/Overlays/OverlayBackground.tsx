import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useOverlayStore } from '@Contexts/OverlayContext';

/** Hides `children` from screen readers while an overlay is open. Android ignores `aria-modal`. */
export function OverlayBackground({ children }: PropsWithChildren): ReactNode {
  const isCovered = useStore(useOverlayStore(), ({ overlays }) => overlays.length > 0);
  return (
    // Without `collapsable`, a change of `aria-hidden` would reparent the native screens.
    <View collapsable={false} aria-hidden={isCovered} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
