import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { Metric, MetricRow } from '@Components/Metric';
import { useNow } from '@Contexts/NowContext';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import { useUnits } from '@Hooks/useUnits';
import type { Alert } from '@Types/alert';
import { formatHailSize, formatMotion } from '@Utils/Alerts/threatFormat';
import { formatTime, type TimeFormat } from '@Utils/timeFormat';
import { formatWindSpeed, MISSING_VALUE } from '@Utils/unitFormat';

interface ThreatCardProps {
  alert: Alert;
  arrivalTime: number | undefined;
  timeFormat: TimeFormat;
}

/** Renders nothing for an alert without threat values. */
export function ThreatCard({ alert, arrivalTime, timeFormat }: ThreatCardProps): ReactNode {
  const { t } = useTranslation('alerts');
  const now = useNow();
  const units = useUnits();
  const isCompact = useIsCompactLayout();
  const { tornadoDetection, damageThreat, windGustKt, hailSizeIn, motion } = alert;

  const metrics: ComponentProps<typeof Metric>[] = [];
  if (tornadoDetection) {
    const value = t(`threat.detection.${tornadoDetection}`, MISSING_VALUE);
    metrics.push({ label: t('threat.tornado'), value, color: 'red' });
  }
  if (damageThreat) {
    const value = t(`threat.damageLevel.${damageThreat}`, MISSING_VALUE);
    metrics.push({ label: t('threat.damage'), value, color: 'red' });
  }
  if (windGustKt)
    metrics.push({ label: t('threat.wind'), value: formatWindSpeed(windGustKt, units) });
  if (hailSizeIn)
    metrics.push({ label: t('threat.hail'), value: formatHailSize(hailSizeIn, units) });
  if (motion) metrics.push({ label: t('threat.motion'), value: formatMotion(motion, units) });
  if (arrivalTime !== undefined) {
    const time = formatTime(arrivalTime, timeFormat);
    const value = t(arrivalTime > now ? 'arrival.value' : 'arrival.nowValue', { time });
    metrics.push({ label: t('arrival.title'), value });
  }
  if (metrics.length === 0) return null;

  // More than four values wrap, and then align in columns.
  const minWidth: DimensionValue = isCompact ? '47%' : '30%';
  const metricStyle = metrics.length > 4 && { minWidth, flexGrow: 0 };
  return (
    <Card>
      <MetricRow>
        {metrics.map((metric) => (
          <Metric key={metric.label} {...metric} style={metricStyle} />
        ))}
      </MetricRow>
      {arrivalTime !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {t('arrival.caution')}
        </AppText>
      )}
    </Card>
  );
}
