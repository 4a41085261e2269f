import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';
import { SwitchRow } from '@Components/Lists/SwitchRow';
import { Sheet } from '@Components/Overlays/Sheet';
import { RADIUS, SPACING } from '@Constants/layout';
import { MAX_CHOICE_COUNT } from '@Constants/learningLimits';
import { createStyles } from '@Contexts/ThemeContext';
import type { ColumnRole, Table } from '@Types/quizImport';
import { getChoiceLetter } from '@Utils/Learning/Quiz/choices';
import { foldText } from '@Utils/text';

import { assignRole, type Column } from '../columns';

const ROLES: ColumnRole[] = [
  'prompt',
  'answer',
  'explanation',
  ...Array(MAX_CHOICE_COUNT).keys(),
  'unused',
];

interface ColumnsSectionProps {
  table: Table;
  columns: Column[];
  /** True if the roles yield no question. */
  isUnreadable: boolean;
  onChange: (table: Table) => void;
}

/** Starts as one row if the header gave every column a role. */
export function ColumnsSection({
  table,
  columns,
  isUnreadable,
  onChange,
}: ColumnsSectionProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(
    isUnreadable || !table.hasHeader || columns.some(({ role }) => role === 'unused'),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedColumn, setSelectedColumn] = useState<Column>();

  function formatRole(role: ColumnRole): string {
    return typeof role === 'number'
      ? t('question.choice', { letter: getChoiceLetter(role) })
      : t(`import.columns.roles.${role}`);
  }

  /** A name that repeats the role does not identify the column, so its example replaces it. */
  function formatColumn({ name, role, example }: Column): string {
    return name === '' || foldText(name) === foldText(formatRole(role)) ? example : name;
  }

  function openSheet(column: Column): void {
    setSelectedColumn(column);
    setIsSheetOpen(true);
  }

  function changeRole(column: Column, role: ColumnRole): void {
    setIsSheetOpen(false);
    onChange({ ...table, roles: assignRole(table.roles, column, role) });
  }

  if (!isExpanded) {
    return (
      <ListRow
        icon="grid-outline"
        hue="purple"
        title={t('import.columns.title')}
        subtitle={columns.map(({ role }) => formatRole(role)).join(', ')}
        accessory={<Icon name="chevron-down" size={18} color="textSecondary" />}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  return (
    <ListSection title={t('import.columns.title')}>
      <WrapRow variant="tiles" style={styles.grid}>
        {columns.map((column) => (
          <Touchable
            key={column.index}
            aria-label={t('import.columns.label', {
              name: formatColumn(column),
              role: formatRole(column.role),
            })}
            onPress={() => openSheet(column)}
            style={styles.tile}
          >
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {formatColumn(column)}
            </AppText>
            <WrapRow variant="justified" style={styles.role}>
              <AppText
                variant="captionStrong"
                color={column.role === 'unused' ? 'orange' : 'textPrimary'}
              >
                {formatRole(column.role)}
              </AppText>
              <Icon name="chevron-down" size={14} color="textSecondary" />
            </WrapRow>
          </Touchable>
        ))}
      </WrapRow>
      <SwitchRow
        title={t('import.columns.hasHeader')}
        value={table.hasHeader}
        onChange={(hasHeader) => onChange({ ...table, hasHeader })}
      />
      {selectedColumn && (
        <Sheet
          title={
            selectedColumn.name || t('import.columns.number', { number: selectedColumn.index + 1 })
          }
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        >
          <AppText color="textSecondary">
            {t('import.columns.example', { example: selectedColumn.example })}
          </AppText>
          <ChipGroup
            label={t('import.columns.role')}
            options={ROLES}
            value={selectedColumn.role}
            getOptionLabel={formatRole}
            onChange={(role) => changeRole(selectedColumn, role)}
          />
        </Sheet>
      )}
    </ListSection>
  );
}

const useStyles = createStyles(({ colors, outline, textScale }) => ({
  grid: { gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 108 * textScale,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
    ...outline,
  },
  role: { flexWrap: 'nowrap', columnGap: 0 },
}));
