import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WrapRow } from '@Components/Layout/WrapRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import { AppText } from '../AppText';

export function ThreatChips({ labels }: { labels: string[] }): ReactNode {
  const styles = useStyles();
  if (labels.length === 0) return null;
  return (
    <WrapRow style={styles.row}>
      {labels.map((label) => (
        <View key={label} style={styles.chip}>
          <AppText variant="captionStrong" color="onAccent">
            {label}
          </AppText>
        </View>
      ))}
    </WrapRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { columnGap: SPACING.xs },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.onFill,
  },
}));
