import type { ReactNode } from 'react';

import type { FlightCategory } from '@Types/aviation';
import { formatCategory, getCategoryHue } from '@Utils/Aviation/flightCategory';

import { Badge } from '../Badge';

interface CategoryBadgeProps {
  category: FlightCategory;
  /** The conditions no longer apply, so VFR is not green. */
  isStale?: boolean;
}

export function CategoryBadge({ category, isStale }: CategoryBadgeProps): ReactNode {
  const hue = isStale && category === 'VFR' ? 'gray' : getCategoryHue(category);
  return <Badge hue={hue} label={formatCategory(category)} />;
}
