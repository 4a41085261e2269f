import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { useStoreState } from '@Contexts/useStore';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import { localRadarStore } from '@Stores/localRadarStore';
import type { ScreenProps } from '@Types/navigation';

import { PlaceRadar } from './Components/PlaceRadar';
import { LocalRadar } from './LocalRadar/LocalRadar';

export function Radar(screenProps: ScreenProps<'Radar'>): ReactNode {
  const { t } = useTranslation('radar');
  const place = useSelectedPlace();
  const isLocalRadarActive = useStoreState(localRadarStore, (state) => state.isActive);
  // A `layerKind` param asks for a national layer.
  const isLocal = isLocalRadarActive && !screenProps.route.params?.layerKind;
  if (place && isLocal) return <LocalRadar key={place.id} place={place} />;
  if (place) return <PlaceRadar {...screenProps} place={place} />;
  return (
    <Screen title={t('title')}>
      <NoPlaceState />
    </Screen>
  );
}
