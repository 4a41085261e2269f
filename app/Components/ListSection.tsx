import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { AppText } from './AppText';
import { Heading } from './Heading';

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  hint?: string;
}

export function ListSection({ title, hint, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <Heading>{title}</Heading>}
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  section: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  hint: { marginTop: -SPACING.xs },
}));
