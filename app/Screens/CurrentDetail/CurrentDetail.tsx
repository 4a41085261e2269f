import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReconciledForecast } from '@Hooks/Nowcast/useNextHour';
import { AppText } from '@Components/AppText';
import { ForecastFooter } from '@Components/Forecast/ForecastFooter';
import { SkyCard } from '@Components/Forecast/SkyCard';
import { GridCell } from '@Components/Layout/GridCell';
import { Screen } from '@Components/Layout/Screen';
import { WrapRow } from '@Components/Layout/WrapRow';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { QueryContent } from '@Components/States/QueryContent';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { useNow } from '@Contexts/NowContext';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Place } from '@Types/place';
import { formatDayAndTime } from '@Utils/timeFormat';

import { AtmosphereTiles } from './Components/AtmosphereTiles';
import { NearestObservationCard } from './Components/NearestObservationCard';
import { NearTermPrecipitationCard } from './Components/NearTermPrecipitationCard';
import { SunCard } from './Components/SunCard';
import { WindCard } from './Components/WindCard';

function PlaceConditions({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('currentDetail');
  const now = useNow();
  const query = useReconciledForecast(place);
  const timeFormat = useTimeFormat(query.data?.timeZone);

  return (
    <>
      <UpdateStatus query={query} />
      <OutdatedPositionNotice place={place} />
      <QueryContent query={query} skeletonHeights={[249, 210, 210]}>
        {(forecast) => (
          <>
            <SkyCard forecast={forecast} />
            <AppText variant="caption" color="textSecondary">
              {t('estimate', {
                source: forecast.current.source,
                time: formatDayAndTime(forecast.current.time, now, timeFormat),
              })}
            </AppText>
            <NearestObservationCard place={place} />
            <NearTermPrecipitationCard forecast={forecast} />
            <WrapRow variant="tiles">
              <GridCell>
                <WindCard current={forecast.current} />
              </GridCell>
              <GridCell>
                <SunCard forecast={forecast} />
              </GridCell>
            </WrapRow>
            <AtmosphereTiles current={forecast.current} />
            <ForecastFooter source={forecast.source} />
          </>
        )}
      </QueryContent>
    </>
  );
}

export function CurrentDetail(): ReactNode {
  const { t } = useTranslation('currentDetail');
  const place = useSelectedPlace();
  return (
    <Screen isRefreshable title={place?.name ?? t('title')}>
      {place ? <PlaceConditions place={place} /> : <NoPlaceState />}
    </Screen>
  );
}
