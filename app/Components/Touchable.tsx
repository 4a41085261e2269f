import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@Constants/layout';

const MIN_SIZE = { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE };

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button role, the minimum touch size and pressed feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        MIN_SIZE,
        style,
        (pressed || pressableProps.disabled) && { opacity: 0.6 },
      ]}
    />
  );
}
