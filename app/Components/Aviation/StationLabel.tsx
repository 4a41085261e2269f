import type { PropsWithChildren, ReactNode } from 'react';
import { Text } from 'react-native';

import { createStyles, useTheme } from '@Contexts/ThemeContext';

interface StationLabelProps extends PropsWithChildren {
  font: 'label' | 'mono';
  inset: { top: number } | { bottom: number };
}

/** The text of a station's map marker. It does not scale, because the marker has a fixed size. */
export function StationLabel({ font, inset, children }: StationLabelProps): ReactNode {
  const styles = useStyles();
  const { fontFamily } = useTheme().text[font];
  return (
    <Text allowFontScaling={false} style={[styles.label, { fontFamily }, inset]}>
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    paddingHorizontal: 3,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.background,
    color: colors.textPrimary,
    fontSize: 11,
    lineHeight: 15,
  },
}));
