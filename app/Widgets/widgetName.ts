import { i18n } from '@Locales/i18n';
import type { WidgetOptions } from '@Stores/widgetsStore';
import type { Place } from '@Types/place';
import { joinDetails } from '@Utils/text';

/** "Hourly · Kansas City", or the kind alone after the place was deleted. */
export function formatWidgetName({ kind, mode, placeId }: WidgetOptions, places: Place[]): string {
  const placeName = places.find(({ id }) => id === placeId)?.name;
  const subject = mode === 'travel' ? i18n.t('widgets:nearYou') : placeName;
  return joinDetails([i18n.t(`widgets:kinds.${kind}`), subject]);
}
