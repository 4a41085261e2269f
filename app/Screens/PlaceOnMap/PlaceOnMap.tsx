import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import { TextField } from '@Components/Forms/TextField';
import { ScreenFrame } from '@Components/Layout/Screen';
import { AppMap } from '@Components/Map/AppMap';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { useAddPlace } from '@Hooks/Places/useAddPlace';
import { usePlaceNameForm } from '@Hooks/Places/usePlaceNameForm';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import { settingsStore } from '@Stores/settingsStore';
import type { ScreenProps } from '@Types/navigation';
import type { Coordinates } from '@Types/place';
import { formatCoordinates } from '@Utils/Geo/coordinateFormat';
import { createPlaceCamera } from '@Utils/Map/placeCamera';

const INITIAL_ZOOM = 8;

export function PlaceOnMap({ route }: ScreenProps<'PlaceOnMap'>): ReactNode {
  const { t } = useTranslation('places', { keyPrefix: 'map' });
  const styles = useStyles();
  const { system } = useServices();
  const addPlace = useAddPlace();
  const selectedPlace = useSelectedPlace();
  const isFirstRunComplete = useStoreState(settingsStore, (state) => state.isFirstRunComplete);
  const [pin, setPin] = useState(route.params?.coordinates);
  const [camera] = useState(() => createPlaceCamera(pin ?? selectedPlace, INITIAL_ZOOM));
  const [center, setCenter] = useState(camera.center);
  const [isFinished, setIsFinished] = useState(false);
  const { fieldProps, hasChanges, submitForm } = usePlaceNameForm(t('defaultName'), savePlace);

  function selectCoordinates(coordinates: Coordinates): void {
    system.playSelectionHaptic();
    setPin(coordinates);
  }

  function savePlace(name: string): void {
    if (!pin) return;
    const region = formatCoordinates(pin);
    const isAdded = addPlace({ id: system.createUuid(), name, coordinates: pin, region });
    // During first run, the navigator replaces this screen with the Dashboard.
    setIsFinished(isAdded && isFirstRunComplete);
  }

  const footer = pin ? (
    <>
      <TextField selectTextOnFocus {...fieldProps} />
      <AppText variant="caption" color="textSecondary">
        {formatCoordinates(pin)}
      </AppText>
      <Button icon="add" label={t('add')} isDisabled={isFinished} onPress={submitForm} />
    </>
  ) : (
    <>
      <AppText style={styles.prompt}>{t('prompt')}</AppText>
      <Button
        variant="secondary"
        label={t('useCenter')}
        onPress={() => selectCoordinates(center)}
      />
    </>
  );

  return (
    <ScreenFrame title={t('title')} footer={footer}>
      <AppMap
        label={t('mapLabel')}
        camera={camera}
        place={pin && { ...pin, name: t('pinLabel', { coordinates: formatCoordinates(pin) }) }}
        onLongPress={selectCoordinates}
        onCameraChange={(visibleCamera) => setCenter(visibleCamera.center)}
        style={styles.map}
      />
      <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
    </ScreenFrame>
  );
}

const useStyles = createStyles(() => ({ map: { flex: 1 }, prompt: { textAlign: 'center' } }));
