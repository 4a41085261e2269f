import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';
import { formatZuluDayAndTime, formatZuluTime } from '@Utils/Aviation/aviationFormat';

import { type Entry, FIELDS } from '../entries';
import { CELL_TEXT_VARIANTS, COLUMN_FLEX, useTableLayout } from '../tableStyles';
import { formatLongCell } from '../valueFormat';
import { ValueCell } from './ValueCell';

interface EntryRowProps {
  entry: Entry;
  isExpanded: boolean;
  onPress: () => void;
}

export function EntryRow({ entry, isExpanded, onPress }: EntryRowProps): ReactNode {
  const { t } = useTranslation('observations');
  const styles = useStyles();
  const units = useUnits();
  const layout = useTableLayout();
  const isStacked = layout === 'stacked';

  const isMissed = entry.raw === null;
  const marks = [
    entry.isSpecial && t('table.special'),
    entry.isCorrection && t('table.correction'),
  ].filter(Boolean);
  const values = isMissed
    ? [t('table.missedReport')]
    : FIELDS.map((field) => `${t(`fields.${field}`)} ${formatLongCell(entry, field, units)}`);

  return (
    <Touchable
      aria-label={[formatZuluDayAndTime(entry.time), ...marks, ...values].join('. ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <View style={isStacked ? styles.stackedTime : { flex: COLUMN_FLEX.time }}>
        <AppText variant={isStacked ? 'label' : CELL_TEXT_VARIANTS[layout]}>
          {formatZuluTime(entry.time)}
        </AppText>
        {marks.length > 0 && (
          <AppText variant="axis" color="textSecondary" style={!isStacked && styles.marks}>
            {marks.join(' ')}
          </AppText>
        )}
      </View>
      {isMissed ? (
        <AppText color="textSecondary">{t('table.missedReport')}</AppText>
      ) : (
        FIELDS.map((field) => <ValueCell key={field} entry={entry} field={field} units={units} />)
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, textScale }) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: SPACING.md - 1,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  // "SPECI COR" is wider than the time column, and continues below the temperature.
  marks: { marginRight: -SPACING.xxl * textScale },
  stackedRow: { flexWrap: 'wrap', columnGap: SPACING.lg },
  stackedTime: { width: '100%', flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
}));
