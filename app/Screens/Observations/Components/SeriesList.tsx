import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@Components/Layout/ScreenList';
import { SPACING } from '@Constants/layout';
import { useAirfield } from '@Hooks/Aviation/useAirfield';
import { useHasPersonalLimits } from '@Hooks/Aviation/usePersonalLimits';

import { type EntryFilter, filterEntries, getUtcDate, type Span } from '../entries';
import { useTableStyles } from '../tableStyles';
import { DayHeader } from './DayHeader';
import { EntryDetail } from './EntryDetail';
import { EntryLimits } from './EntryLimits';
import { EntryRow } from './EntryRow';
import { SeriesOverview } from './SeriesOverview';
import { TableTitle } from './TableTitle';

interface SeriesListProps {
  span: Span;
  header: ReactNode;
  footer: ReactNode;
  filter: EntryFilter;
  onFilterChange: (filter: EntryFilter) => void;
}

/** A station can have 900 reports, so the rows are virtualized. */
export function SeriesList({
  span,
  header,
  footer,
  filter,
  onFilterChange,
}: SeriesListProps): ReactNode {
  const { entries } = span;
  const styles = useTableStyles();
  const airfield = useAirfield(useHasPersonalLimits() ? span.stationId : null);
  const [expandedKey, setExpandedKey] = useState<string>();

  const listedEntries = useMemo(() => filterEntries(entries, filter).reverse(), [entries, filter]);

  return (
    <ScreenList
      data={listedEntries}
      keyExtractor={({ key }) => key}
      isRefreshable
      // The table's title, rows and end form one card, so nothing separates them.
      ItemSeparatorComponent={null}
      ListHeaderComponentStyle={{ gap: SPACING.md, paddingTop: SPACING.xs }}
      ListFooterComponentStyle={null}
      ListHeaderComponent={
        <>
          {header}
          <SeriesOverview span={span} />
          <TableTitle entries={entries} filter={filter} onFilterChange={onFilterChange} />
        </>
      }
      renderItem={({ item: entry, index }) => {
        const newerEntry = listedEntries[index - 1];
        const startsDay = !newerEntry || getUtcDate(newerEntry) !== getUtcDate(entry);
        const isExpanded = entry.key === expandedKey;
        return (
          <View style={styles.cardMiddle}>
            {startsDay && <DayHeader date={getUtcDate(entry)} />}
            <EntryRow
              entry={entry}
              isExpanded={isExpanded}
              onPress={() => setExpandedKey(isExpanded ? undefined : entry.key)}
            />
            {entry.raw !== null && <EntryLimits entry={entry} airfield={airfield} />}
            {isExpanded && <EntryDetail entry={entry} origin={span} />}
          </View>
        );
      }}
      ListFooterComponent={
        <>
          <View style={styles.cardBottom} />
          {footer}
        </>
      }
    />
  );
}
