import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useStore, useStoreState } from '@Contexts/useStore';
import { useAddCurrentLocation } from '@Hooks/Places/useAddCurrentLocation';
import { CURRENT_LOCATION_ID, hasPlace, placesStore } from '@Stores/placesStore';
import { settingsStore } from '@Stores/settingsStore';
import { hasTravelWidget, widgetsStore } from '@Stores/widgetsStore';
import type { DeepLink } from '@Utils/Navigation/deepLink';
import { showToast } from '@Utils/toast';

import { useOpenRoute } from './useOpenRoute';
import type { PendingLink } from './usePendingLink';

/** Opens `link`, deferred until `isFirstRunComplete` so that it cannot bypass the disclaimer. */
export function useLinkOpener({ link, clearLink }: PendingLink, isNavigationReady: boolean): void {
  const { t } = useTranslation(['common', 'widgets']);
  const { addCurrentLocation } = useAddCurrentLocation();
  const openRoute = useOpenRoute();
  const places = useStore(placesStore);
  const widgets = useStore(widgetsStore);
  const isFirstRunComplete = useStoreState(settingsStore, (state) => state.isFirstRunComplete);

  function selectPlace(placeId: string): void {
    if (hasPlace(places.getState(), placeId)) {
      places.setState({ selectedId: placeId });
    } else if (placeId === CURRENT_LOCATION_ID && hasTravelWidget(widgets.getState())) {
      // Any app can send this link, so the position is read only if a travel widget exists.
      showToast(t('widgets:addingCurrentLocation'));
      void addCurrentLocation();
    } else {
      showToast(t('states.linkedPlaceMissing'));
    }
  }

  const openLink = useEffectEvent(({ routeName, placeId }: DeepLink) => {
    clearLink();
    if (placeId) selectPlace(placeId);
    openRoute(routeName);
  });

  useEffect(() => {
    if (link && isNavigationReady && isFirstRunComplete) openLink(link);
  }, [link, isNavigationReady, isFirstRunComplete]);
}
