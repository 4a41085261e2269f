import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@Components/AppText';
import { STEP_ACTIONS } from '@Constants/accessibility';
import { useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import { useUnits } from '@Hooks/useUnits';
import type { HourlyPoint } from '@Types/forecast';
import { getExtent } from '@Utils/numbers';
import { getZoneLabel } from '@Utils/timeZones';
import { formatTemperature } from '@Utils/unitFormat';

import { ExpiredForecastNotice } from '../Forecast/ExpiredForecastNotice';
import { ChartCursor } from './ChartCursor';
import { computeChartGeometry } from './chartGeometry';
import { ChartLabels } from './ChartLabels';
import { ChartPlot } from './ChartPlot';
import { ChartTooltip } from './ChartTooltip';
import { CHART_VIEWS, type ChartViewName } from './chartViews';
import { useChartSelection } from './useChartSelection';
import { useHourDetails } from './useHourDetails';

interface HourlyChartProps {
  hours: HourlyPoint[];
  timeZone: string;
  viewName?: ChartViewName;
  /** Shows the first hour's tooltip before the user selects an hour. */
  isTooltipPinned?: boolean;
}

/** The plot and the labels are memoized, so a drag renders only the cursor and the tooltip. */
export function HourlyChart({
  hours,
  timeZone,
  viewName = 'temperature',
  isTooltipPinned = false,
}: HourlyChartProps): ReactNode {
  const { t } = useTranslation('forecast');
  const theme = useTheme();
  const units = useUnits();
  const [width, handleLayout] = useMeasuredWidth();
  const geometry = useMemo(
    () => computeChartGeometry({ hours, view: CHART_VIEWS[viewName], width, theme }),
    [hours, viewName, width, theme],
  );
  const { selectedHour, selectIndex, gesture } = useChartSelection(geometry);
  const hour = selectedHour ?? hours[0];
  const details = useHourDetails(hour, timeZone);
  if (!hour || !details) return <ExpiredForecastNotice />;

  const [minC, maxC] = getExtent(hours.map(({ tempC }) => tempC)) ?? [null, null];
  const zoneLabel = getZoneLabel(hour.time, timeZone);
  const hasTooltip = isTooltipPinned || selectedHour !== undefined;
  // A tooltip that appears or wraps during a drag would move a chart that is below it.
  const isTooltipAbove = isTooltipPinned && !theme.isLargeText;

  return (
    <>
      {isTooltipAbove && <ChartTooltip details={details} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('chart.label', {
            low: formatTemperature(minC, units),
            high: formatTemperature(maxC, units),
          })}
          aria-valuetext={details.summary}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(hours.indexOf(hour) + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={handleLayout}
          style={{ height: geometry.height }}
        >
          {width > 0 && (
            <>
              <ChartPlot geometry={geometry} />
              {hasTooltip && <ChartCursor geometry={geometry} hour={hour} />}
              <ChartLabels geometry={geometry} timeZone={timeZone} />
            </>
          )}
        </View>
      </GestureDetector>
      {zoneLabel !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {t('chart.timeZone', { zoneLabel })}
        </AppText>
      )}
      {hasTooltip && !isTooltipAbove && <ChartTooltip details={details} />}
    </>
  );
}
