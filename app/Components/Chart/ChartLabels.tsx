import { scaleLinear } from 'd3-scale';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import { isCurrentHour } from '@Utils/Forecast/forecastSelection';
import { formatHour } from '@Utils/timeFormat';

import { AppText } from '../AppText';
import { WeatherIcon } from '../Forecast/WeatherIcon';
import { type ChartGeometry, ICON_SIZE } from './chartGeometry';
import { findMostSignificantHour, selectNearestHours } from './labelHours';

const COLUMN_WIDTH = 48;
const CHARACTER_WIDTH = 7.5;

export const ChartLabels = memo(function ChartLabels({
  geometry,
  timeZone,
}: {
  geometry: ChartGeometry;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textScale } = useTheme();
  const units = useUnits();
  const now = useNow();
  const timeFormat = { ...useTimeFormat(timeZone), isZoneHidden: true };
  const { hours, view, labelStep, getX, getY, plotBottom, valueLabelHeight } = geometry;

  const lineYs = hours.map((hour) => {
    const value = view.getDashedValue?.(hour) ?? view.getValue(hour);
    return value === null ? plotBottom : getY(value);
  });

  const xs = hours.map((_, index) => getX(index));
  const getLineY = scaleLinear(xs, lineYs).clamp(true);

  /** Clears the line over the whole width of `label`, also on a steep slope. */
  function computeLabelTop(index: number, label: string): number {
    const halfWidth = (label.length * CHARACTER_WIDTH * textScale) / 2;
    const [left, right] = [getX(index) - halfWidth, getX(index) + halfWidth];
    const edgeYs = hours.length > 1 ? [getLineY(left), getLineY(right)] : [];
    const innerYs = lineYs.filter((_, other) => getX(other) > left && getX(other) < right);
    return Math.min(...edgeYs, ...innerYs) - valueLabelHeight;
  }

  return hours.map((hour, index) => {
    if (index % labelStep !== 0) return null;
    // A short storm or a peak gust between two labels must still be visible.
    const nearestHours = selectNearestHours(hours, index, labelStep);
    const { weatherCode, isDay } = findMostSignificantHour(nearestHours) ?? hour;
    const label = view.formatLabel(view.findLabelHour?.(nearestHours) ?? hour, units);
    const top = computeLabelTop(index, label);
    return (
      <View key={hour.time} style={[styles.column, { left: getX(index) }]}>
        <WeatherIcon weatherCode={weatherCode} isDay={isDay ?? true} size={ICON_SIZE} />
        <AppText variant={view.hue ? 'captionStrong' : 'label'} style={[styles.value, { top }]}>
          {label}
        </AppText>
        <AppText variant="axis" color="textSecondary">
          {isCurrentHour(hour, now) ? t('time.now') : formatHour(hour.time, timeFormat)}
        </AppText>
      </View>
    );
  });
});

const useStyles = createStyles(({ textScale }) => ({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: COLUMN_WIDTH * textScale,
    marginLeft: (-COLUMN_WIDTH * textScale) / 2,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: { position: 'absolute' },
}));
