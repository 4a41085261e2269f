import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import { useUnits } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import { isCurrentFromHourly } from '@Utils/Forecast/currentConditions';
import { isDaytime, selectToday } from '@Utils/Forecast/forecastSelection';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { describeChangeSinceYesterday } from '@Utils/Forecast/yesterdayComparison';
import { formatPercent, formatTemperature, formatWind } from '@Utils/unitFormat';

import { ConditionIllustration } from './Sky/ConditionIllustration';

export function CurrentConditions({ forecast }: { forecast: Forecast }): ReactNode {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const { isHighContrast, isLargeText } = useTheme();
  const units = useUnits();
  const now = useNow();
  const [illustrationWidth, handleLayout] = useMeasuredWidth();

  const separator = isLargeText ? '\n' : ' · ';
  const joinParts = (parts: (string | null)[]): string => parts.filter(Boolean).join(separator);
  const { current } = forecast;
  const today = selectToday(forecast, now);

  return (
    <View style={styles.container}>
      <View style={styles.headline}>
        <AppText variant="hero">{formatTemperature(current.tempC, units)}</AppText>
        <View onLayout={handleLayout} style={styles.illustration}>
          <ConditionIllustration
            weatherCode={current.weatherCode}
            isDay={isDaytime(forecast, now)}
            hasGlow={!isHighContrast}
            maxWidth={illustrationWidth}
          />
        </View>
      </View>
      <AppText style={styles.condition}>
        <AppText variant="heading">{formatCondition(current.weatherCode)}</AppText>
        {separator}
        {t('feelsLike', { temperature: formatTemperature(current.feelsLikeC, units) })}
      </AppText>
      <AppText>
        {joinParts([
          t('highAndLow', {
            high: formatTemperature(today?.maxC ?? null, units),
            low: formatTemperature(today?.minC ?? null, units),
          }),
          isCurrentFromHourly(forecast)
            ? t('fromOlderForecast')
            : describeChangeSinceYesterday(current, units),
        ])}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinParts([
          t('windValue', { wind: formatWind(current, units) }),
          t('humidityValue', { percent: formatPercent(current.humidityPct) }),
          t('dewPointValue', { temperature: formatTemperature(current.dewPointC, units) }),
        ])}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ text }) => ({
  container: { gap: 2 },
  headline: { height: text.hero.lineHeight, flexDirection: 'row', gap: SPACING.xs },
  illustration: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
  condition: { lineHeight: text.heading.lineHeight },
}));
