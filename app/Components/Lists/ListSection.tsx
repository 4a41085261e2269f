import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  /** Shown opposite `title`. */
  accessory?: ReactNode;
  hint?: string;
}

export function ListSection({ title, accessory, hint, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <WrapRow variant="justified">
          <Heading>{title}</Heading>
          {accessory}
        </WrapRow>
      )}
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
