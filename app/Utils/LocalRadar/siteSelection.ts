import type { RadarSite, SiteLayer, SiteProduct } from '@Types/localRadar';
import type { Coordinates } from '@Types/place';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import { foldText } from '@Utils/text';

/** The range of the velocity product. */
const MAX_FALLBACK_DISTANCE_M = 300_000;

export function sortSitesByDistance(sites: RadarSite[], point: Coordinates): RadarSite[] {
  return sites
    .map((site) => ({ site, distanceM: computeDistanceM(site, point) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ site }) => site);
}

export function findNearestWorkingSite(
  sites: RadarSite[],
  point: Coordinates,
): RadarSite | undefined {
  return sortSitesByDistance(sites, point).find(({ status }) => status !== 'down');
}

/** A site that is down is skipped only for a working site that has `point` in range. */
export function selectDefaultSite(sites: RadarSite[], point: Coordinates): RadarSite | undefined {
  const site = findNearestWorkingSite(sites, point);
  const isInRange = site && computeDistanceM(site, point) <= MAX_FALLBACK_DISTANCE_M;
  return isInRange ? site : sortSitesByDistance(sites, point)[0];
}

/** Each word of `text` must start a word of the site's name, or its ID with or without the prefix. */
export function searchSites(sites: RadarSite[], text: string): RadarSite[] {
  const splitWords = (value: string): string[] => foldText(value).split(/[ ,.]+/);
  return sites.filter(({ id, name }) => {
    const siteWords = splitWords(`${id} ${id.slice(1)} ${name}`);
    return splitWords(text).every((prefix) => siteWords.some((word) => word.startsWith(prefix)));
  });
}

export function buildSiteLayer(
  site: RadarSite,
  product: SiteProduct,
  options: { tiltIndex: number; hasColorBlindPalette: boolean },
): SiteLayer {
  const tiltIndex = options.tiltIndex < product.tiltsDeg.length ? options.tiltIndex : 0;
  const { colorBlindLayerIdTemplate, colorBlindStops } = product;
  const [template, stops] =
    options.hasColorBlindPalette && colorBlindLayerIdTemplate && colorBlindStops
      ? [colorBlindLayerIdTemplate, colorBlindStops]
      : [product.layerIdTemplate, product.stops];
  const id = template.replace('{siteId}', site.id).replace('{tiltIndex}', String(tiltIndex));
  return { id, site, product, tiltIndex, stops };
}
