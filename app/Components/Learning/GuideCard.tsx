import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

import { Badge } from '../Badge';
import { Heading } from '../Heading';
import { AskAiChip } from './AskAiChip';

interface GuideCardProps extends PropsWithChildren {
  title: string;
  aliases?: string[];
  aiPrompt: string;
  style?: StyleProp<ViewStyle>;
}

/** Ask AI is beside the title, or below `children` when the text is large. */
export function GuideCard({
  title,
  aliases,
  aiPrompt,
  style,
  children,
}: GuideCardProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const askAiChip = <AskAiChip text={aiPrompt} />;
  return (
    <Card style={style}>
      <View style={styles.header}>
        <WrapRow style={styles.names}>
          <Heading>{title}</Heading>
          {aliases?.map((alias) => (
            <Badge key={alias} variant="tinted" hue="indigo" label={alias} />
          ))}
        </WrapRow>
        {!isLargeText && <View style={styles.headerAction}>{askAiChip}</View>}
      </View>
      {children}
      {isLargeText && <WrapRow variant="chips">{askAiChip}</WrapRow>}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  names: { flex: 1 },
  // The chip's touch area extends into the card's padding.
  headerAction: { marginVertical: -SPACING.sm, marginRight: -SPACING.xs },
}));
