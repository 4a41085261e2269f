import { useTranslation } from 'react-i18next';

import { i18n } from '@Locales/i18n';
import { Observations } from '@Screens/Observations/Observations';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Observations: { stationId: string | undefined } | undefined;
    }
  }
}

export const observationsRoutes: FeatureRoutes = {
  screens: { Observations },
  destinations: [
    {
      name: 'Observations',
      icon: 'analytics',
      inactiveIcon: 'analytics-outline',
      hue: 'green',
      getTitle: () => i18n.t('observations:menuTitle'),
      useSubtitle: () => useTranslation('observations').t('menuSubtitle'),
    },
  ],
};
