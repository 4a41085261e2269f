import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMetarHistoryQuery } from '@Api/Aviation/metarHistoryQuery';
import { AppText } from '@Components/AppText';
import { CategoryBadge } from '@Components/Aviation/CategoryBadge';
import { MetarMetrics } from '@Components/Aviation/MetarMetrics';
import { ReportList } from '@Components/Aviation/ReportList';
import { Badge } from '@Components/Badge';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { ScreenFrame } from '@Components/Layout/Screen';
import { WrapRow } from '@Components/Layout/WrapRow';
import { EmptyState } from '@Components/States/EmptyState';
import { useNow } from '@Contexts/NowContext';
import { useAirfield } from '@Hooks/Aviation/useAirfield';
import type { Airfield, AviationReport } from '@Types/aviation';
import type { ScreenProps } from '@Types/navigation';
import { formatReportAge, formatZuluTime } from '@Utils/Aviation/aviationFormat';

const HOUR_OPTIONS = [6, 12, 24, 48] as const;

function MetarSummary({
  metar,
  airfield,
}: {
  metar: AviationReport;
  airfield: Airfield;
}): ReactNode {
  const { t } = useTranslation('aviation');
  const now = useNow();
  return (
    <>
      <WrapRow variant="justified">
        <WrapRow>
          <AppText variant="heading">
            {metar.observedAt && formatZuluTime(metar.observedAt)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatReportAge(metar.observedAt, now)}
          </AppText>
        </WrapRow>
        <WrapRow>
          {metar.isCorrection && (
            <Badge variant="outlined" hue="gray" label={t('correctionMark')} />
          )}
          <CategoryBadge category={metar.category} />
        </WrapRow>
      </WrapRow>
      <MetarMetrics metar={metar} airfield={airfield} />
    </>
  );
}

export function MetarHistory({ route }: ScreenProps<'MetarHistory'>): ReactNode {
  const { stationId } = route.params;
  const { t } = useTranslation('aviation');
  const [hours, setHours] = useState<number>(HOUR_OPTIONS[0]);
  const query = useMetarHistoryQuery(stationId, hours);
  const airfield = useAirfield(stationId);

  return (
    <ScreenFrame title={t('history.screenTitle', { stationId })}>
      <ReportList
        query={query}
        filterControl={
          <SegmentedControl
            label={t('history.span')}
            options={HOUR_OPTIONS}
            value={hours}
            getOptionLabel={(count) => t('history.hours', { count })}
            onChange={setHours}
          />
        }
        emptyState={
          <EmptyState
            icon="time-outline"
            hue="gray"
            message={t('history.empty', { count: hours })}
            detail={t('history.emptyDetail')}
          />
        }
        renderSummary={(metar) => <MetarSummary metar={metar} airfield={airfield} />}
      />
    </ScreenFrame>
  );
}
