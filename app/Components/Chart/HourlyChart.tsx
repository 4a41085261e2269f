import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@Components/AppText';
import { STEP_ACTIONS } from '@Constants/accessibility';
import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import { useUnits } from '@Hooks/useUnits';
import type { HourlyPoint } from '@Types/forecast';
import { getExtent } from '@Utils/numbers';
import { joinDetails } from '@Utils/text';
import { getZoneLabel } from '@Utils/timeZones';

import { ExpiredForecastNotice } from '../Forecast/ExpiredForecastNotice';
import { ChartAxes } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { type ChartGeometry, computeChartGeometry } from './chartGeometry';
import { ChartLabels } from './ChartLabels';
import { ChartPlot } from './ChartPlot';
import { ChartTooltip } from './ChartTooltip';
import { type ChartView, formatViewValue } from './chartViews';
import { useChartSelection } from './useChartSelection';
import { useHourDetails } from './useHourDetails';
import { ValueLabels } from './ValueLabels';

interface HourlyChartProps {
  hours: HourlyPoint[];
  timeZone: string;
  view: ChartView;
  size: ChartGeometry['size'];
  legend?: string;
  /** Replaces the plot when no hour has a value. */
  emptyMessage?: string;
}

/** The plot and the labels are memoized, so a drag renders only the cursor and the tooltip. */
export function HourlyChart({
  hours,
  timeZone,
  view,
  size,
  legend,
  emptyMessage,
}: HourlyChartProps): ReactNode {
  const { t } = useTranslation('forecast');
  const styles = useStyles();
  const theme = useTheme();
  const units = useUnits();
  const [width, handleLayout] = useMeasuredWidth();
  const geometry = useMemo(
    () => computeChartGeometry({ hours, view, size, width, theme, units }),
    [hours, view, size, width, theme, units],
  );
  const extent = useMemo(() => getExtent(hours.map(view.getValue)), [hours, view]);
  const { selectedHour, selectIndex, clearSelection, gesture } = useChartSelection(geometry);
  const hour = selectedHour ?? hours[0];
  const details = useHourDetails(hour, view, timeZone);
  if (!hour || !details) return <ExpiredForecastNotice />;

  const [low = '', high = ''] = (extent ?? []).map((value) => formatViewValue(view, value, units));
  const zoneLabel = getZoneLabel(hour.time, timeZone);
  const caption = joinDetails([legend, zoneLabel && t('chart.timeZone', { zoneLabel })]);

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={
            extent
              ? t('chart.label', { name: t(`chart.views.${view.name}`), low, high })
              : (emptyMessage ?? t('chart.empty'))
          }
          aria-valuetext={details.summary}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(hours.indexOf(hour) + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={handleLayout}
          style={[styles.chart, { height: geometry.height }]}
        >
          {width > 0 && extent && (
            <>
              {size === 'tall' && <ChartAxes geometry={geometry} />}
              <ChartPlot geometry={geometry} />
              {selectedHour && <ChartCursor geometry={geometry} hour={selectedHour} />}
              <ValueLabels geometry={geometry} />
            </>
          )}
          {width > 0 && <ChartLabels geometry={geometry} timeZone={timeZone} />}
          {!extent && (
            <AppText color="textSecondary" style={styles.emptyMessage}>
              {emptyMessage ?? t('chart.empty')}
            </AppText>
          )}
        </View>
      </GestureDetector>
      {selectedHour && (
        <ChartTooltip details={details} isOverlay={!theme.isLargeText} onClose={clearSelection} />
      )}
      {caption !== '' && (
        <AppText variant="axis" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  chart: { justifyContent: 'center' },
  emptyMessage: { textAlign: 'center' },
  caption: { marginTop: SPACING.sm, textAlign: 'center' },
}));
