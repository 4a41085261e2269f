import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { CASING_COLOR } from '@Utils/Map/lineCasing';

import { SYMBOL_COLOR } from '../styles';

const CROSSHAIR_SIZE = 48;
/** A circle with four ticks, which leave the center uncovered. */
const RETICLE_PATH = 'M3 24a21 21 0 1 0 42 0a21 21 0 1 0-42 0h9M45 24h-9M24 3v9M24 45v-9';

export function Crosshair(): ReactNode {
  return (
    <Svg aria-hidden testID="crosshair" width={CROSSHAIR_SIZE} height={CROSSHAIR_SIZE}>
      <Path
        d={RETICLE_PATH}
        fill="none"
        stroke={CASING_COLOR}
        strokeWidth={4}
        strokeOpacity={0.7}
      />
      <Path d={RETICLE_PATH} fill="none" stroke={SYMBOL_COLOR} strokeWidth={2} />
    </Svg>
  );
}
