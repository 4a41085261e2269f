import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Hue } from '@Constants/colors';
import { RADIUS } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

import { Icon } from './Icon';

interface IconSquareProps {
  icon: IconName;
  hue?: Hue;
  isFilled?: boolean;
}

export function IconSquare({ icon, hue = 'indigo', isFilled = false }: IconSquareProps): ReactNode {
  const styles = useStyles();
  const { fill, tint } = useTheme().hues[hue];
  return (
    <View style={[styles.square, { backgroundColor: isFilled ? fill : tint }]}>
      <Icon name={icon} color={isFilled ? 'onFill' : hue} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  square: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
}));
