import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import type { DailyPoint } from '@Types/forecast';
import { MIN_DISPLAYED_CHANCE_PCT } from '@Utils/Forecast/precipitationFormat';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { formatMonthAndDay, formatWeekday } from '@Utils/timeFormat';
import { formatPercent, formatTemperature, formatWindSpeed } from '@Utils/unitFormat';

import { AppText } from '../AppText';
import { TemperatureRangeBar } from './TemperatureRangeBar';
import { WeatherIcon } from './WeatherIcon';

const ICON_SIZE = 34;
// Row widths at 100% text size.
const WIND_COLUMN_MIN_WIDTH = 310;
const CONDITION_LABEL_MIN_WIDTH = 540;

interface DailyRowProps {
  day: DailyPoint;
  maxWindKt: number | null;
  domainC: [number, number];
  markerC: number | null;
  /** 0 before the first layout. */
  width: number;
  hasDate: boolean;
  hasWind: boolean;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DailyRow({
  day,
  maxWindKt,
  domainC,
  markerC,
  width,
  hasDate,
  hasWind,
  isToday,
  isSelected,
  onPress,
}: DailyRowProps): ReactNode {
  const { t } = useTranslation(['forecast', 'common']);
  const styles = useStyles();
  const { iconScale, textScale } = useTheme();
  const units = useUnits();
  const weekday = isToday ? t('common:time.today') : formatWeekday(day.date);
  const date = formatMonthAndDay(day.date);
  const labels = {
    day: hasDate ? t('dayTitle', { weekday, date }) : weekday,
    condition: formatCondition(day.weatherCode),
    low: formatTemperature(day.minC, units),
    high: formatTemperature(day.maxC, units),
    wind: formatWindSpeed(maxWindKt, units),
    chance: formatPercent(day.precipProbPct),
  };
  const isChanceLow = day.precipProbPct !== null && day.precipProbPct < MIN_DISPLAYED_CHANCE_PCT;
  const isWindStacked = width > 0 && width < WIND_COLUMN_MIN_WIDTH * textScale;

  return (
    <Touchable
      testID="daily-row"
      aria-label={t('daySummary', labels)}
      aria-selected={isSelected}
      accessibilityHint={t('dayHint')}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.group}>
        <View style={styles.day}>
          <AppText variant="label">{weekday}</AppText>
          {hasDate && (
            <AppText variant="axis" color="textSecondary">
              {date}
            </AppText>
          )}
        </View>
        <WeatherIcon
          weatherCode={day.weatherCode}
          isDay={day.daylight !== 'polar_night'}
          size={ICON_SIZE * iconScale}
        />
        <View style={!isWindStacked && styles.group}>
          <View style={styles.chance}>
            {!isChanceLow && (
              <AppText variant="captionStrong" color="precipitation">
                {labels.chance}
              </AppText>
            )}
          </View>
          {hasWind && (
            <AppText variant="caption" color="textSecondary" style={styles.wind}>
              {labels.wind}
            </AppText>
          )}
        </View>
        {width >= CONDITION_LABEL_MIN_WIDTH * textScale && (
          <AppText style={styles.condition}>{labels.condition}</AppText>
        )}
      </View>
      <View style={[styles.group, styles.range]}>
        <AppText color="textSecondary" style={styles.temperature}>
          {labels.low}
        </AppText>
        <TemperatureRangeBar minC={day.minC} maxC={day.maxC} domainC={domainC} markerC={markerC} />
        <AppText variant="label" style={styles.temperature}>
          {labels.high}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, textScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.xs,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  selected: { backgroundColor: colors.accentTint },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  range: { flexGrow: 1, flexBasis: 104 * textScale, gap: SPACING.xs + 2 },
  day: { minWidth: 46 * textScale },
  chance: { minWidth: 35 * textScale },
  wind: { minWidth: 52 * textScale },
  condition: { width: 180 * textScale },
  temperature: { minWidth: 30 * textScale, textAlign: 'right' },
}));
