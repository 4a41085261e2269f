import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAircraftReportsQuery } from '@Api/Aviation/aircraftReportsQuery';
import { ReportList } from '@Components/Aviation/ReportList';
import { Button } from '@Components/Controls/Button';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { ScreenFrame } from '@Components/Layout/Screen';
import { EmptyState } from '@Components/States/EmptyState';
import { RADIUS_OPTIONS_NM } from '@Constants/aviation';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { aviationStore } from '@Stores/aviationStore';
import type { ScreenProps } from '@Types/navigation';
import { formatNauticalMiles } from '@Utils/Aviation/aviationFormat';

import { AircraftReportSummary } from './Components/AircraftReportSummary';

export function AircraftReports({ route }: ScreenProps<'AircraftReports'>): ReactNode {
  const { stationId } = route.params;
  const { t } = useTranslation('aviation');
  const store = useStore(aviationStore);
  const radiusNm = useStoreState(aviationStore, (state) => state.radiusNm);
  const query = useAircraftReportsQuery(stationId, radiusNm);
  const isNarrowLayout = useIsNarrowLayout();
  const widerRadiusNm = RADIUS_OPTIONS_NM.find((option) => option > radiusNm);

  return (
    <ScreenFrame title={t('pireps.screenTitle', { stationId })}>
      <ReportList
        query={query}
        filterControl={
          <SegmentedControl
            label={t('pireps.radius')}
            options={RADIUS_OPTIONS_NM}
            value={radiusNm}
            // Four labels with a unit do not fit a small phone.
            getOptionLabel={(option) =>
              option === radiusNm && !isNarrowLayout ? formatNauticalMiles(option) : String(option)
            }
            onChange={(option) => store.setState({ radiusNm: option })}
          />
        }
        emptyState={
          <EmptyState
            icon="airplane"
            hue="gray"
            message={t('pireps.empty', { radius: formatNauticalMiles(radiusNm) })}
            detail={t('pireps.emptyDetail')}
          >
            {widerRadiusNm && (
              <Button
                variant="secondary"
                label={t('pireps.widen', { radius: formatNauticalMiles(widerRadiusNm) })}
                onPress={() => store.setState({ radiusNm: widerRadiusNm })}
              />
            )}
          </EmptyState>
        }
        renderSummary={(report) => <AircraftReportSummary report={report} />}
      />
    </ScreenFrame>
  );
}
