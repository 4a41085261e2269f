import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Hue, HUES } from '@Constants/colors';
import { createStyles } from '@Contexts/ThemeContext';
import { clampNumber } from '@Utils/numbers';

const BAR_HEIGHT = 6;
const MARKER_SIZE = 14;

interface ScaleBarProps {
  hues: readonly [Hue, Hue, ...Hue[]];
  /** The position of the marker from 0 to 1. Null dims the scale and omits the marker. */
  fraction: number | null;
}

const getFill = (hue: Hue): string => HUES[hue].fill;

export function ScaleBar({ hues: [first, second, ...others], fraction }: ScaleBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <LinearGradient
        colors={[getFill(first), getFill(second), ...others.map(getFill)]}
        start={[0, 0]}
        end={[1, 0]}
        style={[styles.bar, fraction === null && styles.dimmed]}
      />
      {fraction !== null && (
        <View testID="scale-marker" style={styles.markerTrack}>
          <View style={[styles.marker, { left: `${clampNumber(fraction, 0, 1) * 100}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { height: MARKER_SIZE + 4, justifyContent: 'center' },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  dimmed: { opacity: 0.25 },
  markerTrack: { position: 'absolute', left: 0, right: MARKER_SIZE },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.onAccent,
  },
}));
