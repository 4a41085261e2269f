import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import type { PermissionStatus } from '@Services/LocationService';

/** Returns undefined until `getStatus` resolves. Does not call it while `isEnabled` is false. */
export function useIsPermissionGranted(
  getStatus: () => Promise<PermissionStatus>,
  isEnabled: boolean,
): boolean | undefined {
  const { system } = useServices();
  const isFocused = useIsFocused();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    if (!isEnabled || !isFocused) return;

    function checkPermission(): void {
      void getStatus().then((status) => setIsGranted(status === 'granted'));
    }

    checkPermission();
    return system.subscribeToForeground(checkPermission);
  }, [getStatus, isEnabled, isFocused, system]);

  return isGranted;
}
