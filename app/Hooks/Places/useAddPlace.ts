import { useTranslation } from 'react-i18next';

import { MAX_PLACE_COUNT, MAX_PLACE_NAME_LENGTH } from '@Constants/limits';
import { useServices } from '@Contexts/ServicesContext';
import { useStore } from '@Contexts/useStore';
import { canAddPlace, insertPlace, type PlaceRecord, placesStore } from '@Stores/placesStore';
import { settingsStore } from '@Stores/settingsStore';
import { truncateText } from '@Utils/text';
import { showToast } from '@Utils/toast';

type NewPlace = Pick<PlaceRecord, 'id' | 'name' | 'coordinates'> & Partial<PlaceRecord>;

interface AddOptions {
  index?: number;
  shouldSelect?: boolean;
}

/** The returned function saves a place. At the limit it explains why not, and returns false. */
export function useAddPlace(): (place: NewPlace, options?: AddOptions) => boolean {
  const { t } = useTranslation('places');
  const { clock } = useServices();
  const places = useStore(placesStore);
  const settings = useStore(settingsStore);

  return (place, { index = MAX_PLACE_COUNT, shouldSelect = true } = {}) => {
    if (!canAddPlace(places.getState(), place.id)) {
      showToast(t('limitReached', { max: MAX_PLACE_COUNT }));
      return false;
    }
    const record: PlaceRecord = {
      createdAt: new Date(clock.getTime()).toISOString(),
      region: null,
      elevationM: null,
      timeZone: null,
      ...place,
      name: truncateText(place.name, MAX_PLACE_NAME_LENGTH).trim(),
    };
    places.setState((state) => ({
      ...insertPlace(state, record, index),
      selectedId: shouldSelect ? record.id : (state.selectedId ?? state.records[0]?.id ?? null),
    }));
    // Completing first run replaces the visible screen.
    if (shouldSelect) settings.setState({ isFirstRunComplete: true });
    return true;
  };
}
