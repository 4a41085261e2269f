import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStormReportsQuery } from '@Api/Outlooks/outlookQueries';
import { useStoreState } from '@Contexts/useStore';
import type { MapNotice } from '@Hooks/Radar/useMapNotices';
import { useRetainedValue } from '@Hooks/useRetainedValue';
import { useUnits } from '@Hooks/useUnits';
import type { MapMarker } from '@Services/MapService';
import { radarStore } from '@Stores/radarStore';
import type { MapViewport } from '@Types/map';
import { formatBbox, padBounds } from '@Utils/Map/mapBounds';
import { formatReportTitle, thinReports } from '@Utils/Outlooks/stormReports';

import { StormReportIcon } from './StormReportIcon';
import type { StormReportSheetProps } from './StormReportSheet';

// The reported region excludes the parts of the map around the controls.
const MARGIN_FRACTION = 0.15;

interface StormReportLayer {
  markers: MapMarker[];
  notices: MapNotice[];
  sheetProps: StormReportSheetProps;
}

export function useStormReportLayer({ bounds, tileRange }: MapViewport): StormReportLayer {
  const { t } = useTranslation('outlooks', { keyPrefix: 'reports' });
  const units = useUnits();
  const isEnabled = useStoreState(radarStore, (state) => state.areReportsVisible);
  const area = useMemo(() => padBounds(bounds, MARGIN_FRACTION), [bounds]);
  const query = useStormReportsQuery(formatBbox(area), { isEnabled });
  const [sheet, setSheet] = useState<Omit<StormReportSheetProps, 'onClose'>>({
    isOpen: false,
    selection: undefined,
  });

  // The reports of the previous area stay on the map until those of the new one arrive.
  const response = useRetainedValue(query.data);

  const zoom = tileRange?.z;
  const markers = useMemo(() => {
    if (!isEnabled || !response || zoom === undefined) return [];
    return thinReports(response.reports, area, zoom).map((report) => ({
      id: `report:${report.id}`,
      coordinates: { lat: report.lat, lon: report.lon },
      label: [formatReportTitle(report, units), report.location].filter(Boolean).join(', '),
      content: <StormReportIcon kind={report.kind} />,
      onPress: () => setSheet({ isOpen: true, selection: { report, source: response.source } }),
    }));
  }, [area, isEnabled, response, units, zoom]);

  const notices: MapNotice[] = [];
  if (isEnabled && (query.isOffline || query.isStale)) {
    notices.push({ icon: 'flag-outline', summary: t('unavailable'), message: t('unavailable') });
  } else if (isEnabled && query.data?.totalCount === 0) {
    notices.push(
      query.data.isInCoverageArea
        ? { icon: 'flag-outline', hue: 'gray', summary: t('noneSummary'), message: t('none') }
        : { icon: 'eye-off', summary: t('notOffered'), message: t('notOffered') },
    );
  }

  return {
    markers,
    notices,
    sheetProps: { ...sheet, onClose: () => setSheet({ ...sheet, isOpen: false }) },
  };
}
