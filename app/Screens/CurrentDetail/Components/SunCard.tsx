import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Metric } from '@Components/Metric';
import { MINUTE_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import { selectToday } from '@Utils/Forecast/forecastSelection';
import { joinDetails } from '@Utils/text';
import { formatTime } from '@Utils/timeFormat';

import { SunArc } from './SunArc';

export function SunCard({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation('currentDetail');
  const styles = useStyles();
  const now = useNow();
  const timeFormat = useTimeFormat(forecast.timeZone);
  const today = selectToday(forecast, now);

  if (!today?.sunrise || !today.sunset) {
    const daylight = today?.daylight;
    const isPolar = daylight === 'polar_day' || daylight === 'polar_night';
    return (
      <Card title={t('sun.title')} style={styles.card}>
        <AppText>{t(isPolar ? `sun.${daylight}` : 'sun.unavailable')}</AppText>
      </Card>
    );
  }

  const sunriseMs = Date.parse(today.sunrise);
  const daylightMs = Date.parse(today.sunset) - sunriseMs;
  const daylightMinutes = Math.round(daylightMs / MINUTE_MS);
  return (
    <Card title={t('sun.title')} style={styles.card}>
      <AppText color="textSecondary">
        {joinDetails([
          t('sun.daylight', {
            hours: Math.floor(daylightMinutes / 60),
            minutes: daylightMinutes % 60,
          }),
          today.uvIndexMax !== null && t('sun.peakUv', { index: Math.round(today.uvIndexMax) }),
        ])}
      </AppText>
      <View>
        <SunArc progress={(now - sunriseMs) / daylightMs} />
        <WrapRow variant="justified">
          <Metric label={t('sun.sunrise')} value={formatTime(today.sunrise, timeFormat)} />
          <Metric
            label={t('sun.sunset')}
            value={formatTime(today.sunset, timeFormat)}
            style={styles.sunset}
          />
        </WrapRow>
      </View>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { flexGrow: 1 },
  sunset: { alignItems: 'flex-end' },
}));
