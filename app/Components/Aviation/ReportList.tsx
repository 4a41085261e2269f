import type { ReactNode } from 'react';

import type { QueryResult } from '@Api/useServerQuery';
import { ScreenList } from '@Components/Layout/ScreenList';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import type { SourcedData } from '@Types/api';
import type { AviationReport } from '@Types/aviation';

import { QueryContent } from '../States/QueryContent';
import { SourceFooter } from '../States/SourceFooter';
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
  const { data } = query;

  return (
    <ScreenList
      data={data?.reports ?? []}
      keyExtractor={(report, index) => `${report.id}:${index}`}
      isRefreshable
      ListHeaderComponent={
        <>
          {filterControl}
          <OutdatedStatus query={query} />
        </>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeletonHeights={[150, 150, 150]}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={data && <SourceFooter source={data.source} query={query} />}
      renderItem={({ item }) =>
        data ? (
          <ReportCardButton report={item} origin={data}>
            {renderSummary(item)}
            <RawReportText report={item} />
          </ReportCardButton>
        ) : null
      }
    />
  );
}
