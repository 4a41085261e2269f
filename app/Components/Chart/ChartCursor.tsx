import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTemperatureColor } from '@Constants/weatherColors';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { HourlyPoint } from '@Types/forecast';

import type { ChartGeometry } from './chartGeometry';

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
  const { hours, view, getX, getY, plotTop, plotBottom } = geometry;
  const left = getX(hours.indexOf(hour));
  const value = view.getValue(hour);
  const top = value === null ? plotTop : getY(value);
  return (
    <>
      <View style={[styles.line, { left, top, height: plotBottom - top }]} />
      {value !== null && (
        <View
          style={[
            styles.dot,
            {
              left,
              top,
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
