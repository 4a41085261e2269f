import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';

interface ChooseOnMapButtonProps {
  /** For a screen that has no use once the place is added. */
  shouldReplaceScreen?: boolean;
}

export function ChooseOnMapButton({ shouldReplaceScreen }: ChooseOnMapButtonProps): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const createAction = shouldReplaceScreen ? StackActions.replace : StackActions.push;
  return (
    <Button
      variant="secondary"
      icon="map"
      label={t('map.title')}
      onPress={() => navigation.dispatch(createAction('PlaceOnMap'))}
    />
  );
}
