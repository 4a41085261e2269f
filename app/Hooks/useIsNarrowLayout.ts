import { useWindowDimensions } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';

const MIN_WIDTH_PER_TEXT_SCALE = 200;

/** True when the text is so large for the window that a decorative icon would split words. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useTheme().textScale < MIN_WIDTH_PER_TEXT_SCALE;
}
