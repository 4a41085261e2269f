import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStationMapQuery } from '@Api/Aviation/stationMapQuery';
import { AppText } from '@Components/AppText';
import { ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { Notice } from '@Components/Notice';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import type { ScreenProps } from '@Types/navigation';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import { formatBbox, getBoundsCenter } from '@Utils/Map/mapBounds';

import { MapStationRow } from './Components/MapStationRow';
import { useOpenMapStation } from './hooks/useOpenMapStation';

/** The stations of a map area, including those that have no marker at its zoom. */
export function StationList({ route }: ScreenProps<'StationList'>): ReactNode {
  const { t } = useTranslation('aviation');
  const { bounds } = route.params;
  const query = useStationMapQuery({ bbox: formatBbox(bounds), isThinned: false });
  const { data } = query;
  const openStation = useOpenMapStation(data);
  const center = getBoundsCenter(bounds);
  const stations = [...(data?.stations ?? [])].sort(
    (first, second) => computeDistanceM(center, first) - computeDistanceM(center, second),
  );

  return (
    <ScreenFrame title={t('map.listTitle')}>
      <ScreenList
        isRefreshable
        data={stations}
        keyExtractor={({ icao }) => icao}
        ListHeaderComponent={
          <>
            <OutdatedStatus query={query} />
            {stations.length > 1 && (
              <AppText variant="caption" color="textSecondary">
                {t('map.listOrder')}
              </AppText>
            )}
            {data && stations.length < data.totalCount && (
              <Notice
                hue="gray"
                message={t('map.listTruncated', { max: stations.length, total: data.totalCount })}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <QueryContent query={query} skeletonHeights={[58, 58, 58, 58]}>
            {() => (
              <EmptyState
                icon="airplane"
                hue="gray"
                message={t('map.empty')}
                detail={t('map.emptyDetail')}
              />
            )}
          </QueryContent>
        }
        ListFooterComponent={data && <SourceFooter source={data.source} query={query} />}
        renderItem={({ item }) => <MapStationRow station={item} onSelect={openStation} />}
      />
    </ScreenFrame>
  );
}
