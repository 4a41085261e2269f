import type { ReactNode } from 'react';

export function AlertsCard(): ReactNode {
  return null;
}
