import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Metric, MetricRow } from '@Components/Metric';
import { MINUTE_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import { selectToday } from '@Utils/forecastSelection';
import { formatTime } from '@Utils/timeFormat';

import { formatUvIndex } from '../formatUvIndex';
import { SunArc } from './SunArc';

export function SunCard({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation('currentDetail');
  const now = useNow();
  const timeFormat = useTimeFormat(forecast.timeZone);
  const today = selectToday(forecast, now);

  if (!today?.sunrise || !today.sunset) {
    const daylight = today?.daylight;
    const isPolar = daylight === 'polar_day' || daylight === 'polar_night';
    return (
      <Card title={t('sun.title')}>
        <AppText>{t(isPolar ? `sun.${daylight}` : 'sun.unavailable')}</AppText>
      </Card>
    );
  }

  const sunriseMs = Date.parse(today.sunrise);
  const daylightMs = Date.parse(today.sunset) - sunriseMs;
  const daylightMinutes = Math.round(daylightMs / MINUTE_MS);
  return (
    <Card title={t('sun.title')}>
      <SunArc progress={(now - sunriseMs) / daylightMs} />
      <MetricRow>
        <Metric label={t('sun.sunrise')} value={formatTime(today.sunrise, timeFormat)} />
        <Metric
          label={t('sun.daylight')}
          value={t('sun.duration', {
            hours: Math.floor(daylightMinutes / 60),
            minutes: daylightMinutes % 60,
          })}
        />
        <Metric label={t('sun.sunset')} value={formatTime(today.sunset, timeFormat)} />
        <Metric label={t('sun.peakUv')} value={formatUvIndex(today.uvIndexMax)} />
      </MetricRow>
    </Card>
  );
}
