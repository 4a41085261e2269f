import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Hue } from '@Constants/colors';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  onPress: () => void;
  subtitle?: string;
  icon?: IconName;
  hue?: Hue;
  /** When defined, the row is one option of a radio group. */
  isSelected?: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  onPress,
  subtitle,
  icon,
  hue,
  isSelected,
  accessory,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon && <IconSquare icon={icon} hue={hue} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
      {isSelected && <Icon name="checkmark-circle" size={22} color="accentText" />}
      {!isOption && !accessory && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
  selected: { backgroundColor: colors.accentTint },
  text: { flex: 1 },
}));
