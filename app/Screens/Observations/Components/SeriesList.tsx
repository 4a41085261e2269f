import { FlashList } from '@shopify/flash-list';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { RefreshControl, View } from 'react-native';

import { useContentStyle } from '@Components/Screen';
import { SourceFooter } from '@Components/States/SourceFooter';
import { SPACING } from '@Constants/layout';
import { usePullToRefresh } from '@Hooks/usePullToRefresh';
import type { ObservationSeries } from '@Types/observations';

import { buildEntries, type EntryFilter, filterEntries, getUtcDate } from '../entries';
import { useTableStyles } from '../tableStyles';
import { DayHeader } from './DayHeader';
import { EntryDetail } from './EntryDetail';
import { EntryRow } from './EntryRow';
import { SeriesOverview } from './SeriesOverview';
import { TableTitle } from './TableTitle';

interface SeriesListProps extends PropsWithChildren {
  series: ObservationSeries | undefined;
  /** Shown while `series` is absent or has no reports. */
  emptyState: ReactElement;
}

/** `children` are the controls. A station can have 900 reports, so the rows are virtualized. */
export function SeriesList({ series, emptyState, children }: SeriesListProps): ReactNode {
  const styles = useTableStyles();
  const contentStyle = useContentStyle();
  const refreshProps = usePullToRefresh();
  const [filter, setFilter] = useState<EntryFilter>('all');
  const [expandedKey, setExpandedKey] = useState<string>();

  const entries = useMemo(() => (series ? buildEntries(series) : []), [series]);
  const listedEntries = useMemo(() => filterEntries(entries, filter).reverse(), [entries, filter]);
  const hasReports = series !== undefined && entries.length > 0;

  return (
    <FlashList
      data={listedEntries}
      keyExtractor={({ key }) => key}
      // The default scrolls to keep a row in place when the span or the filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={{ gap: SPACING.md, paddingTop: SPACING.xs }}>
          {children}
          {hasReports ? <SeriesOverview series={series} entries={entries} /> : emptyState}
          {hasReports && (
            <TableTitle entries={entries} filter={filter} onFilterChange={setFilter} />
          )}
        </View>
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
            {isExpanded && series && <EntryDetail entry={entry} origin={series} />}
          </View>
        );
      }}
      ListFooterComponent={
        <>
          {hasReports && <View style={styles.cardBottom} />}
          {series && <SourceFooter source={series.source} />}
        </>
      }
    />
  );
}
