import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { GuideSection } from '@Types/guide';

import { AppText } from '../AppText';

/** Fits 11 monospace characters, as in "Temperature". */
const MIN_CODE_WIDTH = 88;

interface GuideSectionCardProps extends PropsWithChildren {
  section: GuideSection;
  diagram?: ReactNode;
  isHighlighted?: boolean;
}

/** `children` are chips that follow the text. */
export function GuideSectionCard({
  section,
  diagram,
  isHighlighted,
  children,
}: GuideSectionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card title={section.title} style={isHighlighted && styles.highlighted}>
      {diagram}
      {section.example !== undefined && (
        <View style={styles.example}>
          <AppText selectable variant="mono">
            {section.example}
          </AppText>
        </View>
      )}
      <AppText selectable>{section.text}</AppText>
      {section.table && (
        <View>
          {section.table.map(([code, meaning]) => (
            <View key={code} accessible style={styles.row}>
              <AppText variant="mono" color="accentText" style={styles.code}>
                {code}
              </AppText>
              <AppText style={styles.meaning}>{meaning}</AppText>
            </View>
          ))}
        </View>
      )}
      <WrapRow variant="chips">{children}</WrapRow>
    </Card>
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
  code: isLargeText ? {} : { flex: 1, minWidth: MIN_CODE_WIDTH * textScale },
  meaning: isLargeText ? {} : { flex: 2 },
}));
