import { useTranslation } from 'react-i18next';

import { i18n } from '@Locales/i18n';
import { Calculators } from '@Screens/Calculators/Calculators';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** The screen fills its fields from `stationId`, then clears the param. */
      Calculators: { stationId: string } | undefined;
    }
  }
}

export const calculatorsRoutes: FeatureRoutes = {
  screens: { Calculators },
  destinations: [
    {
      name: 'Calculators',
      icon: 'calculator',
      inactiveIcon: 'calculator-outline',
      hue: 'yellow',
      getTitle: () => i18n.t('calculators:title'),
      useSubtitle: () => useTranslation('calculators').t('menuSubtitle'),
    },
  ],
};
