import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { ChooseOnMapButton } from '@Components/Map/ChooseOnMapButton';
import { Screen } from '@Components/Screen';
import { SortableList } from '@Components/SortableList';
import { NoPlaceState } from '@Components/States/NoPlaceState';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { useAddCurrentLocation } from '@Hooks/useAddCurrentLocation';
import { usePlaces, useSelectedPlace } from '@Hooks/usePlaces';
import { placesStore, reorderPlaces } from '@Stores/placesStore';
import { useStore } from '@Stores/useStore';
import type { ScreenProps } from '@Types/navigation';
import type { Place } from '@Types/place';

import { PlaceRow } from './Components/PlaceRow';
import { PlacesFooter } from './Components/PlacesFooter';

const getPlaceId = (place: Place): string => place.id;

export function Places({ navigation }: ScreenProps<'Places'>): ReactNode {
  const { t } = useTranslation('places');
  const store = useStore(placesStore);
  const places = usePlaces();
  const selectedPlace = useSelectedPlace();
  const { isLocating, addCurrentLocation } = useAddCurrentLocation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  function selectPlace(selectedId: string): void {
    store.setState({ selectedId });
    if (navigation.canGoBack()) navigation.goBack();
  }

  if (!selectedPlace) {
    return (
      <Screen title={t('title')}>
        <NoPlaceState />
      </Screen>
    );
  }

  return (
    <Screen
      isRefreshable
      title={t('title')}
      scrollRef={scrollRef}
      footer={
        <Button icon="add" label={t('add')} onPress={() => navigation.navigate('PlaceSearch')} />
      }
    >
      <AppText variant="caption" color="textSecondary">
        {t('capacity', { count: places.length, max: MAX_PLACE_COUNT })}
      </AppText>
      <SortableList
        items={places}
        scrollRef={scrollRef}
        getKey={getPlaceId}
        getLabel={(place) => place.name}
        onReorder={(orderedPlaces) =>
          store.setState((state) => reorderPlaces(state, orderedPlaces.map(getPlaceId)))
        }
        renderItem={(place, dragHandle) => (
          <PlaceRow
            place={place}
            isSelected={place.id === selectedPlace.id}
            dragHandle={dragHandle}
            onSelect={() => selectPlace(place.id)}
            onEdit={() => navigation.navigate('PlaceEditor', { placeId: place.id })}
          />
        )}
      />
      {!places.some((place) => place.isCurrentLocation) && (
        <Button
          variant="secondary"
          icon="navigate"
          label={t('useMyLocation')}
          isBusy={isLocating}
          onPress={addCurrentLocation}
        />
      )}
      <ChooseOnMapButton />
      <PlacesFooter place={selectedPlace} />
    </Screen>
  );
}
