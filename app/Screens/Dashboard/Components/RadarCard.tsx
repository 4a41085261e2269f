import type { ReactNode } from 'react';

export function RadarCard(): ReactNode {
  return null;
}
