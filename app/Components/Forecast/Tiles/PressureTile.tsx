import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import { isCurrentHour } from '@Utils/Forecast/forecastSelection';
import { formatPressure } from '@Utils/unitFormat';

import { DetailTile } from './DetailTile';
import { Sparkline } from './Sparkline';
import type { ForecastTileProps } from './tileProps';

const MIN_TREND_HPA = 1;
const MIN_CHART_SPAN_HPA = 8;

export function PressureTile({ forecast, onPress }: ForecastTileProps): ReactNode {
  const { t } = useTranslation('currentDetail');
  const { hues } = useTheme();
  const units = useUnits();
  const { current, pressureSeries } = forecast;

  function getSentence(changeHpa: number | null): string {
    if (changeHpa === null) return t('pressure.unknown');
    if (Math.abs(changeHpa) < MIN_TREND_HPA) return t('pressure.steady');
    return t(changeHpa > 0 ? 'pressure.rising' : 'pressure.falling', {
      change: formatPressure(Math.abs(changeHpa), units),
    });
  }

  return (
    <DetailTile
      icon="speedometer-outline"
      title={t('pressure.title')}
      value={formatPressure(current.pressureHpa, units)}
      picture={
        <Sparkline
          values={pressureSeries.map(({ pressureHpa }) => pressureHpa)}
          currentIndex={pressureSeries.findIndex((hour) =>
            isCurrentHour(hour, Date.parse(current.time)),
          )}
          color={hues.indigo.text}
          minSpan={MIN_CHART_SPAN_HPA}
        />
      }
      sentence={getSentence(current.pressureChangeHpa)}
      onPress={onPress}
    />
  );
}
