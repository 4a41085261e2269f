import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ContentColor } from '@Components/AppText';
import { Icon } from '@Components/Icon';

import { Touchable } from './Touchable';

interface ChevronRowProps extends PropsWithChildren {
  'aria-label'?: string;
  chevronColor?: ContentColor;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** A pressable row of a card: `children`, then a chevron. */
export function ChevronRow({
  'aria-label': label,
  chevronColor = 'textSecondary',
  onPress,
  style,
  children,
}: ChevronRowProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.row, style]}>
      {children}
      <Icon name="chevron-forward" size={16} color={chevronColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
