import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { useDoubleTapGuard } from '@Hooks/useDoubleTapGuard';

interface BackdropButtonProps {
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** The area around an overlay. A double tap on the overlay's opener does not press it. */
export function BackdropButton({ onPress, style }: BackdropButtonProps): ReactNode {
  const handlePress = useDoubleTapGuard(() => onPress());
  return <Pressable accessible={false} focusable={false} onPress={handlePress} style={style} />;
}
