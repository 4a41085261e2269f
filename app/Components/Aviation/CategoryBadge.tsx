import type { ReactNode } from 'react';

import { useNow } from '@Contexts/NowContext';
import type { FlightCategory } from '@Types/aviation';
import { formatCategory, getCategoryHue, isObservationStale } from '@Utils/Aviation/flightCategory';

import { Badge } from '../Badge';

interface CategoryBadgeProps {
  category: FlightCategory;
  /** Given when the badge stands for current conditions. Stale VFR is then not green. */
  observedAt?: string | null;
}

export function CategoryBadge({ category, observedAt = null }: CategoryBadgeProps): ReactNode {
  const isStale = isObservationStale(observedAt, useNow());
  const hue = isStale && category === 'VFR' ? 'gray' : getCategoryHue(category);
  return <Badge hue={hue} label={formatCategory(category)} />;
}
