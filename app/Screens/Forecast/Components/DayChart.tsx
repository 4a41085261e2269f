import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAirQualityQuery } from '@Api/Forecast/airQualityQuery';
import { CHART_VIEWS, createAirQualityView } from '@Components/Chart/chartViews';
import { HourlyChart } from '@Components/Chart/HourlyChart';
import { useNow } from '@Contexts/NowContext';
import { useUnits } from '@Hooks/useUnits';
import type { ChartViewName, HourlyPoint } from '@Types/forecast';
import type { Place } from '@Types/place';
import { describeAirQualitySource } from '@Utils/Forecast/airQuality';
import { describePrecipitationTotal } from '@Utils/Forecast/precipitationFormat';
import { formatFailure } from '@Utils/requestFailure';
import { joinDetails } from '@Utils/text';

interface DayChartProps {
  place: Place;
  hours: HourlyPoint[];
  timeZone: string;
  viewName: ChartViewName;
}

export function DayChart({ place, hours, timeZone, viewName }: DayChartProps): ReactNode {
  const { t } = useTranslation(['forecast', 'common']);
  const units = useUnits();
  const now = useNow();
  const query = useAirQualityQuery(place, { isEnabled: viewName === 'airQuality' });
  const airQualityView = useMemo(() => createAirQualityView(query.data), [query.data]);
  const chartProps = { hours, timeZone, size: 'tall' } as const;

  if (viewName === 'airQuality') {
    const requestStatus = query.isOffline ? formatFailure(query) : t('common:states.loading');
    return (
      <HourlyChart
        {...chartProps}
        view={airQualityView}
        legend={describeAirQualitySource(query, now)}
        emptyMessage={query.data ? undefined : requestStatus}
      />
    );
  }

  const view = CHART_VIEWS[viewName];
  const total = view.hasPrecipitationBars && describePrecipitationTotal(hours, units);
  const legend = joinDetails([
    t(`chart.legends.${viewName}`, { windUnit: t(`common:units.${units.wind}`) }),
    total && t('chart.bars', { total }),
  ]);
  return <HourlyChart {...chartProps} view={view} legend={legend} />;
}
