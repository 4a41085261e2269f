import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNearestStationsQuery } from '@Api/Aviation/stationSearchQuery';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ListSection } from '@Components/Lists/ListSection';
import { LastLocationBadge } from '@Components/States/LastLocationBadge';
import { METERS_PER_NAUTICAL_MILE } from '@Constants/units';
import type { Place } from '@Types/place';
import { formatNauticalMiles } from '@Utils/Aviation/aviationFormat';
import { computeStationDistanceM } from '@Utils/Aviation/stations';
import { formatFailure } from '@Utils/requestFailure';

import { AppText } from '../AppText';
import { Skeleton } from '../States/Skeleton';
import { StationRow, type StationSelectionProps } from './StationRow';

interface NearestStationsProps extends StationSelectionProps {
  place: Place;
  excludedIds: string[];
}

export function NearestStations({
  place,
  excludedIds,
  ...selectionProps
}: NearestStationsProps): ReactNode {
  const { t } = useTranslation('aviation');
  const query = useNearestStationsQuery(place);
  const { data, isOffline } = query;
  const rows = (data?.stations ?? [])
    .filter(({ icao }) => !excludedIds.includes(icao))
    .flatMap((station) => {
      const distanceM = computeStationDistanceM(station, place);
      return distanceM === null ? [] : [{ station, distanceM }];
    })
    .sort((first, second) => first.distanceM - second.distanceM);
  if (data && rows.length === 0) return null;
  const title = place.isCurrentLocation
    ? t('nearest.currentLocationTitle')
    : t('nearest.title', { name: place.name });

  return (
    <ListSection title={title}>
      {!data && isOffline && (
        <AppText color="textSecondary">{formatFailure(query, t('nearest.failed'))}</AppText>
      )}
      {!data && !isOffline && <Skeleton heights={[58, 58, 58]} />}
      {query.isFromLastLocation && (
        <WrapRow>
          <LastLocationBadge />
        </WrapRow>
      )}
      {rows.map(({ station, distanceM }) => (
        <StationRow
          key={station.icao}
          station={station}
          distance={formatNauticalMiles(distanceM / METERS_PER_NAUTICAL_MILE)}
          {...selectionProps}
        />
      ))}
    </ListSection>
  );
}
