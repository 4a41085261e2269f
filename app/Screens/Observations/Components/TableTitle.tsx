import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { Heading } from '@Components/Heading';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useUnits } from '@Hooks/useUnits';

import { type Entry, ENTRY_FILTERS, type EntryFilter, FIELDS, filterEntries } from '../entries';
import { useTableStyles } from '../tableStyles';
import { getDisplayUnit } from '../valueFormat';

interface TableTitleProps {
  entries: Entry[];
  filter: EntryFilter;
  onFilterChange: (filter: EntryFilter) => void;
}

export function TableTitle({ entries, filter, onFilterChange }: TableTitleProps): ReactNode {
  const { t } = useTranslation('observations');
  const styles = useTableStyles();
  const units = useUnits();
  const symbols = new Set(FIELDS.map((field) => getDisplayUnit(field, units).symbol));
  const countEntries = (option: EntryFilter): number => filterEntries(entries, option).length;

  return (
    <View style={styles.cardTop}>
      <WrapRow variant="justified">
        <Heading>{t('table.title')}</Heading>
        <AppText variant="caption" color="textSecondary">
          {t('table.units', { units: [...symbols].join(', ') })}
        </AppText>
      </WrapRow>
      <ChipGroup
        label={t('table.filterLabel')}
        options={ENTRY_FILTERS}
        value={filter}
        getOptionLabel={(option) =>
          t('table.filterOption', {
            name: t(`table.filters.${option}`),
            count: countEntries(option),
          })
        }
        onChange={onFilterChange}
      />
      {countEntries(filter) === 0 && (
        <AppText color="textSecondary">{t('table.noMatches')}</AppText>
      )}
    </View>
  );
}
