import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPlace, placesStore } from '@Stores/placesStore';
import { settingsStore } from '@Stores/settingsStore';
import { useStore, useStoreState } from '@Stores/useStore';
import type { DeepLink } from '@Utils/deepLink';
import { showToast } from '@Utils/toast';

import { useOpenRoute } from '../useOpenRoute';
import type { PendingLink } from '../usePendingLink';

/** Opens a deep link. During first run the link waits, so that it cannot skip the disclaimer. */
export function LinkOpener({ link, clearLink }: PendingLink): null {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const places = useStore(placesStore);
  const isFirstRunComplete = useStoreState(settingsStore, (state) => state.isFirstRunComplete);

  const openLink = useEffectEvent(({ routeName, placeId }: DeepLink) => {
    clearLink();
    if (placeId && hasPlace(places.getState(), placeId)) places.setState({ selectedId: placeId });
    else if (placeId) showToast(t('states.linkedPlaceMissing'));
    openRoute(routeName);
  });

  useEffect(() => {
    if (link && isFirstRunComplete) openLink(link);
  }, [link, isFirstRunComplete]);

  return null;
}
