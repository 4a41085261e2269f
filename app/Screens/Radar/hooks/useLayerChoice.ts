import { PRODUCTS_BY_KIND } from '@Constants/imagery';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useMainRadarChoice } from '@Hooks/Radar/useMainRadarChoice';
import { radarStore } from '@Stores/radarStore';
import type { LayerChoice } from '@Types/imagery';
import type { ScreenProps } from '@Types/navigation';

/** A `layerKind` param overrides the saved product, without replacing it, until the next choice. */
export function useLayerChoice({
  route,
  navigation,
}: ScreenProps<'Radar'>): [LayerChoice, (choice: LayerChoice) => void] {
  const store = useStore(radarStore);
  const saved = useStoreState(radarStore, (state) => state);
  const mainRadarChoice = useMainRadarChoice();
  const layerKind = route.params?.layerKind;
  const product = (layerKind && PRODUCTS_BY_KIND[layerKind]?.[0]) ?? saved.product;

  function saveChoice(choice: LayerChoice): void {
    const chosenSource = choice.sourceId && { [choice.product]: choice.sourceId };
    store.setState({
      product: choice.product,
      sourceIdsByProduct: { ...saved.sourceIdsByProduct, ...chosenSource },
    });
    if (layerKind) navigation.setParams({ layerKind: undefined });
  }

  if (layerKind === 'radar') return [mainRadarChoice, saveChoice];
  return [{ product, sourceId: saved.sourceIdsByProduct[product] }, saveChoice];
}
