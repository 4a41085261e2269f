import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTemperatureColor } from '@Constants/weatherColors';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { HourlyPoint } from '@Types/forecast';

import { type ChartGeometry, ICON_SIZE } from './chartGeometry';

const DOT_SIZE = 14;

export function ChartCursor({
  geometry,
  hour,
}: {
  geometry: ChartGeometry;
  hour: HourlyPoint;
}): ReactNode {
  const styles = useStyles();
  const { hues } = useTheme();
  const { hours, view, getX, getY, plotBottom } = geometry;
  const left = getX(hours.indexOf(hour));
  const value = view.getValue(hour);
  return (
    <>
      <View style={[styles.line, { left, height: plotBottom - ICON_SIZE }]} />
      {value !== null && (
        <View
          style={[
            styles.dot,
            {
              left,
              top: getY(value),
              backgroundColor: view.hue ? hues[view.hue].fill : getTemperatureColor(value),
            },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: ICON_SIZE,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.textPrimary,
    opacity: 0.35,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
}));
