import { useState } from 'react';

import type { SheetVisibility } from '@Components/Overlays/Sheet';

interface Sheets<Name> {
  /** Null closes the open sheet. */
  setOpenSheet: (name: Name | null) => void;
  getVisibility: (name: Name) => SheetVisibility;
}

/** Keeps at most one of a screen's sheets open. */
export function useSheets<Name extends string>(): Sheets<Name> {
  const [openSheet, setOpenSheet] = useState<Name | null>(null);
  return {
    setOpenSheet,
    getVisibility: (name) => ({
      isOpen: openSheet === name,
      onClose: () => setOpenSheet((current) => (current === name ? null : current)),
    }),
  };
}
