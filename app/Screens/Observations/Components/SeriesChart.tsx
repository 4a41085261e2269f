import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@Components/AppText';
import { useChartSelection } from '@Components/Chart/useChartSelection';
import { STEP_ACTIONS } from '@Constants/accessibility';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import { useUnits } from '@Hooks/useUnits';
import { formatZuluDayAndTime } from '@Utils/Aviation/aviationFormat';
import { joinDetails } from '@Utils/text';

import { type ChartData, computeSeriesGeometry } from '../seriesGeometry';
import { formatLongCell } from '../valueFormat';
import { SeriesPlot } from './SeriesPlot';

const CURSOR_SIZE = 18;

/** The cursor is on the newest report until the user taps or drags. */
export function SeriesChart({ span, field }: ChartData): ReactNode {
  const { t } = useTranslation('observations');
  const styles = useStyles();
  const units = useUnits();
  const theme = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const geometry = useMemo(
    () => computeSeriesGeometry({ span, field }, { width, units, theme }),
    [span, field, width, units, theme],
  );
  const { points, getX } = geometry;
  const { selectedHour, selectIndex, gesture } = useChartSelection({ hours: points, getX });
  const point = selectedHour ?? points[points.length - 1];
  if (!point) return null;

  const readout = joinDetails([
    formatZuluDayAndTime(point.entry.time),
    formatLongCell(point.entry, field, units),
  ]);
  return (
    <View style={styles.container}>
      <AppText aria-hidden color={point.qc === 'suspect' ? 'orange' : 'textSecondary'}>
        {readout}
      </AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('chart.label', { name: t(`fields.${field}`) })}
          aria-valuetext={readout}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            selectIndex(points.indexOf(point) + (actionName === 'increment' ? 1 : -1))
          }
          onLayout={handleLayout}
          style={{ height: geometry.height }}
        >
          {width > 0 && (
            <>
              <View style={[styles.cursorLine, { left: point.x }]} />
              <SeriesPlot geometry={geometry} />
              <View
                style={[
                  styles.cursorRing,
                  point.qc === 'pass' && styles.cursorFill,
                  { left: point.x, top: point.y },
                ]}
              />
            </>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors, text, isLargeText }) => ({
  // A readout that wraps during a drag would move a chart that is below it.
  container: { flexDirection: isLargeText ? 'column-reverse' : 'column', gap: SPACING.sm },
  cursorLine: {
    position: 'absolute',
    top: 0,
    bottom: text.axis.lineHeight,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.outline,
  },
  cursorRing: {
    position: 'absolute',
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    margin: -CURSOR_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
  // An empty ring is the marker of a missing value.
  cursorFill: { backgroundColor: colors.accentText },
}));
