import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { ObservationField } from '@Types/observations';
import { formatNumber } from '@Utils/unitFormat';

import { type Entry, getCell } from '../entries';
import { CELL_TEXT_VARIANTS, COLUMN_FLEX, useTableLayout } from '../tableStyles';
import { type FieldUnits, formatShortCell } from '../valueFormat';

const VALUE_COLORS = { pass: 'textPrimary', suspect: 'onFill', missing: 'textSecondary' } as const;

interface ValueCellProps {
  entry: Entry;
  field: ObservationField;
  units: FieldUnits;
}

export function ValueCell({ entry, field, units }: ValueCellProps): ReactNode {
  const { t } = useTranslation('observations');
  const styles = useStyles();
  const layout = useTableLayout();
  const isLabeled = layout === 'stacked';
  const { qc } = getCell(entry, field);
  return (
    <View style={isLabeled ? styles.labeledCell : [styles.column, { flex: COLUMN_FLEX[field] }]}>
      {isLabeled && (
        <AppText variant="caption" color="textSecondary">
          {t(`columns.${field}`)}
        </AppText>
      )}
      <View style={qc === 'suspect' && styles.suspect}>
        <AppText variant={CELL_TEXT_VARIANTS[layout]} color={VALUE_COLORS[qc]}>
          {formatShortCell(entry, field, units)}
        </AppText>
      </View>
      {field === 'wind' && entry.gustKt !== null && (
        <AppText variant="axis" color="textSecondary">
          {t('table.gust', { speed: formatNumber(entry.gustKt) })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ hues }) => ({
  column: { alignItems: 'flex-end' },
  labeledCell: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  suspect: {
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: hues.orange.fill,
  },
}));
