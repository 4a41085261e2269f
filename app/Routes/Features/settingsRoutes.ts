import { useTranslation } from 'react-i18next';

import { i18n } from '@Locales/i18n';
import { About } from '@Screens/About/About';
import { DashboardEditor } from '@Screens/DashboardEditor/DashboardEditor';
import { DataSources } from '@Screens/DataSources/DataSources';
import { Licenses } from '@Screens/Licenses/Licenses';
import { NavigationSettings } from '@Screens/NavigationSettings/NavigationSettings';
import { Privacy } from '@Screens/Privacy/Privacy';
import { Settings } from '@Screens/Settings/Settings';
import { TextSizeSettings } from '@Screens/TextSizeSettings/TextSizeSettings';
import { UnitSettings } from '@Screens/UnitSettings/UnitSettings';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      About: undefined;
      DashboardEditor: undefined;
      DataSources: undefined;
      Licenses: undefined;
      NavigationSettings: undefined;
      Privacy: undefined;
      Settings: undefined;
      TextSizeSettings: undefined;
      UnitSettings: undefined;
    }
  }
}

export const settingsRoutes: FeatureRoutes = {
  screens: {
    About,
    DashboardEditor,
    DataSources,
    Licenses,
    NavigationSettings,
    Privacy,
    Settings,
    TextSizeSettings,
    UnitSettings,
  },
  destinations: [
    {
      name: 'Settings',
      icon: 'settings',
      inactiveIcon: 'settings-outline',
      getTitle: () => i18n.t('settings:title'),
      useSubtitle: () => useTranslation('settings').t('menuSubtitle'),
    },
  ],
};
