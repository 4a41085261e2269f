import { useTranslation } from 'react-i18next';

import { i18n } from '@Locales/i18n';
import { CurrentDetail } from '@Screens/CurrentDetail/CurrentDetail';
import { Dashboard } from '@Screens/Dashboard/Dashboard';
import { Forecast } from '@Screens/Forecast/Forecast';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CurrentDetail: undefined;
      Dashboard: undefined;
      Forecast: { date: string | undefined } | undefined;
    }
  }
}

export const forecastRoutes: FeatureRoutes = {
  screens: { CurrentDetail, Dashboard, Forecast },
  destinations: [
    {
      name: 'Dashboard',
      icon: 'home',
      inactiveIcon: 'home-outline',
      hue: 'indigo',
      getTitle: () => i18n.t('dashboard:title'),
      useSubtitle: () => useTranslation('dashboard').t('menuSubtitle'),
    },
    {
      name: 'Forecast',
      icon: 'partly-sunny',
      inactiveIcon: 'partly-sunny-outline',
      hue: 'yellow',
      getTitle: () => i18n.t('forecast:title'),
      useSubtitle: () => useTranslation('forecast').t('menuSubtitle'),
    },
  ],
};
