import { type ComponentProps, type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap } from '@Components/Map/AppMap';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import type { Imagery } from '@Hooks/Radar/useImagery';
import { useBottomInset } from '@Hooks/useBottomInset';
import { radarStore } from '@Stores/radarStore';

import { useFrameLoop } from '../hooks/useFrameLoop';
import { LoopPanel } from './LoopPanel';

/** Two rows of controls and the urgent alert's button. */
const TOOLBAR_HEIGHT = 3 * MIN_TOUCH_SIZE + 2 * SPACING.sm;
const ESTIMATED_PANEL_HEIGHT = 160;

interface LoopMapProps extends PropsWithChildren, Omit<ComponentProps<typeof AppMap>, 'style'> {
  imagery: Imagery;
  timeZone: string | undefined;
}

/** Owns the loop, so that a frame change renders only the map and the panel, not `children`. */
export function LoopMap({ imagery, timeZone, children, ...mapProps }: LoopMapProps): ReactNode {
  const styles = useStyles();
  const { opacity, speed } = useStoreState(radarStore, (state) => state);
  const loop = useFrameLoop(imagery.frames, speed);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const paddingBottom = useBottomInset() + SPACING.sm;

  // A ready frame stays mounted, so that its tiles load once. The newest is first, to load first.
  const tileOverlays = imagery.frames
    .filter(({ state }) => state === 'ready')
    .map((frame) => ({
      urlTemplate: frame.urlTemplate,
      opacity: frame === loop.frame ? opacity : 0,
    }))
    .reverse();

  return (
    <View style={styles.screen}>
      <AppMap
        {...mapProps}
        tileOverlays={tileOverlays}
        insets={{ top: paddingTop + TOOLBAR_HEIGHT, bottom: paddingBottom + panelHeight }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.overlay, { paddingTop, paddingBottom }]}>
        {children}
        <View
          // A hidden screen reports a height of 0.
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height || panelHeight)}
          style={styles.panelArea}
        >
          <LoopPanel imagery={imagery} loop={loop} timeZone={timeZone} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  screen: { flex: 1 },
  overlay: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  panelArea: { marginTop: 'auto', pointerEvents: 'box-none' },
}));
