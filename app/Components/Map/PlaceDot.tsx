import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

export function PlaceDot(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  halo: { padding: 5, borderRadius: RADIUS.pill, backgroundColor: `${colors.accent}40` },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
