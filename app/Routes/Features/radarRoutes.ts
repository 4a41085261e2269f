import { useTranslation } from 'react-i18next';

import { i18n } from '@Locales/i18n';
import { PlaceOnMap } from '@Screens/PlaceOnMap/PlaceOnMap';
import { Radar } from '@Screens/Radar/Radar';
import type { LayerKind } from '@Types/imagery';
import type { Coordinates } from '@Types/place';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PlaceOnMap: { coordinates: Coordinates } | undefined;
      Radar: { layerKind: LayerKind | undefined } | undefined;
    }
  }
}

export const radarRoutes: FeatureRoutes = {
  screens: { PlaceOnMap, Radar },
  destinations: [
    {
      name: 'Radar',
      icon: 'map',
      inactiveIcon: 'map-outline',
      hue: 'green',
      getTitle: () => i18n.t('radar:title'),
      useSubtitle: () => useTranslation('radar').t('menuSubtitle'),
    },
  ],
};
