import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

interface ExpandableRowProps extends PropsWithChildren {
  summary: ReactNode;
  isInitiallyExpanded: boolean;
}

/** A row of a card. A press on `summary` shows or hides `children`. */
export function ExpandableRow({
  summary,
  isInitiallyExpanded,
  children,
}: ExpandableRowProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View style={styles.row}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.summary}>{summary}</View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The card clips the top border of its first row.
  row: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.divider },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  summary: { flex: 1, gap: 2 },
}));
