import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { useStoreState } from '@Contexts/useStore';
import { useAddCurrentLocation } from '@Hooks/Places/useAddCurrentLocation';
import { usePlaces } from '@Hooks/Places/usePlaces';
import { settingsStore } from '@Stores/settingsStore';

interface CurrentLocationButtonProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  onAdded?: () => void;
}

/** After first run, renders nothing when a saved place already follows the device. */
export function CurrentLocationButton({ variant, onAdded }: CurrentLocationButtonProps): ReactNode {
  const { t } = useTranslation('places');
  const places = usePlaces();
  const { isLocating, addCurrentLocation } = useAddCurrentLocation(onAdded);
  const isFirstRunComplete = useStoreState(settingsStore, (state) => state.isFirstRunComplete);
  if (isFirstRunComplete && places.some((place) => place.isCurrentLocation)) return null;
  return (
    <Button
      variant={variant}
      icon="navigate"
      label={t('useMyLocation')}
      isBusy={isLocating}
      onPress={addCurrentLocation}
    />
  );
}
