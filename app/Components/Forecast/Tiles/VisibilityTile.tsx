import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { useUnits } from '@Hooks/useUnits';
import type { CurrentObs } from '@Types/forecast';
import { getCondition } from '@Utils/Forecast/weatherConditions';
import { formatDistance } from '@Utils/unitFormat';

import { DetailTile } from './DetailTile';
import { ScaleBar } from './ScaleBar';
import type { ForecastTileProps } from './tileProps';

const SCALE_HUES = ['orange', 'gray', 'blue', 'blue'] as const;
const SCALE_MAX_M = 20_000;
/** The model misses local fog, smoke and blowing snow, so these alerts replace its description. */
const VISIBILITY_ALERT_PATTERN = /fog|smoke|dust|ashfall|blizzard|snow squall/i;

const LEVELS = [
  { name: 'veryPoor', maxM: 1000 },
  { name: 'poor', maxM: 4000 },
  { name: 'moderate', maxM: 10_000 },
  { name: 'good', maxM: Infinity },
] as const;

function classifyVisibility({
  visibilityM,
  weatherCode,
}: CurrentObs): (typeof LEVELS)[number]['name'] | 'variable' | 'unknown' {
  const level = LEVELS.find(({ maxM }) => visibilityM !== null && visibilityM < maxM);
  // `weatherCode` can come from the radar or a warning, and `visibilityM` only from the model.
  const isFairWeather = ['clear', 'cloudy'].includes(getCondition(weatherCode).sky);
  if (level?.name === 'good' && !isFairWeather) return 'variable';
  return level?.name ?? 'unknown';
}

export function VisibilityTile({ forecast, place, onPress }: ForecastTileProps): ReactNode {
  const { t } = useTranslation('currentDetail');
  const units = useUnits();
  const { visibilityM } = forecast.current;
  const alert = usePlaceAlerts(place).alerts.find(({ event }) =>
    VISIBILITY_ALERT_PATTERN.test(event),
  );
  const description = t(`visibility.${classifyVisibility(forecast.current)}`);
  return (
    <DetailTile
      icon="eye-outline"
      title={t('visibility.title')}
      value={formatDistance(visibilityM, units)}
      picture={
        <ScaleBar
          hues={SCALE_HUES}
          fraction={visibilityM === null ? null : visibilityM / SCALE_MAX_M}
        />
      }
      sentence={alert ? t('followAlert', { event: alert.event }) : description}
      onPress={onPress}
    />
  );
}
