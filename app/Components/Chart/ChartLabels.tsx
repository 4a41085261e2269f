import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import { isCurrentHour } from '@Utils/forecastSelection';
import { formatHour } from '@Utils/timeFormat';

import { AppText } from '../AppText';
import { WeatherIcon } from '../Forecast/WeatherIcon';
import { type ChartGeometry, ICON_SIZE } from './chartGeometry';
import { selectIconHour } from './selectIconHour';

const COLUMN_WIDTH = 48;
/** A value label clears the line over this distance on each side, also on a steep slope. */
const VALUE_HALF_WIDTH = 14;

export const ChartLabels = memo(function ChartLabels({
  geometry,
  timeZone,
}: {
  geometry: ChartGeometry;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const now = useNow();
  const timeFormat = useTimeFormat(timeZone);
  const { hours, view, labelStep, getX, getY, plotBottom, valueLabelHeight } = geometry;

  const lineYs = hours.map((hour) => {
    const value = view.getDashedValue?.(hour) ?? view.getValue(hour);
    return value === null ? plotBottom : getY(value);
  });

  return hours.map((hour, index) => {
    if (index % labelStep !== 0) return null;
    const coveredYs = lineYs.filter(
      (_, other) => Math.abs(getX(other) - getX(index)) <= VALUE_HALF_WIDTH,
    );
    const top = Math.min(...coveredYs) - valueLabelHeight;
    const { weatherCode, isDay } = selectIconHour(hours, index, labelStep) ?? hour;
    return (
      <View key={hour.time} style={[styles.column, { left: getX(index) }]}>
        <WeatherIcon weatherCode={weatherCode} isDay={isDay ?? true} size={ICON_SIZE} />
        <AppText variant={view.hue ? 'captionStrong' : 'label'} style={[styles.value, { top }]}>
          {view.formatLabel(hour, units)}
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
