import { useWindowDimensions } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';

const MIN_REGULAR_WIDTH = 360;

/** True when the full controls would wrap and cover most of the map. */
export function useIsCompactLayout(): boolean {
  const { width } = useWindowDimensions();
  return useTheme().isLargeText || width < MIN_REGULAR_WIDTH;
}
