import type { ReactNode } from 'react';

import { useForecastQuery } from '@Api/forecastQuery';
import { ForecastFooter } from '@Components/Forecast/ForecastFooter';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import type { Place } from '@Types/place';

/** States the selected place's update time. A row whose data is old states its own age. */
export function PlacesFooter({ place }: { place: Place }): ReactNode {
  const query = useForecastQuery(place);
  return (
    <>
      <UpdateStatus query={query} timeZone={query.data?.timeZone} />
      {query.data && <ForecastFooter source={query.data.source} />}
    </>
  );
}
