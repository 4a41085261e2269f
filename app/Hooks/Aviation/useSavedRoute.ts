import { useTranslation } from 'react-i18next';

import { usePersistRouteResponse } from '@Api/Aviation/routeQuery';
import { MAX_SAVED_ROUTE_COUNT } from '@Constants/aviation';
import { useStore, useStoreState } from '@Contexts/useStore';
import { routesStore } from '@Stores/routesStore';
import type { FlightPlan } from '@Types/aviation';
import { insertItem } from '@Utils/arrays';
import { formatRouteName, getPlanKey } from '@Utils/Aviation/flightPlan';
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
  const isSamePlan = (other: FlightPlan): boolean => getPlanKey(other) === getPlanKey(plan);
  const savedIndex = useStoreState(routesStore, (state) => state.savedPlans.findIndex(isSamePlan));
  // Reads the store, because Undo can run after the caller has unmounted.
  const listOtherPlans = (): FlightPlan[] =>
    store.getState().savedPlans.filter((other) => !isSamePlan(other));

  function insertPlan(index: number): boolean {
    const others = listOtherPlans();
    if (others.length >= MAX_SAVED_ROUTE_COUNT) {
      showToast(t('saved.full', { max: MAX_SAVED_ROUTE_COUNT }));
      return false;
    }
    persistResponse(plan);
    return store.setState({ savedPlans: insertItem(others, plan, index) });
  }

  function saveRoute(): void {
    if (insertPlan(0)) showToast(t('saved.added'));
  }

  function deleteRoute(): void {
    if (!store.setState({ savedPlans: listOtherPlans() })) return;
    showToast(t('saved.removed', { name: formatRouteName(plan) }), {
      label: t('common:actions.undo'),
      onPress: () => insertPlan(savedIndex),
    });
  }

  return { isSaved: savedIndex >= 0, saveRoute, deleteRoute };
}
