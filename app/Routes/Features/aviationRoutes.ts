import { useTranslation } from 'react-i18next';

import { i18n } from '@Locales/i18n';
import { AircraftReports } from '@Screens/AircraftReports/AircraftReports';
import { Aviation } from '@Screens/Aviation/Aviation';
import { MetarHistory } from '@Screens/MetarHistory/MetarHistory';
import { ReportDetail } from '@Screens/ReportDetail/ReportDetail';
import { ReportInput } from '@Screens/ReportInput/ReportInput';
import { StationMap } from '@Screens/StationMap/StationMap';
import type { DecodedReportParams, RawReportParams } from '@Types/aviation';
import type { Coordinates } from '@Types/place';

import type { FeatureRoutes } from '../featureRoutes';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AircraftReports: { stationId: string };
      Aviation: undefined;
      MetarHistory: { stationId: string };
      ReportDetail: DecodedReportParams | RawReportParams;
      ReportInput: undefined;
      StationMap: { center: Coordinates } | undefined;
    }
  }
}

export const aviationRoutes: FeatureRoutes = {
  screens: { AircraftReports, Aviation, MetarHistory, ReportDetail, ReportInput, StationMap },
  destinations: [
    {
      name: 'Aviation',
      icon: 'airplane',
      inactiveIcon: 'airplane-outline',
      hue: 'green',
      getTitle: () => i18n.t('aviation:title'),
      useSubtitle: () => useTranslation('aviation').t('menuSubtitle'),
    },
  ],
};
