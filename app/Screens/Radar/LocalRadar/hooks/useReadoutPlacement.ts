import { useWindowDimensions } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';

const MIN_LARGE_TEXT_MAP_HEIGHT = 780;

/**
 * In the compact layout, the notices reach down to the crosshair. With large text in a short
 * window, the map has no room, so the readout shares the banner with a storm cell button.
 */
export function useReadoutPlacement(): 'above' | 'below' | 'banner' {
  const { height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  const isCompact = useIsCompactLayout();
  if (isLargeText && height < MIN_LARGE_TEXT_MAP_HEIGHT) return 'banner';
  return isCompact ? 'below' : 'above';
}
