import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}
