import { MINUTE_MS } from '@Constants/durations';
import type { ImageryFrames } from '@Types/imagery';
import type { RadarSite, SiteLayer } from '@Types/localRadar';
import type { Coordinates } from '@Types/place';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import type { RequestFailure } from '@Utils/requestFailure';

import { findNearestWorkingSite } from './siteSelection';

const MAX_SCAN_AGE_MS = 30 * MINUTE_MS;
/** Farther away, the lowest beam is more than 5 km above the radar. */
export const MAX_RELIABLE_RANGE_M = 230_000;

export interface SiteLimitation {
  kind: 'down' | 'tiltUnused' | 'outOfRange' | 'distant';
  alternative?: RadarSite;
}

interface SiteState {
  layer: SiteLayer;
  sites: RadarSite[];
  center: Coordinates;
  framesQuery: { data: ImageryFrames | undefined; failure: RequestFailure | null };
}

/** The age counts until `fetchedAt`, so that a lost connection does not mark the site as down. */
function hasStoppedScanning({ data, failure }: SiteState['framesQuery']): boolean {
  if (failure === 'notFound') return true;
  const newestTime = data?.frames.at(-1)?.time;
  if (!data || !newestTime) return false;
  return Date.parse(data.fetchedAt) - Date.parse(newestTime) > MAX_SCAN_AGE_MS;
}

/** Returns why the site cannot show the current weather at `center`, if it cannot. */
export function findSiteLimitation(state: SiteState): SiteLimitation | undefined {
  const { site, product, tiltIndex } = state.layer;
  const rangeM = product.rangeKm * 1000;
  const otherSites = state.sites.filter(({ id }) => id !== site.id);
  const nextSite = findNearestWorkingSite(otherSites, state.center);
  const findAlternative = (maxDistanceM: number): RadarSite | undefined =>
    nextSite && computeDistanceM(nextSite, state.center) < maxDistanceM ? nextSite : undefined;

  if (hasStoppedScanning(state.framesQuery)) {
    if (tiltIndex > 0 && site.status !== 'down') return { kind: 'tiltUnused' };
    return { kind: 'down', alternative: findAlternative(rangeM) };
  }
  const distanceM = computeDistanceM(site, state.center);
  if (distanceM > rangeM) return { kind: 'outOfRange', alternative: findAlternative(rangeM) };
  if (distanceM <= MAX_RELIABLE_RANGE_M) return undefined;
  return { kind: 'distant', alternative: findAlternative(distanceM) };
}
