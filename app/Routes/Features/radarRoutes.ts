import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Radar: { layerKind: 'radar' | 'satellite' | 'lightning' | undefined } | undefined;
    }
  }
}

export const radarRoutes: FeatureRoutes = { screens: {}, destinations: [] };
