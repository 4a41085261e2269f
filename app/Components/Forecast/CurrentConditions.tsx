import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAY_SKY_COLORS } from '@Constants/colors';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import { isDaytime, isEstimateRecent, selectToday } from '@Utils/Forecast/forecastSelection';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { joinDetails } from '@Utils/text';
import { formatDayAndTime } from '@Utils/timeFormat';
import { formatPercent, formatTemperature, formatWind } from '@Utils/unitFormat';

import { AppText } from '../AppText';
import { Metric } from '../Metric';
import { WeatherIcon } from './WeatherIcon';

const MAX_ICON_SIZE = 160;

/** Renders white text for a gradient background. */
export function CurrentConditions({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const units = useUnits();
  const now = useNow();
  const timeFormat = useTimeFormat(forecast.timeZone);
  const [availableWidth, handleLayout] = useMeasuredWidth();

  const { current } = forecast;
  const today = selectToday(forecast, now);
  const condition = formatCondition(current.weatherCode);
  const isOutdated = !isEstimateRecent(forecast, now);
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
      <View style={styles.headline}>
        <AppText variant="hero" color="onAccent">
          {formatTemperature(current.tempC, units)}
        </AppText>
        <View onLayout={handleLayout} style={styles.icon}>
          <WeatherIcon
            isOnDark
            weatherCode={current.weatherCode}
            isDay={isDaytime(forecast, now)}
            size={Math.min(MAX_ICON_SIZE, availableWidth)}
          />
        </View>
      </View>
      <AppText variant="heading" color="onAccent">
        {isOutdated
          ? t('conditionAsOf', { condition, time: formatDayAndTime(current.time, now, timeFormat) })
          : condition}
      </AppText>
      <AppText color="onAccent">{joinDetails(temperatures)}</AppText>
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
  headline: { height: text.hero.lineHeight, flexDirection: 'row', gap: SPACING.xs },
  icon: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', marginRight: -SPACING.sm },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md },
  metric: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: DAY_SKY_COLORS.surface,
    ...outline,
    borderColor: colors.onAccent,
  },
}));
