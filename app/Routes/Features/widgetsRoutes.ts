import { useTranslation } from 'react-i18next';

import { i18n } from '@Locales/i18n';
import { Widgets } from '@Screens/Widgets/Widgets';
import { WidgetSetup } from '@Screens/WidgetSetup/WidgetSetup';
import { WidgetSynchronizer } from '@Widgets/WidgetSynchronizer';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Widgets: undefined;
      WidgetSetup: { widgetId: number } | undefined;
    }
  }
}

export const widgetsRoutes: FeatureRoutes = {
  screens: { Widgets, WidgetSetup },
  destinations: [
    {
      name: 'Widgets',
      icon: 'apps',
      inactiveIcon: 'apps-outline',
      getTitle: () => i18n.t('widgets:title'),
      useSubtitle: () => useTranslation('widgets').t('menuSubtitle'),
    },
  ],
  effects: [WidgetSynchronizer],
};
