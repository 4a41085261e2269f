import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@Components/AppText';
import { useChartSelection } from '@Components/Chart/useChartSelection';
import { STEP_ACTIONS } from '@Constants/accessibility';
import { MINUTES_PER_HOUR } from '@Constants/durations';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import { useUnits } from '@Hooks/useUnits';
import type { MinutePoint } from '@Types/nowcast';
import { formatMinute } from '@Utils/Nowcast/nextHourFormat';
import type { TimeFormat } from '@Utils/timeFormat';

import { MinuteBars } from './MinuteBars';

const SCREEN_READER_STEP_MINUTES = 5;
const TICK_MINUTES = [15, 30, 45];
const TICK_WIDTH = 40;
const AXIS_TEXT = { variant: 'axis', color: 'textSecondary' } as const;

interface MinuteChartProps {
  minutes: MinutePoint[];
  timeFormat: TimeFormat;
}

export function MinuteChart({ minutes, timeFormat }: MinuteChartProps): ReactNode {
  const { t } = useTranslation(['nowcast', 'common']);
  const styles = useStyles();
  const { text, textScale, isLargeText } = useTheme();
  const units = useUnits();
  const [width, handleLayout] = useMeasuredWidth();
  const plotLeft = 38 * textScale;
  const plotHeight = 3 * (text.axis.lineHeight + SPACING.xs);
  const getX = scaleLinear([-0.5, minutes.length - 0.5], [plotLeft, width]);
  const {
    selectedHour: selectedMinute,
    selectIndex,
    gesture,
  } = useChartSelection({ hours: minutes, getX });
  const selectedIndex = selectedMinute ? minutes.indexOf(selectedMinute) : -1;
  const minute = selectedMinute ?? minutes[0];
  const readout = minute && formatMinute(minute, timeFormat, units);

  function stepSelection(direction: number): void {
    selectIndex(Math.max(selectedIndex, 0) + direction * SCREEN_READER_STEP_MINUTES);
  }

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('chart.label')}
          aria-valuetext={readout}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={handleLayout}
          style={{ height: plotHeight + SPACING.xs + text.axis.lineHeight }}
        >
          {width > 0 && (
            <MinuteBars {...{ minutes, getX, width, selectedIndex }} height={plotHeight} />
          )}
          <AppText {...AXIS_TEXT} style={[styles.label, { top: 2 }]}>
            {t('chart.heavy')}
          </AppText>
          <AppText {...AXIS_TEXT} style={[styles.label, { top: 2 + (2 * plotHeight) / 3 }]}>
            {t('chart.light')}
          </AppText>
          <AppText {...AXIS_TEXT} style={[styles.tick, { left: plotLeft }]}>
            {t('common:time.now')}
          </AppText>
          {(isLargeText ? [] : TICK_MINUTES).map((tick) => (
            <AppText
              key={tick}
              {...AXIS_TEXT}
              style={[styles.tick, styles.centered, { left: getX(tick) }]}
            >
              {tick}
            </AppText>
          ))}
          <AppText {...AXIS_TEXT} style={[styles.tick, { right: 0 }]}>
            {t('chart.end', { minuteCount: MINUTES_PER_HOUR })}
          </AppText>
          {selectedMinute && !isLargeText && (
            <View style={styles.readoutRow}>
              <View style={{ flexGrow: getX(selectedIndex) }} />
              <AppText variant="captionStrong" color="onAccent" style={styles.readout}>
                {readout}
              </AppText>
              <View style={{ flexGrow: width - getX(selectedIndex) }} />
            </View>
          )}
        </View>
      </GestureDetector>
      {/* Large text would cover the bars. */}
      {selectedMinute && isLargeText && (
        <AppText aria-hidden variant="captionStrong">
          {readout}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { position: 'absolute' },
  tick: { position: 'absolute', bottom: 0 },
  centered: { width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2, textAlign: 'center' },
  // Extends into the gap above the chart.
  readoutRow: { position: 'absolute', top: -SPACING.md + 1, width: '100%', flexDirection: 'row' },
  readout: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.onFill,
    overflow: 'hidden',
  },
}));
