import { useTranslation } from 'react-i18next';

import { useNearestStationsQuery } from '@Api/Aviation/stationSearchQuery';
import type { ApiSchemas } from '@Types/api';
import type { Place } from '@Types/place';

import type { ProviderLink } from '../Components/ProviderLinkRow';

/** Returns the links to maps of the area, and then the link to the nearest reporting airport. */
export function useFlightLinks(
  place: Place,
  { flightLinks, airportLink }: ApiSchemas['Resources'],
): ProviderLink[] {
  const { t } = useTranslation('resources');
  const nearest = useNearestStationsQuery(place, { isEnabled: airportLink !== null });
  const stations = nearest.data?.stations ?? [];
  // A station without an IATA code can be a park or a heliport, such as KNYC or KJRB.
  const airport = stations.find(({ iata }) => iata) ?? stations[0];

  const links = flightLinks.map(({ provider, url }): ProviderLink => ({
    title: provider,
    subtitle: t('flights.area'),
    icon: 'map',
    url,
  }));
  if (airportLink && airport) {
    links.push({
      title: airportLink.provider,
      subtitle: t('flights.airport', { icao: airport.icao }),
      icon: 'airplane',
      url: airportLink.urlTemplate.replace('{icao}', airport.icao),
    });
  }
  return links;
}
