import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Heading } from '@Components/Heading';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

type CardProps = ViewProps & {
  title?: string;
  /** Makes the title a button with a chevron. */
  onTitlePress?: () => void;
};

export function Card({ title, onTitlePress, style, children, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {onTitlePress && (
        <Touchable onPress={onTitlePress} style={styles.titleButton}>
          <AppText variant="heading">{title}</AppText>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Touchable>
      )}
      {!onTitlePress && title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...outline,
  },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
}));
