import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAirQualityQuery } from '@Api/Forecast/airQualityQuery';
import { useNow } from '@Contexts/NowContext';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import {
  AIR_QUALITY_HUES,
  classifyAirQuality,
  describeAirQualitySource,
  findAirQualityHour,
} from '@Utils/Forecast/airQuality';
import { formatFailure } from '@Utils/requestFailure';
import { MISSING_VALUE } from '@Utils/unitFormat';

import { TileSkeleton } from '../ForecastSkeletons';
import { DetailTile } from './DetailTile';
import { ScaleBar } from './ScaleBar';
import type { ForecastTileProps } from './tileProps';

/** The model lags arriving smoke and dust, so these alerts replace its advice. */
const AIR_ALERT_PATTERN = /air quality|air stagnation|smoke|dust|ashfall/i;

export function AirQualityTile({
  place,
  onPress,
}: Pick<ForecastTileProps, 'place' | 'onPress'>): ReactNode {
  const { t } = useTranslation('currentDetail');
  const now = useNow();
  const query = useAirQualityQuery(place);
  const alert = usePlaceAlerts(place).alerts.find(({ event }) => AIR_ALERT_PATTERN.test(event));
  const { data } = query;
  if (!data && !query.isOffline) return <TileSkeleton />;

  const { index = null, leadingPollutant = null } = (data && findAirQualityHour(data, now)) ?? {};
  const category = data && index !== null ? classifyAirQuality(index, data.scale) : null;

  function getSentence(): string {
    if (alert) return t('followAlert', { event: alert.event });
    if (!category) return query.isOffline ? formatFailure(query) : t('airQuality.missing');
    const pollutants = t('airQuality.pollutants', { returnObjects: true });
    const pollutant = leadingPollutant && !category.isBest && pollutants[leadingPollutant];
    return pollutant
      ? t('airQuality.withPollutant', { pollutant, advice: category.advice })
      : category.advice;
  }

  return (
    <DetailTile
      icon="leaf-outline"
      title={t('airQuality.title')}
      value={category ? `${index} ${category.name}` : MISSING_VALUE}
      picture={<ScaleBar hues={AIR_QUALITY_HUES} fraction={category?.scaleFraction ?? null} />}
      note={category ? describeAirQualitySource(query, now) : undefined}
      sentence={getSentence()}
      onPress={onPress}
    />
  );
}
