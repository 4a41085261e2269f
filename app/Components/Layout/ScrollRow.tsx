import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

/** A row of controls that scrolls horizontally, under the screen margins. */
export function ScrollRow(scrollProps: ComponentProps<typeof ScrollView>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const useStyles = createStyles(() => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm - 2, paddingHorizontal: SPACING.lg },
}));
