import { useTranslation } from 'react-i18next';

import { CurrentLocationUpdater } from '@Components/CurrentLocationUpdater';
import { usePlaces } from '@Hooks/usePlaces';
import { i18n } from '@Locales/i18n';
import { PlaceEditor } from '@Screens/PlaceEditor/PlaceEditor';
import { Places } from '@Screens/Places/Places';
import { PlaceSearch } from '@Screens/PlaceSearch/PlaceSearch';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PlaceEditor: { placeId: string };
      Places: undefined;
      PlaceSearch: { locationFailure: 'denied' | 'unavailable' } | undefined;
    }
  }
}

export const placesRoutes: FeatureRoutes = {
  screens: { PlaceEditor, Places, PlaceSearch },
  destinations: [
    {
      name: 'Places',
      icon: 'location',
      inactiveIcon: 'location-outline',
      hue: 'blue',
      getTitle: () => i18n.t('places:title'),
      useSubtitle: () => useTranslation('places').t('savedCount', { count: usePlaces().length }),
    },
  ],
  effects: [CurrentLocationUpdater],
};
