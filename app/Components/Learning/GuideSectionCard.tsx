import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { GuideSection } from '@Types/guide';
import { attachUnits, formatSectionPrompt } from '@Utils/Learning/Guide/guideFormat';

import { AppText } from '../AppText';
import { GuideCard } from './GuideCard';

/** Fits the longest word of a first column, "Temperature". */
const MIN_KEY_WIDTH = 92;

function SectionTable({ rows }: { rows: string[][] }): ReactNode {
  const styles = useStyles();
  const isCodeTable = rows.every(([key = '']) => /^[A-Z\d\s/+$-]+$/.test(key));
  return (
    <View>
      {rows.map(([key, meaning = '']) => (
        <View key={key} accessible style={styles.row}>
          <AppText variant={isCodeTable ? 'mono' : 'body'} color="accentText" style={styles.key}>
            {key}
          </AppText>
          <AppText style={styles.meaning}>{attachUnits(meaning)}</AppText>
        </View>
      ))}
    </View>
  );
}

interface GuideSectionCardProps extends PropsWithChildren {
  section: GuideSection;
  diagram?: ReactNode;
  isHighlighted?: boolean;
}

export function GuideSectionCard({
  section,
  diagram,
  isHighlighted,
  children,
}: GuideSectionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <GuideCard
      title={section.title}
      aiPrompt={formatSectionPrompt(section)}
      style={isHighlighted && styles.highlighted}
    >
      {diagram}
      {section.example !== undefined && (
        <View style={styles.example}>
          <AppText selectable variant="mono">
            {attachUnits(section.example)}
          </AppText>
        </View>
      )}
      <AppText selectable>{attachUnits(section.text)}</AppText>
      {section.table && <SectionTable rows={section.table} />}
      {children}
    </GuideCard>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText, textScale }) => ({
  highlighted: { borderWidth: 2, borderColor: colors.accentText },
  example: {
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
    ...outline,
  },
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  key: isLargeText ? {} : { flex: 1, minWidth: MIN_KEY_WIDTH * textScale },
  meaning: isLargeText ? {} : { flex: 3 },
}));
