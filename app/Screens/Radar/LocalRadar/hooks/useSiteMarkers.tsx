import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker } from '@Services/MapService';
import type { CenteredCamera } from '@Types/map';
import { sortSitesByDistance } from '@Utils/LocalRadar/siteSelection';

import { SiteSymbol } from '../Components/MapSymbols';
import type { SiteChoice } from './useSiteLayer';

/** At a lower zoom, the markers of neighboring sites overlap. */
const MIN_SITES_ZOOM = 5;
const MAX_MARKER_COUNT = 30;

export function useSiteMarkers(
  { sites, layer, selectSite }: SiteChoice,
  { center, zoom }: CenteredCamera,
): MapMarker[] {
  const { t } = useTranslation('localRadar');
  const selectedId = layer?.site.id;
  // Separate from the filter, because a phone redraws a marker whose `content` is a new element.
  const markers = useMemo(
    () =>
      sites.map((site) => ({
        id: site.id,
        coordinates: site,
        label: t(site.status === 'down' ? 'sites.downMarker' : 'sites.marker', {
          id: site.id,
          name: site.name,
        }),
        content: <SiteSymbol site={site} isSelected={site.id === selectedId} />,
        onPress: () => selectSite(site.id),
      })),
    [sites, selectedId, selectSite, t],
  );
  return useMemo(() => {
    const visibleCount = zoom >= MIN_SITES_ZOOM ? MAX_MARKER_COUNT : 0;
    const visibleIds = sortSitesByDistance(sites, center)
      .slice(0, visibleCount)
      .map(({ id }) => id);
    return markers.filter(({ id }) => id === selectedId || visibleIds.includes(id));
  }, [markers, sites, center, zoom, selectedId]);
}
