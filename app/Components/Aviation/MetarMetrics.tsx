import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AviationReport, FlightCategory } from '@Types/aviation';
import { formatCeiling, formatReportWind, formatVisibility } from '@Utils/Aviation/aviationFormat';
import { getCategoryHue } from '@Utils/Aviation/flightCategory';

import type { ContentColor } from '../AppText';
import { Metric, MetricRow } from '../Metric';
import { WeatherSummary } from './WeatherSummary';

function getValueColor(category: FlightCategory): ContentColor {
  return category === 'VFR' ? 'textPrimary' : getCategoryHue(category);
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
