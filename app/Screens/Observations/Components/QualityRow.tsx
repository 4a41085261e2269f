import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { ObservationField, QcStatus } from '@Types/observations';

import { QC_HUES } from '../entries';
import { useTableLayout } from '../tableStyles';

export const COUNT_COLUMNS = [
  { status: 'pass', width: 34, color: 'textPrimary' },
  { status: 'suspect', width: 52, color: 'orange' },
  { status: 'missing', width: 50, color: 'textPrimary' },
] as const;

interface QualityRowProps {
  field: ObservationField;
  counts: Record<QcStatus, number>;
  isSelected: boolean;
  onPress: () => void;
}

export function QualityRow({ field, counts, isSelected, onPress }: QualityRowProps): ReactNode {
  const { t } = useTranslation('observations');
  const { hues, textScale } = useTheme();
  const styles = useStyles();
  const layout = useTableLayout();
  const isStacked = layout === 'stacked';
  const name = t(`fields.${field}`);
  const columns = COUNT_COLUMNS.map((column) => ({ ...column, count: counts[column.status] }));
  // A compact row leaves too little width for the segments to be in proportion.
  const segments = layout === 'compact' ? [] : columns.filter(({ count }) => count > 0);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('summary.rowLabel', { ...counts, name })}
      onPress={onPress}
      style={[styles.row, isStacked && styles.stackedRow, isSelected && styles.selectedRow]}
    >
      <AppText style={isStacked ? styles.fullWidth : styles.name}>{name}</AppText>
      <View style={[styles.bar, isStacked ? styles.fullWidth : styles.flexibleWidth]}>
        {segments.map(({ status, count }) => (
          <View
            key={status}
            style={[styles.segment, { flex: count, backgroundColor: hues[QC_HUES[status]].fill }]}
          />
        ))}
      </View>
      {columns.map(({ status, count, width, color }) => (
        <AppText
          key={status}
          variant={isStacked ? 'caption' : 'body'}
          color={count > 0 ? color : 'textSecondary'}
          style={!isStacked && { width: width * textScale, textAlign: 'right' }}
        >
          {isStacked ? `${t(`qc.${status}`)} ${count}` : count}
        </AppText>
      ))}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline, textScale }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  stackedRow: { flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  selectedRow: { backgroundColor: colors.accentTint, ...outline },
  name: { width: 98 * textScale },
  fullWidth: { width: '100%' },
  flexibleWidth: { flex: 1 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 5, height: 8, borderRadius: RADIUS.pill },
}));
