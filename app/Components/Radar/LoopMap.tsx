import { type ComponentProps, type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMap } from '@Components/Map/AppMap';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { useBottomInset } from '@Hooks/useBottomInset';
import { radarStore } from '@Stores/radarStore';

import { LoopPlayer, type LoopPlayerProps } from './LoopPlayer';
import { MAX_PANEL_WIDTH } from './styles';

/** The toolbar and two rows of notices, so that the camera's center is below them. */
const TOP_CONTROLS_HEIGHT = 3 * MIN_TOUCH_SIZE + 2 * SPACING.sm;
/** The first camera is placed before the panel is measured. */
const ESTIMATED_PANEL_HEIGHTS = { regular: 126, largeText: 154 };

interface LoopMapProps extends PropsWithChildren, Omit<ComponentProps<typeof AppMap>, 'style'> {
  player: LoopPlayerProps;
  /** Shown above the player. */
  banner?: ReactNode;
}

/** A full-screen map with the loop's tiles, `children` at the top and the player at the bottom. */
export function LoopMap({ player, banner, children, ...mapProps }: LoopMapProps): ReactNode {
  const styles = useStyles();
  const opacity = useStoreState(radarStore, (state) => state.opacity);
  const estimatedHeight = ESTIMATED_PANEL_HEIGHTS[useTheme().isLargeText ? 'largeText' : 'regular'];
  const [panelHeight, setPanelHeight] = useState(estimatedHeight);
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const paddingBottom = useBottomInset() + SPACING.sm;
  const { frame: currentFrame, frames } = player.loop;

  // A ready frame stays mounted, so that its tiles load once. Overlays load in this order.
  const tileOverlays = [
    ...frames.filter(({ isForecast }) => !isForecast).reverse(),
    ...frames.filter(({ isForecast }) => isForecast),
  ]
    .filter(({ state }) => state === 'ready')
    .map((frame) => ({
      urlTemplate: frame.urlTemplate,
      opacity: frame === currentFrame ? opacity : 0,
    }));

  return (
    <View style={styles.screen}>
      <AppMap
        {...mapProps}
        tileOverlays={tileOverlays}
        insets={{ top: paddingTop + TOP_CONTROLS_HEIGHT, bottom: paddingBottom + panelHeight }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.overlay, { paddingTop, paddingBottom }]}>
        {children}
        <View
          // A hidden screen reports a height of 0.
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height || panelHeight)}
          style={styles.panelArea}
        >
          {banner}
          <LoopPlayer {...player} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  screen: { flex: 1 },
  overlay: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  panelArea: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    marginTop: 'auto',
    pointerEvents: 'box-none',
  },
}));
