import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@Components/Layout/Card';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { SourceFooter } from '@Components/States/SourceFooter';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { StormReport } from '@Types/outlook';
import { formatReportTitle } from '@Utils/Outlooks/stormReports';
import { joinDetails } from '@Utils/text';
import { formatAge, formatDayAndTime } from '@Utils/timeFormat';

import { AppText } from '../AppText';
import { Metric, MetricRow } from '../Metric';

export interface StormReportSheetProps extends SheetVisibility {
  /** Stays defined while the sheet closes. */
  selection: { report: StormReport; source: string } | undefined;
}

export function StormReportSheet({ selection, ...visibility }: StormReportSheetProps): ReactNode {
  const { t } = useTranslation('outlooks', { keyPrefix: 'reports' });
  const now = useNow();
  const units = useUnits();
  const timeFormat = useTimeFormat();
  if (!selection) return null;

  const { time, location, remark, reporter } = selection.report;
  return (
    <Sheet title={formatReportTitle(selection.report, units)} {...visibility}>
      <Card>
        <MetricRow>
          <Metric label={t('time')} value={formatDayAndTime(time, now, timeFormat)} />
          {location !== null && <Metric label={t('location')} value={location} />}
        </MetricRow>
        {remark !== null && <AppText selectable>{remark}</AppText>}
        <AppText variant="caption" color="textSecondary">
          {joinDetails([t('preliminary'), reporter, formatAge(time, now)])}
        </AppText>
      </Card>
      <SourceFooter source={selection.source} />
    </Sheet>
  );
}
