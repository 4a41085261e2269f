import { scaleLinear } from 'd3-scale';
import { memo, type ReactNode } from 'react';

import { useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import { findExtremeHour } from '@Utils/Forecast/hourlyStatistics';
import { MISSING_VALUE } from '@Utils/unitFormat';

import { AppText } from '../AppText';
import { CenteredLabel } from './CenteredLabel';
import type { ChartGeometry } from './chartGeometry';
import { formatViewValue } from './chartViews';

const CHARACTER_WIDTH = 7.5;

/** Labels the line at every time label of a compact chart, and at the peak of a tall one. */
export const ValueLabels = memo(function ValueLabels({
  geometry,
}: {
  geometry: ChartGeometry;
}): ReactNode {
  const { textScale } = useTheme();
  const units = useUnits();
  const { hours, view, size, labelStep, getX, getY, plotTop, plotBottom, valueLabelHeight } =
    geometry;

  const getValue = view.getLabeledValue ?? view.getValue;
  const values = hours.map(getValue);
  const lineYs = values.map((value) => (value === null ? plotBottom : getY(value)));
  const getLineY = scaleLinear(
    hours.map((_, index) => getX(index)),
    lineYs,
  ).clamp(true);
  const peakHour = findExtremeHour(hours, getValue, 'max')?.hour;

  /** Clears the line over the whole width of `label`, also on a steep slope. */
  function computeLabelTop(index: number, label: string): number {
    const halfWidth = (label.length * CHARACTER_WIDTH * textScale) / 2;
    const [left, right] = [getX(index) - halfWidth, getX(index) + halfWidth];
    const edgeYs = hours.length > 1 ? [getLineY(left), getLineY(right)] : [];
    const innerYs = lineYs.filter((_, other) => getX(other) > left && getX(other) < right);
    return Math.min(...edgeYs, ...innerYs) - valueLabelHeight;
  }

  return values.map((value, index) => {
    const isLabeled = size === 'tall' ? hours[index] === peakHour : index % labelStep === 0;
    if (!isLabeled) return null;
    const label = value === null ? MISSING_VALUE : formatViewValue(view, value, units);
    const top = computeLabelTop(index, label);
    // Near the top of a percent axis, the label would overlap the icons.
    if (size === 'tall' && top < plotTop - valueLabelHeight / 2) return null;
    return (
      <CenteredLabel key={index} x={getX(index)} top={top}>
        <AppText variant="label">{label}</AppText>
      </CenteredLabel>
    );
  });
});
