import { i18n } from '@Locales/i18n';
import type { Advisory } from '@Types/aviation';

import type { AdvisoryGroup, SourceGap } from './advisories';
import { formatAltitude } from './aviationFormat';
import type { TimeFormatter } from './conditionsFormat';

/** "Convective SIGMET 41C". */
export function formatAdvisoryName({ product, seriesId }: Advisory): string {
  const name = i18n.t([`advisories:products.${product}`, 'advisories:products.other']);
  return seriesId ? `${name} ${seriesId}` : name;
}

function formatBase({ baseFt, isBaseFreezingLevel }: Advisory): string | undefined {
  if (isBaseFreezingLevel) return i18n.t('advisories:altitudes.freezingLevel');
  if (baseFt === null) return undefined;
  return baseFt === 0 ? i18n.t('advisories:altitudes.surface') : formatAltitude(baseFt);
}

/** Describes the layer that contains all of `group`. Returns undefined without altitudes. */
export function formatAdvisoryAltitudes(group: AdvisoryGroup): string | undefined {
  const lowest = group.reduce((first, second) =>
    (second.baseFt ?? 0) < (first.baseFt ?? 0) ? second : first,
  );
  const highest = group.reduce((first, second) =>
    (second.topFt ?? Infinity) > (first.topFt ?? Infinity) ? second : first,
  );
  const base = formatBase(lowest);
  if (highest.topFt === null) return base && i18n.t('advisories:altitudes.from', { base });
  const altitude = formatAltitude(highest.topFt);
  const top = highest.isTopLowerBound
    ? i18n.t('advisories:altitudes.above', { altitude })
    : altitude;
  return i18n.t(`advisories:altitudes.${base ? 'range' : 'tops'}`, { base, top });
}

/** "until 2:55 PM your time". */
export function formatAdvisoryEnd(
  group: AdvisoryGroup,
  now: number,
  formatDeviceTime: TimeFormatter,
): string | undefined {
  // Later snapshots can continue a G-AIRMET, so those in `group` do not give its end.
  if (group[0].product === 'gairmet') return undefined;
  const endTime = Date.parse(group[0].validTo);
  return i18n.t(`advisories:${endTime <= now ? 'expired' : 'until'}`, {
    time: i18n.t('aviation:deviceTime', { time: formatDeviceTime(endTime) }),
  });
}

export function formatSourceGap(
  { source: { name, state, fetchedAt, coveredUntil }, isBeyondCoverage }: SourceGap,
  formatDeviceTime: TimeFormatter,
): string {
  const source = i18n.t([`advisories:sources.${name}`, 'advisories:sources.other']);
  if (isBeyondCoverage && coveredUntil) {
    return i18n.t('advisories:gaps.beyondCoverage', {
      source,
      time: formatDeviceTime(coveredUntil),
    });
  }
  if (state === 'outdated' && fetchedAt) {
    return i18n.t('advisories:gaps.outdated', { source, time: formatDeviceTime(fetchedAt) });
  }
  return i18n.t(`advisories:gaps.${state === 'incomplete' ? state : 'unavailable'}`, { source });
}
