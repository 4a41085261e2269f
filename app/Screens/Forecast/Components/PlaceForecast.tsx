import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { DailyOutlook } from '@Components/Forecast/DailyOutlook';
import { ForecastFooter } from '@Components/Forecast/ForecastFooter';
import { Card } from '@Components/Layout/Card';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { QueryContent } from '@Components/States/QueryContent';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { OUTLOOK_DAY_OPTIONS, settingsStore } from '@Stores/settingsStore';
import type { Place } from '@Types/place';
import { selectUpcomingDays } from '@Utils/Forecast/forecastSelection';

import { HourlyChartCard } from './HourlyChartCard';

interface PlaceForecastProps {
  place: Place;
  selectedDate: string | undefined;
  onSelectDate: (date: string) => void;
}

export function PlaceForecast({
  place,
  selectedDate,
  onSelectDate,
}: PlaceForecastProps): ReactNode {
  const { t } = useTranslation('forecast');
  const now = useNow();
  const query = useForecastQuery(place);
  const settings = useStore(settingsStore);
  const dayCount = useStoreState(settingsStore, (state) => state.outlookDays);

  const days = query.data ? selectUpcomingDays(query.data, now, dayCount) : [];
  const selectedDay = days.find((day) => day.date === selectedDate) ?? days[0];

  return (
    <>
      <UpdateStatus query={query} />
      <OutdatedPositionNotice place={place} />
      <SegmentedControl
        label={t('outlookLength')}
        options={OUTLOOK_DAY_OPTIONS}
        value={dayCount}
        getOptionLabel={(count) => t('dayCount', { count })}
        onChange={(outlookDays) => settings.setState({ outlookDays })}
      />
      <QueryContent query={query} skeletonHeights={[392, 240]}>
        {(forecast) => (
          <>
            {selectedDay && <HourlyChartCard forecast={forecast} day={selectedDay} />}
            <Card style={{ paddingVertical: SPACING.sm }}>
              <DailyOutlook
                forecast={forecast}
                dayCount={dayCount}
                selectedDate={selectedDay?.date}
                onSelectDate={onSelectDate}
              />
            </Card>
            <ForecastFooter source={forecast.source} />
          </>
        )}
      </QueryContent>
    </>
  );
}
