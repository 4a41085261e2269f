import { useTranslation } from 'react-i18next';

import { useStore } from '@Contexts/useStore';
import { useAddPlace } from '@Hooks/Places/useAddPlace';
import { CURRENT_LOCATION_ID, placesStore, removePlace } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import { restoreRecord } from '@Utils/restoreRecord';
import { abbreviateName, showToast } from '@Utils/toast';

/** The returned function deletes a place and offers to restore it at the same index. */
export function useDeletePlace(): (placeId: string) => void {
  const { t } = useTranslation(['places', 'common']);
  const places = useStore(placesStore);
  const position = useStore(positionStore);
  const addPlace = useAddPlace();

  return (placeId) => {
    const { records } = places.getState();
    const record = records.find(({ id }) => id === placeId);
    if (!record) return;
    const isCurrentLocation = placeId === CURRENT_LOCATION_ID;
    const previousPosition = position.getState();

    places.setState((state) => removePlace(state, placeId));
    if (isCurrentLocation) position.setState({ position: null });

    showToast(t('deleted', { name: abbreviateName(record.name) }), {
      label: t('common:actions.undo'),
      onPress: () => {
        const restoredRecords = restoreRecord(places.getState().records, records, placeId);
        if (!addPlace(record, { shouldSelect: false })) return;
        places.setState({ records: restoredRecords });
        if (isCurrentLocation) position.setState(previousPosition);
      },
    });
  };
}
