import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { preventUnitWrap } from '@Utils/Aviation/aviationFormat';

import type { ReportRow } from '../reportRows';
import type { GroupSelectionProps } from './GroupChips';

function TableRow({
  row: { key, label, lines, groups },
  selectedGroup,
  onSelect,
}: GroupSelectionProps & { row: ReportRow }): ReactNode {
  const styles = useStyles();
  const selectedIndex = groups.findIndex((group) => group === selectedGroup);
  // Repeated presses step through the row's groups.
  const nextGroup = groups[selectedIndex + 1] ?? groups[0];
  const accessibleLabel = [label, ...lines].join(', ');
  const cells = (
    <>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {key === 'notDecoded' ? (
          <AppText variant="mono" color="orange">
            {lines.join(' ')}
          </AppText>
        ) : (
          lines.map((line, index) => <AppText key={index}>{preventUnitWrap(line)}</AppText>)
        )}
      </View>
    </>
  );

  if (!nextGroup) {
    return (
      <View accessible aria-label={accessibleLabel} style={styles.row}>
        {cells}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-selected={selectedIndex >= 0}
      onPress={() => onSelect(nextGroup)}
      style={[styles.row, selectedIndex >= 0 && styles.selected]}
    >
      {cells}
    </Touchable>
  );
}

export function DecodedTable({
  rows,
  ...selectionProps
}: GroupSelectionProps & { rows: ReportRow[] }): ReactNode {
  return rows.map((row) => <TableRow key={row.key} row={row} {...selectionProps} />);
}

const useStyles = createStyles(({ colors, isLargeText, textScale }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  selected: { backgroundColor: colors.accentTint },
  label: { width: isLargeText ? 'auto' : 100 * textScale },
  value: { flex: isLargeText ? undefined : 1, gap: SPACING.xs },
}));
