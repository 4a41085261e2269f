import { i18n } from '@Locales/i18n';
import { AlertDetail } from '@Screens/AlertDetail/AlertDetail';
import { Alerts } from '@Screens/Alerts/Alerts';
import { useAlertsSubtitle } from '@Screens/Alerts/useAlertsSubtitle';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `bbox` names the map query of an alert that can be outside the selected place's cell. */
      AlertDetail: { alertId: string; bbox?: string };
      Alerts: undefined;
    }
  }
}

export const alertsRoutes: FeatureRoutes = {
  screens: { AlertDetail, Alerts },
  destinations: [
    {
      name: 'Alerts',
      icon: 'warning',
      inactiveIcon: 'warning-outline',
      hue: 'orange',
      getTitle: () => i18n.t('alerts:title'),
      useSubtitle: useAlertsSubtitle,
    },
  ],
};
