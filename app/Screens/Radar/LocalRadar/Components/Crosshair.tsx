import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '@Constants/layout';
import { CASING_COLOR } from '@Utils/Map/lineCasing';

import { CROSSHAIR_SIZE, SYMBOL_COLOR } from '../styles';

/** A circle with four ticks, which leave the center uncovered. */
const RETICLE_PATH = 'M3 24a21 21 0 1 0 42 0a21 21 0 1 0-42 0h9M45 24h-9M24 3v9M24 45v-9';

/** `children` is the absolutely positioned Readout. */
export function Crosshair({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={{ alignSelf: 'stretch', alignItems: 'center', marginHorizontal: SPACING.md }}>
      <Svg aria-hidden width={CROSSHAIR_SIZE} height={CROSSHAIR_SIZE}>
        <Path
          d={RETICLE_PATH}
          fill="none"
          stroke={CASING_COLOR}
          strokeWidth={4}
          strokeOpacity={0.7}
        />
        <Path d={RETICLE_PATH} fill="none" stroke={SYMBOL_COLOR} strokeWidth={2} />
      </Svg>
      {children}
    </View>
  );
}
