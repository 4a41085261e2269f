import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AviationReport, FlightCategory } from '@Types/aviation';
import { formatCeiling, formatReportWind, formatVisibility } from '@Utils/aviationFormat';
import { listObservedWeather } from '@Utils/aviationHazards';
import { getCategoryHue } from '@Utils/flightCategory';
import { joinDetails } from '@Utils/text';

import { AppText, type ContentColor } from '../AppText';
import { Metric, MetricRow } from '../Metric';
import { CautionText } from './CautionText';

function getValueColor(category: FlightCategory): ContentColor {
  return category === 'VFR' ? 'textPrimary' : getCategoryHue(category);
}

/** The flight category ignores weather, so a report with a thunderstorm can be VFR. */
function WeatherSummary({ metar }: { metar: AviationReport }): ReactNode {
  const weather = listObservedWeather(metar);
  if (weather.length === 0) return null;
  const summary = joinDetails(weather.map(({ description }) => description));
  if (weather.some(({ isHazard }) => isHazard)) return <CautionText message={summary} />;
  return <AppText variant="caption">{summary}</AppText>;
}

export function MetarMetrics({ metar }: { metar: AviationReport }): ReactNode {
  const { t } = useTranslation('report');
  return (
    <>
      <MetricRow>
        <Metric
          label={t('rows.ceiling')}
          value={formatCeiling(metar)}
          color={getValueColor(metar.ceilingCategory)}
        />
        <Metric
          label={t('rows.visibility')}
          value={formatVisibility(metar.visibility)}
          color={getValueColor(metar.visibilityCategory)}
        />
        <Metric label={t('rows.wind')} value={formatReportWind(metar.wind)} />
      </MetricRow>
      <WeatherSummary metar={metar} />
    </>
  );
}
