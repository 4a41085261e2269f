import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getWindHue } from '@Components/Products/stormFormat';
import { RADIUS } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

export function WindDot({
  windKt,
  children,
}: {
  windKt: number | null;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { fill } = useTheme().hues[getWindHue(windKt)];
  return <View style={[styles.dot, { backgroundColor: fill }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  dot: { padding: 4, borderRadius: RADIUS.pill, borderWidth: 1.5, borderColor: colors.onFill },
}));
