import { useMemo, useState } from 'react';

import { useRadarSitesQuery } from '@Api/LocalRadar/localRadarQueries';
import { useStoreState } from '@Contexts/useStore';
import {
  getMissingDataStatus,
  type LayerFrames,
  useLayerFrames,
} from '@Hooks/Radar/useLayerFrames';
import { localRadarStore } from '@Stores/localRadarStore';
import type { RadarSite, SiteLayer } from '@Types/localRadar';
import type { TileRange } from '@Types/map';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';
import {
  buildSiteLayer,
  selectDefaultSite,
  sortSitesByDistance,
} from '@Utils/LocalRadar/siteSelection';

const MAX_SWEEP_DELAY_MINUTES = 15;
/** A product of all tilts has the volume's start time and appears at its end. */
const MAX_VOLUME_DELAY_MINUTES = 25;

export interface SiteChoice {
  /** The nearest first. */
  sites: RadarSite[];
  layer: SiteLayer | undefined;
  imagery: LayerFrames;
  /** The nearest site, if the automatic choice has skipped it. */
  skippedSite: RadarSite | undefined;
  selectSite: (siteId: string) => void;
  selectTilt: (tiltIndex: number) => void;
}

export function useSiteLayer(place: Place, tileRange: TileRange | undefined): SiteChoice {
  const sitesQuery = useRadarSitesQuery();
  const { productId, hasColorBlindPalette } = useStoreState(localRadarStore, (state) => state);
  const [chosenSiteId, selectSite] = useState<string>();
  const [tiltIndex, selectTilt] = useState(0);

  // Distances count from the grid point, so that the requested site reveals no finer position.
  const { lat, lon } = roundToGridPoint(place);
  const allSites = sitesQuery.data?.sites;
  const sites = useMemo(
    () => sortSitesByDistance(allSites ?? [], { lat, lon }),
    [allSites, lat, lon],
  );
  const chosenSite = sites.find(({ id }) => id === chosenSiteId);
  const site = chosenSite ?? selectDefaultSite(sites, { lat, lon });
  const product = sitesQuery.data?.products.find(({ id }) => id === productId);
  const layer = useMemo(
    () => site && product && buildSiteLayer(site, product, { tiltIndex, hasColorBlindPalette }),
    [site, product, tiltIndex, hasColorBlindPalette],
  );

  const maxDelayMinutes = product?.tiltsDeg.length
    ? MAX_SWEEP_DELAY_MINUTES
    : MAX_VOLUME_DELAY_MINUTES;
  const layerFrames = useLayerFrames(layer && { id: layer.id, maxDelayMinutes }, tileRange);
  const missingLayerFrames: LayerFrames = {
    ...layerFrames,
    status: getMissingDataStatus(sitesQuery),
    retryRequests: sitesQuery.refetch,
  };

  return {
    sites,
    layer,
    imagery: layer ? layerFrames : missingLayerFrames,
    skippedSite: chosenSite || site === sites[0] ? undefined : sites[0],
    selectSite,
    selectTilt,
  };
}
