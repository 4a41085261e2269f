import { useTheme } from '@Contexts/ThemeContext';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import { useIsShortWindow } from '@Hooks/Radar/useIsShortWindow';

/**
 * On a small map, the notices reach down to the crosshair. With large text in a short window,
 * the map has no room, so the readout shares the banner with a storm cell button.
 */
export function useReadoutPlacement(): 'above' | 'below' | 'banner' {
  const isShortWindow = useIsShortWindow();
  const { isLargeText } = useTheme();
  const isCompact = useIsCompactLayout();
  if (isLargeText && isShortWindow) return 'banner';
  return isCompact || isShortWindow ? 'below' : 'above';
}
