import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@Components/Controls/TextLink';
import { Notice } from '@Components/Notice';
import { useServices } from '@Contexts/ServicesContext';
import { useStoreState } from '@Contexts/useStore';
import { positionStore } from '@Stores/positionStore';
import type { Place } from '@Types/place';

/** Warns when the current-location place has stopped following the device. */
export function OutdatedPositionNotice({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const { system } = useServices();
  const isOutdated = useStoreState(positionStore, (state) => state.isOutdated);
  if (!place.isCurrentLocation || !isOutdated) return null;
  return (
    <Notice icon="navigate" message={t('location.outdated')}>
      <TextLink label={t('common:actions.openSettings')} onPress={system.openAppSettings} />
    </Notice>
  );
}
