import { useTranslation } from 'react-i18next';

import { i18n } from '@Locales/i18n';
import { ProviderPage } from '@Screens/ProviderPage/ProviderPage';
import { Resources } from '@Screens/Resources/Resources';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ProviderPage: { title: string; url: string };
      Resources: undefined;
    }
  }
}

export const resourcesRoutes: FeatureRoutes = {
  screens: { ProviderPage, Resources },
  destinations: [
    {
      name: 'Resources',
      icon: 'radio',
      inactiveIcon: 'radio-outline',
      hue: 'pink',
      getTitle: () => i18n.t('resources:title'),
      useSubtitle: () => useTranslation('resources').t('menuSubtitle'),
    },
  ],
};
