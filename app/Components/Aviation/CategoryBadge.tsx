import type { ReactNode } from 'react';

import type { FlightCategory } from '@Types/aviation';
import { formatCategory, getCategoryHue } from '@Utils/flightCategory';

import { Badge } from '../Badge';

export function CategoryBadge({ category }: { category: FlightCategory }): ReactNode {
  return <Badge hue={getCategoryHue(category)} label={formatCategory(category)} />;
}
