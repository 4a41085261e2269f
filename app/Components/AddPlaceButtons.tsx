import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddCurrentLocation } from '@Hooks/useAddCurrentLocation';

import { Button } from './Button';

export function AddPlaceButtons(): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const { isLocating, addCurrentLocation } = useAddCurrentLocation();
  return (
    <>
      <Button
        icon="navigate"
        label={t('useMyLocation')}
        isBusy={isLocating}
        onPress={addCurrentLocation}
      />
      <Button
        variant="secondary"
        icon="search"
        label={t('add')}
        onPress={() => navigation.navigate('PlaceSearch')}
      />
    </>
  );
}
