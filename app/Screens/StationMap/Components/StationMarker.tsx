import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CategoryDot } from '@Components/Aviation/CategoryDot';
import { CautionMark } from '@Components/Aviation/CautionMark';
import { StationLabel } from '@Components/Aviation/StationLabel';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { MapStation } from '@Types/aviation';

import type { MarkerState } from '../markerState';
import { buildWindBarbPath } from '../windBarb';

/** The whole square takes taps, so it must stay below the server's `MARKER_SPACING_POINTS`. */
const MARKER_SIZE = 60;
const RING_RADIUS = 14;
const LABEL_INSET = 1;
const MARK_INSET = 3;

function WindSymbol({ station: { wind, lat } }: { station: MapStation }): ReactNode {
  const color = useTheme().colors.textPrimary;
  if (wind === null || wind.speedKt === null) return null;
  if (wind.speedKt === 0) return <Circle r={RING_RADIUS} fill="none" stroke={color} />;
  if (wind.directionDeg === null) {
    return <Circle r={RING_RADIUS} fill="none" stroke={color} strokeDasharray="3 3" />;
  }
  return (
    <Path
      d={buildWindBarbPath(wind.speedKt)}
      // By convention, the feathers are mirrored south of the equator.
      transform={`rotate(${wind.directionDeg}) scale(${lat < 0 ? -1 : 1} 1)`}
      fill={color}
      stroke={color}
      strokeWidth={1.5}
      strokeLinecap="round"
    />
  );
}

export function StationMarker({
  station,
  isStale,
  cautionKind,
}: Omit<MarkerState, 'label'>): ReactNode {
  const styles = useStyles();
  const directionDeg = station.wind?.directionDeg ?? 0;
  const isBarbBelow = directionDeg > 90 && directionDeg < 270;
  const overlappedCount = station.overlappedStations.length;
  const isBarbLeft = directionDeg > 180;
  return (
    <View style={styles.marker}>
      <Svg
        width={MARKER_SIZE}
        height={MARKER_SIZE}
        viewBox={`${-MARKER_SIZE / 2} ${-MARKER_SIZE / 2} ${MARKER_SIZE} ${MARKER_SIZE}`}
        style={styles.overlay}
      >
        {!isStale && <WindSymbol station={station} />}
      </Svg>
      <CategoryDot category={isStale ? 'stale' : station.category} />
      {cautionKind && (
        <View style={[styles.overlay, isBarbLeft ? { right: MARK_INSET } : { left: MARK_INSET }]}>
          <CautionMark kind={cautionKind} />
        </View>
      )}
      <StationLabel
        font="mono"
        inset={isBarbBelow ? { top: LABEL_INSET } : { bottom: LABEL_INSET }}
      >
        {overlappedCount > 0 ? `${station.icao} +${overlappedCount}` : station.icao}
      </StationLabel>
    </View>
  );
}

const useStyles = createStyles(() => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  overlay: { position: 'absolute' },
}));
