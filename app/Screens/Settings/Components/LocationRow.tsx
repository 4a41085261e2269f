import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/Lists/ListRow';
import { useServices } from '@Contexts/ServicesContext';
import type { PermissionStatus } from '@Services/LocationService';
import { useIsPermissionGranted } from '@Widgets/hooks/useIsPermissionGranted';

export function LocationRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { location, system } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();
  const isGranted = status === 'granted';
  const hasBackgroundAccess =
    useIsPermissionGranted(location.getBackgroundPermission, isGranted) && isGranted;

  useFocusEffect(
    useCallback(() => {
      const updateStatus = (): void => void location.getPermission().then(setStatus);
      updateStatus();
      return system.subscribeToForeground(updateStatus);
    }, [location, system]),
  );

  function changePermission(): void {
    // iOS lists a permission in its settings only after the app has requested it.
    if (status === 'undetermined') void location.requestPermission().then(setStatus);
    else system.openAppSettings();
  }

  return (
    <ListRow
      icon="navigate"
      hue="blue"
      title={t('location.title')}
      subtitle={status && t(`location.${hasBackgroundAccess ? 'background' : status}`)}
      accessory={
        status !== 'undetermined' && <Icon name="open-outline" size={18} color="textSecondary" />
      }
      onPress={changePermission}
    />
  );
}
