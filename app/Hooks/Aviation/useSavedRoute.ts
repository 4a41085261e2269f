import { useTranslation } from 'react-i18next';

import { usePersistRouteResponse } from '@Api/Aviation/routeQuery';
import { MAX_SAVED_ROUTE_COUNT } from '@Constants/aviation';
import { useStore, useStoreState } from '@Contexts/useStore';
import { routesStore, type SavedPlan } from '@Stores/routesStore';
import type { FlightPlan } from '@Types/aviation';
import { formatRouteName, getPlanKey } from '@Utils/Aviation/flightPlan';
import { restoreRecord } from '@Utils/restoreRecord';
import { showToast } from '@Utils/toast';

interface SavedRoute {
  isSaved: boolean;
  saveRoute: () => void;
  deleteRoute: () => void;
}

export function useSavedRoute(plan: FlightPlan): SavedRoute {
  const { t } = useTranslation(['routeWeather', 'common']);
  const store = useStore(routesStore);
  const persistResponse = usePersistRouteResponse();
  const savedPlans = useStoreState(routesStore, (state) => state.savedPlans);
  const id = getPlanKey(plan);
  const otherPlans = savedPlans.filter((other) => other.id !== id);

  function saveWithinLimit(updatedPlans: SavedPlan[]): boolean {
    if (updatedPlans.length > MAX_SAVED_ROUTE_COUNT) {
      showToast(t('saved.full', { max: MAX_SAVED_ROUTE_COUNT }));
      return false;
    }
    persistResponse(plan);
    return store.setState({ savedPlans: updatedPlans });
  }

  function saveRoute(): void {
    if (saveWithinLimit([{ ...plan, id }, ...otherPlans])) showToast(t('saved.added'));
  }

  function deleteRoute(): void {
    if (!store.setState({ savedPlans: otherPlans })) return;
    showToast(t('saved.removed', { name: formatRouteName(plan) }), {
      label: t('common:actions.undo'),
      // Reads the store, because Undo can run after the caller has unmounted.
      onPress: () => saveWithinLimit(restoreRecord(store.getState().savedPlans, savedPlans, id)),
    });
  }

  return { isSaved: otherPlans.length < savedPlans.length, saveRoute, deleteRoute };
}
