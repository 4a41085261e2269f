import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { DiscardGuard } from '@Components/DiscardGuard';
import { Screen } from '@Components/Screen';
import { TextField } from '@Components/TextField';
import { usePlaceNameForm } from '@Hooks/usePlaceNameForm';
import { usePlaces } from '@Hooks/usePlaces';
import { placesStore, renamePlace } from '@Stores/placesStore';
import { useStore } from '@Stores/useStore';
import type { ScreenProps } from '@Types/navigation';

import { useDeletePlace } from './hooks/useDeletePlace';

export function PlaceEditor({ route }: ScreenProps<'PlaceEditor'>): ReactNode {
  const { placeId } = route.params;
  const { t } = useTranslation(['places', 'common']);
  const store = useStore(placesStore);
  const place = usePlaces().find(({ id }) => id === placeId);
  const deletePlace = useDeletePlace();
  const [isFinished, setIsFinished] = useState(false);
  const { fieldProps, hasChanges, submitForm } = usePlaceNameForm(place?.name ?? '', (name) => {
    store.setState((state) => renamePlace(state, placeId, name));
    setIsFinished(true);
  });

  function deleteAndClose(): void {
    deletePlace(placeId);
    setIsFinished(true);
  }

  return (
    <Screen
      title={t('editor.title')}
      footer={<Button label={t('common:actions.save')} onPress={submitForm} />}
    >
      <TextField {...fieldProps} />
      <AppText variant="caption" color="textSecondary">
        {place?.isCurrentLocation ? t('followsDevice') : place?.region}
      </AppText>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('editor.delete')}
        onPress={deleteAndClose}
      />
      <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
    </Screen>
  );
}
