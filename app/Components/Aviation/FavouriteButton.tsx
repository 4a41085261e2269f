import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@Components/Controls/IconButton';
import { MAX_FAVOURITE_STATION_COUNT } from '@Constants/aviation';
import { useStore, useStoreState } from '@Contexts/useStore';
import { aviationStore } from '@Stores/aviationStore';
import { restoreRecordByKey } from '@Utils/restoreRecord';
import { showToast } from '@Utils/toast';

interface FavouriteButtonProps {
  stationId: string;
  name: string | null;
}

export function FavouriteButton({ stationId, name }: FavouriteButtonProps): ReactNode {
  const { t } = useTranslation(['aviation', 'common']);
  const store = useStore(aviationStore);
  const favourites = useStoreState(aviationStore, (state) => state.favourites);
  const isFavourite = favourites.some(({ icao }) => icao === stationId);

  function saveWithinLimit(updatedFavourites: typeof favourites): void {
    if (updatedFavourites.length > MAX_FAVOURITE_STATION_COUNT) {
      showToast(t('favourites.full', { max: MAX_FAVOURITE_STATION_COUNT }));
    } else {
      store.setState({ favourites: updatedFavourites });
    }
  }

  function listOtherFavourites(): typeof favourites {
    return store.getState().favourites.filter(({ icao }) => icao !== stationId);
  }

  function addFavourite(): void {
    saveWithinLimit([...listOtherFavourites(), { icao: stationId, name }]);
  }

  // Reads the store, because Undo can run after this button has unmounted.
  function restoreFavourite(): void {
    saveWithinLimit(
      restoreRecordByKey(store.getState().favourites, favourites, { key: 'icao', id: stationId }),
    );
  }

  function removeFavourite(): void {
    store.setState({ favourites: listOtherFavourites() });
    showToast(t('favourites.removed', { stationId }), {
      label: t('common:actions.undo'),
      onPress: restoreFavourite,
    });
  }

  return (
    <IconButton
      variant="plain"
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'yellow' : 'textSecondary'}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add', { stationId })}
      onPress={isFavourite ? removeFavourite : addFavourite}
    />
  );
}
