import { type PropsWithChildren, type ReactNode, type RefObject, useState } from 'react';
import type { HostInstance } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from './createRequiredContext';

export interface Tap {
  /** Identifies the control and its action. */
  actionId: string;
  x: number;
  y: number;
  timeMs: number;
}

interface OverlayState {
  /** The open sheets and drawer, topmost last. */
  overlays: { onClose: () => void }[];
  /** The control that regains the focus when an overlay that opens next is closed. */
  pressedControlRef: RefObject<HostInstance | null> | null;
  /** The latest tap that `useDoubleTapGuard` accepted. */
  lastTap: Tap | null;
}

const [OverlayContext, useOverlayStore] =
  createRequiredContext<StoreApi<OverlayState>>('OverlayContext');

export { useOverlayStore };

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(() =>
    createStore<OverlayState>(() => ({ overlays: [], pressedControlRef: null, lastTap: null })),
  );
  return <OverlayContext value={store}>{children}</OverlayContext>;
}
