import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SKY_OVERLAY } from '@Constants/colors';
import { HOUR_MS } from '@Constants/durations';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import { isDaytime, selectToday } from '@Utils/forecastSelection';
import { formatDayAndTime } from '@Utils/timeFormat';
import { formatPercent, formatTemperature, formatWind } from '@Utils/unitFormat';
import { formatCondition } from '@Utils/weatherConditions';

import { AppText } from '../AppText';
import { Metric } from '../Metric';
import { WeatherIcon } from './WeatherIcon';

const MAX_ICON_SIZE = 160;
const ICON_WINDOW_FRACTION = 0.38;

/** White text, for a sky gradient. */
export function CurrentConditions({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const units = useUnits();
  const now = useNow();
  const timeFormat = useTimeFormat(forecast.timeZone);
  const iconSize = Math.min(MAX_ICON_SIZE, useWindowDimensions().width * ICON_WINDOW_FRACTION);

  const { current } = forecast;
  const today = selectToday(forecast, now);
  const condition = formatCondition(current.weatherCode);
  const isOutdated = now - Date.parse(current.time) > HOUR_MS;
  const temperatures = [
    t('feelsLike', { temperature: formatTemperature(current.feelsLikeC, units) }),
    t('highAndLow', {
      high: formatTemperature(today?.maxC ?? null, units),
      low: formatTemperature(today?.minC ?? null, units),
    }),
  ];
  const metrics = [
    { label: t('wind'), value: formatWind(current, units) },
    { label: t('humidity'), value: formatPercent(current.humidityPct) },
    { label: t('dewPoint'), value: formatTemperature(current.dewPointC, units) },
  ];

  return (
    <View>
      <View style={styles.icon}>
        <WeatherIcon
          isOnDark
          weatherCode={current.weatherCode}
          isDay={isDaytime(forecast, now)}
          size={iconSize}
        />
      </View>
      <AppText variant="hero" color="onAccent">
        {formatTemperature(current.tempC, units)}
      </AppText>
      <AppText variant="heading" color="onAccent">
        {isOutdated
          ? t('conditionAsOf', { condition, time: formatDayAndTime(current.time, now, timeFormat) })
          : condition}
      </AppText>
      <AppText color="onAccent">{temperatures.join(' · ')}</AppText>
      <View style={styles.metrics}>
        {metrics.map((metric) => (
          <Metric
            key={metric.label}
            {...metric}
            color="onAccent"
            labelColor="onAccent"
            style={styles.metric}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, text }) => ({
  icon: {
    position: 'absolute',
    right: -SPACING.sm,
    height: text.hero.lineHeight,
    justifyContent: 'center',
  },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  metric: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: SKY_OVERLAY,
    ...outline,
    borderColor: colors.onAccent,
  },
}));
