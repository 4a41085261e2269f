import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@Contexts/ServicesContext';
import { useStore } from '@Contexts/useStore';
import { useRouteGuard } from '@Hooks/Navigation/useRouteGuard';
import { CURRENT_LOCATION_ID, hasPlace, placesStore } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import type { Position } from '@Types/place';
import { showToast } from '@Utils/toast';

import { useAddPlace } from './useAddPlace';

interface CurrentLocationAction {
  isLocating: boolean;
  addCurrentLocation: () => Promise<void>;
}

/**
 * Asks for permission and saves the place that follows the device. A failure opens the search. A
 * result that arrives after a change of route or selection neither navigates nor selects.
 */
export function useAddCurrentLocation(onAdded?: () => void): CurrentLocationAction {
  const { t } = useTranslation('places');
  const { location } = useServices();
  const navigation = useNavigation();
  const store = useStore(positionStore);
  const places = useStore(placesStore);
  const createRouteGuard = useRouteGuard();
  const addPlace = useAddPlace();
  const [isLocating, setIsLocating] = useState(false);

  function savePosition(position: Position, shouldSelect: boolean): void {
    const place = { id: CURRENT_LOCATION_ID, name: t('currentLocationName'), coordinates: null };
    if (!addPlace(place, { index: 0, shouldSelect })) return;
    store.setState({ position, isOutdated: false });
    if (shouldSelect) onAdded?.();
  }

  async function locateDevice(): Promise<void> {
    if ((await location.requestPermission()) !== 'granted') {
      return navigation.navigate('PlaceSearch', { locationFailure: 'denied' });
    }
    const isSameRoute = createRouteGuard();
    const initialPlaces = places.getState();
    const position = await location.getPosition();
    const latestPlaces = places.getState();
    const wasDeleted =
      hasPlace(initialPlaces, CURRENT_LOCATION_ID) && !hasPlace(latestPlaces, CURRENT_LOCATION_ID);
    if (wasDeleted) return;

    const isLatestChoice = isSameRoute() && latestPlaces.selectedId === initialPlaces.selectedId;
    if (position) savePosition(position, isLatestChoice);
    else if (isLatestChoice) navigation.navigate('PlaceSearch', { locationFailure: 'unavailable' });
    else showToast(t('location.notFound'));
  }

  return {
    isLocating,
    addCurrentLocation: () => {
      setIsLocating(true);
      return locateDevice().finally(() => setIsLocating(false));
    },
  };
}
