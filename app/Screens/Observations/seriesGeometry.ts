import { type ScaleLinear, scaleLinear } from 'd3-scale';

import { HOUR_MS } from '@Constants/durations';
import type { ObservationField, QcStatus } from '@Types/observations';
import { formatZuluHour } from '@Utils/Aviation/aviationFormat';
import { getExtent } from '@Utils/numbers';
import type { Theme } from '@Utils/theme';
import { formatWeekday } from '@Utils/timeFormat';

import { type Entry, getCell, type Span } from './entries';
import { type FieldUnits, getDisplayUnit } from './valueFormat';

export const TIME_LABEL_WIDTH = 40;
const DIGIT_WIDTH = 7.5;
const PLOT_HEIGHT = 128;
const PLOT_MARGIN = 12;
const VALUE_TICK_COUNT = 4;
const TICK_STEPS_HOURS = [1, 2, 3, 6, 12];
const MAX_TICK_STEP_HOURS = 24;
/** In the server's units. The margin keeps the axis of a constant series readable. */
const DOMAIN_MARGIN = 1.5;

export interface ChartPoint {
  entry: Entry;
  /** The selection key. It includes the report text, because two reports can share a time. */
  time: string;
  qc: QcStatus;
  x: number;
  /** A point without a value is below the plot. */
  y: number;
}

interface Tick {
  position: number;
  label: string;
}

export interface SeriesGeometry {
  width: number;
  height: number;
  plotLeft: number;
  points: ChartPoint[];
  /** Empty for every field but wind. */
  gustPoints: ChartPoint[];
  /** Maps an index of `points` to an x coordinate. */
  getX: ScaleLinear<number, number>;
  valueTicks: Tick[];
  timeTicks: Tick[];
}

export interface ChartData {
  span: Span;
  field: ObservationField;
}

function computeTimeTicks(getTimeX: ScaleLinear<number, number>, labelWidth: number): Tick[] {
  const [startTime = 0, endTime = 0] = getTimeX.domain();
  const hourWidth = getTimeX(startTime + HOUR_MS) - getTimeX(startTime);
  const stepHours = TICK_STEPS_HOURS.find((hours) => hours * hourWidth >= labelWidth);
  const stepMs = (stepHours ?? MAX_TICK_STEP_HOURS) * HOUR_MS;
  const ticks: Tick[] = [];
  for (let time = Math.ceil(startTime / stepMs) * stepMs; time <= endTime; time += stepMs) {
    const date = new Date(time);
    const label = date.getUTCHours() ? formatZuluHour(time) : formatWeekday(date.toISOString());
    ticks.push({ position: getTimeX(time), label });
  }
  return ticks;
}

export function computeSeriesGeometry(
  { span: { from, to, entries }, field }: ChartData,
  { width, units, theme }: { width: number; units: FieldUnits; theme: Theme },
): SeriesGeometry {
  const { convertValue, formatValue } = getDisplayUnit(field, units);
  const getGustKt = (entry: Entry): number | null => (field === 'wind' ? entry.gustKt : null);
  const values = entries.flatMap((entry) => [getCell(entry, field).value, getGustKt(entry)]);
  const [low, high] = getExtent(values) ?? [0, 0];
  const startsAtZero = field === 'wind' || field === 'visibility';
  const domain = startsAtZero
    ? [0, Math.max(high, 2 * DOMAIN_MARGIN)]
    : [low - DOMAIN_MARGIN, high + DOMAIN_MARGIN];

  const plotTop = theme.text.axis.lineHeight / 2;
  const plotBottom = plotTop + PLOT_HEIGHT * theme.textScale;
  const getY = scaleLinear(domain.map(convertValue), [plotBottom, plotTop]).nice(VALUE_TICK_COUNT);
  const valueTicks = getY
    .ticks(VALUE_TICK_COUNT)
    .map((value) => ({ position: getY(value), label: formatValue(value) }));

  const labelLength = Math.max(0, ...valueTicks.map(({ label }) => label.length));
  const plotLeft = labelLength * DIGIT_WIDTH * theme.textScale + PLOT_MARGIN;
  const plotRight = width - PLOT_MARGIN * theme.textScale;
  const timeRange = [Date.parse(from), Date.parse(to)];
  const getTimeX = scaleLinear(timeRange, [plotLeft, plotRight]).clamp(true);

  const points = entries.map((entry) => {
    const { value, qc } = getCell(entry, field);
    const y = value === null ? plotBottom + PLOT_MARGIN : getY(convertValue(value));
    return { entry, time: entry.key, qc, x: getTimeX(Date.parse(entry.time)), y };
  });
  return {
    width,
    height: plotBottom + 2 * PLOT_MARGIN + theme.text.axis.lineHeight,
    plotLeft,
    points,
    gustPoints: points.flatMap((point) => {
      const gustKt = getGustKt(point.entry);
      return gustKt === null ? [] : [{ ...point, y: getY(convertValue(gustKt)) }];
    }),
    getX: scaleLinear(
      points.keys(),
      points.map(({ x }) => x),
    ),
    valueTicks,
    timeTicks: computeTimeTicks(getTimeX, TIME_LABEL_WIDTH * theme.textScale),
  };
}
