import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';

export function useIsSkyMoving(): boolean {
  const { system } = useServices();
  const { isMotionReduced } = useTheme();
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => system.subscribeToForeground(setIsForeground), [system]);
  return isFocused && isForeground && !isMotionReduced;
}
