import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';

import { CurrentLocationButton } from './CurrentLocationButton';

export function AddPlaceButtons(): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  return (
    <>
      <CurrentLocationButton />
      <Button
        variant="secondary"
        icon="search"
        label={t('add')}
        onPress={() => navigation.navigate('PlaceSearch')}
      />
    </>
  );
}
