import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { ForecastFooter } from '@Components/Forecast/ForecastFooter';
import { Screen } from '@Components/Layout/Screen';
import { SortableList } from '@Components/Lists/SortableList';
import { Notice } from '@Components/Notice';
import { ChooseOnMapButton } from '@Components/Places/ChooseOnMapButton';
import { CurrentLocationButton } from '@Components/Places/CurrentLocationButton';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { useStore } from '@Contexts/useStore';
import { usePlaceRecords, usePlaces, useSelectedPlace } from '@Hooks/Places/usePlaces';
import {
  CURRENT_LOCATION_ID,
  type PlaceRecord,
  placesStore,
  reorderPlaces,
} from '@Stores/placesStore';
import type { Place } from '@Types/place';

import { PlaceRow } from './PlaceRow';

const getPlaceId = (record: PlaceRecord): string => record.id;

function ForecastStatus({ place }: { place: Place }): ReactNode {
  const query = useForecastQuery(place);
  // The row of `place` has the LastLocationBadge.
  const isStale = query.isStale && !query.isFromLastLocation;
  return <OutdatedStatus query={{ ...query, isStale, isFromLastLocation: false }} />;
}

function ForecastSource({ place }: { place: Place }): ReactNode {
  const query = useForecastQuery(place);
  return query.data && <ForecastFooter source={query.data.source} query={query} />;
}

export function SavedPlaces(): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const store = useStore(placesStore);
  const places = usePlaces();
  const records = usePlaceRecords();
  const selectedPlace = useSelectedPlace();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isAtLimit = records.length >= MAX_PLACE_COUNT;
  const hasCurrentLocation = records.some(({ id }) => id === CURRENT_LOCATION_ID);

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
      {selectedPlace && <ForecastStatus place={selectedPlace} />}
      {isAtLimit && <Notice hue="indigo" message={t('limitReached', { max: MAX_PLACE_COUNT })} />}
      <UnparsedStoreNotice store={placesStore} />
      <SortableList
        items={records}
        scrollRef={scrollRef}
        getKey={getPlaceId}
        getLabel={(place) => place.name}
        onReorder={(orderedPlaces) =>
          store.setState((state) => reorderPlaces(state, orderedPlaces.map(getPlaceId)))
        }
        renderItem={(record, dragHandle) => (
          <PlaceRow
            record={record}
            place={places.find(({ id }) => id === record.id)}
            isSelected={record.id === selectedPlace?.id}
            dragHandle={dragHandle}
            onSelect={() => selectPlace(record.id)}
            onEdit={() => navigation.navigate('PlaceEditor', { placeId: record.id })}
          />
        )}
      />
      {!isAtLimit && (
        <AppText variant="caption" color="textSecondary">
          {t('capacity', { count: records.length, max: MAX_PLACE_COUNT })}
        </AppText>
      )}
      {!isAtLimit && !hasCurrentLocation && <CurrentLocationButton variant="secondary" />}
      {!isAtLimit && <ChooseOnMapButton />}
      {selectedPlace && <ForecastSource place={selectedPlace} />}
    </Screen>
  );
}
