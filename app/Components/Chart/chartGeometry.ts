import { type ScaleLinear, scaleLinear } from 'd3-scale';

import type { HourlyPoint } from '@Types/forecast';
import type { Theme } from '@Utils/theme';

import type { ChartView } from './chartViews';

export const ICON_SIZE = 36;
const MIN_PLOT_HEIGHT = 84;
const MAX_PLOT_ASPECT_RATIO = 5;
const MIN_LABEL_WIDTH = 37;
const LABEL_STEPS = [1, 2, 3, 4, 6, 8];
const MAX_LABEL_STEP = 12;
const LABEL_GAP = 6;

export interface ChartGeometry {
  hours: HourlyPoint[];
  view: ChartView;
  width: number;
  height: number;
  plotTop: number;
  plotBottom: number;
  domain: [number, number];
  /** Maps an index of `hours` to an x coordinate. */
  getX: ScaleLinear<number, number>;
  getY: ScaleLinear<number, number>;
  /** Every `labelStep`-th hour has an icon, a value and a time. */
  labelStep: number;
  valueLabelHeight: number;
}

export function computeChartGeometry({
  hours,
  view,
  width,
  theme,
}: Pick<ChartGeometry, 'hours' | 'view' | 'width'> & { theme: Theme }): ChartGeometry {
  const labelWidth = MIN_LABEL_WIDTH * theme.textScale;
  const valueLabelHeight = theme.text.label.lineHeight + LABEL_GAP;
  const plotTop = ICON_SIZE + valueLabelHeight;
  const plotBottom = plotTop + Math.max(MIN_PLOT_HEIGHT, width / MAX_PLOT_ASPECT_RATIO);
  const domain = view.getDomain(hours);
  const getX = scaleLinear(
    [0, Math.max(1, hours.length - 1)],
    [labelWidth / 2, width - labelWidth / 2],
  );
  return {
    hours,
    view,
    width,
    height: plotBottom + LABEL_GAP + theme.text.axis.lineHeight,
    plotTop,
    plotBottom,
    domain,
    getX,
    getY: scaleLinear(domain, [plotBottom, plotTop]),
    labelStep: LABEL_STEPS.find((step) => getX(step) - getX(0) >= labelWidth) ?? MAX_LABEL_STEP,
    valueLabelHeight,
  };
}
