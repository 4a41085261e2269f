import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { STEP_ACTIONS } from '@Constants/accessibility';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';
import type { FrameLoop } from '@Hooks/Radar/useFrameLoop';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import { clampNumber } from '@Utils/numbers';

interface FrameScrubberProps {
  loop: FrameLoop;
  /** Read by screen readers. */
  frameDescription: string;
  style: ViewStyle;
}

export function FrameScrubber({ loop, frameDescription, style }: FrameScrubberProps): ReactNode {
  const { frameIndex, frames, isPlaying } = loop;
  const frameCount = frames.length;
  const firstForecastIndex = frames.findIndex(({ isForecast }) => isForecast);
  const { t } = useTranslation('radar');
  const styles = useStyles();
  const { system } = useServices();
  const [width, handleLayout] = useMeasuredWidth();

  function selectIndex(index: number): void {
    const clampedIndex = clampNumber(index, 0, frameCount - 1);
    if (clampedIndex !== frameIndex) system.playSelectionHaptic();
    loop.selectFrame(clampedIndex);
  }

  const selectPoint = ({ x }: { x: number }): void =>
    selectIndex(Math.floor((x / width) * frameCount));

  const gesture = usePanGesture({
    testID: 'scrubber-pan',
    disableReanimated: true,
    enabled: frameCount > 0,
    minDistance: 0,
    onBegin: selectPoint,
    onUpdate: selectPoint,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('loop.scrubber')}
        // A screen reader would announce every frame of a running loop.
        aria-valuetext={isPlaying ? t('loop.playing') : frameDescription}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(frameIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={handleLayout}
        style={[styles.track, style]}
      >
        {Array.from({ length: Math.max(frameCount, 1) }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              frames[index] && styles.observedSegment,
              frames[index]?.isForecast && styles.forecastSegment,
              index === firstForecastIndex && styles.firstForecastSegment,
              frames[index]?.state === 'loading' && styles.loadingSegment,
              frames[index]?.state === 'failed' && styles.failedSegment,
              index === frameIndex && styles.currentSegment,
            ]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, hues, isDark }) => ({
  track: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  observedSegment: { backgroundColor: isDark ? colors.accentText : colors.accent },
  forecastSegment: {
    borderWidth: 1,
    borderColor: hues.yellow.text,
    backgroundColor: hues.yellow.fill,
  },
  firstForecastSegment: { marginLeft: SPACING.xs + 1 },
  loadingSegment: { height: 2, borderWidth: 0, backgroundColor: colors.divider },
  failedSegment: { height: 2, borderWidth: 0, backgroundColor: hues.orange.text },
  currentSegment: {
    height: 14,
    borderWidth: 0,
    borderRadius: 5,
    backgroundColor: colors.textPrimary,
  },
}));
