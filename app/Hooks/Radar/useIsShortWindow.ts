import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 780;

/** True when the controls of a full-screen map leave little room around its center. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
