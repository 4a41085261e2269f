import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapAdvisoriesQuery } from '@Api/Aviation/advisoriesQuery';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import type { MapPolygon } from '@Services/MapService';
import {
  type AdvisoryGroup,
  createAdvisoryPolygons,
  groupAdvisories,
  isAdvisoryAtAltitude,
  isValidDuring,
  listSourceGaps,
} from '@Utils/Aviation/advisories';
import { formatSourceGap } from '@Utils/Aviation/advisoryFormat';
import { formatAge } from '@Utils/timeFormat';

import type { MapLayers } from '../mapLayers';
import { useRetainedData } from './useRetainedData';

export interface MapAdvisories {
  groups: AdvisoryGroup[];
  polygons: MapPolygon[];
  /** Undefined if the layer is off, its request has failed, or an empty result has `cautions`. */
  summary: string | undefined;
  /** The reasons why `groups` can lack a hazard. */
  cautions: string[];
}

export function useMapAdvisories(
  bbox: string | null,
  { hasAdvisories, hasRadar, altitudeFt }: MapLayers,
  time: number,
): MapAdvisories {
  const { t } = useTranslation('advisories');
  const { hues } = useTheme();
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const query = useMapAdvisoriesQuery(hasAdvisories ? bbox : null);
  const { data } = useRetainedData(query);

  const shapes = useMemo(() => {
    const matches = (data?.advisories ?? []).filter(
      (advisory) =>
        isValidDuring(advisory, { start: time, end: time }) &&
        (altitudeFt === 'all' || isAdvisoryAtAltitude(advisory, altitudeFt)),
    );
    const groups = hasAdvisories ? groupAdvisories(matches) : [];
    return { groups, polygons: createAdvisoryPolygons(groups, hues, { isOverRadar: hasRadar }) };
  }, [altitudeFt, data, hasAdvisories, hasRadar, hues, time]);

  if (!hasAdvisories) return { ...shapes, summary: undefined, cautions: [] };
  if (!query.data) {
    return query.isOffline
      ? { ...shapes, summary: undefined, cautions: [t('checkFailed')] }
      : { ...shapes, summary: t('map.loading'), cautions: [] };
  }
  const cautions = query.isStale
    ? [t('lastChecked', { age: formatAge(query.data.fetchedAt, now) })]
    : listSourceGaps(query.data.sources, time).map((gap) => formatSourceGap(gap, formatDeviceTime));
  const count = shapes.groups.length;
  const emptySummary = cautions.length > 0 ? undefined : t('map.noMatches');
  return { ...shapes, cautions, summary: count > 0 ? t('map.count', { count }) : emptySummary };
}
