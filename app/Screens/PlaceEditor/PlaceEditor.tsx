import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import { TextField } from '@Components/Forms/TextField';
import { Card } from '@Components/Layout/Card';
import { Screen } from '@Components/Layout/Screen';
import { RowLabel } from '@Components/Lists/RowLabel';
import { useStore } from '@Contexts/useStore';
import { usePlaceNameForm } from '@Hooks/Places/usePlaceNameForm';
import { usePlaceDescription, usePlaceRecords } from '@Hooks/Places/usePlaces';
import { CURRENT_LOCATION_ID, placesStore, renamePlace } from '@Stores/placesStore';
import type { ScreenProps } from '@Types/navigation';

import { useDeletePlace } from './hooks/useDeletePlace';

export function PlaceEditor({ route }: ScreenProps<'PlaceEditor'>): ReactNode {
  const { placeId } = route.params;
  const { t } = useTranslation(['places', 'common']);
  const store = useStore(placesStore);
  const place = usePlaceRecords().find(({ id }) => id === placeId);
  const describePlace = usePlaceDescription();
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
      {place && (
        <Card style={{ flexDirection: 'row' }}>
          <RowLabel
            title={place.name}
            subtitle={describePlace(place)}
            icon={place.id === CURRENT_LOCATION_ID ? 'navigate' : 'location'}
            hue="blue"
          />
        </Card>
      )}
      <TextField {...fieldProps} />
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
