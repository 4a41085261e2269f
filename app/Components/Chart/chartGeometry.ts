import { type ScaleLinear, scaleLinear } from 'd3-scale';

import type { Units } from '@Constants/units';
import type { HourlyPoint } from '@Types/forecast';
import { getExtent } from '@Utils/numbers';
import type { Theme } from '@Utils/theme';

import type { ChartView } from './chartViews';

const ICON_SIZES = { compact: 36, tall: 30 };
const PLOT_HEIGHTS = { compact: 56, tall: 168 };
const MAX_PLOT_ASPECT_RATIOS = { compact: 8, tall: 3 };
const TIME_LABEL_WIDTHS = { h12: 42, h24: 34 };
const VALUE_AXIS_WIDTH = 34;
/** The first label of a tall chart extends this far into the padding of its card. */
const LABEL_OVERHANG = 12;
const HOUR_STEPS = [1, 2, 3, 4, 6, 8];
const MAX_HOUR_STEP = 12;
const LABEL_GAP = 6;

export interface ChartGeometry {
  hours: HourlyPoint[];
  view: ChartView;
  /** A tall chart has a value axis. A compact one labels its line. */
  size: 'compact' | 'tall';
  width: number;
  height: number;
  plotTop: number;
  plotBottom: number;
  domain: [number, number];
  /** Maps an index of `hours` to an x coordinate. */
  getX: ScaleLinear<number, number>;
  getY: ScaleLinear<number, number>;
  /** Every `labelStep`-th hour has a time label. */
  labelStep: number;
  iconStep: number;
  iconSize: number;
  valueLabelHeight: number;
}

type GeometryOptions = Pick<ChartGeometry, 'hours' | 'view' | 'size' | 'width'> & {
  theme: Theme;
  units: Units;
};

export function computeChartGeometry({ theme, units, ...chart }: GeometryOptions): ChartGeometry {
  const { hours, view, size, width } = chart;
  const isTall = size === 'tall';
  const iconSize = ICON_SIZES[size] * theme.iconScale;
  const labelWidth = TIME_LABEL_WIDTHS[units.time] * theme.textScale;
  const valueLabelHeight = theme.text.label.lineHeight + LABEL_GAP;
  const plotTop = iconSize + (isTall ? 2 * LABEL_GAP : valueLabelHeight);
  const plotBottom =
    plotTop + Math.max(PLOT_HEIGHTS[size] * theme.iconScale, width / MAX_PLOT_ASPECT_RATIOS[size]);

  const values = hours.flatMap((hour) => [
    view.getValue(hour),
    view.getDashedValue?.(hour) ?? null,
  ]);
  const domain = view.getDomain(getExtent(values) ?? [0, 0]);
  const getX = scaleLinear(
    [0, Math.max(1, hours.length - 1)],
    isTall
      ? [labelWidth / 2 - LABEL_OVERHANG, width - VALUE_AXIS_WIDTH * theme.textScale]
      : [labelWidth / 2, width - labelWidth / 2],
  );
  const findStep = (minWidth: number): number =>
    HOUR_STEPS.find((step) => getX(step) - getX(0) >= minWidth) ?? MAX_HOUR_STEP;

  return {
    ...chart,
    height: plotBottom + LABEL_GAP + theme.text.axis.lineHeight,
    plotTop,
    plotBottom,
    domain,
    getX,
    getY: scaleLinear(domain, [plotBottom, plotTop]),
    labelStep: findStep(labelWidth),
    iconStep: findStep(isTall ? iconSize : labelWidth),
    iconSize,
    valueLabelHeight,
  };
}
