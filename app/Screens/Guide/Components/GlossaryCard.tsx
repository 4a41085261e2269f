import type { ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { GlossaryEntry } from '@Types/guide';

export function GlossaryCard({ entry }: { entry: GlossaryEntry }): ReactNode {
  const styles = useStyles();
  return (
    <Card accessible style={styles.card}>
      <WrapRow>
        <AppText variant="heading">{entry.term}</AppText>
        {entry.aliases?.map((alias) => (
          <Badge key={alias} variant="tinted" hue="indigo" label={alias} />
        ))}
      </WrapRow>
      <AppText color="textSecondary">{entry.definition}</AppText>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.xs },
}));
