import { HOUR_MS } from '@Constants/durations';
import type { ApiSchemas } from '@Types/api';
import { type AdvisoryGroup, groupAdvisories, isValidDuring } from '@Utils/Aviation/advisories';

import type { Flight } from './flight';

type RouteAdvisory = ApiSchemas['RouteAdvisory'];
export type RouteRange = ApiSchemas['RouteRange'];

/** A hazard is a finding for this long after its advisory expires or a pilot reports it. */
export const HAZARD_PERSISTENCE_MS = 2 * HOUR_MS;

export interface AdvisoryItem {
  type: 'advisory';
  group: AdvisoryGroup;
  distanceNm: number;
  /** Where the route is inside the area or, unless `isCrossed`, near it. */
  ranges: RouteRange[];
  isCrossed: boolean;
  /** The advisory ends before the flight reaches it, so only a replacement could apply. */
  endsEarlier: boolean;
  findings: 'hazard'[];
}

function mergeRanges(ranges: RouteRange[]): RouteRange[] {
  const merged: RouteRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.startNm - second.startNm)) {
    const last = merged.at(-1);
    if (last && range.startNm <= last.endNm) last.endNm = Math.max(last.endNm, range.endNm);
    else merged.push({ ...range });
  }
  return merged;
}

export function listAdvisoryItems(matches: RouteAdvisory[], flight: Flight): AdvisoryItem[] {
  const isMet = ({ advisory, corridorRanges }: RouteAdvisory, lookbackMs = 0): boolean =>
    corridorRanges.some(({ startNm, endNm }) =>
      isValidDuring(advisory, {
        start: flight.getTime(startNm) - lookbackMs,
        end: flight.getTime(endNm),
      }),
    );
  // A G-AIRMET has snapshots for later times. Other products are issued only as a hazard occurs.
  const relevantMatches = matches.filter((match) =>
    isMet(match, match.advisory.product === 'gairmet' ? 0 : Infinity),
  );

  return groupAdvisories(relevantMatches.map(({ advisory }) => advisory)).map((group) => {
    const groupMatches = relevantMatches.filter(({ advisory }) => group.includes(advisory));
    const crossings = groupMatches.flatMap((match) => match.crossings);
    const isCrossed = crossings.length > 0;
    const ranges = mergeRanges(
      isCrossed ? crossings : groupMatches.flatMap((match) => match.corridorRanges),
    );
    return {
      type: 'advisory',
      group,
      distanceNm: ranges[0]?.startNm ?? 0,
      ranges,
      isCrossed,
      endsEarlier: !groupMatches.some((match) => isMet(match)),
      findings: groupMatches.some((match) => isMet(match, HAZARD_PERSISTENCE_MS)) ? ['hazard'] : [],
    };
  });
}
