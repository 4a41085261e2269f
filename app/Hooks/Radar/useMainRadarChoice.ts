import { useStoreState } from '@Contexts/useStore';
import { radarStore } from '@Stores/radarStore';
import type { LayerChoice } from '@Types/imagery';

/** The layer of a radar thumbnail: Precipitation, unless the user has chosen Reflectivity. */
export function useMainRadarChoice(): LayerChoice {
  const saved = useStoreState(radarStore, (state) => state);
  const product = saved.product === 'reflectivity' ? 'reflectivity' : 'precipitation';
  return { product, sourceId: saved.sourceIdsByProduct[product] };
}
