import type { Hue } from '@Constants/colors';
import type { Units } from '@Constants/units';
import type { HourlyPoint } from '@Types/forecast';
import { getExtent } from '@Utils/numbers';
import { formatNumber, formatPercent, formatTemperature, MISSING_VALUE } from '@Utils/unitFormat';
import { convertWindSpeed } from '@Utils/units';

import { findPeakGustHour } from './labelHours';

export const CHART_VIEW_NAMES = ['temperature', 'precipitation', 'wind', 'cloud'] as const;

export type ChartViewName = (typeof CHART_VIEW_NAMES)[number];

export interface ChartView {
  getValue: (hour: HourlyPoint) => number | null;
  getDashedValue?: (hour: HourlyPoint) => number | null;
  getDomain: (hours: HourlyPoint[]) => [number, number];
  formatLabel: (hour: HourlyPoint, units: Units) => string;
  /** Chooses among the hours nearest to a label. The default is the label's own hour. */
  findLabelHour?: (hours: HourlyPoint[]) => HourlyPoint | undefined;
  /** Without a hue, the line takes the temperature colors. */
  hue?: Hue;
  hasPrecipitationBars?: boolean;
}

// Minimum spans keep a small variation from filling the chart.
const MIN_TEMPERATURE_SPAN_C = 4;
const MIN_WIND_SPAN_KT = 15;

function formatBareSpeed(speedKt: number | null, units: Units): string {
  return speedKt === null ? MISSING_VALUE : formatNumber(convertWindSpeed(speedKt, units.wind));
}

export const CHART_VIEWS: Record<ChartViewName, ChartView> = {
  temperature: {
    getValue: (hour) => hour.tempC,
    getDomain: (hours) => {
      const [minC, maxC] = getExtent(hours.map((hour) => hour.tempC)) ?? [0, 0];
      const spanC = Math.max(maxC - minC, MIN_TEMPERATURE_SPAN_C);
      // The extra half span keeps the line above the precipitation bars.
      return [maxC - 1.5 * spanC, maxC];
    },
    formatLabel: (hour, units) => formatTemperature(hour.tempC, units),
    hasPrecipitationBars: true,
  },
  precipitation: {
    getValue: (hour) => hour.precipProbPct,
    getDomain: () => [0, 100],
    formatLabel: (hour) => formatPercent(hour.precipProbPct),
    hue: 'indigo',
    hasPrecipitationBars: true,
  },
  wind: {
    getValue: (hour) => hour.windKt,
    getDashedValue: (hour) => hour.gustKt,
    getDomain: (hours) => [
      0,
      Math.max(MIN_WIND_SPAN_KT, ...hours.flatMap((hour) => [hour.windKt ?? 0, hour.gustKt ?? 0])),
    ],
    formatLabel: (hour, units) =>
      `${formatBareSpeed(hour.windKt, units)}/${formatBareSpeed(hour.gustKt, units)}`,
    findLabelHour: findPeakGustHour,
    hue: 'teal',
  },
  cloud: {
    getValue: (hour) => hour.cloudPct,
    getDomain: () => [0, 100],
    formatLabel: (hour) => formatPercent(hour.cloudPct),
    hue: 'gray',
  },
};
