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
import { placesStore } from '@Stores/placesStore';

import { PlaceOption } from './PlaceOption';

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
      {records.map((record) => {
        const place = places.find(({ id }) => id === record.id);
        const optionProps = {
          isSelected: record.id === selectedPlace?.id,
          onPress: () => selectPlace(record.id),
        };
        return place ? (
          <PlaceOption key={record.id} place={place} {...optionProps} />
        ) : (
          <ListRow
            key={record.id}
            title={record.name}
            subtitle={describePlace(record)}
            icon="navigate"
            hue="blue"
            {...optionProps}
          />
        );
      })}
    </Sheet>
  );
}
