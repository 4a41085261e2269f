import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { GuideAskAiChip } from '@Components/Learning/GuideAskAiChip';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { GlossaryEntry } from '@Types/guide';

export function GlossaryCard({ entry }: { entry: GlossaryEntry }): ReactNode {
  const { term, aliases, definition } = entry;
  const { t } = useTranslation('guide');
  const styles = useStyles();
  return (
    <Card style={styles.stack}>
      <View accessible style={styles.stack}>
        <WrapRow>
          <AppText variant="heading">{term}</AppText>
          {aliases?.map((alias) => (
            <Badge key={alias} variant="tinted" hue="indigo" label={alias} />
          ))}
        </WrapRow>
        <AppText color="textSecondary">{definition}</AppText>
      </View>
      <WrapRow variant="chips">
        <GuideAskAiChip text={t('explainTerm', { term, definition })} />
      </WrapRow>
    </Card>
  );
}

const useStyles = createStyles(() => ({
  stack: { gap: SPACING.xs },
}));
