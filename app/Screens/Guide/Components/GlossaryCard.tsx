import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Card } from '@Components/Card';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { GlossaryEntry } from '@Types/guide';

export function GlossaryCard({ entry }: { entry: GlossaryEntry }): ReactNode {
  const styles = useStyles();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.names}>
        <AppText variant="heading">{entry.term}</AppText>
        {entry.aliases?.map((alias) => (
          <Badge key={alias} variant="tinted" hue="indigo" label={alias} />
        ))}
      </View>
      <AppText color="textSecondary">{entry.definition}</AppText>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.xs },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
}));
