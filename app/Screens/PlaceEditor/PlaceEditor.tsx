import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { DiscardGuard } from '@Components/DiscardGuard';
import { Screen } from '@Components/Screen';
import { TextField } from '@Components/TextField';
import { MAX_PLACE_NAME_LENGTH } from '@Constants/limits';
import { usePlaces } from '@Hooks/usePlaces';
import { placeNameSchema, placesStore, renamePlace } from '@Stores/placesStore';
import { useStore } from '@Stores/useStore';
import type { ScreenProps } from '@Types/navigation';

import { useDeletePlace } from './hooks/useDeletePlace';

const resolver = zodResolver(z.object({ name: placeNameSchema }));

export function PlaceEditor({ route }: ScreenProps<'PlaceEditor'>): ReactNode {
  const { placeId } = route.params;
  const { t } = useTranslation(['places', 'common']);
  const store = useStore(placesStore);
  const place = usePlaces().find(({ id }) => id === placeId);
  const deletePlace = useDeletePlace();
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { name: place?.name ?? '' },
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  const saveAndClose = handleSubmit(({ name }) => {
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
      footer={<Button label={t('common:actions.save')} onPress={saveAndClose} />}
    >
      <TextField
        label={t('editor.name')}
        returnKeyType="done"
        errorMessage={fieldState.error && t('editor.invalidName', { max: MAX_PLACE_NAME_LENGTH })}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => saveAndClose()}
      />
      <AppText variant="caption" color="textSecondary">
        {place?.isCurrentLocation ? t('followsDevice') : place?.region}
      </AppText>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('editor.delete')}
        onPress={deleteAndClose}
      />
      <DiscardGuard hasChanges={fieldState.isDirty} isFinished={isFinished} />
    </Screen>
  );
}
