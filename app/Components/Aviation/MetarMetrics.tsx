import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useLimitEvaluator } from '@Hooks/Aviation/usePersonalLimits';
import { i18n } from '@Locales/i18n';
import type { Airfield, AviationReport, FlightCategory, LimitName } from '@Types/aviation';
import { formatCeiling, formatReportWind, formatVisibility } from '@Utils/Aviation/aviationFormat';
import { getCategoryHue } from '@Utils/Aviation/flightCategory';
import { listLimitMessages } from '@Utils/Aviation/limitFormat';
import { getObservationRange } from '@Utils/Aviation/personalLimits';
import { formatNumber, MISSING_VALUE } from '@Utils/unitFormat';

import type { ContentColor } from '../AppText';
import { Metric, MetricRow } from '../Metric';
import { CautionList } from './CautionList';
import { RunwayWindRow } from './RunwayWindRow';
import { WeatherSummary } from './WeatherSummary';

/** Below this window width per text scale, four metrics form two rows of two. */
const MIN_SINGLE_ROW_WIDTH = 385;

interface MetarMetricsProps {
  metar: AviationReport;
  airfield: Airfield;
  /** Adds temperature, altimeter and a runway row, which calls this function. */
  onRunwayPress?: () => void;
}

function formatTemperatures({ tempC, dewPointC }: AviationReport): string {
  const values = [tempC, dewPointC].map((value) =>
    value === null ? MISSING_VALUE : formatNumber(value),
  );
  return i18n.t('aviation:values.celsius', { value: values.join('/') });
}

function formatAltimeter({ altimeter }: AviationReport): string {
  if (!altimeter) return MISSING_VALUE;
  const { unit, pressureHpa, pressureInHg } = altimeter;
  return unit === 'hPa' ? formatNumber(pressureHpa) : formatNumber(pressureInHg, 2);
}

export function MetarMetrics({ metar, airfield, onRunwayPress }: MetarMetricsProps): ReactNode {
  const { t } = useTranslation(['report', 'aviation']);
  const now = useNow();
  const evaluateLimits = useLimitEvaluator(airfield);
  const limitResult = evaluateLimits(metar, getObservationRange(metar.observedAt, now));
  const { exceededNames } = limitResult;
  const isWindExceeded = exceededNames.includes('wind') || exceededNames.includes('gust');

  const { textScale, isLargeText } = useTheme();
  const isNarrow = useWindowDimensions().width / textScale < MIN_SINGLE_ROW_WIDTH;
  const columnStyle: ViewStyle = isLargeText ? { minWidth: '45%' } : { flexBasis: '45%' };
  const style = onRunwayPress && isNarrow && columnStyle;

  function getValueColor(name: LimitName, category: FlightCategory): ContentColor {
    if (exceededNames.includes(name)) return 'orange';
    return category === 'VFR' ? 'textPrimary' : getCategoryHue(category);
  }

  return (
    <>
      <MetricRow>
        <Metric
          style={style}
          label={t('rows.ceiling')}
          value={formatCeiling(metar)}
          color={getValueColor('ceiling', metar.ceilingCategory)}
        />
        <Metric
          style={style}
          label={t('rows.visibility')}
          value={formatVisibility(metar.visibility)}
          color={getValueColor('visibility', metar.visibilityCategory)}
        />
        {onRunwayPress ? (
          <>
            <Metric
              style={style}
              label={t('aviation:station.temperatures')}
              value={formatTemperatures(metar)}
            />
            <Metric style={style} label={t('rows.altimeter')} value={formatAltimeter(metar)} />
          </>
        ) : (
          <Metric
            label={t('rows.wind')}
            value={formatReportWind(metar.wind)}
            color={isWindExceeded ? 'orange' : undefined}
          />
        )}
      </MetricRow>
      {onRunwayPress && (
        <RunwayWindRow
          wind={metar.wind}
          airfield={airfield}
          isWindExceeded={isWindExceeded}
          isCrosswindExceeded={exceededNames.includes('crosswind')}
          onPress={onRunwayPress}
        />
      )}
      <WeatherSummary metar={metar} />
      <CautionList messages={listLimitMessages(limitResult)} />
    </>
  );
}
