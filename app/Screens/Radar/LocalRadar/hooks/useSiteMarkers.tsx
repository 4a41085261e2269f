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
  return useMemo(() => {
    const visibleCount = zoom >= MIN_SITES_ZOOM ? MAX_MARKER_COUNT : 0;
    return sortSitesByDistance(sites, center)
      .filter(({ id }, index) => id === selectedId || index < visibleCount)
      .map((site) => ({
        id: `site:${site.id}`,
        coordinates: site,
        label: t(site.status === 'down' ? 'sites.downMarker' : 'sites.marker', {
          id: site.id,
          name: site.name,
        }),
        content: <SiteSymbol site={site} isSelected={site.id === selectedId} />,
        onPress: () => selectSite(site.id),
      }));
  }, [sites, center, zoom, selectedId, selectSite, t]);
}
