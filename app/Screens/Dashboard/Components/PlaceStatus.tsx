import type { ReactNode } from 'react';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { WrapRow } from '@Components/Layout/WrapRow';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { usePlaces } from '@Hooks/Places/usePlaces';
import type { Place } from '@Types/place';

import { PageDots } from './PageDots';

/** The position of `place` among the pages, and the age of its forecast. */
export function PlaceStatus({ place }: { place: Place }): ReactNode {
  const places = usePlaces();
  const selectedIndex = places.findIndex(({ id }) => id === place.id);
  return (
    <WrapRow style={{ flexWrap: 'nowrap' }}>
      {places.length > 1 && <PageDots pageCount={places.length} selectedIndex={selectedIndex} />}
      <UpdateStatus query={useForecastQuery(place)} />
    </WrapRow>
  );
}
