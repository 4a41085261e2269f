import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAircraftReportMapQuery } from '@Api/Aviation/aircraftReportsQuery';
import { AircraftReportMarker } from '@Components/Aviation/AircraftReportMarker';
import { useOpenAircraftReport } from '@Hooks/Aviation/useOpenReport';
import type { MapMarker } from '@Services/MapService';
import { isReportAtAltitude } from '@Utils/Aviation/advisories';
import { formatAltitude } from '@Utils/Aviation/aviationFormat';
import { joinDetails } from '@Utils/text';

import type { MapLayers } from '../mapLayers';
import { useRetainedData } from './useRetainedData';

export function useReportMarkers(
  bbox: string | null,
  { hasAircraftReports, altitudeFt }: MapLayers,
): { markers: MapMarker[]; cautions: string[] } {
  const { t } = useTranslation('advisories');
  const openReport = useOpenAircraftReport();
  const { data, isOffline, isStale } = useRetainedData(
    useAircraftReportMapQuery(hasAircraftReports ? bbox : null),
  );

  const markers = useMemo(() => {
    if (!data || !hasAircraftReports) return [];
    return data.reports
      .filter((report) => altitudeFt === 'all' || isReportAtAltitude(report, altitudeFt))
      .map((report) => ({
        id: [report.raw, report.observedAt, report.lat, report.lon].join(),
        coordinates: { lat: report.lat, lon: report.lon },
        label: joinDetails([
          t(report.isUrgent ? 'map.urgentReportLabel' : 'map.reportLabel'),
          report.altitudeFt !== null && formatAltitude(report.altitudeFt),
          ...report.conditions,
        ]),
        content: <AircraftReportMarker report={report} />,
        onPress: () => openReport(report, data),
      }));
  }, [altitudeFt, data, hasAircraftReports, openReport, t]);

  if (!hasAircraftReports) return { markers, cautions: [] };
  if (isOffline || isStale) return { markers, cautions: [t('map.reportsFailed')] };
  const isTruncated = data !== undefined && data.reports.length < data.totalCount;
  return { markers, cautions: isTruncated ? [t('map.reportsTruncated')] : [] };
}
