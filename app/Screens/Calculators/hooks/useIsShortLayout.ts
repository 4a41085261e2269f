import { useWindowDimensions } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';

const MIN_HEIGHT_PER_TEXT_SCALE = 700;

/** True when a full-size picture would leave no room for the fields. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height / useTheme().textScale < MIN_HEIGHT_PER_TEXT_SCALE;
}
