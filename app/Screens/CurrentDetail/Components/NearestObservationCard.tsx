import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { StaleBadge } from '@Components/Aviation/ObservationBadges';
import { ReportCardButton } from '@Components/Aviation/ReportCardButton';
import { WeatherSummary } from '@Components/Aviation/WeatherSummary';
import { Icon } from '@Components/Icon';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Metric, MetricRow } from '@Components/Metric';
import { LastLocationBadge } from '@Components/States/LastLocationBadge';
import { Skeleton } from '@Components/States/Skeleton';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { usePlaceStation } from '@Hooks/Aviation/usePlaceStation';
import { useUnits } from '@Hooks/useUnits';
import type { AviationReport } from '@Types/aviation';
import type { Place } from '@Types/place';
import { formatReportAge } from '@Utils/Aviation/aviationFormat';
import { selectObservedTempC } from '@Utils/Aviation/observedTemperature';
import { computeStationDistanceM } from '@Utils/Aviation/stations';
import { formatFailure } from '@Utils/requestFailure';
import { joinDetails } from '@Utils/text';
import { formatDistance, formatTemperature, formatWind, formatWindSpeed } from '@Utils/unitFormat';

const SKELETON_HEIGHT = 170;

/** Formats with the unit settings instead of aviation units. */
function ObservedValues({ metar }: { metar: AviationReport }): ReactNode {
  const { t } = useTranslation(['aviation', 'report']);
  const units = useUnits();
  const { speedKt = null, directionDeg = null, gustKt = null } = metar.wind ?? {};
  const highestLayer = metar.cloudLayers.at(-1);
  return (
    <>
      {highestLayer && <AppText>{highestLayer.description}</AppText>}
      <WeatherSummary metar={metar} />
      <MetricRow>
        <Metric
          label={t('observation.temperature')}
          value={formatTemperature(selectObservedTempC(metar.tempC, metar.preciseTempC), units)}
        />
        <Metric
          label={t('observation.dewPoint')}
          value={formatTemperature(
            selectObservedTempC(metar.dewPointC, metar.preciseDewPointC),
            units,
          )}
        />
        <Metric
          label={t('report:rows.wind')}
          value={formatWind({ windKt: speedKt, windDirDeg: directionDeg }, units)}
        />
        {gustKt !== null && (
          <Metric label={t('observation.gusts')} value={formatWindSpeed(gustKt, units)} />
        )}
      </MetricRow>
    </>
  );
}

export function NearestObservationCard({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation(['aviation', 'common']);
  const units = useUnits();
  const styles = useStyles();
  const now = useNow();
  const { query, hasNoNearbyStation } = usePlaceStation(place);
  const lookup = query.data;
  const station = lookup?.stations[0];

  if (!lookup || !station?.metar) {
    const hasResult = lookup !== undefined || hasNoNearbyStation;
    if (!hasResult && !query.isOffline) return <Skeleton heights={[SKELETON_HEIGHT]} />;
    return (
      <Card title={t('nearest.station')}>
        <AppText color="textSecondary">
          {hasResult ? t('nearest.none') : formatFailure(query, t('station.failed'))}
        </AppText>
      </Card>
    );
  }

  const { metar } = station;
  const distance = formatDistance(computeStationDistanceM(station, place), units);
  return (
    <ReportCardButton report={metar} origin={lookup}>
      <View>
        <View style={styles.title}>
          <WrapRow variant="justified">
            <AppText variant="heading">
              {t('observation.title', { stationId: station.icao })}
            </AppText>
            <StaleBadge observedAt={metar.observedAt} />
          </WrapRow>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
        <AppText variant="caption" color="textSecondary">
          {station.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            t('observation.distance', { distance }),
            formatReportAge(metar.observedAt, now),
          ])}
        </AppText>
      </View>
      {query.isFromLastLocation && (
        <WrapRow>
          <LastLocationBadge />
        </WrapRow>
      )}
      <ObservedValues metar={metar} />
      <AppText variant="axis" color="textSecondary">
        {t('common:states.unofficialSource', { source: lookup.source })}
      </AppText>
    </ReportCardButton>
  );
}

const useStyles = createStyles(() => ({ title: { flexDirection: 'row', alignItems: 'center' } }));
