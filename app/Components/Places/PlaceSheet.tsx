import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@Components/Controls/Chip';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ListRow } from '@Components/Lists/ListRow';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { useStore } from '@Contexts/useStore';
import { useAddCurrentLocation } from '@Hooks/Places/useAddCurrentLocation';
import {
  usePlaceDescription,
  usePlaceRecords,
  usePlaces,
  useSelectedPlace,
} from '@Hooks/Places/usePlaces';
import { CURRENT_LOCATION_ID, placesStore } from '@Stores/placesStore';

export function PlaceSheet({ isOpen, onClose }: SheetVisibility): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const store = useStore(placesStore);
  const records = usePlaceRecords();
  const places = usePlaces();
  const { addCurrentLocation } = useAddCurrentLocation();
  const selectedPlace = useSelectedPlace();
  const describePlace = usePlaceDescription();

  function selectPlace(selectedId: string): void {
    onClose();
    const hasPosition = places.some(({ id }) => id === selectedId);
    if (hasPosition) store.setState({ selectedId });
    else void addCurrentLocation();
  }

  function openScreen(name: 'Places' | 'PlaceSearch'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title={t('switchTitle')} isOpen={isOpen} onClose={onClose}>
      <WrapRow variant="chips">
        {records.length < MAX_PLACE_COUNT && (
          <Chip icon="add" label={t('add')} onPress={() => openScreen('PlaceSearch')} />
        )}
        <Chip icon="create-outline" label={t('manage')} onPress={() => openScreen('Places')} />
      </WrapRow>
      {records.map((place) => (
        <ListRow
          key={place.id}
          title={place.name}
          subtitle={describePlace(place)}
          icon={place.id === CURRENT_LOCATION_ID ? 'navigate' : 'location'}
          hue="blue"
          isSelected={place.id === selectedPlace?.id}
          onPress={() => selectPlace(place.id)}
        />
      ))}
    </Sheet>
  );
}
