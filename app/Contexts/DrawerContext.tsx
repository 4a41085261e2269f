import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';

import { createRequiredContext } from './createRequiredContext';

interface DrawerState {
  isOpen: boolean;
  openDrawer: () => void;
  closeDrawer: () => void;
}

const [DrawerContext, useDrawer] = createRequiredContext<DrawerState>('DrawerContext');

export { useDrawer };

export function DrawerProvider({ children }: PropsWithChildren): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const state = useMemo(
    () => ({ isOpen, openDrawer: () => setIsOpen(true), closeDrawer: () => setIsOpen(false) }),
    [isOpen],
  );
  return <DrawerContext value={state}>{children}</DrawerContext>;
}
