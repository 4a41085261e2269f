import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { ForecastFooter } from '@Components/Forecast/ForecastFooter';
import { Screen } from '@Components/Layout/Screen';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SortableList } from '@Components/Lists/SortableList';
import { Notice } from '@Components/Notice';
import { ChooseOnMapButton } from '@Components/Places/ChooseOnMapButton';
import { CurrentLocationButton } from '@Components/Places/CurrentLocationButton';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { useStore } from '@Contexts/useStore';
import { usePlaces } from '@Hooks/Places/usePlaces';
import { placesStore, reorderPlaces } from '@Stores/placesStore';
import type { Place } from '@Types/place';

import { PlaceRow } from './PlaceRow';

const getPlaceId = (place: Place): string => place.id;

export function SavedPlaces({ selectedPlace }: { selectedPlace: Place }): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const store = useStore(placesStore);
  const places = usePlaces();
  const query = useForecastQuery(selectedPlace);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isAtLimit = places.length >= MAX_PLACE_COUNT;

  function selectPlace(selectedId: string): void {
    store.setState({ selectedId });
    if (navigation.canGoBack()) navigation.goBack();
  }

  return (
    <Screen
      isRefreshable
      title={t('title')}
      scrollRef={scrollRef}
      footer={
        !isAtLimit && (
          <Button icon="add" label={t('add')} onPress={() => navigation.navigate('PlaceSearch')} />
        )
      }
    >
      <WrapRow variant="justified">
        <UpdateStatus query={query} />
        <AppText variant="caption" color="textSecondary">
          {t('capacity', { count: places.length, max: MAX_PLACE_COUNT })}
        </AppText>
      </WrapRow>
      {isAtLimit && <Notice hue="indigo" message={t('limitReached', { max: MAX_PLACE_COUNT })} />}
      <UnparsedStoreNotice store={placesStore} />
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
      {!isAtLimit && <CurrentLocationButton variant="secondary" />}
      {!isAtLimit && <ChooseOnMapButton />}
      {query.data && <ForecastFooter source={query.data.source} />}
    </Screen>
  );
}
