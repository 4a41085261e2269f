import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import type { DailyPoint } from '@Types/forecast';
import { MIN_DISPLAYED_CHANCE_PCT } from '@Utils/Forecast/precipitationFormat';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { formatWeekday } from '@Utils/timeFormat';
import { formatPercent, formatTemperature } from '@Utils/unitFormat';

import { AppText } from '../AppText';
import { TemperatureRangeBar } from './TemperatureRangeBar';
import { WeatherIcon } from './WeatherIcon';

interface DailyRowProps {
  day: DailyPoint;
  domainC: [number, number];
  markerC: number | null;
  hasConditionLabel: boolean;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DailyRow({
  day,
  domainC,
  markerC,
  hasConditionLabel,
  isToday,
  isSelected,
  onPress,
}: DailyRowProps): ReactNode {
  const { t } = useTranslation(['forecast', 'common']);
  const styles = useStyles();
  const units = useUnits();
  const labels = {
    day: isToday ? t('common:time.today') : formatWeekday(day.date),
    condition: formatCondition(day.weatherCode),
    low: formatTemperature(day.minC, units),
    high: formatTemperature(day.maxC, units),
    chance: formatPercent(day.precipProbPct),
  };
  const isChanceLow = day.precipProbPct !== null && day.precipProbPct < MIN_DISPLAYED_CHANCE_PCT;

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
        <AppText variant="label" style={styles.day}>
          {labels.day}
        </AppText>
        <WeatherIcon
          weatherCode={day.weatherCode}
          isDay={day.daylight !== 'polar_night'}
          size={36}
        />
        <AppText variant="captionStrong" color="precipitation" style={styles.chance}>
          {isChanceLow ? '' : labels.chance}
        </AppText>
        {hasConditionLabel && <AppText style={styles.condition}>{labels.condition}</AppText>}
      </View>
      <View style={[styles.group, styles.range]}>
        <AppText color="textSecondary" style={styles.temperature}>
          {labels.low}
        </AppText>
        <TemperatureRangeBar minC={day.minC} maxC={day.maxC} domainC={domainC} markerC={markerC} />
        <AppText variant="label" style={[styles.temperature, styles.high]}>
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
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  selected: { backgroundColor: colors.accentTint },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  range: { flexGrow: 1, flexBasis: 116 * textScale },
  day: { minWidth: 48 * textScale },
  chance: { minWidth: 40 * textScale },
  condition: { width: 180 * textScale },
  temperature: { minWidth: 34 * textScale },
  high: { textAlign: 'right' },
}));
