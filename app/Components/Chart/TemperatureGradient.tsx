import type { ReactNode } from 'react';
import { LinearGradient, type LinearGradientProps, Stop } from 'react-native-svg';

import { getTemperatureColor } from '@Constants/weatherColors';

const STOP_OFFSETS = [0, 0.25, 0.5, 0.75, 1];

type TemperatureGradientProps = LinearGradientProps & { domainC: readonly [number, number] };

/** Runs from `domainC[0]` at (x1, y1) to `domainC[1]` at (x2, y2), in user space. */
export function TemperatureGradient({
  domainC: [minC, maxC],
  ...gradientProps
}: TemperatureGradientProps): ReactNode {
  return (
    <LinearGradient gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={0} y2={0} {...gradientProps}>
      {STOP_OFFSETS.map((offset) => (
        <Stop
          key={offset}
          offset={offset}
          stopColor={getTemperatureColor(minC + offset * (maxC - minC))}
        />
      ))}
    </LinearGradient>
  );
}
