import { scaleLinear } from 'd3-scale';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTemperatureColor } from '@Constants/weatherColors';
import { createStyles } from '@Contexts/ThemeContext';

const BAR_HEIGHT = 6;
const MARKER_SIZE = 10;

interface TemperatureRangeBarProps {
  minC: number | null;
  maxC: number | null;
  /** The temperatures at the ends of the track, shared by all rows. */
  domainC: [number, number];
  markerC: number | null;
}

export function TemperatureRangeBar({
  minC,
  maxC,
  domainC,
  markerC,
}: TemperatureRangeBarProps): ReactNode {
  const styles = useStyles();
  const getPercent = scaleLinear(domainC, [0, 100]).clamp(true);
  return (
    <View style={styles.track}>
      {minC !== null && maxC !== null && (
        <LinearGradient
          colors={[
            getTemperatureColor(minC),
            getTemperatureColor((minC + maxC) / 2),
            getTemperatureColor(maxC),
          ]}
          start={[0, 0]}
          end={[1, 0]}
          style={[
            styles.range,
            { left: `${getPercent(minC)}%`, right: `${100 - getPercent(maxC)}%` },
          ]}
        />
      )}
      {markerC !== null && <View style={[styles.marker, { left: `${getPercent(markerC)}%` }]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flex: 1,
    height: BAR_HEIGHT,
    justifyContent: 'center',
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.surfaceRaised,
  },
  range: {
    position: 'absolute',
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.tabBar,
    backgroundColor: colors.onAccent,
  },
}));
