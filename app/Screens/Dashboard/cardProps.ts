import type { Place } from '@Types/place';

/** Each card runs its own query, so that one failure does not affect the others. */
export interface DashboardCardProps {
  place: Place;
}

export interface PlacePageProps {
  place: Place;
  /** False for a neighbor, which is visible only during a swipe. */
  isSelected: boolean;
}
