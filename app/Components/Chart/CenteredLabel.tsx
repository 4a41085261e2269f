import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';

const MAX_LABEL_WIDTH = 48;

export function CenteredLabel({
  x,
  top,
  children,
}: PropsWithChildren<{ x: number; top: number }>): ReactNode {
  const width = MAX_LABEL_WIDTH * useTheme().textScale;
  return (
    <View style={{ position: 'absolute', top, left: x - width / 2, width, alignItems: 'center' }}>
      {children}
    </View>
  );
}
