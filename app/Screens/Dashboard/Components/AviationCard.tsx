import type { ReactNode } from 'react';

export function AviationCard(): ReactNode {
  return null;
}
