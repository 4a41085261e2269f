import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { AppText } from '@Components/AppText';
import { DashboardStationSheet } from '@Components/Aviation/DashboardStationSheet';
import { MissingStationNotice } from '@Components/Aviation/MissingStationNotice';
import { StationAdvisories } from '@Components/Aviation/StationAdvisories';
import { StationOverview } from '@Components/Aviation/StationOverview';
import { IconButton } from '@Components/Controls/IconButton';
import { TextLink } from '@Components/Controls/TextLink';
import { Card } from '@Components/Layout/Card';
import { Notice } from '@Components/Notice';
import { Skeleton } from '@Components/States/Skeleton';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { SPACING } from '@Constants/layout';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import { createStyles } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { usePlaceStation } from '@Hooks/Aviation/usePlaceStation';
import { aviationStore } from '@Stores/aviationStore';
import { getStationCoordinates } from '@Utils/Aviation/stations';
import { formatFailure } from '@Utils/requestFailure';

import type { DashboardCardProps } from '../cardProps';

const SKELETON_HEIGHT = 230;

export function AviationCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation(['aviation', 'common']);
  const styles = useStyles();
  const chosenId = useStoreState(aviationStore, (state) => state.dashboardStationId);
  const { query, stationId, hasNoNearbyStation } = usePlaceStation(place, chosenId);
  const forecastQuery = useForecastQuery(place);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const lookup = query.data;
  const station = lookup?.stations[0];
  const position = station && getStationCoordinates(station);
  const hasResult = lookup !== undefined || hasNoNearbyStation;
  // An Offline chip in the Dashboard header applies to every card.
  const hasOwnStatus =
    (!forecastQuery.isOffline && (query.isOffline || query.isStale)) ||
    (query.isFromLastLocation && !forecastQuery.isFromLastLocation);
  return (
    <>
      {hasResult || query.isOffline ? (
        <Card
          testID="aviation-card"
          title={station ? undefined : (stationId ?? t('dashboard.title'))}
        >
          {lookup && station && <StationOverview station={station} lookup={lookup} />}
          {position && <StationAdvisories position={position} isStored={chosenId !== null} />}
          {lookup && !station && <MissingStationNotice lookup={lookup} />}
          {hasNoNearbyStation && <AppText color="textSecondary">{t('nearest.none')}</AppText>}
          {!hasResult && (
            <Notice
              icon="cloud-offline-outline"
              message={formatFailure(query, t('station.failed'))}
            >
              <TextLink label={t('common:actions.retry')} onPress={query.refetch} />
            </Notice>
          )}
          {lookup && hasOwnStatus && <UpdateStatus query={query} />}
          <View style={styles.footer}>
            <AppText variant="axis" color="textSecondary">
              {t('common:states.unofficialSource', {
                source: lookup?.source ?? PROVIDER_NAMES.aviation,
              })}
            </AppText>
            <IconButton
              variant="plain"
              icon="swap-horizontal"
              label={t('dashboard.change')}
              onPress={() => setIsPickerOpen(true)}
            />
          </View>
        </Card>
      ) : (
        <Skeleton heights={[SKELETON_HEIGHT]} />
      )}
      <DashboardStationSheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

const useStyles = createStyles(() => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.md,
    marginRight: -SPACING.md,
  },
}));
