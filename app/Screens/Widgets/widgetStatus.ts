import type { WidgetConfig } from '@Stores/widgetsStore';
import type { Place } from '@Types/place';

export type WidgetStatus = 'fixed' | 'travel' | 'noPlace' | 'locationOff';

export function getWidgetStatus(
  { mode, placeId }: WidgetConfig,
  places: Place[],
  isLocationAllowed: boolean,
): WidgetStatus {
  if (mode === 'travel') return isLocationAllowed ? 'travel' : 'locationOff';
  return places.some(({ id }) => id === placeId) ? 'fixed' : 'noPlace';
}
