import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { AppText } from '../AppText';

export function StationSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({ section: { gap: SPACING.sm, paddingTop: SPACING.xs } }));
