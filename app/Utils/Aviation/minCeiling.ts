import type { Conditions } from '@Types/aviation';

/** Each code states nothing about cloud at or above its height. CAVOK is decoded as NSC. */
const MIN_CEILINGS_FT: Record<string, number> = { NSC: 5000, NCD: 5000, CLR: 12_000 };

/** Returns undefined unless `cloudLayers` give only a lower bound of the ceiling. */
export function findMinCeilingFt(cloudLayers: Conditions['cloudLayers']): number | undefined {
  return cloudLayers.map(({ cover }) => MIN_CEILINGS_FT[cover ?? '']).find(Boolean);
}
