import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';

/**
 * Returns whether background location is allowed, or undefined until that is known.
 * Calls no location API while `isEnabled` is false.
 */
export function useBackgroundPermission(isEnabled: boolean): boolean | undefined {
  const { location, system } = useServices();
  const isFocused = useIsFocused();
  const [isAllowed, setIsAllowed] = useState<boolean>();

  useEffect(() => {
    if (!isEnabled || !isFocused) return;

    function checkPermission(): void {
      void location.getBackgroundPermission().then((status) => setIsAllowed(status === 'granted'));
    }

    checkPermission();
    return system.subscribeToForeground(checkPermission);
  }, [isEnabled, isFocused, location, system]);

  return isAllowed;
}
