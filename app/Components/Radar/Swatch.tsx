import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@Contexts/ThemeContext';

interface SwatchProps {
  color: string;
  borderColor?: string;
}

export function Swatch({ color, borderColor }: SwatchProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.swatch,
        { backgroundColor: color },
        borderColor !== undefined && { borderColor },
      ]}
    />
  );
}

const useStyles = createStyles(({ colors, textScale }) => ({
  swatch: {
    width: 12 * textScale,
    height: 12 * textScale,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
