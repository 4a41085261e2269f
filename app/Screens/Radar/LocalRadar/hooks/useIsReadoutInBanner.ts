import { useTheme } from '@Contexts/ThemeContext';
import { useIsShortWindow } from '@Hooks/Radar/useIsShortWindow';

/** True when the map has no room for the readout, which then shares a row with the storm card. */
export function useIsReadoutInBanner(): boolean {
  const isShortWindow = useIsShortWindow();
  return useTheme().isLargeText && isShortWindow;
}
