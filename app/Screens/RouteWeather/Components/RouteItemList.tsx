import { type ReactNode, useState } from 'react';

import { AdvisorySheet } from '@Components/Aviation/AdvisorySheet';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import { useOpenAircraftReport, useOpenReport } from '@Hooks/Aviation/useOpenReport';
import type { SourcedData } from '@Types/api';
import type { SourceStatus } from '@Types/aviation';
import type { AdvisoryGroup } from '@Utils/Aviation/advisories';

import { describeItem } from '../describeItem';
import type { TextContext } from '../itemText';
import type { RouteItem } from '../routeItems';
import { RouteItemRow } from './RouteItemRow';

export function RouteItemList({
  items,
  context,
}: {
  items: RouteItem[];
  context: TextContext;
}): ReactNode {
  const openReport = useOpenReport();
  const openAircraftReport = useOpenAircraftReport();
  const [sheet, setSheet] = useState({ groups: [] as AdvisoryGroup[], isOpen: false });

  function getOrigin(sourceName: SourceStatus['name']): SourcedData {
    const status = context.route.sources.find(({ name }) => name === sourceName);
    return {
      source: PROVIDER_NAMES.aviation,
      fetchedAt: status?.fetchedAt ?? context.route.fetchedAt,
    };
  }

  function getPressHandler(item: RouteItem): (() => void) | undefined {
    if (item.type === 'advisory') return () => setSheet({ groups: [item.group], isOpen: true });
    if (item.type === 'report')
      return () => openAircraftReport(item.report, getOrigin('aircraft_reports'));
    const report = item.type === 'station' && (item.station.taf ?? item.station.metar);
    if (!report) return undefined;
    return () => openReport(report, getOrigin(report.type === 'TAF' ? 'tafs' : 'metars'));
  }

  return (
    <Card style={{ gap: 0, paddingVertical: SPACING.sm }}>
      {items.map((item, index) => (
        <RouteItemRow
          key={index}
          text={describeItem(item, context)}
          category={item.type === 'station' ? item.category : undefined}
          onPress={getPressHandler(item)}
        />
      ))}
      <AdvisorySheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </Card>
  );
}
