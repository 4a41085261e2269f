import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@Contexts/ServicesContext';
import { useStore } from '@Contexts/useStore';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';

import { useAddPlace } from './useAddPlace';

interface CurrentLocationAction {
  isLocating: boolean;
  addCurrentLocation: () => Promise<void>;
}

/** Asks for permission and saves the place that follows the device. A failure opens the search. */
export function useAddCurrentLocation(onAdded?: () => void): CurrentLocationAction {
  const { t } = useTranslation('places');
  const { location } = useServices();
  const navigation = useNavigation();
  const store = useStore(positionStore);
  const addPlace = useAddPlace();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(): Promise<void> {
    if ((await location.requestPermission()) !== 'granted') {
      return navigation.navigate('PlaceSearch', { locationFailure: 'denied' });
    }
    const position = await location.getPosition();
    if (!position) return navigation.navigate('PlaceSearch', { locationFailure: 'unavailable' });

    const place = { id: CURRENT_LOCATION_ID, name: t('currentLocationName'), coordinates: null };
    if (!addPlace(place, { index: 0 })) return;
    store.setState({ position, isOutdated: false });
    onAdded?.();
  }

  return {
    isLocating,
    addCurrentLocation: () => {
      setIsLocating(true);
      return locateDevice().finally(() => setIsLocating(false));
    },
  };
}
