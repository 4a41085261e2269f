import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import type { QueryResult } from '@Api/useServerQuery';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { usePullToRefresh } from '@Hooks/usePullToRefresh';
import type { SourcedData } from '@Types/api';
import type { AviationReport } from '@Types/aviation';

import { useContentStyle } from '../Screen';
import { QueryContent } from '../States/QueryContent';
import { SourceFooter } from '../States/SourceFooter';
import { UpdateStatus } from '../States/UpdateStatus';
import { RawReportText } from './RawReportText';
import { ReportCardButton } from './ReportCardButton';

interface ReportListProps<Report> {
  query: QueryResult<SourcedData & { reports: Report[] }>;
  filterControl: ReactNode;
  emptyState: ReactNode;
  /** Rendered above the raw text. */
  renderSummary: (report: Report) => ReactNode;
}

export function ReportList<Report extends AviationReport>({
  query,
  filterControl,
  emptyState,
  renderSummary,
}: ReportListProps<Report>): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const refreshProps = usePullToRefresh();
  const { data } = query;

  return (
    <FlashList
      data={data?.reports ?? []}
      keyExtractor={(report, index) => `${report.id}:${index}`}
      // The default would keep a new urgent report above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={
        <View style={styles.item}>
          <View style={styles.filter}>{filterControl}</View>
          <UpdateStatus query={query} />
        </View>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeletonHeights={[150, 150, 150]}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={data && <SourceFooter source={data.source} />}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {data && (
            <ReportCardButton report={item} origin={data}>
              {renderSummary(item)}
              <RawReportText report={item} />
            </ReportCardButton>
          )}
        </View>
      )}
    />
  );
}

const useStyles = createStyles(() => ({
  filter: { gap: SPACING.xs },
  item: { gap: SPACING.md, paddingBottom: SPACING.md },
}));
