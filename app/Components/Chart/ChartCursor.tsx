import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@Contexts/ThemeContext';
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
  const { hours, view, size, getX, getY, plotTop, plotBottom } = geometry;
  const left = getX(hours.indexOf(hour));
  const value = view.getValue(hour);
  const top = value === null ? plotTop : getY(value);
  // A compact chart has its value labels above the line.
  const lineTop = size === 'tall' ? plotTop : top;
  return (
    <>
      <View style={[styles.line, { left, top: lineTop, height: plotBottom - lineTop }]} />
      {value !== null && (
        <View
          style={[
            styles.dot,
            {
              left,
              top,
              backgroundColor: view.getColor(value),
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
