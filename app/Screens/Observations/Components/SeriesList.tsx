import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';

import { ScreenList } from '@Components/ScreenList';
import { SourceFooter } from '@Components/States/SourceFooter';
import { SPACING } from '@Constants/layout';

import { type EntryFilter, filterEntries, getUtcDate, type Span } from '../entries';
import { useTableStyles } from '../tableStyles';
import { DayHeader } from './DayHeader';
import { EntryDetail } from './EntryDetail';
import { EntryRow } from './EntryRow';
import { SeriesOverview } from './SeriesOverview';
import { TableTitle } from './TableTitle';

interface SeriesListProps extends PropsWithChildren {
  span: Span | undefined;
  /** Shown while `span` is absent or has no reports. */
  emptyState: ReactElement;
}

/** `children` are the controls. A station can have 900 reports, so the rows are virtualized. */
export function SeriesList({ span, emptyState, children }: SeriesListProps): ReactNode {
  const styles = useTableStyles();
  const [filter, setFilter] = useState<EntryFilter>('all');
  const [expandedKey, setExpandedKey] = useState<string>();

  const listedEntries = useMemo(
    () => filterEntries(span?.entries ?? [], filter).reverse(),
    [span, filter],
  );
  const hasReports = span !== undefined && span.entries.length > 0;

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
          {children}
          {hasReports ? <SeriesOverview span={span} /> : emptyState}
          {hasReports && (
            <TableTitle entries={span.entries} filter={filter} onFilterChange={setFilter} />
          )}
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
            {isExpanded && span && <EntryDetail entry={entry} origin={span} />}
          </View>
        );
      }}
      ListFooterComponent={
        <>
          {hasReports && <View style={styles.cardBottom} />}
          {span && <SourceFooter source={span.source} />}
        </>
      }
    />
  );
}
