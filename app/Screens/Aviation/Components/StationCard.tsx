import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStationQuery } from '@Api/Aviation/stationQuery';
import { AppText } from '@Components/AppText';
import { CautionText } from '@Components/Aviation/CautionText';
import { FavouriteButton } from '@Components/Aviation/FavouriteButton';
import { MetarMetrics } from '@Components/Aviation/MetarMetrics';
import { MissingStationNotice } from '@Components/Aviation/MissingStationNotice';
import { ObservationBadges } from '@Components/Aviation/ObservationBadges';
import { RawReportButton } from '@Components/Aviation/RawReportButton';
import { StationAdvisories } from '@Components/Aviation/StationAdvisories';
import { StationOverview } from '@Components/Aviation/StationOverview';
import { TafSummary } from '@Components/Aviation/TafSummary';
import { TextLink } from '@Components/Controls/TextLink';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Notice } from '@Components/Notice';
import { Skeleton } from '@Components/States/Skeleton';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { useAirfield } from '@Hooks/Aviation/useAirfield';
import { aviationStore } from '@Stores/aviationStore';
import type { Airfield, StationLookup } from '@Types/aviation';
import { formatReportAge } from '@Utils/Aviation/aviationFormat';
import { getStationCoordinates } from '@Utils/Aviation/stations';
import { formatFailure } from '@Utils/requestFailure';
import { joinDetails } from '@Utils/text';

import { StationLinks } from './StationLinks';

const FULL_HEIGHT = 720;
const COMPACT_HEIGHT = 190;

interface StationCardProps {
  stationId: string;
  /** False when the screen already shows the update status of this station. */
  hasOwnStatus: boolean;
  /** The Offline chip of the screen applies to every card. */
  isScreenOffline: boolean;
}

function StationContent({
  lookup,
  airfield,
}: {
  lookup: StationLookup;
  airfield: Airfield;
}): ReactNode {
  const { t } = useTranslation('aviation');
  const navigation = useNavigation();
  const [station] = lookup.stations;
  if (!station) return <MissingStationNotice lookup={lookup} />;
  return (
    <>
      {station.metar ? (
        <MetarMetrics
          metar={station.metar}
          airfield={airfield}
          onRunwayPress={() => navigation.navigate('Calculators', { stationId: station.icao })}
        />
      ) : (
        <CautionText message={t('station.noMetar')} />
      )}
      {airfield.position && <StationAdvisories isStored position={airfield.position} />}
      {station.metar && <RawReportButton report={station.metar} origin={lookup} />}
      <TafSummary lookup={lookup} airfield={airfield} />
      <StationLinks station={station} />
    </>
  );
}

export const StationCard = memo(function StationCard({
  stationId,
  hasOwnStatus,
  isScreenOffline,
}: StationCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const query = useStationQuery(stationId);
  const isCompact = useStoreState(aviationStore, (state) => state.isCompact);
  const isFavourite = useStoreState(aviationStore, (state) =>
    state.favourites.some(({ icao }) => icao === stationId),
  );
  const station = query.data?.stations[0];
  const airfield = useAirfield(station?.icao ?? null, station && getStationCoordinates(station));
  if (!query.data && !query.isOffline) {
    return <Skeleton heights={[isCompact ? COMPACT_HEIGHT : FULL_HEIGHT]} />;
  }

  const isOutdated = query.data !== undefined && (query.isOffline || query.isStale);
  const status = hasOwnStatus && isOutdated && (
    <UpdateStatus query={{ ...query, isOffline: query.isOffline && !isScreenOffline }} />
  );
  if (isCompact && query.data && station) {
    return (
      <Card testID={`station-card-${stationId}`}>
        <StationOverview station={station} lookup={query.data} />
        {airfield.position && <StationAdvisories isStored position={airfield.position} />}
        {status}
      </Card>
    );
  }

  const metar = station?.metar;
  const isNotFound = !station && query.data?.unavailableIds.length === 0;
  return (
    <Card testID={`station-card-${stationId}`}>
      <View style={styles.header}>
        <WrapRow variant="justified">
          <View style={styles.title}>
            <Heading variant="title">{stationId}</Heading>
            {(isFavourite || !isNotFound) && (
              <FavouriteButton stationId={stationId} name={station?.name ?? null} />
            )}
          </View>
          {metar && <ObservationBadges metar={metar} />}
        </WrapRow>
        {station && (
          <AppText variant="caption" color="textSecondary">
            {joinDetails([station.name, metar && formatReportAge(metar.observedAt, now)])}
          </AppText>
        )}
      </View>
      {status}
      {query.data ? (
        <StationContent lookup={query.data} airfield={airfield} />
      ) : (
        <Notice icon="cloud-offline-outline" message={formatFailure(query)}>
          <TextLink label={t('actions.retry')} onPress={query.refetch} />
        </Notice>
      )}
    </Card>
  );
});

const useStyles = createStyles(() => ({
  // Offsets the empty part of the favourite button's touch area.
  header: { marginTop: -SPACING.sm },
  title: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -SPACING.xs,
  },
}));
